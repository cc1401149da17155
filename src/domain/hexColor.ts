/** Accepts 3 or 6 hex digits with an optional "#". Returns uppercase `#RRGGBB`, or null. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(text.normalize('NFKC').trim())?.[1];
  if (!digits) {
    return null;
  }
  const fullDigits = digits.length === 3 ? digits.replace(/./g, '$&$&') : digits;
  return `#${fullDigits.toUpperCase()}`;
}
