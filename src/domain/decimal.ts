/** Parses a non-negative number with a decimal point or comma and at most two decimals. */
export function parseDecimal(text: string): number | null {
  const numberText = text.normalize('NFKC').trim().replace(',', '.');
  return /^(\d+\.?|\d*\.\d{1,2})$/.test(numberText) ? Number(numberText) : null;
}

/** Parses a whole number from `minimum` to `maximum`. */
export function parseCount(text: string, minimum: number, maximum: number): number | null {
  const count = parseDecimal(text) ?? NaN;
  return Number.isInteger(count) && count >= minimum && count <= maximum ? count : null;
}
