import { subDays } from 'date-fns/subDays';
import type { Collection } from '../../src/domain/collection';
import { type Timestamp, toCalendarDate } from '../../src/domain/dates';
import type { Kit } from '../../src/domain/kit';
import type { Paint } from '../../src/domain/paint';
import type { PhotoOwner } from '../../src/domain/photo';
import type { StagePaint } from '../../src/domain/stage';
import { SAMPLE_KIT_NOTES, SAMPLE_KITS, SAMPLE_STAGES, type SampleKit } from './sampleKits';
import { SAMPLE_PAINT_RANGES, SAMPLE_RECIPES, SAMPLE_THINNER_NAME } from './samplePaints';
import type { SamplePhotoName } from './samplePhotos';

// Names are unique within the sample, so they serve as ids.

export interface SamplePhoto extends PhotoOwner {
  id: string;
  name: SamplePhotoName;
  sortIndex: number;
}

const STAGES = Object.entries(SAMPLE_STAGES).flatMap(([kitId, stages]) =>
  stages.map((stage, index) => ({ ...stage, kitId, id: `${kitId} stage ${index}` })),
);

function getPastTimestamp(daysAgo: number): Timestamp {
  return subDays(new Date(), daysAgo).toISOString();
}

function createKit(sampleKit: SampleKit, index: number): Kit {
  const [name, grade, scale, series, price, boughtDaysAgo, status, cover] = sampleKit;
  const stageTimestamps = (SAMPLE_STAGES[name] ?? []).map((stage) =>
    getPastTimestamp(stage.daysAgo),
  );
  return {
    id: name,
    name,
    grade,
    scale,
    series,
    priceMinor: price === null ? null : price * 100,
    purchaseDate: toCalendarDate(getPastTimestamp(boughtDaysAgo)),
    status,
    coverPhotoId: cover ? `${name} photo 0` : null,
    notes: SAMPLE_KIT_NOTES[name] ?? '',
    startedAt: stageTimestamps[0] ?? null,
    completedAt: status === 'completed' ? (stageTimestamps.at(-1) ?? null) : null,
    createdAt: getPastTimestamp(index + 1),
    updatedAt: getPastTimestamp(1),
  };
}

function createPaints(): Paint[] {
  return SAMPLE_PAINT_RANGES.flatMap(({ brand, type, paints }, rangeIndex) =>
    paints.map(([code, name, swatchHex, finish, stock]) => ({
      id: name,
      brand,
      code,
      name,
      type,
      finish,
      swatchHex,
      quantity: stock === 'wishlist' ? 'full' : stock,
      wishlist: stock === 'wishlist',
      ownedCount: stock === 'wishlist' ? 0 : 1,
      notes: '',
      createdAt: getPastTimestamp(rangeIndex + 1),
      updatedAt: getPastTimestamp(1),
    })),
  );
}

function createIngredient(
  parentId: string,
  paintName: string,
  sortIndex: number,
): Pick<StagePaint, 'id' | 'paintId' | 'role' | 'sortIndex'> {
  const isInCabinet = SAMPLE_PAINT_RANGES.some(({ paints }) =>
    paints.some(([, name]) => name === paintName),
  );
  const colorRole = sortIndex === 0 ? 'base' : 'mix';
  return {
    id: `${parentId} paint ${sortIndex}`,
    paintId: isInCabinet ? paintName : null,
    role: paintName === SAMPLE_THINNER_NAME ? 'thinner' : colorRole,
    sortIndex,
  };
}

function createStagePaints(): StagePaint[] {
  return STAGES.flatMap(({ id: stageId, recipeName, paintNames = [] }) => {
    const mix = recipeName
      ? SAMPLE_RECIPES[recipeName].mix
      : paintNames.map((name) => [name, null] as const);
    return mix.map(([name, parts], index) => ({
      ...createIngredient(stageId, name, index),
      stageId,
      parts,
    }));
  });
}

function createPhotos(owner: PhotoOwner, names: SamplePhotoName[]): SamplePhoto[] {
  return names.map((name, sortIndex) => ({
    ...owner,
    id: `${owner.ownerId} photo ${sortIndex}`,
    name,
    sortIndex,
  }));
}

export function listSamplePhotos(): SamplePhoto[] {
  const covers = SAMPLE_KITS.flatMap(({ 0: ownerId, 7: cover }) =>
    createPhotos({ ownerType: 'kit', ownerId }, cover ? [cover] : []),
  );
  const stagePhotos = STAGES.flatMap(({ id, photos = [] }) =>
    createPhotos({ ownerType: 'stage', ownerId: id }, photos),
  );
  return [...covers, ...stagePhotos];
}

export function createSampleCollection(): Omit<Collection, 'photos'> {
  const recipes = Object.entries(SAMPLE_RECIPES);
  return {
    kits: SAMPLE_KITS.map(createKit),
    paints: createPaints(),
    stages: STAGES.map(({ id, kitId, type, daysAgo, note, recipeName }) => ({
      id,
      kitId,
      type,
      date: toCalendarDate(getPastTimestamp(daysAgo)),
      note,
      recipeId: recipeName ?? null,
      thinnerPercent: recipeName ? SAMPLE_RECIPES[recipeName].thinnerPercent : null,
      createdAt: getPastTimestamp(daysAgo),
    })),
    stagePaints: createStagePaints(),
    recipes: recipes.map(([name, { thinnerPercent, note }]) => ({
      id: name,
      name,
      thinnerPercent,
      note,
      sourceStageId: STAGES.find((stage) => stage.recipeName === name)?.id ?? null,
      createdAt: getPastTimestamp(1),
    })),
    recipeItems: recipes.flatMap(([recipeId, { mix }]) =>
      mix.map(([name, parts], index) => ({
        ...createIngredient(recipeId, name, index),
        recipeId,
        parts,
      })),
    ),
  };
}
