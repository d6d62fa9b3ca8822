import { z } from 'zod';

import { isValidRate } from '../exchangeRates.js';
import { currencySchema, currencyShape, idSchema } from './commonSchemas.js';

function parseJson(text, context) {
  try {
    return JSON.parse(text);
  } catch (error) {
    context.addIssue({ code: 'custom', message: `Invalid JSON: ${error.message}` });
    return z.NEVER;
  }
}

/** Maps a person's name in the file to a member id, or to null for a new guest. */
const memberMappingSchema = z.record(z.string(), idSchema.nullable());

/** Maps a currency of the file to the price of its major unit in the space's currency. */
const exchangeRatesSchema = z.partialRecord(
  currencySchema,
  z.string().refine(isValidRate, 'rate must be a decimal number above 0'),
);

/** Multipart fields are text, so `memberMapping` and `exchangeRates` arrive as JSON. */
export const createImportSchema = z.object({
  id: idSchema,
  isDryRun: z.stringbool().default(false),
  memberMapping: z.string().transform(parseJson).pipe(memberMappingSchema).default({}),
  exchangeRates: z.string().transform(parseJson).pipe(exchangeRatesSchema).optional(),
  replacedImportId: idSchema.optional(),
  keepsEarlierImports: z.stringbool().optional(),
  ...currencyShape,
});
