import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListControls, ScreenList } from '../../components/layout/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { formatBrand } from '../../domain/paint';
import type { ShoppingItem } from '../../domain/shoppingList';
import { formatInteger, joinDetails } from '../../domain/textFormat';
import {
  useBuyPaint,
  useShoppingItemCountsByBrand,
  useShoppingItems,
  useShoppingListExport,
} from '../../hooks/useShoppingList';
import { spacing } from '../../theme/metrics';
import { ShoppingRow } from './ShoppingRow';

export function ShoppingList({ onAddPaint }: { onAddPaint: () => void }): ReactNode {
  const { rows, loadNextPage } = useShoppingItems();
  const itemCountsByBrand = useShoppingItemCountsByBrand();
  const { shareList, copyList } = useShoppingListExport();
  const buyPaint = useBuyPaint();

  function renderItem({ item, index }: ListRenderItemInfo<ShoppingItem>): ReactElement {
    const isFirstOfBrand = item.brandKey !== rows[index - 1]?.brandKey;
    const isLastOfBrand = item.brandKey !== rows[index + 1]?.brandKey;
    const itemCount = itemCountsByBrand.get(item.brandKey) ?? 0;
    return (
      <View style={[styles.item, isLastOfBrand && styles.lastItemOfBrand]}>
        {isFirstOfBrand && (
          <SectionHeader title={joinDetails([formatBrand(item.brand), formatInteger(itemCount)])} />
        )}
        <CardSegment isFirst={isFirstOfBrand} isLast={isLastOfBrand}>
          <ShoppingRow item={item} onBuy={() => buyPaint(item)} />
        </CardSegment>
      </View>
    );
  }

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="cart-outline"
        title="Nothing to buy"
        message="Paints that are low, empty or on your wishlist appear here, ready for the shop."
      >
        <Button label="Add to wishlist" icon="add" onPress={onAddPaint} />
      </EmptyState>
    );
  }
  return (
    <>
      <ListControls>
        <ButtonRow>
          <Button label="Share list" icon="share-outline" variant="outlined" onPress={shareList} />
          <Button label="Copy" icon="copy-outline" variant="outlined" onPress={copyList} />
        </ButtonRow>
      </ListControls>
      <ScreenList
        data={rows}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        onEndReached={loadNextPage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
  lastItemOfBrand: { paddingBottom: spacing.md },
});
