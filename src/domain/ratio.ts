import { sumNumbers } from './numbers';

const MAX_RATIO_TERM = 100;

/** Absorbs binary rounding error. Two-decimal parts miss an integer by at least 0.0001. */
const INTEGER_TOLERANCE = 1e-6;

/** Reduces `parts` to the smallest integer ratio. Returns `parts` if a term would exceed 100. */
export function normalizeRatio(parts: number[]): number[] {
  const largestParts = Math.max(...parts);
  for (let largestTerm = 1; largestTerm <= MAX_RATIO_TERM; largestTerm += 1) {
    const terms = parts.map((value) => (value / largestParts) * largestTerm);
    if (terms.every((term) => Math.abs(term - Math.round(term)) < INTEGER_TOLERANCE)) {
      return terms.map(Math.round);
    }
  }
  return parts;
}

/** Splits the integer `total` in proportion to `weights`, by the largest remainder method. */
export function apportionTotal(total: number, weights: number[]): number[] {
  const totalWeight = sumNumbers(weights);
  const quotas = weights.map((weight) => (total * weight) / totalWeight);
  const unassignedCount = total - sumNumbers(quotas.map(Math.floor));
  const roundedUpIndexes = quotas
    .map((quota, index) => ({ index, remainder: quota % 1 }))
    .sort((first, second) => second.remainder - first.remainder || first.index - second.index)
    .slice(0, unassignedCount)
    .map(({ index }) => index);
  return quotas.map(
    (quota, index) => Math.floor(quota) + (roundedUpIndexes.includes(index) ? 1 : 0),
  );
}
