import type { KitIdentity } from '../database/identityRepository';
import { sumNumbers } from '../domain/numbers';
import { type CsvDate, type DateOrder, detectDateOrder } from './csvDates';
import { CsvFileError } from './csvErrors';
import { type CsvPreview, readEntries, summarizeColumns } from './csvPreview';
import { MAX_CSV_ROW_COUNT, parseCsvTable } from './csvTable';
import { findOwnedKits } from './kitDuplicates';
import { KIT_CSV_FORMAT } from './kitFormat';
import { createPriceReader } from './kitPrices';
import { type CsvKit, readCopyCount, readKitRow } from './kitRow';

export interface KitCsvPreview extends CsvPreview<CsvKit> {
  recordType: 'kits';
  /** Null if the file's dates do not settle the order. */
  detectedDateOrder: DateOrder | null;
}

export function listKitDates({ purchaseDate, startedDate, completedDate }: CsvKit): CsvDate[] {
  return [purchaseDate, startedDate, completedDate].filter((date) => date !== null);
}

/** Throws a `CsvFileError` if the file as a whole is unusable. */
export function parseKitCsv(
  text: string,
  { currencySymbol, ownedKits }: { currencySymbol: string; ownedKits: KitIdentity[] },
): KitCsvPreview {
  const table = parseCsvTable(text, KIT_CSV_FORMAT);
  const readPrice = createPriceReader(table, currencySymbol);
  const { entries: rowEntries, unreadableRows } = readEntries(table, KIT_CSV_FORMAT, (row) => ({
    kit: readKitRow(row, readPrice),
    copyCount: readCopyCount(row),
  }));

  // A quantity stands for repeated rows, so it counts toward the row limit.
  const kitCount = sumNumbers(rowEntries.map(({ record }) => record.copyCount));
  if (kitCount > MAX_CSV_ROW_COUNT) {
    throw new CsvFileError('too_many_rows');
  }
  const entries = rowEntries.flatMap(({ rowNumber, record: { kit, copyCount } }) =>
    Array.from({ length: copyCount }, () => ({ rowNumber, record: { ...kit } })),
  );
  const kits = entries.map(({ record }) => record);
  const duplicateKits = findOwnedKits(kits, ownedKits);

  return {
    recordType: 'kits',
    columnSummary: summarizeColumns(table, KIT_CSV_FORMAT),
    newEntries: entries.filter(({ record }) => !duplicateKits.has(record)),
    duplicateEntries: entries
      .filter(({ record }) => duplicateKits.has(record))
      .map((entry) => ({ ...entry, originalRowNumber: null })),
    unreadableRows,
    detectedDateOrder: detectDateOrder(kits.flatMap(listKitDates)),
  };
}
