import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Swatch } from '../../components/Swatch';
import { excludeThinners, formatDilution, formatRatio } from '../../domain/mix';
import { estimateRecipeColor, type RecipeMix } from '../../domain/recipe';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme/metrics';

// Longer text uses a smaller size, so that it fits beside the swatch on a narrow screen.
const MAX_TITLE_NAME_LENGTH = 40;
const MAX_DISPLAY_RATIO_LENGTH = 8;

function describeMissingEstimate({ ingredients }: RecipeMix): string {
  return excludeThinners(ingredients).length === 0
    ? 'No colour to estimate'
    : 'No colour estimate: a paint was deleted';
}

interface MixSummaryProps {
  mix: RecipeMix;
  name?: string;
}

/** The estimated color, the ratio and the dilution of a recipe. */
export function MixSummary({ mix, name }: MixSummaryProps): ReactNode {
  const hexColor = estimateRecipeColor(mix.ingredients);
  const ratio = formatRatio(mix.ingredients);
  const dilution = formatDilution(mix);
  return (
    <View style={styles.summary}>
      <Swatch hexColor={hexColor} size={76} />
      <View style={styles.text}>
        {name !== undefined && (
          <AppText
            role="heading"
            variant={name.length > MAX_TITLE_NAME_LENGTH ? 'bodyStrong' : 'title'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {name}
          </AppText>
        )}
        <View style={styles.figures}>
          {ratio !== '' && (
            <AppText
              variant={ratio.length > MAX_DISPLAY_RATIO_LENGTH ? 'title' : 'display'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {ratio}
            </AppText>
          )}
          {dilution !== '' && (
            <AppText variant="small" color="onSurfaceVariant">
              {ratio === '' ? dilution : `+ ${dilution}`}
            </AppText>
          )}
        </View>
        <AppText variant="caption" color="onSurfaceSubtle">
          {hexColor ? 'Colour is an estimate' : describeMissingEstimate(mix)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.lg },
  text: { flex: 1, justifyContent: 'center' },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
