import type { CalendarDate, Timestamp } from './dates';
import type { Ingredient } from './mix';
import type { PaintRole } from './paint';
import type { Photo } from './photo';

export const STAGE_TYPES = [
  'assembly',
  'panel_lining',
  'painting',
  'partial_painting',
  'decals',
  'topcoat',
  'weathering',
  'other',
] as const;
export type StageType = (typeof STAGE_TYPES)[number];

export const STAGE_TYPE_LABELS: Record<StageType, string> = {
  assembly: 'Assembly',
  panel_lining: 'Panel lining',
  painting: 'Painting',
  partial_painting: 'Partial painting',
  decals: 'Decals',
  topcoat: 'Topcoat',
  weathering: 'Weathering',
  other: 'Other',
};

export const MAX_STAGE_PHOTO_COUNT = 10;

export interface Stage {
  id: string;
  kitId: string;
  type: StageType;
  date: CalendarDate;
  note: string;
  recipeId: string | null;
  /** A copy of the dilution, so that editing the recipe never rewrites the build log. */
  thinnerPercent: number | null;
  createdAt: Timestamp;
}

export interface StagePaint {
  id: string;
  stageId: string;
  /** Null once the paint is deleted. */
  paintId: string | null;
  parts: number | null;
  role: PaintRole;
  sortIndex: number;
}

export interface StageDetails extends Stage {
  photos: Photo[];
  ingredients: Ingredient[];
  recipeName: string | null;
}
