import { BackupError } from './backupError';
import { TABLE_NAMES, type TableName } from './backupFormat';
import type { BackupRecords } from './validateFields';

function collectUniqueIds(records: BackupRecords, tableName: TableName): Set<string> {
  const ids = new Set<string>();
  for (const [recordIndex, { id }] of records[tableName].entries()) {
    if (ids.has(id)) {
      throw new BackupError({ kind: 'duplicateId', tableName, recordIndex, fieldName: 'id' });
    }
    ids.add(id);
  }
  return ids;
}

/** Throws for a duplicate id or a dangling reference. A dangling `paintId` is a deleted paint. */
export function validateReferences(records: BackupRecords): void {
  const idsByTable = new Map(TABLE_NAMES.map((name) => [name, collectUniqueIds(records, name)]));

  function isResolvable(id: string | null, tableName: TableName): boolean {
    return id === null || Boolean(idsByTable.get(tableName)?.has(id));
  }

  function checkField<Name extends TableName>(
    tableName: Name,
    fieldName: keyof BackupRecords[Name][number] & string,
    isValid: (record: BackupRecords[Name][number]) => boolean,
  ): void {
    const recordIndex = records[tableName].findIndex((record) => !isValid(record));
    if (recordIndex !== -1) {
      throw new BackupError({ kind: 'missingReference', tableName, recordIndex, fieldName });
    }
  }

  checkField('kits', 'coverPhotoId', (kit) => isResolvable(kit.coverPhotoId, 'photos'));
  checkField('stages', 'kitId', (stage) => isResolvable(stage.kitId, 'kits'));
  checkField('stages', 'recipeId', (stage) => isResolvable(stage.recipeId ?? null, 'recipes'));
  checkField('photos', 'ownerId', (photo) =>
    isResolvable(photo.ownerId, photo.ownerType === 'kit' ? 'kits' : 'stages'),
  );
  checkField('stagePaints', 'stageId', (paint) => isResolvable(paint.stageId, 'stages'));
  checkField('recipes', 'sourceStageId', (recipe) => isResolvable(recipe.sourceStageId, 'stages'));
  checkField('recipeItems', 'recipeId', (item) => isResolvable(item.recipeId, 'recipes'));
}
