import { isSameCurrency } from '../domain/currency';
import { formatAmount, MAX_PRICE_MINOR, type ParsedPrice, parsePrice } from '../domain/price';
import type { CsvTable } from './csvTable';
import type { KitField } from './kitFormat';
import type { RowReader } from './rowReader';

export interface CsvPrice {
  priceMinor: number | null;
  /** The currency that the file names for this price, if it is not the app's. */
  foreignCurrency: string | null;
}

const GIFT_PATTERN = /^(?:free|gift)$/i;
const DECIMAL_AMOUNT_PATTERN = /\d[.,]\d{1,2}\D*$/;
const GROUPED_AMOUNT_PATTERN = /\d[.,]\d{3}\D*$/;

/** Returns the notation of a price without its digits: "$24.99" and "$12.345" both give "$0.0". */
function maskDigits(text: string): string {
  return text.replace(/\d+/g, '0').replace(/\s/g, '');
}

/** Returns a function that reads the price of a row in the context of its column. */
export function createPriceReader(
  { columns, rows }: CsvTable<KitField>,
  currencySymbol: string,
): (row: RowReader<KitField>) => CsvPrice {
  const columnIndex = columns.findIndex(({ field }) => field === 'price');
  const decimalNotations = new Set(
    rows
      .map(({ cells }) => cells[columnIndex] ?? '')
      .filter((text) => DECIMAL_AMOUNT_PATTERN.test(text))
      .map(maskDigits),
  );
  const parsePriceCell = (text: string): ParsedPrice | null =>
    parsePrice(text.replace(GIFT_PATTERN, '0'), currencySymbol);

  return (row) => {
    const price = row.parseCell('price', parsePriceCell, 'is not an amount like 2500 or 24.99.');
    if (!price) {
      return { priceMinor: null, foreignCurrency: null };
    }
    if (price.priceMinor > MAX_PRICE_MINOR) {
      throw row.createCellError('price', `is over ${formatAmount(MAX_PRICE_MINOR)}.`);
    }
    // "12.345" is a thousands group on its own, but not in a column that also holds "24.99".
    const text = row.getText('price');
    if (GROUPED_AMOUNT_PATTERN.test(text) && decimalNotations.has(maskDigits(text))) {
      throw row.createCellError('price', 'could be thousands or decimals. Write 2500 or 2.50.');
    }
    const foreignCurrency = [
      price.currencyLabel,
      row.getOptionalText('currency'),
      columns[columnIndex]?.currencyLabel,
    ].find((label) => label && !isSameCurrency(label, currencySymbol));
    if (foreignCurrency) {
      row.copyToNotes('price');
      row.copyToNotes('currency');
    }
    return { priceMinor: price.priceMinor, foreignCurrency: foreignCurrency ?? null };
  };
}
