import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swatch } from '../../components/Swatch';

const SWATCH_SIZE = 48;

interface ComparisonSwatchProps {
  targetHex: string;
  matchHex: string;
}

/** Shows the target on the left and the match on the right. A finish would distort either color. */
export function ComparisonSwatch({ targetHex, matchHex }: ComparisonSwatchProps): ReactNode {
  return (
    <View>
      <Swatch hexColor={matchHex} size={SWATCH_SIZE} />
      <View style={styles.leftHalf}>
        <Swatch hexColor={targetHex} size={SWATCH_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  leftHalf: { position: 'absolute', width: SWATCH_SIZE / 2, overflow: 'hidden' },
});
