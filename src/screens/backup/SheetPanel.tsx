import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing } from '../../theme/metrics';

/** Groups rows on a sheet, where a card would have the color of its background. */
export function SheetPanel({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.panel, { backgroundColor: colors.surfaceVariant }]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.md, borderRadius: radius.control },
});
