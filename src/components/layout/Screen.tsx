import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { radius, shadows, spacing } from '../../theme/metrics';
import { AppPressable } from '../AppPressable';
import { Icon } from '../Icon';
import { Snackbar } from './Snackbar';

interface ScreenProps {
  header: ReactNode;
  children?: ReactNode;
  /** A `Button` or `ButtonRow` that stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Shows the round add button. */
  addAction?: { label: string; onPress: () => void };
}

/** The frame of every screen: header, content, add button, snackbar, footer and safe area. */
export function Screen({ header, children, footer, addAction }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const contentInset = hasTabBar || footer ? 0 : insets.bottom;
  const footerStyle = {
    paddingBottom: insets.bottom + spacing.md,
    backgroundColor: colors.surface,
    borderTopColor: colors.outline,
  };

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {header}
      <View style={[styles.fill, { marginBottom: contentInset }]}>
        {children}
        <View style={styles.overlay}>
          {addAction && (
            <AppPressable
              aria-label={addAction.label}
              onPress={() => addAction.onPress()}
              style={[styles.addButton, { backgroundColor: colors.primary }]}
            >
              <Icon name="add" size={28} color="onPrimary" />
            </AppPressable>
          )}
          <Snackbar />
        </View>
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.footer, footerStyle]}>
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    left: spacing.lg,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  addButton: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderRadius: radius.full,
    boxShadow: shadows.floating,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
