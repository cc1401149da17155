import { parseDecimal } from './decimal';
import { isThinner, sumParts } from './mix';
import { roundDecimals } from './numbers';
import { apportionTotal } from './ratio';
import type { RecipeMix } from './recipe';
import { formatCount } from './textFormat';

export const BATCH_UNITS = ['ml', 'drops'] as const;
export type BatchUnit = (typeof BATCH_UNITS)[number];

/** The total includes the thinner. */
export interface BatchSize {
  total: number;
  unit: BatchUnit;
}

interface BatchAmounts {
  /** In the order of the recipe's ingredients. */
  ingredientAmounts: number[];
  /** The thinner that `thinnerPercent` adds. Null if there is none, or an ingredient provides it. */
  thinnerAmount: number | null;
}

const MAX_BATCH_TOTAL = 1000;
const DECIMAL_COUNTS: Record<BatchUnit, number> = { ml: 1, drops: 0 };

export const BATCH_TOTAL_MESSAGES: Record<BatchUnit, string> = {
  ml: `Enter 0.1 to ${MAX_BATCH_TOTAL} ml, with one decimal at most`,
  drops: `Enter a whole number of drops from 1 to ${MAX_BATCH_TOTAL}`,
};

/** Returns null if `text` is out of range, or more precise than amounts in `unit`. */
export function parseBatchSize(text: string, unit: BatchUnit): BatchSize | null {
  const total = parseDecimal(text) ?? 0;
  const isInRange = total > 0 && total <= MAX_BATCH_TOTAL;
  return isInRange && total === roundDecimals(total, DECIMAL_COUNTS[unit]) ? { total, unit } : null;
}

/** Returns the thinner to add to the ingredients, which is 0 if one of them is the thinner. */
export function getAddedThinnerPercent({ ingredients, thinnerPercent }: RecipeMix): number {
  return ingredients.some(isThinner) ? 0 : (thinnerPercent ?? 0);
}

/** Returns whole drops or tenths of a millilitre that add up to `total`. */
export function calculateBatchAmounts(recipe: RecipeMix, { total, unit }: BatchSize): BatchAmounts {
  const ingredientCount = recipe.ingredients.length;
  const weights = recipe.ingredients.map(({ parts }) => parts);
  const thinnerParts = (sumParts(recipe.ingredients) * getAddedThinnerPercent(recipe)) / 100;
  if (thinnerParts > 0) {
    weights.push(thinnerParts);
  }
  const scale = 10 ** DECIMAL_COUNTS[unit];
  const amounts = apportionTotal(Math.round(total * scale), weights).map((share) => share / scale);
  return {
    ingredientAmounts: amounts.slice(0, ingredientCount),
    thinnerAmount: amounts[ingredientCount] ?? null,
  };
}

export function formatBatchAmount(amount: number, unit: BatchUnit): string {
  if (amount === 0) {
    return 'trace';
  }
  return unit === 'ml' ? `${amount.toFixed(DECIMAL_COUNTS.ml)} ml` : formatCount(amount, 'drop');
}
