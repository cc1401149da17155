import { parseCount } from '../domain/decimal';
import { kitNameSchema, MAX_KIT_NAME_LENGTH } from '../domain/fieldSchemas';
import type { Kit, KitStatus } from '../domain/kit';
import { parseBoolean } from './cellParsers';
import { type CsvDate, isPartialDate, isZeroDate, parseCsvDate } from './csvDates';
import { CsvRowError } from './csvErrors';
import { findGradeInName, normalizeGrade, normalizeScale, parseKitStatus } from './kitCells';
import type { KitField } from './kitFormat';
import type { CsvPrice } from './kitPrices';
import type { RowReader } from './rowReader';

export interface CsvKit
  extends Pick<Kit, 'name' | 'grade' | 'scale' | 'series' | 'notes'>, CsvPrice {
  /** Null if the row has none. */
  status: KitStatus | null;
  purchaseDate: CsvDate | null;
  startedDate: CsvDate | null;
  completedDate: CsvDate | null;
}

type KitRow = RowReader<KitField>;

const MAX_COPY_COUNT = 99;

function readName(row: KitRow): string {
  const text = row.getText('name');
  const { data: name } = kitNameSchema.safeParse(text);
  if (name === undefined) {
    throw new CsvRowError(
      text ? `The name is over ${MAX_KIT_NAME_LENGTH} characters.` : 'The name is missing.',
    );
  }
  return name;
}

/** A Started or Completed column holds dates, or check marks such as "yes" and "no". */
function hasDateOrCheckMark(row: KitRow, field: 'started' | 'completed'): boolean {
  const text = row.getOptionalText(field);
  return text !== '' && !isZeroDate(text) && parseBoolean(text) !== false;
}

function readStatus(row: KitRow): KitStatus | null {
  const status = row.parseCell(
    'status',
    parseKitStatus,
    'is not Unopened, In progress, Completed or On hold.',
  );
  if (status) {
    return status;
  }
  if (hasDateOrCheckMark(row, 'completed')) {
    return 'completed';
  }
  return hasDateOrCheckMark(row, 'started') ? 'in_progress' : null;
}

/** A check mark or a date without a day goes into notes, because no day is ever invented. */
function readDate(row: KitRow, field: KitField): CsvDate | null {
  const text = row.getOptionalText(field);
  if (text === '' || isZeroDate(text)) {
    return null;
  }
  if (isPartialDate(text) || parseBoolean(text) !== null) {
    row.copyToNotes(field);
    return null;
  }
  return row.parseCell(field, parseCsvDate, 'is not a date like 2026-03-24.');
}

/** Only a Completed kit stores a completed date. */
function readCompletedDate(row: KitRow, status: KitStatus | null): CsvDate | null {
  if (status !== 'completed' && hasDateOrCheckMark(row, 'completed')) {
    row.copyToNotes('completed');
    return null;
  }
  return readDate(row, 'completed');
}

export function readCopyCount(row: KitRow): number {
  const reason = `is not a number from 1 to ${MAX_COPY_COUNT}.`;
  return row.parseCell('quantity', (text) => parseCount(text, 1, MAX_COPY_COUNT), reason) ?? 1;
}

export function readKitRow(row: KitRow, readPrice: (row: KitRow) => CsvPrice): CsvKit {
  const name = readName(row);
  const status = readStatus(row);
  return {
    name,
    grade: normalizeGrade(row.getOptionalText('grade')) || findGradeInName(name),
    scale: normalizeScale(row.getOptionalText('scale')),
    series: row.getOptionalText('series') || null,
    ...readPrice(row),
    status,
    purchaseDate: readDate(row, 'purchaseDate'),
    startedDate: readDate(row, 'started'),
    completedDate: readCompletedDate(row, status),
    // Read last, because the readers above copy cells into the notes.
    notes: row.getNotes(),
  };
}
