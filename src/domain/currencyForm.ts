import * as z from 'zod';
import { textSchema } from './fieldSchemas';

const MAX_SYMBOL_LENGTH = 5;

export const currencyFormSchema = z.object({
  currencySymbol: textSchema
    .min(1, 'Enter a symbol')
    .max(MAX_SYMBOL_LENGTH, `Use ${MAX_SYMBOL_LENGTH} characters or fewer`)
    // A digit in the symbol would be indistinguishable from the digits of the amount.
    .regex(/^\P{Nd}*$/u, 'Use letters or signs, not digits'),
});
