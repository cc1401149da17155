/** Lowercase letters that Unicode normalization does not reduce to their base letter. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};

/** Includes the minus sign and the tilde, which Japanese keyboards type for a dash. */
const SEPARATOR_PATTERN = /[\s\p{P}\p{Cc}\p{Cf}−~]+/gu;
/** In Japanese input the hyphen key types the long vowel mark, which is a letter only after kana. */
const TYPED_HYPHEN_PATTERN = /([a-z\d])ー/g;

/** Folds case, character width and Latin accents. Kana voicing marks and symbols are kept. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[æđıłøœßς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/([a-z ])[\u0300-\u036f]+/g, '$1')
    .replace(TYPED_HYPHEN_PATTERN, '$1-')
    .normalize('NFC');
}

/** The normalization that search and duplicate keys share: folded, without spaces or punctuation. */
export function normalizeText(text: string): string {
  return foldText(text).replace(SEPARATOR_PATTERN, '');
}

/** Fields are separated by a space, so that a search term never matches across two of them. */
export function createSearchKey(fields: (string | null)[]): string {
  return fields.map((field) => normalizeText(field ?? '')).join(' ');
}

export function parseSearchTerms(query: string): string[] {
  return query.split(/\s+/).map(normalizeText).filter(Boolean);
}

/** Prefixes a number with its digit count, which makes text order equal numeric order. */
function encodeNumber(digits: string): string {
  const significantDigits = digits.replace(/^0+(?=\d)/, '');
  return String(significantDigits.length).padStart(3, '0') + significantDigits;
}

/** Returns a key whose binary order is the natural order of `text`: C1, C2, C10. */
export function createSortKey(text: string): string {
  return foldText(text)
    .replace(/\d+/g, (digits) => ` ${encodeNumber(digits)} `)
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}
