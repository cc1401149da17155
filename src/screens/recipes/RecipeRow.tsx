import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';
import { excludeThinners, formatMix } from '../../domain/mix';
import type { RecipeDetails } from '../../domain/recipe';
import { formatCount } from '../../domain/textFormat';
import { radius, spacing } from '../../theme/metrics';
import { IngredientSwatch } from './IngredientSwatch';
import { RecipeSwatch } from './RecipeSwatch';

const MAX_CHIP_COUNT = 4;

export const RecipeRow = memo(function RecipeRow({ recipe }: { recipe: RecipeDetails }): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const paintIngredients = excludeThinners(recipe.ingredients);
  const subtitle = formatMix(recipe) || formatCount(paintIngredients.length, 'paint');
  return (
    <ListRow
      aria-label={`${recipe.name}, ${subtitle}`}
      leading={<RecipeSwatch recipe={recipe} />}
      title={recipe.name}
      subtitle={subtitle}
      trailing={
        <View style={styles.chips}>
          {paintIngredients.slice(0, MAX_CHIP_COUNT).map(({ paint }, index) => (
            <View key={index} style={[styles.chip, { backgroundColor: colors.surface }]}>
              <IngredientSwatch paint={paint} size={22} isRound />
            </View>
          ))}
        </View>
      }
      onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
    />
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', paddingLeft: spacing.xs },
  chip: { marginLeft: -spacing.sm, padding: 2, borderRadius: radius.full },
});
