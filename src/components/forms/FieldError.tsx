import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useFontScale } from '../useFontScale';

/** The mounted error views of a form, which it measures to scroll to the first one. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const errorViews = useContext(ErrorViewsContext);
  const fontScale = useFontScale();

  function registerView(view: View): () => void {
    errorViews?.add(view);
    return () => errorViews?.delete(view);
  }

  if (!message) {
    return null;
  }
  return (
    <View
      ref={registerView}
      collapsable={false}
      role="alert"
      aria-live="polite"
      style={styles.error}
    >
      <Icon name="alert-circle" size={15 * fontScale} color="error" />
      <AppText variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
