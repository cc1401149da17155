import * as z from 'zod';
import { parseDecimal } from './decimal';
import { parseHexColor } from './hexColor';
import { formatAmount, MAX_PRICE_MINOR, parsePrice } from './price';
import { countCharacters, formatInteger } from './textFormat';

// Forms, backup import and CSV import share these rules. Users see the messages.

export const MAX_KIT_NAME_LENGTH = 120;
const MAX_STAGE_NOTE_LENGTH = 2000;
export const MIN_PARTS = 0.1;
export const MAX_PARTS = 100;
const MAX_THINNER_PERCENT = 300;

/** Trims text. Removes NUL, at which SQLite truncates, and U+FEFF, which JSON parsers can drop. */
export const textSchema = z.string().overwrite((text) => text.replace(/[\0\uFEFF]/g, '').trim());

export const optionalTextSchema = textSchema.transform((text) => text || null);

function createLimitedTextSchema(maxLength: number): z.ZodString {
  return textSchema.refine(
    (text) => countCharacters(text) <= maxLength,
    `Use ${formatInteger(maxLength)} characters or fewer`,
  );
}

function createRangeSchema(minimum: number, maximum: number, message: string): z.ZodNumber {
  return z.number().min(minimum, message).max(maximum, message);
}

/** Converts typed text into a number that satisfies `numberSchema`. Blank text gives null. */
function createNumberInputSchema(
  parseNumber: (text: string) => number | null,
  numberSchema: z.ZodNumber,
  syntaxMessage: string,
): z.ZodType<number | null, string> {
  return textSchema
    .transform((text, context) => {
      const value = parseNumber(text);
      if (value === null && text !== '') {
        context.addIssue(syntaxMessage);
      }
      return value;
    })
    .pipe(numberSchema.nullable());
}

export const kitNameSchema = createLimitedTextSchema(MAX_KIT_NAME_LENGTH).min(1, 'Enter a name');

export const stageNoteSchema = createLimitedTextSchema(MAX_STAGE_NOTE_LENGTH);

export const calendarDateSchema = z.iso.date();

export const timestampSchema = z.iso.datetime();

export const photoFileSchema = z.object({
  fileUri: z.string(),
  width: z.int(),
  height: z.int(),
});

export const priceMinorSchema = createRangeSchema(
  0,
  MAX_PRICE_MINOR,
  `Enter a price from 0 to ${formatAmount(MAX_PRICE_MINOR)}`,
).int();

export function createPriceInputSchema(currencySymbol: string): z.ZodType<number | null, string> {
  return createNumberInputSchema(
    (text) => parsePrice(text, currencySymbol)?.priceMinor ?? null,
    priceMinorSchema,
    'Enter a price like 2500 or 24.99',
  );
}

export const partsSchema = createRangeSchema(
  MIN_PARTS,
  MAX_PARTS,
  `Enter parts from ${MIN_PARTS} to ${MAX_PARTS}`,
);

export const partsInputSchema = createNumberInputSchema(
  parseDecimal,
  partsSchema,
  'Enter parts like 3 or 1.25',
);

export const thinnerPercentSchema = createRangeSchema(
  0,
  MAX_THINNER_PERCENT,
  `Thinner must be from 0 to ${MAX_THINNER_PERCENT}%`,
);

export const thinnerPercentInputSchema = createNumberInputSchema(
  (text) => parseDecimal(text.replace(/[%％]$/, '')),
  thinnerPercentSchema,
  'Enter a percentage like 150 or 12.5',
);

export const swatchHexSchema = z
  .string()
  .transform(parseHexColor)
  .pipe(z.string('Enter a hex colour like #1D3F8A'));

export const PAINT_TITLE_MESSAGE = 'Enter a colour name or a code';

export function hasPaintTitle({ code, name }: { code: string | null; name: string }): boolean {
  return Boolean(code?.trim() || name.trim());
}
