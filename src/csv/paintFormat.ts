import type { CsvFormat } from './csvColumns';
import { KIT_CSV_FORMAT } from './kitFormat';

/**
 * `color` holds a name or a hex, `colorCode` holds a code or a hex, and `quantity` holds a
 * remaining level or an owned count.
 */
export type PaintField =
  | 'brand'
  | 'code'
  | 'name'
  | 'color'
  | 'colorCode'
  | 'type'
  | 'finish'
  | 'hex'
  | 'quantity'
  | 'remaining'
  | 'ownedCount'
  | 'wishlist'
  | 'notes';

export const PAINT_CSV_FORMAT: CsvFormat<PaintField> = {
  titleFields: ['name', 'color', 'code', 'colorCode'],
  headersByField: {
    name: ['Colour name', 'Name', 'Paint name', 'Paint', 'Title', 'Product name', '色名', '名前'],
    code: [
      'Code',
      'Product code',
      'Paint code',
      'Paint number',
      'Reference',
      'Ref',
      'SKU',
      'Number',
      'No.',
      '品番',
      '番号',
    ],
    brand: ['Brand', 'Manufacturer', 'Maker', 'Make', 'Company', 'メーカー', 'ブランド'],
    color: ['Colour'],
    colorCode: ['Colour code'],
    type: ['Type', 'Paint type', 'Medium', '種類'],
    finish: ['Finish', 'Sheen', '光沢'],
    hex: [
      'Hex',
      'Hex code',
      'Hex colour',
      'Colour hex',
      'Hex value',
      'Swatch hex',
      'Swatch',
      'RGB',
    ],
    quantity: ['Quantity', 'Qty', 'Stock', 'Amount'],
    remaining: ['Remaining', 'Level', 'Fill level', 'Amount left', 'Left', '残量'],
    ownedCount: ['Owned count', 'Count', 'Bottles', 'Pots', 'Owned', '本数'],
    wishlist: ['Wishlist', 'Wanted', 'Want', 'To buy'],
    notes: KIT_CSV_FORMAT.headersByField.notes,
  },
};
