import type { PaintTypeKey } from '../database/identityRepository';
import { createBrandResolver, createPaintDuplicateKey } from '../domain/paintKeys';
import { type CsvPreview, readEntries, summarizeColumns } from './csvPreview';
import { parseCsvTable } from './csvTable';
import { PAINT_CSV_FORMAT } from './paintFormat';
import { type CsvPaint, readPaintRow } from './paintRow';

export interface PaintCsvPreview extends CsvPreview<CsvPaint> {
  recordType: 'paints';
}

/** One maker sells acrylic and enamel under one code, so the type is part of the key. */
function createImportKey({ type, duplicateKey }: PaintTypeKey): string {
  return `${type} ${duplicateKey}`;
}

/** Throws a `CsvFileError` if the file as a whole is unusable. */
export function parsePaintCsv(
  text: string,
  { brands, ownedPaints }: { brands: string[]; ownedPaints: PaintTypeKey[] },
): PaintCsvPreview {
  const table = parseCsvTable(text, PAINT_CSV_FORMAT);
  const resolveBrand = createBrandResolver(brands);
  const { entries, unreadableRows } = readEntries(table, PAINT_CSV_FORMAT, (row) => {
    const paint = readPaintRow(row);
    return { ...paint, brand: resolveBrand(paint.brand) };
  });
  const preview: PaintCsvPreview = {
    recordType: 'paints',
    columnSummary: summarizeColumns(table, PAINT_CSV_FORMAT),
    newEntries: [],
    duplicateEntries: [],
    unreadableRows,
  };

  const ownedKeys = new Set(ownedPaints.map(createImportKey));
  const rowNumbersByKey = new Map<string, number>();
  for (const entry of entries) {
    const { rowNumber, record } = entry;
    const key = createImportKey({
      type: record.type,
      duplicateKey: createPaintDuplicateKey(record),
    });
    if (ownedKeys.has(key) || rowNumbersByKey.has(key)) {
      preview.duplicateEntries.push({
        ...entry,
        originalRowNumber: rowNumbersByKey.get(key) ?? null,
      });
    } else {
      rowNumbersByKey.set(key, rowNumber);
      preview.newEntries.push(entry);
    }
  }
  return preview;
}
