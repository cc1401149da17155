import { formatTimestampAsDate } from './dates';
import type { Kit, KitWithCover } from './kit';
import { formatPaintTitle, type Paint } from './paint';
import type { ImageSize } from './photo';
import { countCharacters, formatCount, joinDetails } from './textFormat';

export const SHARE_CARD_PIXEL_SIZE: ImageSize = { width: 1080, height: 1350 };
export const MAX_SHARE_CARD_PAINT_COUNT = 4;

/** Kana, kanji, hangul and full-width forms, which are about twice as wide as Latin letters. */
const WIDE_CHARACTER_PATTERN = /[\u3000-\uD7A3\uFF01-\uFF60]/g;

export interface ShareCardContent {
  kit: KitWithCover;
  stageCount: number;
  paints: Paint[];
}

/** Returns the font size in pixels at which all of `name` fits in a few lines. */
export function getNameFontSize(name: string): number {
  const displayWidth = countCharacters(name) + (name.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
  if (displayWidth <= 36) {
    return 78;
  }
  if (displayWidth <= 70) {
    return 58;
  }
  return displayWidth <= 140 ? 44 : 36;
}

/** Returns text such as "Completed 9 Dec 2026 · 6 stages". */
export function formatBuildSummary({ completedAt }: Kit, stageCount: number): string {
  return joinDetails([
    completedAt ? `Completed ${formatTimestampAsDate(completedAt)}` : 'Completed',
    stageCount > 0 && formatCount(stageCount, 'stage'),
  ]);
}

/** Returns the content of the card as text for a screen reader. */
export function describeShareCard({ kit, stageCount, paints }: ShareCardContent): string {
  const { name, grade, scale, series } = kit;
  const buildSummary = formatBuildSummary(kit, stageCount);
  return joinDetails([name, grade, scale, series, buildSummary, ...paints.map(formatPaintTitle)]);
}
