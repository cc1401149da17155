import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useFontScale } from '../../components/useFontScale';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

/** The average width of a character in a headline figure. */
const CHARACTER_WIDTH = 15.5;
const TILE_PADDING = 14;
const MIN_CHARACTER_COUNT = 6;
const MAX_HEADLINE_CHARACTER_COUNT = 16;

interface Metric {
  value: string;
  label: string;
  footnote: string;
  edgeColor: ColorName;
}

/** Tiles of equal width, side by side, or stacked if the longest value needs the room. */
export function MetricTiles({ metrics }: { metrics: Metric[] }): ReactNode {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const characterCount = Math.max(MIN_CHARACTER_COUNT, ...metrics.map(({ value }) => value.length));
  const flexBasis = characterCount * CHARACTER_WIDTH * fontScale + 2 * TILE_PADDING;
  const valueVariant = characterCount > MAX_HEADLINE_CHARACTER_COUNT ? 'title' : 'headline';

  return (
    <View style={styles.row}>
      {metrics.map(({ value, label, footnote, edgeColor }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${value}. ${footnote}`}
          style={[styles.tile, { flexBasis, borderTopColor: colors[edgeColor] }]}
        >
          <AppText variant={valueVariant} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="smallStrong" color="onSurfaceVariant">
            {label}
          </AppText>
          <AppText variant="caption" color="onSurfaceSubtle">
            {footnote}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexShrink: 1, gap: 0, padding: TILE_PADDING, borderTopWidth: 3 },
});
