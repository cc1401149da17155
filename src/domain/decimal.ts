/** Parses a non-negative number with a decimal point or comma and at most two decimals. */
export function parseDecimal(text: string): number | null {
  const numberText = text.normalize('NFKC').trim().replace(',', '.');
  return /^(\d+\.?|\d*\.\d{1,2})$/.test(numberText) ? Number(numberText) : null;
}
