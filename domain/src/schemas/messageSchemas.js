import { z } from 'zod';
import { createTextSchema, idSchema } from './commonSchemas.js';

const MAX_MESSAGE_LENGTH = 2000;

export const createMessageSchema = z.object({
  id: idSchema,
  body: createTextSchema({ max: MAX_MESSAGE_LENGTH }),
});

export const readPositionSchema = z.object({ sequenceNumber: z.int().positive() });

export const REPORT_REASONS = ['harassment', 'inappropriate', 'spam', 'other'];

export const messageReportSchema = z.object({ reason: z.enum(REPORT_REASONS) });
