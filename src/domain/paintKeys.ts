import type { Paint } from './paint';
import { createSortKey, normalizeText } from './textKeys';

export type PaintIdentity = Pick<Paint, 'brand' | 'code' | 'name'>;

/** A brand of punctuation alone keeps its text, so that it stays distinct from an empty brand. */
export function createBrandKey(brand: string): string {
  return normalizeText(brand) || brand.trim();
}

/** Two paints are duplicates if their keys are equal. Names count only if both codes are blank. */
export function createPaintDuplicateKey({ brand, code, name }: PaintIdentity): string {
  const codeKey = normalizeText(code ?? '').replace(/(^|\D)0+(?=\d)/g, '$1');
  const identityKey = codeKey ? `code:${codeKey}` : `name:${normalizeText(name)}`;
  return `${createBrandKey(brand)} ${identityKey}`;
}

function createBlankLastSortKey(text: string): string {
  return text ? `0${createSortKey(text)}` : '1';
}

/** Orders by brand, code and name. The tab separator sorts before every character of a sort key. */
export function createPaintSortKey({ brand, code, name }: PaintIdentity): string {
  const brandKey = createBrandKey(brand);
  return [
    createBlankLastSortKey(brandKey),
    brandKey,
    createBlankLastSortKey(code ?? ''),
    createSortKey(name),
  ].join('\t');
}

/** Returns the existing spelling of `typedBrand`, so that "tamiya" joins "Tamiya". */
export function resolveBrandSpelling(typedBrand: string, existingBrands: string[]): string {
  const brandKey = createBrandKey(typedBrand);
  return existingBrands.find((brand) => createBrandKey(brand) === brandKey) ?? typedBrand;
}
