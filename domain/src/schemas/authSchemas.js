import { z } from 'zod';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../languages.js';

export const VERIFICATION_CODE_LENGTH = 6;
export const VERIFICATION_CODE_LIFETIME_MINUTES = 10;

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const requestCodeSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).default(DEFAULT_LANGUAGE),
});

export const createSessionSchema = z.object({
  email: emailSchema,
  verificationCode: z
    .string()
    .trim()
    .regex(new RegExp(`^\\d{${VERIFICATION_CODE_LENGTH}}$`)),
  // A secret of the phone, with which only it can repeat a sign-in whose response was lost.
  retryToken: z.uuid().optional(),
});
