import { z } from 'zod';

import { EXPENSE_CATEGORIES } from '../expenseCategories.js';
import { TOTAL_BASIS_POINTS } from '../money.js';
import { SPLIT_MODES, sumIntegers } from '../splits.js';
import {
  amountMinorSchema,
  calendarDateSchema,
  createTextSchema,
  currencyShape,
  describeIssue,
  idSchema,
  nonNegativeAmountMinorSchema,
  periodSchema,
  versionedEditShape,
  versionSchema,
} from './commonSchemas.js';

export const MAX_EXPENSE_TITLE_LENGTH = 100;

const MAX_PARTICIPANT_COUNT = 100;

export const expenseTitleSchema = createTextSchema({ max: MAX_EXPENSE_TITLE_LENGTH });

export const expenseCategorySchema = z.enum(EXPENSE_CATEGORIES);

const participantSchema = z.object({
  memberId: idSchema,
  basisPoints: z.int().min(0).max(TOTAL_BASIS_POINTS).nullish(),
  shareMinor: nonNegativeAmountMinorSchema.nullish(),
});

/** The fields that say who paid and who shares. Refine the object with `validateSplit`. */
export const splitShape = {
  payerMemberId: idSchema,
  splitMode: z.enum(SPLIT_MODES),
  participants: z.array(participantSchema).max(MAX_PARTICIPANT_COUNT),
};

function findPercentIssue({ participants }) {
  const basisPointValues = participants.map(({ basisPoints }) => basisPoints);
  if (!basisPointValues.every(Number.isInteger)) {
    return describeIssue('percent_required', 'Every participant needs basisPoints');
  }
  const remainingBasisPoints = TOTAL_BASIS_POINTS - sumIntegers(basisPointValues);
  if (remainingBasisPoints === 0) return null;
  return describeIssue('percent_total_mismatch', 'basisPoints must total 10000 (100%)', {
    remainingBasisPoints,
  });
}

function findCustomIssue({ amountMinor, participants }) {
  const shares = participants.map(({ shareMinor }) => shareMinor);
  if (!shares.every(Number.isInteger)) {
    return describeIssue('amount_required', 'Every participant needs shareMinor');
  }
  const remainingMinor = amountMinor - sumIntegers(shares);
  if (remainingMinor === 0) return null;
  return describeIssue('custom_total_mismatch', 'shareMinor values must total amountMinor', {
    remainingMinor,
  });
}

function findSplitIssue(split) {
  const memberIds = split.participants.map(({ memberId }) => memberId);
  if (memberIds.length === 0) {
    return describeIssue('participants_required', 'participants must not be empty');
  }
  if (new Set(memberIds).size < memberIds.length) {
    return describeIssue('participants_duplicated', 'participants must not repeat a memberId');
  }
  if (split.splitMode === 'percent') return findPercentIssue(split);
  if (split.splitMode === 'custom') return findCustomIssue(split);
  return null;
}

/** `superRefine` callback for an object that has `splitShape` and `amountMinor`. */
export function validateSplit(split, context) {
  const issue = findSplitIssue(split);
  if (issue) context.addIssue({ code: 'custom', path: ['participants'], ...issue });
}

const expenseShape = {
  title: expenseTitleSchema,
  amountMinor: amountMinorSchema,
  category: expenseCategorySchema,
  expenseDate: calendarDateSchema,
  ...currencyShape,
  ...splitShape,
};

export const createExpenseSchema = z
  .object({ id: idSchema, ...expenseShape })
  .superRefine(validateSplit);

export const updateExpenseSchema = z
  .object({ ...versionedEditShape, ...expenseShape })
  .superRefine(validateSplit);

export const deleteExpenseSchema = z.object({
  version: z.union([versionSchema, z.string().transform(Number).pipe(versionSchema)]).optional(),
  editId: versionedEditShape.editId,
});

export const expenseFilterSchema = z.object({
  period: periodSchema.optional(),
  search: createTextSchema({ min: 0, max: MAX_EXPENSE_TITLE_LENGTH }).optional(),
  category: expenseCategorySchema.optional(),
});
