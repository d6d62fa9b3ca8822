import { z } from 'zod';
import { MAX_REJECT_REASON_LENGTH } from '../rentCharges.js';
import {
  amountMinorSchema,
  calendarDateSchema,
  createTextSchema,
  currencyShape,
  dayOfMonthSchema,
  describeIssue,
  idSchema,
  nonNegativeAmountMinorSchema,
  periodSchema,
} from './commonSchemas.js';

export const tenancySchema = z
  .object({
    monthlyRentMinor: nonNegativeAmountMinorSchema.nullable(),
    depositAgreedMinor: nonNegativeAmountMinorSchema.nullable(),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema.nullable().default(null),
    rentDay: dayOfMonthSchema.nullable().default(null),
    ...currencyShape,
  })
  .refine(({ startDate, endDate }) => endDate === null || startDate <= endDate, {
    path: ['endDate'],
    ...describeIssue('end_date_before_start_date', 'endDate must not precede startDate'),
  });

export const correctChargeSchema = z.object({
  amountMinor: amountMinorSchema,
  dueDate: calendarDateSchema,
  ...currencyShape,
});

export const createChargeSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  period: periodSchema,
  amountMinor: amountMinorSchema,
  dueDate: calendarDateSchema.optional(),
  ...currencyShape,
});

export const uploadReceiptSchema = z.object({ id: idSchema });

export const rejectReceiptSchema = z.object({
  decision: z.literal('rejected'),
  rejectReason: createTextSchema({ max: MAX_REJECT_REASON_LENGTH }),
});

export const decideReceiptSchema = z.discriminatedUnion('decision', [
  z.object({ decision: z.literal('verified') }),
  rejectReceiptSchema,
]);
