import { deleteDraft, getDraft, saveDraft } from '../database/draftRepository';
import { getKit } from '../database/kitRepository';
import type { Draft } from '../domain/draft';
import type { PhotoFile } from '../domain/photo';
import type { OperationContext } from './operationContext';
import { deleteUnreferencedPhotoFiles } from './photoOperations';

export function persistDraft({ database }: OperationContext, draft: Draft): void {
  saveDraft(database, draft);
}

/** Deletes the draft of a form that closes without a save, and the files of its unsaved `photos`. */
export function discardDraft(context: OperationContext, photos: PhotoFile[]): void {
  deleteDraft(context.database);
  deleteUnreferencedPhotoFiles(context, photos);
}

/** Returns the draft to reopen at launch. An unreadable draft must not keep the app from opening. */
export function findRestorableDraft({ database }: OperationContext): Draft | null {
  try {
    const draft = getDraft(database);
    const isKitDeleted = draft?.kitId !== undefined && getKit(database, draft.kitId) === null;
    return isKitDeleted ? null : draft;
  } catch (error) {
    console.warn('Could not read the draft', error);
    return null;
  }
}
