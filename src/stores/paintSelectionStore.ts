import { createResettableStore } from './resettableStore';

interface PaintSelection {
  /** The paints checked in the paint picker, in the order in which they were checked. */
  paintIds: string[];
  /** Held here because route parameters must be serializable. */
  onFinish?: (paintIds: string[]) => void;
}

export const usePaintSelectionStore = createResettableStore<PaintSelection>({ paintIds: [] });

export function startPaintSelection(selection: Required<PaintSelection>): void {
  usePaintSelectionStore.setState(selection);
}

export function selectPaint(paintId: string): void {
  usePaintSelectionStore.setState(({ paintIds }) => ({
    paintIds: [...new Set([...paintIds, paintId])],
  }));
}

export function deselectPaint(paintId: string): void {
  usePaintSelectionStore.setState(({ paintIds }) => ({
    paintIds: paintIds.filter((selectedId) => selectedId !== paintId),
  }));
}

/** Passes the selection to the form that started it, once. */
export function finishPaintSelection(): void {
  const { paintIds, onFinish } = usePaintSelectionStore.getState();
  usePaintSelectionStore.setState({ onFinish: undefined });
  onFinish?.(paintIds);
}
