import fc from 'fast-check';
import { textSchema } from '../../src/domain/fieldSchemas';
import { KIT_STATUSES } from '../../src/domain/kit';
import { PAINT_FINISHES, PAINT_QUANTITIES, PAINT_ROLES, PAINT_TYPES } from '../../src/domain/paint';
import { MAX_PRICE_MINOR } from '../../src/domain/price';
import { STAGE_TYPES } from '../../src/domain/stage';

const SPECIAL_TEXTS = [
  'ガンダム',
  'ｶﾞﾝ',
  '塗装',
  '𠮷',
  '🎨',
  '👩‍🎨',
  '"',
  '\\',
  '\n',
  '\u2028',
  '},{',
];

/** Text as the forms store it. */
const text = fc
  .array(fc.oneof(fc.constantFrom(...SPECIAL_TEXTS), fc.string({ unit: 'grapheme', maxLength: 3 })))
  .map((parts) => textSchema.parse(parts.join('')));
const requiredText = text.filter((value) => value !== '');
const timestamp = fc
  .date({ min: new Date('1980-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const calendarDate = timestamp.map((value) => value.slice(0, 10));
const parts = fc.integer({ min: 10, max: 10_000 }).map((hundredths) => hundredths / 100);
const thinnerPercent = fc.option(fc.nat(30_000).map((hundredths) => hundredths / 100));
const role = fc.constantFrom(...PAINT_ROLES);
const photoFields = { width: fc.nat(1600), height: fc.nat(1600), createdAt: timestamp };

const kitFields = {
  name: requiredText,
  grade: text,
  scale: text,
  series: fc.option(requiredText),
  priceMinor: fc.option(fc.integer({ min: 0, max: MAX_PRICE_MINOR })),
  purchaseDate: fc.option(calendarDate),
  status: fc.constantFrom(...KIT_STATUSES),
  notes: text,
  startedAt: fc.option(timestamp),
  completedAt: fc.option(timestamp),
  createdAt: timestamp,
  updatedAt: timestamp,
};

const paintFields = {
  brand: fc.constantFrom('', 'Kumo', 'クレオス', 'Mr. 🎨'),
  code: fc.option(requiredText),
  name: requiredText,
  type: fc.constantFrom(...PAINT_TYPES),
  finish: fc.constantFrom(...PAINT_FINISHES),
  swatchHex: fc.stringMatching(/^#[0-9A-F]{6}$/),
  quantity: fc.constantFrom(...PAINT_QUANTITIES),
  wishlist: fc.boolean(),
  ownedCount: fc.nat(),
  notes: text,
  createdAt: timestamp,
  updatedAt: timestamp,
};

const stageFields = {
  type: fc.constantFrom(...STAGE_TYPES),
  date: calendarDate,
  note: text,
  thinnerPercent,
  createdAt: timestamp,
};

const recipeFields = { name: requiredText, thinnerPercent, note: text, createdAt: timestamp };

function generateIds(prefix, minCount) {
  return fc
    .integer({ min: minCount, max: 4 })
    .map((length) => Array.from({ length }, (_, index) => `${prefix}-${index}`));
}

function generateRows(ids, fields) {
  return fc.tuple(...ids.map((id) => fc.record(fields).map((row) => ({ ...row, id }))));
}

/** Generates up to `maxLength` ordered rows for each of `parentIds`. */
function generateChildRows(parentFieldName, parentIds, fields, maxLength = 3) {
  const generateChildren = (parentId) =>
    fc.array(fc.record(fields), { maxLength }).map((rows) =>
      rows.map((row, sortIndex) => ({
        ...row,
        // Descending ids show that the order does not come from the id.
        id: `${parentId}-${maxLength - sortIndex}`,
        [parentFieldName]: parentId,
        sortIndex,
      })),
    );
  return fc.tuple(...parentIds.map(generateChildren)).map((groups) => groups.flat());
}

function generatePhotos(ownerType, ownerIds, maxLength) {
  return generateChildRows('ownerId', ownerIds, photoFields, maxLength).map((photos) =>
    photos.map((photo) => ({ ...photo, ownerType, fileUri: `${photo.id}.jpg` })),
  );
}

function generateTables([kitIds, stageIds, paintIds, recipeIds]) {
  const kitId = fc.constantFrom(...kitIds);
  const paintId = fc.constantFrom(null, ...paintIds);
  const recipeId = fc.constantFrom(null, ...recipeIds);
  const sourceStageId = fc.constantFrom(null, ...stageIds);
  return fc.record({
    kits: generateRows(kitIds, kitFields),
    stages: generateRows(stageIds, { ...stageFields, kitId, recipeId }),
    paints: generateRows(paintIds, paintFields),
    recipes: generateRows(recipeIds, { ...recipeFields, sourceStageId }),
    stagePaints: generateChildRows('stageId', stageIds, { paintId, parts: fc.option(parts), role }),
    recipeItems: generateChildRows('recipeId', recipeIds, { paintId, parts, role }),
    covers: generatePhotos('kit', kitIds, 1),
    stagePhotos: generatePhotos('stage', stageIds, 3),
  });
}

/** A collection whose references are valid. */
export const collectionArbitrary = fc
  .tuple(
    generateIds('kit', 1),
    generateIds('stage', 0),
    generateIds('paint', 0),
    generateIds('recipe', 0),
  )
  .chain(generateTables)
  .map(({ kits, covers, stagePhotos, ...tables }) => ({
    ...tables,
    kits: kits.map((kit) => ({
      ...kit,
      coverPhotoId: covers.find((cover) => cover.ownerId === kit.id)?.id ?? null,
    })),
    photos: [...covers, ...stagePhotos],
  }));
