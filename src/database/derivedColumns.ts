import type { Kit } from '../domain/kit';
import {
  createBrandKey,
  createPaintDuplicateKey,
  createPaintSortKey,
  type PaintIdentity,
} from '../domain/paintKeys';
import type { Recipe } from '../domain/recipe';
import { createSearchKey, createSortKey, normalizeText } from '../domain/textKeys';

interface ListKeys {
  searchKey: string;
  sortKey: string;
}

interface KitKeys extends ListKeys {
  duplicateKey: string;
}

interface PaintKeys extends KitKeys {
  brandKey: string;
}

export function deriveKitKeys({ name, series }: Pick<Kit, 'name' | 'series'>): KitKeys {
  return {
    searchKey: createSearchKey([name, series]),
    sortKey: createSortKey(name),
    duplicateKey: normalizeText(name),
  };
}

export function derivePaintKeys(paint: PaintIdentity): PaintKeys {
  return {
    brandKey: createBrandKey(paint.brand),
    searchKey: createSearchKey([paint.code, paint.name, paint.brand]),
    sortKey: createPaintSortKey(paint),
    duplicateKey: createPaintDuplicateKey(paint),
  };
}

export function deriveRecipeKeys({ name }: Pick<Recipe, 'name'>): ListKeys {
  return { searchKey: createSearchKey([name]), sortKey: createSortKey(name) };
}
