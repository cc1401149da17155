import type { Collection } from '../domain/collection';
import type { Kit } from '../domain/kit';
import type { Paint } from '../domain/paint';
import { createBrandResolver } from '../domain/paintKeys';
import type { Photo } from '../domain/photo';
import type { Stage } from '../domain/stage';
import { generatePhotoFileUri } from '../photos/photoFiles';
import type { PlatformServices } from '../services/platformServices';
import type { BackupRecords } from './validateFields';

type UnsortedPhoto = Omit<Photo, 'sortIndex'>;

/** Numbers the children of each parent in array order. */
function assignSortIndexes<Row>(
  rows: Row[],
  getParentKey: (row: Row) => string,
): (Row & { sortIndex: number })[] {
  const childCounts = new Map<string, number>();
  return rows.map((row) => {
    const sortIndex = childCounts.get(getParentKey(row)) ?? 0;
    childCounts.set(getParentKey(row), sortIndex + 1);
    return { ...row, sortIndex };
  });
}

/** Brands that normalize alike take the first spelling. */
function unifyBrandSpellings(paints: Paint[]): Paint[] {
  const resolveBrand = createBrandResolver([]);
  return paints.map((paint) => ({ ...paint, brand: resolveBrand(paint.brand) }));
}

/** Links a stage that has no `recipeId` field to the recipe that was saved from it. */
function linkSourceStages({ stages, recipes }: BackupRecords): Stage[] {
  const recipeIdsByStageId = new Map(recipes.map(({ id, sourceStageId }) => [sourceStageId, id]));
  return stages.map(({ recipeId, ...stage }) => ({
    ...stage,
    recipeId: recipeId === undefined ? (recipeIdsByStageId.get(stage.id) ?? null) : recipeId,
  }));
}

function clearDeletedPaintIds<Row extends { paintId: string | null }>(
  rows: Row[],
  paints: Paint[],
): Row[] {
  const paintIds = new Set<string | null>(paints.map((paint) => paint.id));
  return rows.map((row) => (paintIds.has(row.paintId) ? row : { ...row, paintId: null }));
}

/**
 * Gives a kit whose cover has another owner a photo row of its own, on the same file. Saving that
 * owner replaces its photo rows, which would clear the cover.
 */
function separateSharedCovers(
  kits: Kit[],
  photos: UnsortedPhoto[],
  generateId: () => string,
): { kits: Kit[]; photos: UnsortedPhoto[] } {
  const photosById = new Map<string | null, UnsortedPhoto>(
    photos.map((photo) => [photo.id, photo]),
  );
  const addedCovers: UnsortedPhoto[] = [];
  const updatedKits = kits.map((kit) => {
    const cover = photosById.get(kit.coverPhotoId);
    if (!cover || (cover.ownerType === 'kit' && cover.ownerId === kit.id)) {
      return kit;
    }
    const coverPhotoId = generateId();
    addedCovers.push({ ...cover, id: coverPhotoId, ownerType: 'kit', ownerId: kit.id });
    return { ...kit, coverPhotoId };
  });
  return { kits: updatedKits, photos: [...photos, ...addedCovers] };
}

/** Converts backup records to rows. A photo without an image gets a `fileUri` that has no file. */
export function buildCollection(
  services: Pick<PlatformServices, 'generateId'>,
  records: BackupRecords,
  fileUrisByPhotoId: Map<string, string>,
): Collection {
  const locatedPhotos = records.photos.map((photo) => ({
    ...photo,
    fileUri: fileUrisByPhotoId.get(photo.id) ?? generatePhotoFileUri(services),
  }));
  const { kits, photos } = separateSharedCovers(records.kits, locatedPhotos, services.generateId);
  const stagePaints = clearDeletedPaintIds(records.stagePaints, records.paints);
  const recipeItems = clearDeletedPaintIds(records.recipeItems, records.paints);
  return {
    kits,
    stages: linkSourceStages(records),
    photos: assignSortIndexes(photos, (photo) => `${photo.ownerType}:${photo.ownerId}`),
    paints: unifyBrandSpellings(records.paints),
    stagePaints: assignSortIndexes(stagePaints, (stagePaint) => stagePaint.stageId),
    recipes: records.recipes,
    recipeItems: assignSortIndexes(recipeItems, (item) => item.recipeId),
  };
}
