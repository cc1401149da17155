import type { Timestamp } from './dates';
import { formatCount, joinDetails } from './textFormat';

export const PAINT_TYPES = ['lacquer', 'water', 'enamel', 'other'] as const;
export type PaintType = (typeof PAINT_TYPES)[number];

export const PAINT_TYPE_LABELS: Record<PaintType, string> = {
  lacquer: 'Lacquer',
  water: 'Water-based',
  enamel: 'Enamel',
  other: 'Other',
};

export const PAINT_FINISHES = [
  'gloss',
  'semi_gloss',
  'matte',
  'metallic',
  'clear',
  'pearl',
] as const;
export type PaintFinish = (typeof PAINT_FINISHES)[number];

export const PAINT_FINISH_LABELS: Record<PaintFinish, string> = {
  gloss: 'Gloss',
  semi_gloss: 'Semi-gloss',
  matte: 'Matte',
  metallic: 'Metallic',
  clear: 'Clear',
  pearl: 'Pearl',
};

export const PAINT_QUANTITIES = ['full', 'half', 'low', 'empty'] as const;
export type PaintQuantity = (typeof PAINT_QUANTITIES)[number];

export const PAINT_QUANTITY_LABELS: Record<PaintQuantity, string> = {
  full: 'Full',
  half: 'Half',
  low: 'Low',
  empty: 'Empty',
};

/** Replaces the quantity of a paint whose `ownedCount` is 0. */
export const NOT_OWNED_LABEL = 'Not owned';

export const PAINT_ROLES = ['base', 'mix', 'thinner'] as const;
export type PaintRole = (typeof PAINT_ROLES)[number];

export const PAINT_ROLE_LABELS: Record<PaintRole, string> = {
  base: 'Base',
  mix: 'Mix',
  thinner: 'Thinner',
};

export interface Paint {
  id: string;
  /** Empty if not set. */
  brand: string;
  code: string | null;
  /** May be empty if `code` is set. */
  name: string;
  type: PaintType;
  finish: PaintFinish;
  /** Uppercase `#RRGGBB`. */
  swatchHex: string;
  quantity: PaintQuantity;
  wishlist: boolean;
  /** 0 for a paint that is only on the wishlist. */
  ownedCount: number;
  notes: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** The fields that a purchase or a quantity change writes, and that Undo restores. */
export type PaintStock = Pick<Paint, 'quantity' | 'wishlist' | 'ownedCount' | 'updatedAt'>;

export interface PaintUsage {
  recipeCount: number;
  stageCount: number;
}

/** A null field matches every paint. */
export interface PaintFilter {
  query: string;
  brand: string | null;
  type: PaintType | null;
  quantity: PaintQuantity | null;
  isWishlistOnly: boolean;
}

export const EMPTY_PAINT_FILTER: PaintFilter = {
  query: '',
  brand: null,
  type: null,
  quantity: null,
  isWishlistOnly: false,
};

/** Returns text such as "L-05 Cobalt Blue". */
export function formatPaintTitle({ code, name }: Pick<Paint, 'code' | 'name'>): string {
  return [code, name].filter(Boolean).join(' ');
}

/** Returns text such as "Kumo · Lacquer · Gloss". */
export function formatPaintDetails({
  brand,
  type,
  finish,
}: Pick<Paint, 'brand' | 'type' | 'finish'>): string {
  return joinDetails([brand, PAINT_TYPE_LABELS[type], PAINT_FINISH_LABELS[finish]]);
}

export function formatBrand(brand: string): string {
  return brand || 'No brand';
}

/** Steps down from full to empty, and then returns to full. */
export function getNextQuantity(quantity: PaintQuantity): PaintQuantity {
  return PAINT_QUANTITIES[PAINT_QUANTITIES.indexOf(quantity) + 1] ?? 'full';
}

/** Returns the message of the delete confirmation. */
export function describePaintDeletion({ recipeCount, stageCount }: PaintUsage): string {
  const usageText = [
    recipeCount > 0 && formatCount(recipeCount, 'recipe'),
    stageCount > 0 && formatCount(stageCount, 'stage'),
  ]
    .filter(Boolean)
    .join(' and ');
  return usageText
    ? `It is used in ${usageText}, which will show “deleted paint” in its place. This cannot be undone.`
    : 'No recipe or stage uses it. This cannot be undone.';
}
