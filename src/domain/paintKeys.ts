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

/**
 * Returns a function that gives each brand its spelling in `existingBrands`, so that "tamiya" joins
 * "Tamiya". Any other brand keeps the first spelling that the function receives.
 */
export function createBrandResolver(existingBrands: string[]): (brand: string) => string {
  const brandsByKey = new Map(existingBrands.map((brand) => [createBrandKey(brand), brand]));
  return (brand) => {
    const brandKey = createBrandKey(brand);
    const resolvedBrand = brandsByKey.get(brandKey) ?? brand;
    brandsByKey.set(brandKey, resolvedBrand);
    return resolvedBrand;
  };
}
