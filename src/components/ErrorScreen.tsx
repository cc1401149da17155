import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { BrandHeader } from './layout/Header';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
  onBack?: () => void;
}

/** Needs neither the database nor a navigator, so it can stand in for the whole app. */
export function ErrorScreen({ title, message, onRetry, onBack }: ErrorScreenProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <BrandHeader title="Spruebook" />
      <EmptyState icon="alert-circle-outline" title={title} message={message}>
        <Button label="Retry" icon="refresh" onPress={onRetry} />
        {onBack && <Button label="Go back" variant="text" onPress={onBack} />}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
