import { roundDecimals, sumNumbers } from './numbers';
import { formatPaintTitle, type Paint, type PaintRole } from './paint';
import { normalizeRatio } from './ratio';

export interface Portion {
  parts: number | null;
  role: PaintRole;
}

export interface Ingredient extends Portion {
  /** Null once the paint is deleted. */
  paint: Paint | null;
}

/** The paints and the dilution of a stage or a recipe. */
export interface Mix<Item extends Portion = Ingredient> {
  ingredients: Item[];
  thinnerPercent: number | null;
}

export function isThinner({ role }: Pick<Portion, 'role'>): boolean {
  return role === 'thinner';
}

export function excludeThinners<Item extends Pick<Portion, 'role'>>(items: Item[]): Item[] {
  return items.filter((item) => !isThinner(item));
}

export function hasParts<Item extends Portion>(item: Item): item is Item & { parts: number } {
  return item.parts !== null;
}

export function sumParts(portions: Portion[]): number {
  return sumNumbers(portions.map(({ parts }) => parts ?? 0));
}

/** Returns the parts of the paints that are not thinners, or no parts if any of them is blank. */
function listPaintParts(portions: Portion[]): number[] {
  const paintParts = excludeThinners(portions).map(({ parts }) => parts);
  return paintParts.every((parts) => parts !== null) ? paintParts : [];
}

/** Returns thinner parts ÷ paint parts × 100, or null if either sum is unknown. */
export function deriveThinnerPercent(portions: Portion[]): number | null {
  const thinnerParts = sumParts(portions.filter(isThinner));
  const paintParts = sumNumbers(listPaintParts(portions));
  if (thinnerParts === 0 || paintParts === 0) {
    return null;
  }
  return roundDecimals((thinnerParts / paintParts) * 100, 2);
}

/** Typed parts have at most two decimals, but imported parts can have any number. */
export function formatParts(parts: number): string {
  return String(roundDecimals(parts, 3));
}

/** Returns text such as "3:1". It is empty unless at least two paints all have parts. */
export function formatRatio(portions: Portion[]): string {
  const paintParts = listPaintParts(portions);
  return paintParts.length < 2 ? '' : normalizeRatio(paintParts).map(formatParts).join(':');
}

/** Returns text such as "150% thinner". Thinner rows take precedence over `thinnerPercent`. */
export function formatDilution({ ingredients, thinnerPercent }: Mix<Portion>): string {
  const percent = deriveThinnerPercent(ingredients) ?? thinnerPercent;
  return percent === null ? '' : `${roundDecimals(percent, 2)}% thinner`;
}

/** Returns text such as "3:1 + 150% thinner". */
export function formatMix(mix: Mix<Portion>): string {
  return [formatRatio(mix.ingredients), formatDilution(mix)].filter(Boolean).join(' + ');
}

export function formatIngredientTitle(paint: Paint | null): string {
  return paint ? formatPaintTitle(paint) : 'deleted paint';
}
