import { z } from 'zod';

import { BILL_SPLIT_MODES, canSplitAmongEveryone, canSplitVariableAmount } from '../billSplits.js';
import { getSplitMode } from '../splits.js';
import {
  amountMinorSchema,
  currencyShape,
  dayOfMonthSchema,
  describeIssue,
  idSchema,
  periodSchema,
  versionedEditShape,
} from './commonSchemas.js';
import {
  expenseCategorySchema,
  expenseTitleSchema,
  splitShape,
  validateSplit,
} from './expenseSchemas.js';

const billShape = {
  title: expenseTitleSchema,
  // null: a variable bill, whose payer enters the amount each month.
  amountMinor: amountMinorSchema.nullable(),
  category: expenseCategorySchema,
  dueDay: dayOfMonthSchema,
  endPeriod: periodSchema.nullable().default(null),
  ...currencyShape,
  ...splitShape,
  splitMode: z.enum(BILL_SPLIT_MODES),
  isForEveryone: z.boolean().optional(),
};

function addSplitIssue(context, code, message) {
  context.addIssue({ code: 'custom', path: ['participants'], ...describeIssue(code, message) });
}

function validateBillSplit(bill, context) {
  const { amountMinor, splitMode, isForEveryone, participants } = bill;
  if (amountMinor === null && !canSplitVariableAmount(splitMode)) {
    const message = `splitMode must not be ${splitMode} when amountMinor is null`;
    addSplitIssue(context, 'bill_custom_split_not_allowed', message);
  } else if (isForEveryone && !canSplitAmongEveryone(splitMode)) {
    const message = `splitMode must not be ${splitMode} when isForEveryone is true`;
    addSplitIssue(context, 'bill_everyone_not_allowed', message);
  } else if (!isForEveryone || participants.length > 0) {
    // Days are counted at each due date, so only the list is checked, as for an equal split.
    const { hasPeriod } = getSplitMode(splitMode);
    validateSplit(hasPeriod ? { ...bill, splitMode: 'equal' } : bill, context);
  }
}

export const createBillSchema = z
  .object({ id: idSchema, ...billShape })
  .superRefine(validateBillSplit);

/** An edit may omit optional fields, so its split can be checked only once the stored ones are added. */
export const partialBillEditSchema = z.object({
  ...versionedEditShape,
  ...billShape,
});

export const updateBillSchema = partialBillEditSchema.superRefine(validateBillSplit);

export const billPeriodSchema = z.object({ period: periodSchema });

export const stopBillSchema = z.object({
  skippedPeriods: z
    .string()
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(z.array(periodSchema))
    .optional(),
});
