import { useRef } from 'react';
import { useDependencies, useServices } from '../context/DependenciesContext';
import {
  countShoppingItems,
  countShoppingItemsByBrand,
  listAllShoppingItems,
  listShoppingItems,
} from '../database/shoppingRepository';
import { formatPaintTitle, type Paint } from '../domain/paint';
import { formatShoppingList, type ShoppingItem } from '../domain/shoppingList';
import { buyPaint, restorePaintStock } from '../operations/paintOperations';
import { showError, showRecordSuccess, showSuccess } from '../stores/snackbarStore';
import { type PagedRows, useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';
import { useOperation } from './useOperation';

export const DOUBLE_TAP_TIMEOUT_MS = 400;

export function useShoppingItems(): PagedRows<ShoppingItem> {
  return usePagedQuery(['shoppingItems'], listShoppingItems);
}

export function useShoppingItemCount(): number {
  return useDatabaseQuery(['shoppingItemCount'], countShoppingItems);
}

export function useShoppingItemCountsByBrand(): Map<string, number> {
  return useDatabaseQuery(['shoppingItemCountsByBrand'], countShoppingItemsByBrand);
}

/**
 * The returned function ignores calls until `DOUBLE_TAP_TIMEOUT_MS` after a purchase, because the
 * second press of a double tap reaches the row that has replaced the bought one.
 */
export function useBuyPaint(): (paint: Paint) => Promise<void> {
  const { playLightHaptic } = useServices();
  const runBuyPaint = useOperation(buyPaint);
  const runRestorePaintStock = useOperation(restorePaintStock);
  const isLockedRef = useRef(false);

  return async (paint) => {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    const { isSuccess } = await runBuyPaint(paint);
    setTimeout(() => {
      isLockedRef.current = false;
    }, DOUBLE_TAP_TIMEOUT_MS);
    if (isSuccess) {
      playLightHaptic();
      showRecordSuccess(formatPaintTitle(paint), 'bought', () => runRestorePaintStock(paint));
    }
  };
}

interface ShoppingListExport {
  shareList: () => Promise<void>;
  copyList: () => Promise<void>;
}

/** Both functions read every item, including those on pages that the list has not loaded. */
export function useShoppingListExport(): ShoppingListExport {
  const { database, services } = useDependencies();
  const readListText = (): string => formatShoppingList(listAllShoppingItems(database));

  async function shareList(): Promise<void> {
    try {
      await services.sharing.shareText(readListText());
    } catch {
      showError('Could not share the list — please try again');
    }
  }

  async function copyList(): Promise<void> {
    try {
      await services.copyText(readListText());
      showSuccess('List copied');
    } catch {
      showError('Could not copy the list — please try again');
    }
  }

  return { shareList, copyList };
}
