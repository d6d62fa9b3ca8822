import { z } from 'zod';
import { LANGUAGES } from '../languages.js';
import { personNameSchema } from './memberSchemas.js';

export const profileSchema = z.object({
  displayName: personNameSchema,
  language: z.enum(LANGUAGES),
  pushEnabled: z
    .object({ payments: z.boolean(), bills: z.boolean(), announcements: z.boolean() })
    .optional(),
});
