import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { excludeThinners, formatIngredientTitle, formatMix, isThinner } from '../../domain/mix';
import type { StageDetails } from '../../domain/stage';
import { joinDetails } from '../../domain/textFormat';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { IngredientSwatch } from '../recipes/IngredientSwatch';

/** The ratio is the stage's own, which can differ from that of its recipe. */
function MixLine({ stage }: { stage: StageDetails }): ReactNode {
  const navigation = useNavigation();
  const { recipeId, recipeName } = stage;
  const text = joinDetails([recipeName, formatMix(stage)]);
  if (text === '') {
    return null;
  }
  const color = recipeId === null ? 'onSurfaceVariant' : 'primary';
  const content = (
    <View style={styles.item}>
      <Icon name="flask-outline" size={18} color={color} />
      <AppText variant="smallStrong" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
  if (recipeId === null) {
    return content;
  }
  return (
    <AppPressable
      aria-label={`Open recipe: ${text}`}
      onPress={() => navigation.navigate('RecipeDetail', { recipeId })}
      style={styles.link}
    >
      {content}
    </AppPressable>
  );
}

export function TimelinePaints({ stage }: { stage: StageDetails }): ReactNode {
  // Thinners come last, so that the paints are in the order of the ratio's terms.
  const ingredients = [
    ...excludeThinners(stage.ingredients),
    ...stage.ingredients.filter(isThinner),
  ];
  return (
    <>
      {ingredients.length > 0 && (
        <View style={styles.paints}>
          {ingredients.map(({ paint }, index) => (
            <View key={index} style={styles.item}>
              <IngredientSwatch paint={paint} size={18} isRound />
              <AppText
                variant="caption"
                color={paint ? 'onSurface' : 'onSurfaceSubtle'}
                numberOfLines={1}
                style={styles.text}
              >
                {formatIngredientTitle(paint)}
              </AppText>
            </View>
          ))}
        </View>
      )}
      <MixLine stage={stage} />
    </>
  );
}

const styles = StyleSheet.create({
  paints: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 6 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  text: { flexShrink: 1 },
  // Negative margins give the link a full touch target in the space of its text.
  link: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
});
