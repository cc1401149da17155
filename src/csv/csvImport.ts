import { insertCollection } from '../database/collectionRepository';
import { listKitIdentities, listPaintTypeKeys } from '../database/identityRepository';
import { listBrands } from '../database/paintRepository';
import { getSettings } from '../database/settingsRepository';
import { runTransaction } from '../database/transaction';
import type { CalendarDate } from '../domain/dates';
import type { Kit, KitStatus } from '../domain/kit';
import { resolveTimestamp } from '../domain/kitForm';
import type { Paint } from '../domain/paint';
import type { OperationContext } from '../operations/operationContext';
import type { PickedDocument } from '../services/platformServices';
import { type CsvDate, type DateOrder, resolveCsvDate } from './csvDates';
import type { CsvRecordType } from './csvPreview';
import { readCsvText } from './csvText';
import { type KitCsvPreview, parseKitCsv } from './kitCsv';
import type { CsvKit } from './kitRow';
import { type PaintCsvPreview, parsePaintCsv } from './paintCsv';
import type { CsvPaint } from './paintRow';

/** Reads `pickedDocument` and compares it with the collection. Writes no record. */
export async function readCsvPreview(
  { database, services }: OperationContext,
  recordType: CsvRecordType,
  pickedDocument: PickedDocument,
): Promise<KitCsvPreview | PaintCsvPreview> {
  const text = await readCsvText(services, pickedDocument);
  if (recordType === 'kits') {
    const { currencySymbol } = getSettings(database);
    return parseKitCsv(text, { currencySymbol, ownedKits: listKitIdentities(database) });
  }
  return parsePaintCsv(text, {
    brands: listBrands(database),
    ownedPaints: listPaintTypeKeys(database),
  });
}

interface KitImportOptions {
  /** The status of the kits whose row has none. */
  defaultStatus: KitStatus;
  dateOrder: DateOrder | null;
}

export function addCsvKits(
  { database, services }: OperationContext,
  csvKits: CsvKit[],
  { defaultStatus, dateOrder }: KitImportOptions,
): void {
  const currentTime = services.getCurrentTime();
  const createdAt = currentTime.toISOString();
  const resolveDate = (date: CsvDate | null): CalendarDate | null =>
    date && resolveCsvDate(date, dateOrder);
  const kits = csvKits.map(({ foreignCurrency, startedDate, completedDate, ...fields }): Kit => ({
    ...fields,
    id: services.generateId(),
    status: fields.status ?? defaultStatus,
    purchaseDate: resolveDate(fields.purchaseDate),
    startedAt: resolveTimestamp(resolveDate(startedDate), null, currentTime),
    completedAt: resolveTimestamp(resolveDate(completedDate), null, currentTime),
    coverPhotoId: null,
    createdAt,
    updatedAt: createdAt,
  }));
  // The grid shows the last inserted kit first, so reversed insertion keeps the file's order.
  runTransaction(database, () => insertCollection(database, { kits: kits.reverse() }));
}

export function addCsvPaints(
  { database, services }: OperationContext,
  csvPaints: CsvPaint[],
): void {
  const createdAt = services.getCurrentTime().toISOString();
  const paints = csvPaints.map(({ swatchSource, hasUnknownKeyword, ...fields }): Paint => ({
    ...fields,
    id: services.generateId(),
    createdAt,
    updatedAt: createdAt,
  }));
  runTransaction(database, () => insertCollection(database, { paints }));
}
