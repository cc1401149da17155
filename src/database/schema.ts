import {
  type AnySQLiteColumn,
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import { KIT_STATUSES } from '../domain/kit';
import { PAINT_FINISHES, PAINT_QUANTITIES, PAINT_ROLES, PAINT_TYPES } from '../domain/paint';
import { PHOTO_OWNER_TYPES } from '../domain/photo';
import { THEME_MODES } from '../domain/settings';
import { STAGE_TYPES } from '../domain/stage';

// Columns named `*Key` are derived in derivedColumns.ts, because SQLite folds ASCII case only.

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    ownerType: text({ enum: PHOTO_OWNER_TYPES }).notNull(),
    // References kits or stages, so it has no foreign key. The owner's transaction deletes the row.
    ownerId: text().notNull(),
    fileUri: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    sortIndex: integer().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('photos_owner').on(table.ownerType, table.ownerId, table.sortIndex),
    index('photos_file_uri').on(table.fileUri),
  ],
);

export const kits = sqliteTable(
  'kits',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    grade: text().notNull(),
    scale: text().notNull(),
    series: text(),
    priceMinor: integer(),
    purchaseDate: text(),
    status: text({ enum: KIT_STATUSES }).notNull(),
    coverPhotoId: text().references(() => photos.id, { onDelete: 'set null' }),
    notes: text().notNull(),
    startedAt: text(),
    completedAt: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    searchKey: text().notNull(),
    sortKey: text().notNull(),
    duplicateKey: text().notNull(),
  },
  (table) => [
    index('kits_created_at').on(table.createdAt),
    index('kits_sort_key').on(table.sortKey),
    index('kits_price').on(table.priceMinor),
    index('kits_status_created_at').on(table.status, table.createdAt),
    index('kits_status_sort_key').on(table.status, table.sortKey),
    index('kits_status_price').on(table.status, table.priceMinor),
    index('kits_status_completed_at').on(table.status, table.completedAt),
    index('kits_purchase_date').on(table.purchaseDate, table.priceMinor),
    index('kits_search_key').on(table.searchKey),
    index('kits_duplicate_key').on(table.duplicateKey),
    index('kits_cover_photo').on(table.coverPhotoId),
    index('kits_grade').on(table.grade),
    index('kits_scale').on(table.scale),
  ],
);

export const stages = sqliteTable(
  'stages',
  {
    id: text().primaryKey(),
    kitId: text()
      .notNull()
      .references(() => kits.id, { onDelete: 'cascade' }),
    type: text({ enum: STAGE_TYPES }).notNull(),
    date: text().notNull(),
    note: text().notNull(),
    recipeId: text().references((): AnySQLiteColumn => recipes.id, { onDelete: 'set null' }),
    thinnerPercent: real(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('stages_kit').on(table.kitId, table.date, table.createdAt),
    index('stages_recipe').on(table.recipeId, table.date, table.createdAt),
  ],
);

export const paints = sqliteTable(
  'paints',
  {
    id: text().primaryKey(),
    brand: text().notNull(),
    code: text(),
    name: text().notNull(),
    type: text({ enum: PAINT_TYPES }).notNull(),
    finish: text({ enum: PAINT_FINISHES }).notNull(),
    swatchHex: text().notNull(),
    quantity: text({ enum: PAINT_QUANTITIES }).notNull(),
    wishlist: integer({ mode: 'boolean' }).notNull(),
    ownedCount: integer().notNull(),
    notes: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    brandKey: text().notNull(),
    searchKey: text().notNull(),
    sortKey: text().notNull(),
    duplicateKey: text().notNull(),
  },
  (table) => [
    // The trailing columns let a search or a filter skip a paint without reading its row.
    index('paints_sort_key').on(table.sortKey, table.searchKey, table.quantity, table.wishlist),
    index('paints_brand').on(table.brandKey, table.sortKey),
    // Covers the brand lists and the To buy counts.
    index('paints_brand_summary').on(
      table.brandKey,
      table.brand,
      table.createdAt,
      table.quantity,
      table.wishlist,
    ),
    index('paints_duplicate_key').on(table.duplicateKey),
  ],
);

export const stagePaints = sqliteTable(
  'stage_paints',
  {
    id: text().primaryKey(),
    stageId: text()
      .notNull()
      .references(() => stages.id, { onDelete: 'cascade' }),
    paintId: text().references(() => paints.id, { onDelete: 'set null' }),
    parts: real(),
    role: text({ enum: PAINT_ROLES }).notNull(),
    sortIndex: integer().notNull(),
  },
  (table) => [
    index('stage_paints_stage').on(table.stageId, table.sortIndex),
    index('stage_paints_paint').on(table.paintId, table.stageId),
  ],
);

export const recipes = sqliteTable(
  'recipes',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    thinnerPercent: real(),
    note: text().notNull(),
    sourceStageId: text().references((): AnySQLiteColumn => stages.id, { onDelete: 'set null' }),
    createdAt: text().notNull(),
    searchKey: text().notNull(),
    sortKey: text().notNull(),
  },
  (table) => [
    index('recipes_sort_key').on(table.sortKey),
    index('recipes_source_stage').on(table.sourceStageId),
  ],
);

export const recipeItems = sqliteTable(
  'recipe_items',
  {
    id: text().primaryKey(),
    recipeId: text()
      .notNull()
      .references(() => recipes.id, { onDelete: 'cascade' }),
    paintId: text().references(() => paints.id, { onDelete: 'set null' }),
    parts: real().notNull(),
    role: text({ enum: PAINT_ROLES }).notNull(),
    sortIndex: integer().notNull(),
  },
  (table) => [
    index('recipe_items_recipe').on(table.recipeId, table.sortIndex),
    index('recipe_items_paint').on(table.paintId, table.recipeId),
  ],
);

/** The primary key of the only row in `settings` and in `drafts`. */
export const SINGLETON_ROW_ID = 1;

export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  currencySymbol: text().notNull(),
  schemaVersion: integer().notNull(),
  themeMode: text({ enum: THEME_MODES }).notNull(),
  lastExportedAt: text(),
});

export const drafts = sqliteTable('drafts', {
  id: integer().primaryKey(),
  content: text({ mode: 'json' }).notNull(),
});
