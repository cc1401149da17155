import { textSchema } from '../domain/fieldSchemas';
import type { CsvColumn } from './csvColumns';
import { CsvRowError } from './csvErrors';

/** No number, date or keyword is longer. The limit bounds the work of the cell parsers. */
const MAX_VALUE_LENGTH = 60;
/** Counts code points, so that truncation never splits a surrogate pair. */
const OVERLONG_TEXT_PATTERN = new RegExp(`^(.{${MAX_VALUE_LENGTH}}).+`, 'u');
const PLACEHOLDER_PATTERN = /^(?:[-–—?]*|#?n\/?a|null|nan|unknown|tbd)$/i;

function truncateText(text: string): string {
  return text.replace(OVERLONG_TEXT_PATTERN, '$1…');
}

export function formatColumnName(header: string, columnIndex: number): string {
  return truncateText(header) || `Column ${columnIndex + 1}`;
}

/** Reads the cells of one row by field, and collects the cells that no field stores as notes. */
export class RowReader<Field extends string> {
  private readonly columns: CsvColumn<Field>[];
  private readonly cells: string[];
  private readonly indexesByField = new Map<string | null, number>();
  private readonly noteFields = new Set<Field>();

  constructor(columns: CsvColumn<Field>[], cells: string[]) {
    this.columns = columns.slice(0, cells.length);
    this.cells = cells;
    this.columns.forEach(({ field }, index) => this.indexesByField.set(field, index));
  }

  /** Returns the cell on one line, or an empty string if the file has no such column. */
  getText(field: Field): string {
    return this.getCell(field).replace(/\s+/g, ' ');
  }

  /** Like `getText`, but a placeholder such as "-" or "n/a" gives an empty string. */
  getOptionalText(field: Field): string {
    const text = this.getText(field);
    return PLACEHOLDER_PATTERN.test(text) ? '' : text;
  }

  /** Returns null for an empty cell. Throws a `CsvRowError` with `reason` if `parseText` gives null. */
  parseCell<Value>(
    field: Field,
    parseText: (text: string) => Value | null,
    reason: string,
  ): Value | null {
    const text = this.getOptionalText(field);
    if (text === '') {
      return null;
    }
    const value = text.length > MAX_VALUE_LENGTH ? null : parseText(text);
    if (value === null) {
      throw this.createCellError(field, reason);
    }
    return value;
  }

  /** `reason` completes a sentence that starts with the column name and the cell. */
  createCellError(field: Field, reason: string): CsvRowError {
    const header = this.columns.find((column) => column.field === field)?.header;
    return new CsvRowError(`${header} “${truncateText(this.getText(field))}” ${reason}`);
  }

  /** Marks a cell whose content the record's field cannot hold in full. */
  copyToNotes(field: Field): void {
    this.noteFields.add(field);
  }

  /** Returns the notes cell, then a "Header: cell" line for each unrecognized or copied cell. */
  getNotes(): string {
    const lines = this.columns.map(({ header, field }, index) => {
      const cell = this.cells[index];
      const isNote = field === null || this.noteFields.has(field);
      return isNote && cell ? `${formatColumnName(header, index)}: ${cell}` : '';
    });
    return textSchema.parse([this.getCell('notes'), ...lines].filter(Boolean).join('\n'));
  }

  private getCell(field: Field | 'notes'): string {
    const index = this.indexesByField.get(field);
    return index === undefined ? '' : (this.cells[index] ?? '');
  }
}
