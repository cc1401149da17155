import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';

/** Lays its children out as squares, four to a row. */
export function PhotoGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={styles.cell}>
              <View style={styles.square}>{child}</View>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  square: { aspectRatio: 1 },
});
