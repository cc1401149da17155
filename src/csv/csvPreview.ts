import type { CsvFormat } from './csvColumns';
import { CsvRowError } from './csvErrors';
import type { CsvTable } from './csvTable';
import { formatColumnName, RowReader } from './rowReader';

export type CsvRecordType = 'kits' | 'paints';

export interface CsvEntry<CsvRecord> {
  rowNumber: number;
  record: CsvRecord;
}

export interface DuplicateEntry<CsvRecord> extends CsvEntry<CsvRecord> {
  /** The earlier row that this one repeats, or null if the collection holds the record. */
  originalRowNumber: number | null;
}

export interface UnreadableRow {
  rowNumber: number;
  /** The name or code in the row. May be empty. */
  title: string;
  cause: string;
}

export interface ColumnSummary {
  recognizedColumns: { header: string; fieldLabel: string }[];
  /** Unrecognized columns that have a filled cell. */
  noteColumnNames: string[];
  titleRowCount: number;
}

export interface CsvPreview<CsvRecord> {
  columnSummary: ColumnSummary;
  newEntries: CsvEntry<CsvRecord>[];
  duplicateEntries: DuplicateEntry<CsvRecord>[];
  unreadableRows: UnreadableRow[];
}

const TOTAL_ROW_PATTERN =
  /^(?:(?:grand |sub-?)?totals?|sum|合計)(?: (?:spent|paid|cost|price|value|kits|paints|\(.*\)))?:?$/i;

/** Converts each row with `readRecord`. A row for which it throws `CsvRowError` is unreadable. */
export function readEntries<Field extends string, CsvRecord>(
  { columns, rows }: CsvTable<Field>,
  { titleFields }: CsvFormat<Field>,
  readRecord: (row: RowReader<Field>) => CsvRecord,
): { entries: CsvEntry<CsvRecord>[]; unreadableRows: UnreadableRow[] } {
  const entries: CsvEntry<CsvRecord>[] = [];
  const unreadableRows: UnreadableRow[] = [];
  // An unquoted delimiter shifts the cells after it. Only empty cells that end every row are safe.
  const minCellCount = rows.reduce((count, row) => Math.min(count, row.cells.length), Infinity);
  const expectedCellCount = Math.max(columns.length, minCellCount);

  for (const { rowNumber, cells } of rows) {
    const row = new RowReader(columns, cells);
    const title = titleFields.map((field) => row.getText(field)).find(Boolean) ?? '';
    try {
      if (cells.length > expectedCellCount || cells.slice(columns.length).some(Boolean)) {
        throw new CsvRowError('More cells than columns. Check for a stray comma or semicolon.');
      }
      if (TOTAL_ROW_PATTERN.test(title)) {
        throw new CsvRowError('This looks like a row of totals.');
      }
      entries.push({ rowNumber, record: readRecord(row) });
    } catch (error) {
      if (!(error instanceof CsvRowError)) {
        throw error;
      }
      unreadableRows.push({ rowNumber, title, cause: error.message });
    }
  }
  return { entries, unreadableRows };
}

export function summarizeColumns<Field extends string>(
  { columns, rows, titleRowCount }: CsvTable<Field>,
  { headersByField }: CsvFormat<Field>,
): ColumnSummary {
  const filledIndexes = new Set<number>();
  for (const { cells } of rows) {
    cells.forEach((cell, index) => cell && filledIndexes.add(index));
  }
  return {
    recognizedColumns: columns.flatMap(({ header, field }) =>
      field === null ? [] : { header, fieldLabel: headersByField[field][0] },
    ),
    noteColumnNames: columns.flatMap(({ header, field }, index) =>
      field === null && filledIndexes.has(index) ? formatColumnName(header, index) : [],
    ),
    titleRowCount,
  };
}
