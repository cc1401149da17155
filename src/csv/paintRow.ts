import { parseCount } from '../domain/decimal';
import { hasPaintTitle } from '../domain/fieldSchemas';
import {
  DEFAULT_SWATCH_HEX,
  getPresetOwnedCount,
  MAX_OWNED_COUNT,
  type PaintInput,
} from '../domain/paintForm';
import { parseBoolean } from './cellParsers';
import { CsvRowError } from './csvErrors';
import {
  findCssColor,
  parsePaintFinish,
  parsePaintQuantity,
  parsePaintType,
  parseSwatchHex,
} from './paintCells';
import type { PaintField } from './paintFormat';
import type { RowReader } from './rowReader';

export interface CsvPaint extends PaintInput {
  swatchSource: 'hex' | 'name' | 'default';
  /** True if the type or finish took its default because the cell was not recognized. */
  hasUnknownKeyword: boolean;
}

type PaintRow = RowReader<PaintField>;

/** Without "#", a hex needs a digit, since a name such as "Facade" is made of hex letters too. */
const HEX_CELL_PATTERN = /^(?:#[\da-f]{3}|(?:#|(?=.*\d))[\da-f]{6})$/i;
/** A product code such as "AB1234" can be made of hex digits, so only "#" marks a hex. */
const HEX_CODE_PATTERN = /^#[\da-f]{6}$/i;
/** A larger quantity could as well be millilitres or a percentage. */
const OWNED_COUNT_PATTERN = /^\d(?:[.,]0+)?$/;

/** Returns `field`, or `fallbackField` if only that is filled. An unused fallback goes into notes. */
function selectField(row: PaintRow, field: PaintField, fallbackField: PaintField): PaintField {
  if (row.getOptionalText(field) === '' && row.getOptionalText(fallbackField) !== '') {
    return fallbackField;
  }
  row.copyToNotes(fallbackField);
  return field;
}

/** Makers have many more types and finishes than the app, so an unknown one goes into notes. */
function readKeyword<Keyword>(
  row: PaintRow,
  field: PaintField,
  parseKeyword: (text: string) => Keyword | null,
): { keyword: Keyword | null; isUnknown: boolean } {
  const text = row.getOptionalText(field);
  const keyword = parseKeyword(text);
  const isUnknown = text !== '' && keyword === null;
  if (isUnknown) {
    row.copyToNotes(field);
  }
  return { keyword, isUnknown };
}

function readSwatch(
  row: PaintRow,
  field: PaintField,
  name: string,
): Pick<CsvPaint, 'swatchHex' | 'swatchSource'> {
  const swatchHex = row.parseCell(field, parseSwatchHex, 'is not a colour like #1D3F8A.');
  if (swatchHex) {
    return { swatchHex, swatchSource: 'hex' };
  }
  const cssHex = findCssColor(name) ?? findCssColor(row.getText('color'));
  return { swatchHex: cssHex ?? DEFAULT_SWATCH_HEX, swatchSource: cssHex ? 'name' : 'default' };
}

function parseOwnedCount(text: string): number | null {
  const isOwned = parseBoolean(text);
  return isOwned === null ? parseCount(text, 0, MAX_OWNED_COUNT) : Number(isOwned);
}

function readStock(row: PaintRow): Pick<CsvPaint, 'quantity' | 'ownedCount' | 'wishlist'> {
  const quantityText = row.getText('quantity').normalize('NFKC');
  const isOwnedCount =
    OWNED_COUNT_PATTERN.test(quantityText) || parseBoolean(quantityText) !== null;
  const quantity = row.parseCell(
    isOwnedCount ? 'remaining' : selectField(row, 'remaining', 'quantity'),
    parsePaintQuantity,
    'is not Full, Half, Low, Empty or a percentage.',
  );
  const ownedCount = row.parseCell(
    isOwnedCount ? selectField(row, 'ownedCount', 'quantity') : 'ownedCount',
    parseOwnedCount,
    `is not a number from 0 to ${MAX_OWNED_COUNT}.`,
  );
  const wishlist = row.parseCell('wishlist', parseBoolean, 'is not yes or no.') ?? false;
  // A wishlisted paint with a remaining level is owned, and is only due for replacement.
  const defaultOwnedCount = Number(getPresetOwnedCount(wishlist && quantity === null));
  return { quantity: quantity ?? 'full', ownedCount: ownedCount ?? defaultOwnedCount, wishlist };
}

export function readPaintRow(row: PaintRow): CsvPaint {
  const isColorHex = HEX_CELL_PATTERN.test(row.getText('color'));
  const isColorCodeHex = HEX_CODE_PATTERN.test(row.getText('colorCode'));
  const name = row.getOptionalText(isColorHex ? 'name' : selectField(row, 'name', 'color'));
  const code =
    row.getOptionalText(isColorCodeHex ? 'code' : selectField(row, 'code', 'colorCode')) || null;
  if (!hasPaintTitle({ code, name })) {
    throw new CsvRowError('The colour name and the code are both missing.');
  }
  const hexField = isColorHex ? selectField(row, 'hex', 'color') : 'hex';
  const swatchField = isColorCodeHex ? selectField(row, hexField, 'colorCode') : hexField;
  const type = readKeyword(row, 'type', parsePaintType);
  const finish = readKeyword(row, 'finish', parsePaintFinish);
  return {
    brand: row.getOptionalText('brand'),
    code,
    name,
    type: type.keyword ?? 'other',
    finish: finish.keyword ?? 'gloss',
    hasUnknownKeyword: type.isUnknown || finish.isUnknown,
    ...readSwatch(row, swatchField, name),
    ...readStock(row),
    // Read last, because the readers above copy cells into the notes.
    notes: row.getNotes(),
  };
}
