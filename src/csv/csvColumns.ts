import { isKnownCurrency } from '../domain/currency';
import { normalizeText } from '../domain/textKeys';

export interface CsvFormat<Field extends string> {
  /** The headers of each field, preferred first. The first one is also the field's label. */
  headersByField: Record<Field, [string, ...string[]]>;
  /** A header row must have a column for one of these fields. */
  titleFields: Field[];
}

export interface CsvColumn<Field extends string> {
  header: string;
  /** Null if the column goes into notes. */
  field: Field | null;
  /** The currency in a header such as "Price (USD)". */
  currencyLabel: string | null;
}

const MAX_HEADER_LENGTH = 60;

/** Captures a header's name and its bracketed suffix, or else its last word. */
const QUALIFIER_PATTERNS = [/^(.+?) ?[([](.+)[)\]]$/, /^(.+?)(?: in)?[ _]([^ _]+)$/];

/** Matches "dd/mm/yyyy" and "y/n". Another suffix, as in "Quantity (ml)", changes the meaning. */
const INPUT_HINT_PATTERN = /^(?:[dmy]+[-./][dmy]+[-./][dmy]+|y\/n|yes\/no|required|optional)$/i;

function parseHeader(header: string): { key: string; currencyLabel: string | null } {
  const [, name = '', qualifier = ''] =
    QUALIFIER_PATTERNS.map((pattern) => pattern.exec(header.normalize('NFKC'))).find(Boolean) ?? [];
  if (isKnownCurrency(qualifier)) {
    return { key: normalizeText(name), currencyLabel: qualifier };
  }
  const key = normalizeText(INPUT_HINT_PATTERN.test(qualifier) ? name : header);
  return { key: key.replace('color', 'colour'), currencyLabel: null };
}

/** Returns a function that assigns each field to at most one of the columns of a header row. */
export function createColumnMatcher<Field extends string>({
  headersByField,
}: CsvFormat<Field>): (headerCells: string[]) => CsvColumn<Field>[] {
  const keysByField = (Object.keys(headersByField) as Field[]).map(
    (field) => [field, headersByField[field].map(normalizeText)] as const,
  );

  return (headerCells) => {
    const columns: CsvColumn<Field>[] = [];
    const columnsByKey = new Map<string, CsvColumn<Field>>();
    for (const cell of headerCells) {
      const header = cell.replace(/\s+/g, ' ');
      const { key, currencyLabel } = parseHeader(header.slice(0, MAX_HEADER_LENGTH));
      const column = { header, field: null, currencyLabel };
      columns.push(column);
      columnsByKey.set(key, columnsByKey.get(key) ?? column);
    }
    for (const [field, keys] of keysByField) {
      const column = keys.map((key) => columnsByKey.get(key)).find(Boolean);
      if (column) {
        column.field = field;
      }
    }
    return columns;
  };
}
