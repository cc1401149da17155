import { useServices } from '../context/DependenciesContext';
import {
  countKits,
  findDuplicateKit,
  getKit,
  listKits,
  listKitValues,
} from '../database/kitRepository';
import {
  type Kit,
  KIT_STATUS_LABELS,
  type KitCounts,
  type KitFilter,
  type KitStatus,
  type KitWithCover,
  STANDARD_GRADES,
  STANDARD_SCALES,
} from '../domain/kit';
import { changeKitStatus, restoreKitStatus } from '../operations/kitOperations';
import { showSuccess } from '../stores/snackbarStore';
import { type PagedRows, useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';
import { useOperation } from './useOperation';

export function useKits(filter: KitFilter): PagedRows<KitWithCover> {
  return usePagedQuery(['kits', filter], (database, page) => listKits(database, filter, page));
}

export function useKit(kitId: string | undefined): KitWithCover | null {
  return useDatabaseQuery(['kit', kitId], (database) => (kitId ? getKit(database, kitId) : null));
}

export function useKitCounts(): KitCounts {
  return useDatabaseQuery(['kitCounts'], countKits);
}

export function useDuplicateKit(name: string, excludedKitId?: string): KitWithCover | null {
  return useDatabaseQuery(['duplicateKit', name, excludedKitId], (database) =>
    findDuplicateKit(database, name, excludedKitId),
  );
}

/** Returns the standard grades and scales, followed by the custom ones in use. */
export function useKitSuggestions(): { grades: string[]; scales: string[] } {
  return useDatabaseQuery(['kitSuggestions'], (database) => ({
    grades: [...new Set([...STANDARD_GRADES, ...listKitValues(database, 'grade')])],
    scales: [...new Set([...STANDARD_SCALES, ...listKitValues(database, 'scale')])],
  }));
}

/** Leaving Completed clears `completedAt`, so that change offers Undo. */
export function useChangeKitStatus(): (kit: Kit, status: KitStatus) => Promise<void> {
  const { playLightHaptic } = useServices();
  const runChangeKitStatus = useOperation(changeKitStatus);
  const runRestoreKitStatus = useOperation(restoreKitStatus);

  return async (kit, status) => {
    if (status === kit.status) {
      return;
    }
    const { isSuccess } = await runChangeKitStatus(kit, status);
    if (!isSuccess) {
      return;
    }
    playLightHaptic();
    if (kit.status === 'completed') {
      showSuccess(`Moved to ${KIT_STATUS_LABELS[status]}`, () => runRestoreKitStatus(kit));
    }
  };
}
