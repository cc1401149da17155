import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radius, shadows, spacing } from '../theme/metrics';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors.surface }, style]} />;
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.outline }]} />;
}

/** A card of a few rows with a divider between them. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.rowCard}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive segments look like a single `RowCard`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.surface },
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  divider: { height: 1 },
  rowCard: { gap: 0, paddingVertical: 0 },
  segment: { paddingHorizontal: spacing.lg },
  firstSegment: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastSegment: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
