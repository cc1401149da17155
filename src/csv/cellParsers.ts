import { normalizeText } from '../domain/textKeys';

/** Returns a parser that maps each synonym to its key, ignoring case, spaces and punctuation. */
export function createKeywordParser<Keyword extends string>(
  synonymsByKeyword: Record<Keyword, string[]>,
): (text: string) => Keyword | null {
  const keywordsBySynonym = new Map<string, Keyword>();
  for (const keyword in synonymsByKeyword) {
    for (const synonym of [keyword, ...synonymsByKeyword[keyword]]) {
      keywordsBySynonym.set(normalizeText(synonym), keyword);
    }
  }
  return (text) => keywordsBySynonym.get(normalizeText(text)) ?? null;
}

const TRUE_PATTERN = /^(?:yes|y|true|1|x|checked|✓|✔\uFE0F?|✅)\.?$/i;
const FALSE_PATTERN = /^(?:no|n|false|0|unchecked)\.?$/i;

export function parseBoolean(text: string): boolean | null {
  const normalizedText = text.normalize('NFKC');
  if (TRUE_PATTERN.test(normalizedText)) {
    return true;
  }
  return FALSE_PATTERN.test(normalizedText) ? false : null;
}
