import type { CalendarDate, Timestamp } from './dates';
import type { PhotoFile } from './photo';

export const KIT_STATUSES = ['unopened', 'in_progress', 'completed', 'on_hold'] as const;
export type KitStatus = (typeof KIT_STATUSES)[number];

export const KIT_STATUS_LABELS: Record<KitStatus, string> = {
  unopened: 'Unopened',
  in_progress: 'In progress',
  completed: 'Completed',
  on_hold: 'On hold',
};

export const STANDARD_GRADES = ['HG', 'RG', 'MG', 'PG', 'SD', 'Other'];
export const NON_SCALE = 'Non-scale';
export const STANDARD_SCALES = ['1/144', '1/100', '1/60', NON_SCALE];

export type KitSortOrder = 'added' | 'name' | 'price';

export interface KitFilter {
  /** Null matches every status. */
  status: KitStatus | null;
  query: string;
  sortOrder: KitSortOrder;
}

export type KitCounts = Record<KitStatus | 'total', number>;

export interface Kit {
  id: string;
  name: string;
  /** Empty if not set. */
  grade: string;
  /** Empty if not set. */
  scale: string;
  series: string | null;
  /** Hundredths of the typed amount, for every currency. */
  priceMinor: number | null;
  purchaseDate: CalendarDate | null;
  status: KitStatus;
  coverPhotoId: string | null;
  notes: string;
  startedAt: Timestamp | null;
  completedAt: Timestamp | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface KitWithCover extends Kit {
  cover: PhotoFile | null;
}

type KitProgress = Pick<Kit, 'status' | 'startedAt' | 'completedAt'>;

export function applyStatusChange(
  { status: currentStatus, startedAt, completedAt }: KitProgress,
  status: KitStatus,
  changedAt: Timestamp,
): KitProgress {
  if (status === currentStatus) {
    return { status, startedAt, completedAt };
  }
  return {
    status,
    startedAt: status === 'in_progress' ? (startedAt ?? changedAt) : startedAt,
    completedAt: status === 'completed' ? changedAt : null,
  };
}
