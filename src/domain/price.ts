import { isCurrencyLabel, isSameCurrency } from './currency';
import { formatInteger } from './textFormat';

const MINOR_UNITS_PER_UNIT = 100;
export const MAX_PRICE_MINOR = 99_999_999 * MINOR_UNITS_PER_UNIT;

/** Captures the label before the amount, the amount, and the label after it. */
const PRICE_PATTERN = /^([^\d.,]\D*?)??\s*((?:(?<![a-z])[.,])?\d(?:[\d.,'’ ]*\d)?)\s*(\D*)$/i;
const FRACTION_PATTERN = /([.,])(\d{1,2})$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,'’ ])\d{3}(?:\1\d{3})*$/;

export interface ParsedPrice {
  priceMinor: number;
  /** The symbol, code or name written beside the amount. */
  currencyLabel: string | null;
}

function parseAmountMinor(amountText: string): number | null {
  const [, decimalSeparator, fractionDigits = ''] = FRACTION_PATTERN.exec(amountText) ?? [];
  const integerText = amountText.replace(FRACTION_PATTERN, '');
  const groupSeparator = GROUPED_INTEGER_PATTERN.exec(integerText)?.[1];
  const isGrouped = groupSeparator !== undefined && groupSeparator !== decimalSeparator;
  if (!isGrouped && /\D/.test(integerText)) {
    return null;
  }
  return Number(integerText.replace(/\D/g, '') + fractionDigits.padEnd(2, '0'));
}

/**
 * Returns null unless `text` is one unambiguous amount with optional currency labels.
 * `currencySymbol` is accepted as a label too, because the setting allows custom text.
 */
export function parsePrice(text: string, currencySymbol: string): ParsedPrice | null {
  const [, prefix, amountText, suffix] = PRICE_PATTERN.exec(text.normalize('NFKC').trim()) ?? [];
  const priceMinor = amountText ? parseAmountMinor(amountText) : null;
  const hasValidLabels = [prefix, suffix].every(
    (label) => !label || isCurrencyLabel(label) || isSameCurrency(label, currencySymbol),
  );
  if (priceMinor === null || !hasValidLabels) {
    return null;
  }
  return { priceMinor, currencyLabel: suffix || prefix || null };
}

/** Returns text such as "2,750" or "24.50". Decimals show only if they are not zero. */
export function formatAmount(priceMinor: number): string {
  const integerText = formatInteger(Math.floor(priceMinor / MINOR_UNITS_PER_UNIT));
  const fraction = priceMinor % MINOR_UNITS_PER_UNIT;
  return fraction === 0 ? integerText : `${integerText}.${String(fraction).padStart(2, '0')}`;
}

/** Returns text such as "¥2,750". A symbol that ends in a letter gets a no-break space. */
export function formatPrice(priceMinor: number, currencySymbol: string): string {
  const separator = /[\p{L}.]$/u.test(currencySymbol) ? '\u00A0' : '';
  return currencySymbol + separator + formatAmount(priceMinor);
}
