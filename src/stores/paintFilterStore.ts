import { EMPTY_PAINT_FILTER, type PaintFilter } from '../domain/paint';
import { createResettableStore } from './resettableStore';

/** The search text and the filters of the cabinet. */
export const usePaintFilterStore = createResettableStore<PaintFilter>(EMPTY_PAINT_FILTER);

export function updatePaintFilter(changes: Partial<PaintFilter>): void {
  usePaintFilterStore.setState(changes);
}
