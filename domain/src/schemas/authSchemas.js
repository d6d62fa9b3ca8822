import { z } from 'zod';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../languages.js';
import { createNameSchema } from './commonSchemas.js';
import { deviceTokenSchema } from './notificationSchemas.js';

export const VERIFICATION_CODE_LENGTH = 6;
export const VERIFICATION_CODE_LIFETIME_MINUTES = 10;
export const MAX_EMAIL_LENGTH = 254;
const MAX_DEVICE_NAME_LENGTH = 60;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const verificationCodeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${VERIFICATION_CODE_LENGTH}}$`));

// The name is only a label, so one that is invalid is dropped and does not prevent the sign-in.
const deviceSchema = z.object({
  name: createNameSchema({ max: MAX_DEVICE_NAME_LENGTH }).optional().catch(undefined),
  platform: deviceTokenSchema.shape.platform.optional(),
});

export const requestCodeSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).default(DEFAULT_LANGUAGE),
});

export const createSessionSchema = z.object({
  email: emailSchema,
  verificationCode: verificationCodeSchema,
  // A secret of the phone, with which only it can repeat a sign-in whose response was lost.
  retryToken: z.uuid().optional(),
  device: deviceSchema.optional(),
});

export const emailChangeSchema = createSessionSchema.pick({ email: true, verificationCode: true });
