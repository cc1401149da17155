import type { PickedDocument } from '../services/platformServices';
import { createResettableStore } from './resettableStore';

/** Passes the picked file from the control that opened the picker to the CSV import screen. */
export const useCsvDocumentStore = createResettableStore<{ pickedDocument: PickedDocument | null }>(
  {
    pickedDocument: null,
  },
);

export function getPickedCsvDocument(): PickedDocument {
  const { pickedDocument } = useCsvDocumentStore.getState();
  if (!pickedDocument) {
    throw new Error('Route CsvImport requires a pickedDocument in useCsvDocumentStore');
  }
  return pickedDocument;
}
