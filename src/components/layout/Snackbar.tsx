import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from '../../context/ThemeContext';
import { hideSnackbar, useSnackbarStore } from '../../stores/snackbarStore';
import { brandColors, darkColors } from '../../theme/colors';
import { CONTROL_HEIGHT, radius, shadows, spacing } from '../../theme/metrics';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

function handleUndo(): void {
  // Read from the store, so that the second press of a double tap finds nothing to undo.
  const { message } = useSnackbarStore.getState();
  hideSnackbar();
  message?.onUndo?.();
}

/** Each screen mounts one, and the focused screen shows the current message. */
export function Snackbar(): ReactNode {
  const message = useSnackbarStore((state) => state.message);
  const isFocused = useIsFocused();
  if (!message || !isFocused) {
    return null;
  }
  return (
    <ThemeProvider themeMode="dark">
      <View role="alert" style={[styles.snackbar, !message.onUndo && styles.nonInteractive]}>
        <Icon
          name={message.tone === 'error' ? 'alert-circle' : 'checkmark-circle'}
          color={message.tone}
        />
        <AppText color="onNavigationBar" style={styles.text}>
          {message.text}
        </AppText>
        {message.onUndo && (
          <AppPressable onPress={handleUndo} style={styles.undoButton}>
            <AppText variant="bodyStrong" color="accent">
              Undo
            </AppText>
          </AppPressable>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderColor: darkColors.outlineStrong,
    borderRadius: radius.control,
    backgroundColor: brandColors.navigationSurface,
    boxShadow: shadows.floating,
  },
  nonInteractive: { pointerEvents: 'none' },
  text: { flex: 1, marginHorizontal: spacing.sm, marginVertical: spacing.md },
  undoButton: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
});
