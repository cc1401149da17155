import type { KitFilter } from '../domain/kit';
import { createResettableStore } from './resettableStore';

export const useKitFilterStore = createResettableStore<KitFilter>({
  status: null,
  query: '',
  sortOrder: 'added',
});

export function updateKitFilter(changes: Partial<KitFilter>): void {
  useKitFilterStore.setState(changes);
}
