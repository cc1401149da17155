import { colorsNamed } from 'culori';
import { parseDecimal } from '../domain/decimal';
import { parseHexColor } from '../domain/hexColor';
import type { PaintFinish, PaintQuantity, PaintType } from '../domain/paint';
import { createKeywordParser } from './cellParsers';

export const parsePaintType = createKeywordParser<PaintType>({
  lacquer: ['laquer', 'acrylic lacquer', 'lacquer-based', 'ラッカー'],
  water: [
    'water-based',
    'acrylic',
    'acrylics',
    'aqueous',
    'water-based acrylic',
    '水性',
    'アクリル',
  ],
  enamel: ['enamels', 'エナメル'],
  other: [],
});

export const parsePaintFinish = createKeywordParser<PaintFinish>({
  gloss: ['glossy', '光沢'],
  semi_gloss: ['satin', 'silk', 'semi-matte', 'semi-matt', 'eggshell', '半光沢'],
  matte: ['matt', 'mat', 'flat', 'つや消し'],
  metallic: ['metal', 'chrome', 'メタリック'],
  clear: ['transparent', 'translucent', 'クリア', 'クリアー'],
  pearl: ['pearlescent', 'パール'],
});

const parseQuantityName = createKeywordParser<PaintQuantity>({
  full: ['new', 'unopened', 'sealed', 'almost full', 'in stock'],
  half: ['half full', 'half empty', 'medium'],
  low: ['running low', 'almost empty', 'nearly empty', 'quarter'],
  empty: ['out', 'out of stock', 'none', 'used up', 'dried out'],
});

/** Parses "50%", "1/2" or "0.5". */
function parseFraction(text: string): number | null {
  const [, numeratorText = text, denominatorText = '1'] =
    /^(.+)[/⁄](.+)$/.exec(text.normalize('NFKC').replace(/%$/, '/100')) ?? [];
  const numerator = parseDecimal(numeratorText);
  const denominator = parseDecimal(denominatorText);
  return numerator !== null && denominator ? numerator / denominator : null;
}

/** Parses a level given as a word, or as the fraction of a bottle that remains. */
export function parsePaintQuantity(text: string): PaintQuantity | null {
  const fraction = parseFraction(text);
  if (fraction === null || fraction > 1) {
    return parseQuantityName(text);
  }
  if (fraction > 2 / 3) {
    return 'full';
  }
  if (fraction > 1 / 3) {
    return 'half';
  }
  return fraction > 0 ? 'low' : 'empty';
}

const RGB_PATTERN = /^(?:rgb ?)?\(?(\d{1,3})[, ]+(\d{1,3})[, ]+(\d{1,3})\)?$/i;

/** Parses a hex color, or three channels such as "rgb(29, 63, 138)". */
export function parseSwatchHex(text: string): string | null {
  const channels = RGB_PATTERN.exec(text)?.slice(1);
  const digits = channels?.map((channel) => Number(channel).toString(16).padStart(2, '0'));
  return parseHexColor(digits?.join('') ?? text);
}

const CSS_COLORS = new Map<string, number>(Object.entries(colorsNamed));
/** "Light Sky Blue" */
const MAX_CSS_NAME_WORD_COUNT = 3;

/** Returns the hex of the last and longest CSS color name in `name`: "Flat Olive Drab". */
export function findCssColor(name: string): string | null {
  const words =
    name
      .normalize('NFKC')
      .toLowerCase()
      .match(/[a-zà-ÿ]+/g) ?? [];
  for (let end = words.length; end > 0; end -= 1) {
    for (let start = Math.max(0, end - MAX_CSS_NAME_WORD_COUNT); start < end; start += 1) {
      const color = CSS_COLORS.get(words.slice(start, end).join(''));
      if (color !== undefined) {
        return parseHexColor(color.toString(16).padStart(6, '0'));
      }
    }
  }
  return null;
}
