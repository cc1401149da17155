const INTEGER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

/** Returns text such as "2,750". */
export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** Returns text such as "1 kit" or "2 kits". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty values into text such as "HG · 1/144". */
export function joinDetails(values: (string | null | undefined | false)[]): string {
  return values.filter(Boolean).join(' · ');
}

/** Counts code points, so that an emoji or a rare kanji counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
