import { count, desc, inArray, sql } from 'drizzle-orm';
import type {
  BrandCount,
  CalendarMonth,
  CollectionStats,
  MonthlySpend,
  SpendTotals,
} from '../domain/stats';
import type { Database } from './database';
import { countKits } from './kitRepository';
import { kits, paints } from './schema';

const priceSum = sql<number>`total(${kits.priceMinor})`;
const purchaseMonth = sql<CalendarMonth>`substr(${kits.purchaseDate}, 1, 7)`;

function getSpendTotals(database: Database): SpendTotals {
  const totals = database
    .select({
      totalSpentMinor: priceSum,
      unpricedKitCount: sql<number>`total(${kits.priceMinor} IS NULL)`,
      undatedKitCount: sql<number>`total(${kits.priceMinor} IS NOT NULL AND ${kits.purchaseDate} IS NULL)`,
    })
    .from(kits)
    .get();
  // An aggregate query without GROUP BY always returns one row.
  return totals as SpendTotals;
}

function listMonthlySpend(database: Database, months: CalendarMonth[]): MonthlySpend[] {
  const rows = database
    .select({ month: purchaseMonth, spentMinor: priceSum })
    .from(kits)
    .where(inArray(purchaseMonth, months))
    .groupBy(purchaseMonth)
    .all();
  return months.map((month) => rows.find((row) => row.month === month) ?? { month, spentMinor: 0 });
}

function countPaintsByBrand(database: Database): BrandCount[] {
  return database
    .select({ brand: paints.brand, paintCount: count() })
    .from(paints)
    .groupBy(paints.brandKey)
    .orderBy(desc(count()), paints.brandKey)
    .all();
}

export function getCollectionStats(database: Database, months: CalendarMonth[]): CollectionStats {
  return {
    ...getSpendTotals(database),
    kitCounts: countKits(database),
    monthlySpend: listMonthlySpend(database, months),
    brandCounts: countPaintsByBrand(database),
  };
}
