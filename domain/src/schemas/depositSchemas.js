import { z } from 'zod';
import {
  amountMinorSchema,
  calendarDateSchema,
  createTextSchema,
  currencyShape,
  describeIssue,
  idSchema,
} from './commonSchemas.js';

export const DEPOSIT_ENTRY_TYPES = ['paid', 'deduction', 'refund'];
export const MAX_DEPOSIT_NOTE_LENGTH = 200;

export const depositEntrySchema = z
  .object({
    type: z.enum(DEPOSIT_ENTRY_TYPES),
    amountMinor: amountMinorSchema,
    note: createTextSchema({ min: 0, max: MAX_DEPOSIT_NOTE_LENGTH }).default(''),
    date: calendarDateSchema,
    ...currencyShape,
  })
  .refine((entry) => entry.type !== 'deduction' || entry.note !== '', {
    path: ['note'],
    ...describeIssue('deduction_note_required', 'note is required when type is "deduction"'),
  });

export const createDepositEntrySchema = depositEntrySchema.safeExtend({ id: idSchema });
