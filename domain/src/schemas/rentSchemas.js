import { z } from 'zod';
import { MAX_REJECT_REASON_LENGTH } from '../rentCharges.js';
import { DIRECT_PAYMENT_METHODS, RENT_PAYMENT_METHODS } from '../rentPayments.js';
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
  versionedEditShape,
} from './commonSchemas.js';
import { splitShape, validateSplit } from './expenseSchemas.js';

export const MAX_ROOM_LENGTH = 20;
export const MAX_RENT_NOTE_LENGTH = 200;
export const MAX_RENT_COST_TITLE_LENGTH = 60;
export const RENT_COST_SPLIT_MODES = ['equal', 'days'];

const MAX_CHARGE_CORRECTION_COUNT = 150;

const roomSchema = createTextSchema({ min: 0, max: MAX_ROOM_LENGTH }).transform(
  (room) => room || null,
);

const rentChangeSchema = z.object({
  period: periodSchema,
  monthlyRentMinor: nonNegativeAmountMinorSchema,
  maintenanceFeeMinor: nonNegativeAmountMinorSchema.default(0),
});

const chargeCorrectionSchema = z.object({ period: periodSchema, amountMinor: amountMinorSchema });

export const tenancySchema = z
  .object({
    monthlyRentMinor: nonNegativeAmountMinorSchema.nullable(),
    depositAgreedMinor: nonNegativeAmountMinorSchema.nullable(),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema.nullable().default(null),
    rentDay: dayOfMonthSchema.nullable().default(null),
    room: roomSchema.nullish(),
    maintenanceFeeMinor: nonNegativeAmountMinorSchema
      .nullable()
      .transform((feeMinor) => feeMinor ?? 0)
      .optional(),
    paidThroughPeriod: periodSchema.nullish(),
    depositHeldMinor: nonNegativeAmountMinorSchema.nullish(),
    rentChange: rentChangeSchema.nullish(),
    moveInPart: z
      .object({ startDate: calendarDateSchema, amountMinor: amountMinorSchema })
      .nullish(),
    moveOutPart: z
      .object({ endDate: calendarDateSchema, amountMinor: amountMinorSchema })
      .nullish(),
    chargeCorrections: z.array(chargeCorrectionSchema).max(MAX_CHARGE_CORRECTION_COUNT).optional(),
    version: versionedEditShape.version.optional(),
    editId: versionedEditShape.editId,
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

const directMethodSchema = z.enum(DIRECT_PAYMENT_METHODS);

/** What a tick, a receipt or a verification may state of its payment. */
const optionalPaymentShape = {
  amountMinor: amountMinorSchema.optional(),
  paidDate: calendarDateSchema.optional(),
  method: directMethodSchema.optional(),
  ...currencyShape,
};

export const markPaidSchema = z.object({ paymentId: idSchema.optional(), ...optionalPaymentShape });

export const rentPaymentSchema = z.object({
  amountMinor: amountMinorSchema,
  paidDate: calendarDateSchema,
  method: z.enum(RENT_PAYMENT_METHODS),
  chargeId: idSchema.nullish(),
  note: createTextSchema({ min: 0, max: MAX_RENT_NOTE_LENGTH }).nullish(),
  ...currencyShape,
});

export const createRentPaymentSchema = rentPaymentSchema.extend({ id: idSchema });

export const createRentRefundSchema = createRentPaymentSchema
  .omit({ chargeId: true })
  .extend({ method: directMethodSchema });

export const createRentCostSchema = z
  .object({
    id: idSchema,
    title: createTextSchema({ max: MAX_RENT_COST_TITLE_LENGTH }),
    amountMinor: amountMinorSchema,
    splitMode: z.enum(RENT_COST_SPLIT_MODES),
    participants: splitShape.participants,
    periodStartDate: calendarDateSchema.nullish(),
    periodEndDate: calendarDateSchema.nullish(),
    ...currencyShape,
  })
  .superRefine(validateSplit);

export const settleMoveOutSchema = z.object({
  id: idSchema,
  refundMinor: z.int(),
  method: directMethodSchema.default('transfer'),
  ...currencyShape,
});

export const uploadReceiptSchema = z.object({
  id: idSchema,
  ...optionalPaymentShape,
  // A multipart field is text.
  amountMinor: z
    .union([amountMinorSchema, z.string().transform(Number).pipe(amountMinorSchema)])
    .optional(),
});

export const verifyReceiptSchema = z.object({
  decision: z.literal('verified'),
  paymentId: idSchema.optional(),
  ...optionalPaymentShape,
});

export const rejectReceiptSchema = z.object({
  decision: z.literal('rejected'),
  rejectReason: createTextSchema({ max: MAX_REJECT_REASON_LENGTH }),
});

export const decideReceiptSchema = z.discriminatedUnion('decision', [
  verifyReceiptSchema,
  rejectReceiptSchema,
]);
