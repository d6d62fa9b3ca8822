import { z } from 'zod';

// The token is an index key, which PostgreSQL limits to about 2,700 bytes.
const MAX_DEVICE_TOKEN_LENGTH = 2048;

export const deviceTokenSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z
    .string()
    .max(MAX_DEVICE_TOKEN_LENGTH)
    .regex(/^[!-~]+$/, 'token must be printable ASCII without spaces'),
});

export const markNotificationsReadSchema = z.object({ lastSequenceNumber: z.int().positive() });
