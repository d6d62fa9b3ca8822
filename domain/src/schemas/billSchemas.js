import { z } from 'zod';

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

const BILL_SPLIT_MODES = ['equal', 'percent', 'custom'];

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
};

function validateBillSplit(bill, context) {
  if (bill.amountMinor === null && getSplitMode(bill.splitMode).hasAmounts) {
    const issue = describeIssue(
      'bill_custom_split_not_allowed',
      'splitMode must be equal or percent when amountMinor is null',
    );
    context.addIssue({ code: 'custom', path: ['participants'], ...issue });
  } else {
    validateSplit(bill, context);
  }
}

export const createBillSchema = z
  .object({ id: idSchema, ...billShape })
  .superRefine(validateBillSplit);

export const updateBillSchema = z
  .object({ ...versionedEditShape, ...billShape })
  .superRefine(validateBillSplit);

export const billPeriodSchema = z.object({ period: periodSchema });
