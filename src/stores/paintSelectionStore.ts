import { createResettableStore } from './resettableStore';

/** The paints checked in the paint picker, in the order in which they were checked. */
export const usePaintSelectionStore = createResettableStore<{ paintIds: string[] }>({
  paintIds: [],
});

export function selectPaint(paintId: string): void {
  usePaintSelectionStore.setState(({ paintIds }) => ({
    paintIds: [...new Set([...paintIds, paintId])],
  }));
}
