import { z } from 'zod';

import { currencyShape, idSchema } from './commonSchemas.js';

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

/** Multipart fields are text, so `memberMapping` arrives as JSON. */
export const createImportSchema = z.object({
  id: idSchema,
  isDryRun: z.stringbool().default(false),
  memberMapping: z.string().transform(parseJson).pipe(memberMappingSchema).default({}),
  ...currencyShape,
});
