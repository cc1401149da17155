import { useServices } from '../context/DependenciesContext';
import {
  countPaints,
  countPaintUsage,
  getPaint,
  listBrands,
  listPaints,
  listSortedBrands,
} from '../database/paintRepository';
import {
  formatPaintTitle,
  getNextQuantity,
  type Paint,
  PAINT_QUANTITY_LABELS,
  type PaintFilter,
  type PaintUsage,
} from '../domain/paint';
import { changePaintQuantity, restorePaintStock } from '../operations/paintOperations';
import { showRecordSuccess } from '../stores/snackbarStore';
import { type PagedRows, useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';
import { useOperation } from './useOperation';

export function usePaints(filter: PaintFilter): PagedRows<Paint> {
  return usePagedQuery(['paints', filter], (database, page) => listPaints(database, filter, page));
}

export function usePaint(paintId: string | undefined): Paint | null {
  return useDatabaseQuery(['paint', paintId], (database) =>
    paintId ? getPaint(database, paintId) : null,
  );
}

export function usePaintCount(): number {
  return useDatabaseQuery(['paintCount'], countPaints);
}

export function usePaintUsage(paintId: string | undefined): PaintUsage | null {
  return useDatabaseQuery(['paintUsage', paintId], (database) =>
    paintId ? countPaintUsage(database, paintId) : null,
  );
}

/** An empty string stands for paints without a brand. */
export function useSortedBrands(): string[] {
  return useDatabaseQuery(['sortedBrands'], listSortedBrands);
}

/** Returns the brands of all paints except `excludedPaintId`, last used first. */
export function useBrandSuggestions(excludedPaintId: string | undefined): string[] {
  return useDatabaseQuery(['brandSuggestions', excludedPaintId], (database) =>
    listBrands(database, excludedPaintId).filter((brand) => brand !== ''),
  );
}

/** Offers Undo, because a quantity filter can hide the paint after the change. */
export function useCyclePaintQuantity(): (paint: Paint) => Promise<void> {
  const { playLightHaptic } = useServices();
  const runChangePaintQuantity = useOperation(changePaintQuantity);
  const runRestorePaintStock = useOperation(restorePaintStock);

  return async (paint) => {
    const quantity = getNextQuantity(paint.quantity);
    const { isSuccess } = await runChangePaintQuantity(paint.id, quantity);
    if (isSuccess) {
      playLightHaptic();
      showRecordSuccess(formatPaintTitle(paint), `set to ${PAINT_QUANTITY_LABELS[quantity]}`, () =>
        runRestorePaintStock(paint),
      );
    }
  };
}
