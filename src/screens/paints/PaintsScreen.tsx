import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeaderButton, TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatCount, formatInteger, joinDetails } from '../../domain/textFormat';
import { usePaintCount } from '../../hooks/usePaints';
import { useRecipeCount } from '../../hooks/useRecipes';
import { useShoppingItemCount } from '../../hooks/useShoppingList';
import { spacing } from '../../theme/metrics';
import { RecipeList } from '../recipes/RecipeList';
import { Cabinet } from './Cabinet';
import { EmptyCabinet } from './EmptyCabinet';
import { ShoppingList } from './ShoppingList';

type Segment = 'cabinet' | 'shopping' | 'recipes';

export function PaintsScreen(): ReactNode {
  const navigation = useNavigation();
  const [segment, setSegment] = useState<Segment>('cabinet');
  const paintCount = usePaintCount();
  const shoppingItemCount = useShoppingItemCount();
  const recipeCount = useRecipeCount();

  const rowCounts = { cabinet: paintCount, shopping: shoppingItemCount, recipes: recipeCount };
  const addActions = {
    cabinet: { label: 'Add paint', onPress: () => navigation.navigate('PaintForm', {}) },
    shopping: {
      label: 'Add to wishlist',
      onPress: () => navigation.navigate('PaintForm', { isWishlisted: true }),
    },
    recipes: { label: 'Add recipe', onPress: () => navigation.navigate('RecipeForm', {}) },
  };
  const addAction = addActions[segment];
  const isSegmentEmpty = rowCounts[segment] === 0;

  const subtitle = joinDetails([
    paintCount > 0 ? formatCount(paintCount, 'paint') : 'Spruebook',
    shoppingItemCount > 0 && `${formatInteger(shoppingItemCount)} to buy`,
  ]);
  const shoppingLabel = joinDetails([
    'To buy',
    shoppingItemCount > 0 && formatInteger(shoppingItemCount),
  ]);

  return (
    <Screen
      header={
        <TabHeader title="Paints" subtitle={subtitle}>
          <HeaderButton
            icon="eyedrop-outline"
            label="Match a colour"
            onPress={() => navigation.navigate('ColorMatch', {})}
          />
        </TabHeader>
      }
      // An empty state has its own add button.
      addAction={isSegmentEmpty ? undefined : addAction}
    >
      <View style={styles.segments}>
        <SegmentedControl
          segments={[
            { value: 'cabinet', label: 'Cabinet' },
            { value: 'shopping', label: shoppingLabel },
            { value: 'recipes', label: 'Recipes' },
          ]}
          selectedValue={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'cabinet' &&
        (isSegmentEmpty ? <EmptyCabinet onAddPaint={addAction.onPress} /> : <Cabinet />)}
      {segment === 'shopping' && <ShoppingList onAddPaint={addAction.onPress} />}
      {segment === 'recipes' && <RecipeList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
