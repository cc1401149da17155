import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { spacing } from '../../theme/metrics';

interface ChartCardProps {
  title: string;
  summary?: ReactNode;
  footnote?: string | false;
  children: ReactNode;
}

export function ChartCard({ title, summary, footnote, children }: ChartCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        {summary}
      </View>
      {children}
      {footnote ? (
        <AppText variant="caption" color="onSurfaceSubtle">
          {footnote}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
