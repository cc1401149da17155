import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { BUTTON_MAX_FONT_SCALE, OVERLAY_CLEARANCE, spacing } from '../../theme/metrics';
import { useFontScale } from '../useFontScale';

/** Distance between the caret and the keyboard: room for the footer and a field error. */
const KEYBOARD_CLEARANCE = 128;

interface ScreenScrollViewProps {
  children: ReactNode;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  contentRef?: Ref<View>;
}

/** A column of cards with the screen margins. It keeps the focused field above the keyboard. */
export function ScreenScrollView({
  children,
  scrollViewRef,
  contentRef,
}: ScreenScrollViewProps): ReactNode {
  const footerScale = Math.min(useFontScale(), BUTTON_MAX_FONT_SCALE);
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE * footerScale}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: OVERLAY_CLEARANCE },
});
