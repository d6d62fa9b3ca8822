import { z } from 'zod';
import { LANGUAGES } from '../languages.js';
import { personNameSchema } from './memberSchemas.js';

const pushEnabledSchema = z.object({
  payments: z.boolean(),
  bills: z.boolean(),
  announcements: z.boolean(),
  chat: z.boolean().optional(),
});

export const profileSchema = z.object({
  displayName: personNameSchema,
  language: z.enum(LANGUAGES),
  pushEnabled: pushEnabledSchema.optional(),
});

export const profileChangeSchema = profileSchema
  .extend({ pushEnabled: pushEnabledSchema.partial() })
  .partial();
