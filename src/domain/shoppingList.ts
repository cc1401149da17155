import {
  formatBrand,
  formatPaintTitle,
  type Paint,
  PAINT_FINISH_LABELS,
  PAINT_QUANTITY_LABELS,
  PAINT_TYPE_LABELS,
} from './paint';

export interface ShoppingItem extends Paint {
  brandKey: string;
  /** The in-progress kit with the latest stage that uses the paint. */
  kitName: string | null;
}

export type ShoppingReason = 'low' | 'empty' | 'wishlist';

export const SHOPPING_REASON_LABELS: Record<ShoppingReason, string> = {
  low: PAINT_QUANTITY_LABELS.low,
  empty: PAINT_QUANTITY_LABELS.empty,
  wishlist: 'Wishlist',
};

/** A low or empty quantity takes precedence over the wishlist, unless the paint is not owned. */
export function getShoppingReason({ quantity, wishlist, ownedCount }: Paint): ShoppingReason {
  if (wishlist && ownedCount === 0) {
    return 'wishlist';
  }
  return quantity === 'low' || quantity === 'empty' ? quantity : 'wishlist';
}

function formatShoppingLine(item: ShoppingItem): string {
  const details = `${PAINT_TYPE_LABELS[item.type]}, ${PAINT_FINISH_LABELS[item.finish]}`;
  const reasonLabel = SHOPPING_REASON_LABELS[getShoppingReason(item)];
  return `- ${formatPaintTitle(item)} (${details}): ${reasonLabel}`;
}

/** Returns plain text with a heading per brand. `items` must be ordered by brand. */
export function formatShoppingList(items: ShoppingItem[]): string {
  const lines = ['Paints to buy'];
  items.forEach((item, index) => {
    if (item.brandKey !== items[index - 1]?.brandKey) {
      lines.push('', formatBrand(item.brand));
    }
    lines.push(formatShoppingLine(item));
  });
  return lines.join('\n');
}
