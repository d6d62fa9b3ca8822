import { z } from 'zod';

import { isValidRate } from '../exchangeRates.js';
import { EXPENSE_CATEGORIES } from '../expenseCategories.js';
import { listExpenseIssues } from '../expenses.js';
import { TOTAL_BASIS_POINTS } from '../money.js';
import { findSplitIssue, getSplitMode, SPLIT_MODES } from '../splits.js';
import {
  amountMinorSchema,
  calendarDateSchema,
  createTextSchema,
  currencySchema,
  currencyShape,
  describeIssue,
  idSchema,
  nonNegativeAmountMinorSchema,
  periodSchema,
  versionedEditShape,
  versionSchema,
} from './commonSchemas.js';

export const MAX_EXPENSE_TITLE_LENGTH = 100;
export const MAX_EXPENSE_NOTE_LENGTH = 500;
export const MAX_EXPENSE_PHOTO_COUNT = 3;
export const MAX_ITEM_COUNT = 50;
export const MAX_ITEM_TITLE_LENGTH = 50;

const MAX_PARTICIPANT_COUNT = 100;

export const expenseTitleSchema = createTextSchema({ max: MAX_EXPENSE_TITLE_LENGTH });

export const expenseCategorySchema = z.enum(EXPENSE_CATEGORIES);

const participantSchema = z.object({
  memberId: idSchema,
  basisPoints: z.int().min(0).max(TOTAL_BASIS_POINTS).nullish(),
  shareMinor: nonNegativeAmountMinorSchema.nullish(),
  weight: z.int().nullish(),
});

/** The fields that say who paid and who shares. Refine the object with `validateSplit`. */
export const splitShape = {
  payerMemberId: idSchema,
  splitMode: z.enum(SPLIT_MODES),
  participants: z.array(participantSchema).max(MAX_PARTICIPANT_COUNT),
};

function addIssue(context, { field, code, message, values }) {
  context.addIssue({ code: 'custom', path: [field], ...describeIssue(code, message, values) });
}

/** `superRefine` callback for an object that has `splitShape` and `amountMinor`. */
export function validateSplit(split, context) {
  const issue = findSplitIssue(split);
  if (issue) addIssue(context, issue);
}

function validateExpense(input, context) {
  for (const issue of listExpenseIssues(input)) addIssue(context, issue);
}

const itemSchema = z.object({
  title: createTextSchema({ max: MAX_ITEM_TITLE_LENGTH }),
  amountMinor: amountMinorSchema,
  memberIds: z.array(idSchema).max(MAX_PARTICIPANT_COUNT),
});

const payerSchema = z.object({ memberId: idSchema, paidMinor: amountMinorSchema });

// Aborts, because validateExpense calculates with the rate.
const rateSchema = z.string().refine(isValidRate, {
  ...describeIssue('rate_invalid', 'rate must be a decimal string above 0'),
  abort: true,
});

const originalSchema = z.object({
  currency: currencySchema,
  amountMinor: amountMinorSchema,
  rate: rateSchema.nullish(),
});

const expenseShape = {
  title: expenseTitleSchema,
  amountMinor: amountMinorSchema,
  category: expenseCategorySchema,
  expenseDate: calendarDateSchema,
  ...currencyShape,
  ...splitShape,
  periodStartDate: calendarDateSchema.nullish(),
  periodEndDate: calendarDateSchema.nullish(),
  items: z.array(itemSchema).max(MAX_ITEM_COUNT).nullish(),
  payers: z.array(payerSchema).max(MAX_PARTICIPANT_COUNT).nullish(),
  isRefund: z.boolean().optional(),
  original: originalSchema.nullish(),
  note: createTextSchema({ min: 0, max: MAX_EXPENSE_NOTE_LENGTH }).nullish(),
};

export const createExpenseSchema = z
  .object({ id: idSchema, ...expenseShape })
  .superRefine(validateExpense);

/** An edit may omit optional fields, so its sums can be checked only once the stored ones are added. */
export const partialExpenseEditSchema = z.object({
  ...versionedEditShape,
  ...expenseShape,
  /** Raises the version even if nothing changes. */
  cancelsAttempts: z.boolean().optional(),
});

/** Checks only the sums, of an input whose fields are already valid. */
export const expenseSumsSchema = z.unknown().superRefine(validateExpense);

export const deleteExpenseSchema = z.object({
  version: z.union([versionSchema, z.string().transform(Number).pipe(versionSchema)]).optional(),
  editId: versionedEditShape.editId,
});

export const expenseFilterSchema = z.object({
  period: periodSchema.optional(),
  search: createTextSchema({ min: 0, max: MAX_EXPENSE_TITLE_LENGTH }).optional(),
  category: expenseCategorySchema.optional(),
  fromDate: calendarDateSchema.optional(),
  toDate: calendarDateSchema.optional(),
  memberId: idSchema.optional(),
  payerMemberId: idSchema.optional(),
  amountMinor: z.string().transform(Number).pipe(amountMinorSchema).optional(),
});

export const uploadExpensePhotoSchema = z.object({ id: idSchema });

export const defaultSplitSchema = z
  .object({
    splitMode: z.enum(SPLIT_MODES.filter((splitMode) => getSplitMode(splitMode).canBeDefault)),
    participants: splitShape.participants,
  })
  .superRefine(validateSplit);
