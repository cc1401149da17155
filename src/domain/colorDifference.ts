import { differenceCiede2000, lab65, type Lab65, parseHex } from 'culori';

export type LabColor = Lab65;
export type MatchQuality = 'very_close' | 'close' | 'different';

export const MATCH_QUALITY_LABELS: Record<MatchQuality, string> = {
  very_close: 'Very close',
  close: 'Close',
  different: 'Different',
};

const MAX_VERY_CLOSE_DIFFERENCE = 3;
const MAX_CLOSE_DIFFERENCE = 8;

export function convertToLab(hexColor: string): LabColor {
  const color = parseHex(hexColor);
  if (!color) {
    throw new RangeError(`hexColor "${hexColor}" is not a hexadecimal color`);
  }
  return lab65(color);
}

/** Returns the CIEDE2000 difference: 0 for equal colors, 100 for black and white. */
export const calculateDifference: (first: LabColor, second: LabColor) => number =
  differenceCiede2000();

export function classifyDifference(difference: number): MatchQuality {
  if (difference <= MAX_VERY_CLOSE_DIFFERENCE) {
    return 'very_close';
  }
  return difference <= MAX_CLOSE_DIFFERENCE ? 'close' : 'different';
}

/** Sorts `items` in place, closest first. */
export function sortByDifference<Item extends { difference: number }>(items: Item[]): Item[] {
  return items.sort((first, second) => first.difference - second.difference);
}
