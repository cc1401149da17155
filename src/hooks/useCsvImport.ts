import { useEffect, useState } from 'react';
import { useDependencies, useServices } from '../context/DependenciesContext';
import { readCsvPreview } from '../csv/csvImport';
import type { CsvRecordType } from '../csv/csvPreview';
import type { KitCsvPreview } from '../csv/kitCsv';
import type { PaintCsvPreview } from '../csv/paintCsv';
import type { PickedDocument } from '../services/platformServices';
import { showError } from '../stores/snackbarStore';

type CsvReadState =
  | { status: 'reading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; preview: KitCsvPreview | PaintCsvPreview };

/** Returns a function that opens the file picker and calls `onPicked` unless the user cancels. */
export function useCsvPicker(
  onPicked: (pickedDocument: PickedDocument) => void,
): () => Promise<void> {
  const services = useServices();
  return async () => {
    const pickedDocument = await services
      .pickDocument()
      .catch(() => showError('Could not open your files'));
    if (pickedDocument) {
      onPicked(pickedDocument);
    }
  };
}

export function useCsvPreview(
  recordType: CsvRecordType,
  pickedDocument: PickedDocument,
): CsvReadState {
  const context = useDependencies();
  const [readState, setReadState] = useState<CsvReadState>({ status: 'reading' });

  // Not a query: reading deletes the picker's copy, so a refresh after a write would fail.
  useEffect(() => {
    readCsvPreview(context, recordType, pickedDocument).then(
      (preview) => setReadState({ status: 'ready', preview }),
      (error: unknown) => setReadState({ status: 'failed', error }),
    );
  }, [context, recordType, pickedDocument]);

  return readState;
}
