import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';
import { toLocalNoon } from './dates';
import type { KitCounts } from './kit';

const CHART_MONTH_COUNT = 12;

/** A local month as `YYYY-MM`: the first 7 characters of a `CalendarDate`. */
export type CalendarMonth = string;

export interface MonthlySpend {
  month: CalendarMonth;
  spentMinor: number;
}

export interface BrandCount {
  brand: string;
  paintCount: number;
}

export interface SpendTotals {
  totalSpentMinor: number;
  unpricedKitCount: number;
  /** Kits with a price and no purchase date: they are in the total but in no month. */
  undatedKitCount: number;
}

export interface CollectionStats extends SpendTotals {
  kitCounts: KitCounts;
  monthlySpend: MonthlySpend[];
  brandCounts: BrandCount[];
}

/** Returns a whole percentage, and 0 for an empty collection. */
export function calculateCompletionRate({ completed, total }: KitCounts): number {
  return total === 0 ? 0 : Math.round((completed * 100) / total);
}

/** Returns the 12 local months that end with the month of `currentTime`, oldest first. */
export function listRecentMonths(currentTime: Date): CalendarMonth[] {
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
    format(subMonths(currentTime, CHART_MONTH_COUNT - 1 - index), 'yyyy-MM'),
  );
}

/** `pattern` is a date-fns format pattern. */
export function formatMonth(month: CalendarMonth, pattern: string): string {
  return format(toLocalNoon(`${month}-01`), pattern);
}
