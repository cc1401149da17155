import { create, type StoreApi, type UseBoundStore } from 'zustand';

const resetFunctions: (() => void)[] = [];

/** Creates a zustand store that `resetStores` returns to `initialState`. */
export function createResettableStore<State>(initialState: State): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initialState);
  resetFunctions.push(() => store.setState(initialState, true));
  return store;
}

/** Clears filters, sheets and pending Undo, which all refer to the current collection. */
export function resetStores(): void {
  for (const resetStore of resetFunctions) {
    resetStore();
  }
}
