import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createResettableStore } from './resettableStore';

export interface SheetState {
  id: number;
  title: string;
  content: ReactNode;
  isDismissible: boolean;
  /** False while the closing animation runs. */
  isOpen: boolean;
  dismiss: () => void;
}

interface SheetOptions<Result> {
  title: string;
  /** Called once. Content that changes holds its own state or reads a store. */
  renderContent: (close: (result: Result | null) => void) => ReactNode;
  /** If false, a swipe, the backdrop and Android Back leave the sheet open. Default: true. */
  isDismissible?: boolean;
}

interface SheetHandle<Result> {
  /** Resolves with null if the sheet is dismissed. */
  result: Promise<Result | null>;
  dismiss: () => void;
}

export const useSheetStore = createResettableStore<{ sheet: SheetState | null }>({ sheet: null });

let lastSheetId = 0;

function markSheetClosing(id: number): void {
  useSheetStore.setState(({ sheet }) => ({
    sheet: sheet?.id === id ? { ...sheet, isOpen: false } : sheet,
  }));
}

export function removeSheet(id: number): void {
  useSheetStore.setState(({ sheet }) => ({ sheet: sheet?.id === id ? null : sheet }));
}

/** Opens the app's bottom sheet. A sheet that is already open is dismissed. */
export function openSheet<Result>({
  title,
  renderContent,
  isDismissible = true,
}: SheetOptions<Result>): SheetHandle<Result> {
  useSheetStore.getState().sheet?.dismiss();
  Keyboard.dismiss();
  lastSheetId += 1;
  const id = lastSheetId;

  let resolveResult: (value: Result | null) => void;
  const result = new Promise<Result | null>((resolve) => {
    resolveResult = resolve;
  });
  const close = (value: Result | null): void => {
    markSheetClosing(id);
    resolveResult(value);
  };
  const dismiss = (): void => close(null);

  useSheetStore.setState({
    sheet: { id, title, content: renderContent(close), isDismissible, isOpen: true, dismiss },
  });
  return { result, dismiss };
}
