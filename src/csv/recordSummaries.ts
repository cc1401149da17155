import { sumNumbers } from '../domain/numbers';
import { type CsvDate, isAmbiguousDate } from './csvDates';
import { listKitDates } from './kitCsv';
import type { CsvKit } from './kitRow';
import type { CsvPaint } from './paintRow';

interface KitSummary {
  totalPriceMinor: number;
  missingPriceCount: number;
  missingStatusCount: number;
  foreignCurrencies: string[];
  /** The first date that depends on the date order. */
  ambiguousDate: CsvDate | null;
}

export function summarizeKits(kits: CsvKit[]): KitSummary {
  return {
    totalPriceMinor: sumNumbers(kits.map((kit) => kit.priceMinor ?? 0)),
    missingPriceCount: kits.filter((kit) => kit.priceMinor === null).length,
    missingStatusCount: kits.filter((kit) => kit.status === null).length,
    foreignCurrencies: [...new Set(kits.flatMap((kit) => kit.foreignCurrency ?? []))],
    ambiguousDate: kits.flatMap(listKitDates).find(isAmbiguousDate) ?? null,
  };
}

interface PaintSummary {
  brandCount: number;
  namedSwatchCount: number;
  defaultSwatchCount: number;
  unknownKeywordCount: number;
}

export function summarizePaints(paints: CsvPaint[]): PaintSummary {
  return {
    brandCount: new Set(paints.map((paint) => paint.brand).filter(Boolean)).size,
    namedSwatchCount: paints.filter((paint) => paint.swatchSource === 'name').length,
    defaultSwatchCount: paints.filter((paint) => paint.swatchSource === 'default').length,
    unknownKeywordCount: paints.filter((paint) => paint.hasUnknownKeyword).length,
  };
}
