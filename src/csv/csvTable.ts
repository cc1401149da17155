import Papa from 'papaparse';
import { createColumnMatcher, type CsvColumn, type CsvFormat } from './csvColumns';
import { CsvFileError } from './csvErrors';

export const MAX_CSV_ROW_COUNT = 20_000;

/** The first wins a tie, so that a file of one column keeps the commas in its cells. */
const DELIMITERS = ['\t', ';', ','];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 32_000;

/** Excel consumes this line, so it has no row number. */
const SEPARATOR_HINT_PATTERN = /^"?sep=.?"?\n/i;
/** Matches an empty cell, a horizontal rule or a code fence. */
const BLANK_CELL_PATTERN = /^[\s`=_-]*$/;

interface CsvRow {
  /** As a spreadsheet shows it: blank rows count, and line breaks inside a cell do not. */
  rowNumber: number;
  cells: string[];
  hasInvalidQuotes: boolean;
}

export interface CsvTable<Field extends string> {
  columns: CsvColumn<Field>[];
  /** The filled rows below the header row. */
  rows: CsvRow[];
  /** The number of filled rows above the header row. */
  titleRowCount: number;
}

/** Returns the first `maxRowCount` filled rows. */
function parseRows(text: string, delimiter: string, maxRowCount: number): CsvRow[] {
  // papaparse recognizes an opening quote only directly after a delimiter, not after a space.
  const quotedCellPattern = new RegExp(`(^|${delimiter}) *("[^"]*(?:""[^"]*)*")`, 'gm');
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(`${text.replace(quotedCellPattern, '$1$2')}\n`, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, which delays an abort.
    fastMode: false,
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      if (data.every((cell) => BLANK_CELL_PATTERN.test(cell))) {
        return;
      }
      const cells = data.map((cell) => cell.trim());
      rows.push({ rowNumber, cells, hasInvalidQuotes: errors.length > 0 });
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}

/**
 * Finds the delimiter and row that give the most recognized columns. papaparse's own detection
 * compares row lengths, which title rows and decimal commas mislead.
 */
function findHeader<Field extends string>(
  text: string,
  format: CsvFormat<Field>,
): { delimiter: string; rowIndex: number; columns: CsvColumn<Field>[] } {
  const matchColumns = createColumnMatcher(format);
  const searchedText = text.slice(0, HEADER_SEARCH_LENGTH);
  const [header] = DELIMITERS.flatMap((delimiter) =>
    parseRows(searchedText, delimiter, HEADER_SEARCH_ROW_COUNT).map(({ cells }, rowIndex) => {
      const columns = matchColumns(cells);
      const fields = columns.flatMap(({ field }) => (field === null ? [] : [field]));
      return { delimiter, rowIndex, columns, fields };
    }),
  )
    .filter(({ fields }) => format.titleFields.some((field) => fields.includes(field)))
    .sort(
      (first, second) =>
        second.fields.length - first.fields.length || second.columns.length - first.columns.length,
    );
  if (!header) {
    throw new CsvFileError(text.trim() === '' ? 'no_rows' : 'no_header');
  }
  return header;
}

/** Throws a `CsvFileError` unless `fileText` has a header row and a valid number of rows. */
export function parseCsvTable<Field extends string>(
  fileText: string,
  format: CsvFormat<Field>,
): CsvTable<Field> {
  // SQLite truncates text at a NUL character, which no CSV text contains.
  if (fileText.includes('\0')) {
    throw new CsvFileError('not_utf8');
  }
  const text = fileText.replace(/\r\n?/g, '\n').replace(SEPARATOR_HINT_PATTERN, '');
  const { delimiter, rowIndex, columns } = findHeader(text, format);
  const firstDataIndex = rowIndex + 1;
  const allRows = parseRows(text, delimiter, firstDataIndex + MAX_CSV_ROW_COUNT + 1);

  // An unclosed quote merges the following rows into one cell, so no later row is reliable.
  const invalidRow = allRows.find((row) => row.hasInvalidQuotes);
  if (invalidRow) {
    throw new CsvFileError('invalid_quotes', invalidRow.rowNumber);
  }
  if (allRows.length - firstDataIndex > MAX_CSV_ROW_COUNT) {
    throw new CsvFileError('too_many_rows');
  }
  // Concatenated exports repeat the header row.
  const headerText = allRows[rowIndex]?.cells.join(delimiter);
  const rows = allRows
    .slice(firstDataIndex)
    .filter(({ cells }) => cells.join(delimiter) !== headerText);
  if (rows.length === 0) {
    throw new CsvFileError('no_rows');
  }
  return { columns, rows, titleRowCount: rowIndex };
}
