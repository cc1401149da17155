type CsvFileErrorCode =
  'too_large' | 'too_many_rows' | 'not_utf8' | 'no_header' | 'no_rows' | 'invalid_quotes';

/** Rejects a whole file. The screen chooses its text by `code`. */
export class CsvFileError extends Error {
  readonly code: CsvFileErrorCode;
  readonly rowNumber: number | null;

  constructor(code: CsvFileErrorCode, rowNumber: number | null = null) {
    super(`CSV file rejected with code ${code}, rowNumber ${rowNumber}`);
    this.code = code;
    this.rowNumber = rowNumber;
  }
}

/** Rejects one row. Users see the message. */
export class CsvRowError extends Error {}
