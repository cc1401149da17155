import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { StockBadge } from '../../components/StockBadge';
import {
  type BatchSize,
  getAddedThinnerPercent,
  calculateBatchAmounts,
  formatBatchAmount,
} from '../../domain/batch';
import { formatIngredientTitle } from '../../domain/mix';
import { describeIngredient, describeThinnerPercent, type RecipeMix } from '../../domain/recipe';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/metrics';
import { IngredientSwatch } from './IngredientSwatch';

interface BatchIngredientsProps {
  recipe: RecipeMix;
  /** Null while the typed total is invalid. The rows then show no amounts. */
  size: BatchSize | null;
}

export function BatchIngredients({ recipe, size }: BatchIngredientsProps): ReactNode {
  const amounts = size && calculateBatchAmounts(recipe, size);
  const addedThinnerPercent = getAddedThinnerPercent(recipe);

  function renderAmount(amount: number | null = null): ReactNode {
    return (
      <AppText variant="subtitle" isTabular maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {size && amount !== null ? formatBatchAmount(amount, size.unit) : '–'}
      </AppText>
    );
  }

  return (
    <RowCard>
      {recipe.ingredients.map((ingredient, index) => (
        <View key={index} accessible>
          <ListRow
            leading={<IngredientSwatch paint={ingredient.paint} />}
            title={formatIngredientTitle(ingredient.paint)}
            titleColor={ingredient.paint ? 'onSurface' : 'onSurfaceSubtle'}
            subtitle={describeIngredient(ingredient, recipe)}
            trailing={
              <View style={styles.amount}>
                {renderAmount(amounts?.ingredientAmounts[index])}
                {ingredient.paint && <StockBadge paint={ingredient.paint} />}
              </View>
            }
          />
        </View>
      ))}
      {addedThinnerPercent > 0 && (
        <View accessible>
          <ListRow
            leading={<IconTile icon="water-outline" />}
            title="Thinner"
            subtitle={describeThinnerPercent(addedThinnerPercent)}
            trailing={renderAmount(amounts?.thinnerAmount)}
          />
        </View>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'flex-end' },
});
