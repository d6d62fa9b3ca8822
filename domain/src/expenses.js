import { sumIntegers } from './allocation.js';
import { convertAmount } from './exchangeRates.js';
import { createIssue } from './splitModes.js';
import { calculateShares, completeWeights, findSplitIssue, normalizeSplit } from './splits.js';

// An expense input is the body of a create or an edit. An expense is what the API returns: in place
// of `participants` it has `payers` and `shares`, the rows of who paid and who owes. Amounts are
// positive in both, and `isRefund` reverses their effect.

/** Returns `[{ memberId, paidMinor }]` of an expense or an input, also of one without `payers`. */
export function listPayers({ payers, payerMemberId, amountMinor }) {
  return payers ?? [{ memberId: payerMemberId, paidMinor: amountMinor }];
}

/** Returns `amountMinor`, by default the expense's own, as it counts toward a total. */
export function getSignedAmount(expense, amountMinor = expense.amountMinor) {
  // Unlike a unary minus, the subtraction never gives -0.
  return expense.isRefund ? 0 - amountMinor : amountMinor;
}

function findPayerIssue(input) {
  const payers = listPayers(input);
  if (payers[0]?.memberId !== input.payerMemberId) {
    return createIssue('payers', 'payers_invalid', 'The first of payers must be payerMemberId');
  }
  if (new Set(payers.map(({ memberId }) => memberId)).size < payers.length) {
    return createIssue('payers', 'payers_invalid', 'payers must not repeat a memberId');
  }
  const remainingMinor = input.amountMinor - sumIntegers(payers.map(({ paidMinor }) => paidMinor));
  if (remainingMinor === 0) return null;
  const message = 'paidMinor values must total amountMinor';
  return createIssue('payers', 'payers_total_mismatch', message, { remainingMinor });
}

function findOriginalIssue({ original, currency, amountMinor }) {
  if (!original || !currency) return null;
  if (original.currency === currency) {
    const message = 'original.currency must differ from the currency of the space';
    return createIssue('original', 'original_currency_invalid', message);
  }
  if (original.rate && convertAmount(original, currency) !== amountMinor) {
    const message = 'original.amountMinor at original.rate must equal amountMinor';
    return createIssue('original', 'rate_mismatch', message);
  }
  return null;
}

/** Lists what does not add up in `input`. `original` is checked only if `input` has `currency`. */
export function listExpenseIssues(input) {
  return [findOriginalIssue(input), findPayerIssue(input), findSplitIssue(input)].filter(Boolean);
}

/** Adds to each share what its participant entered, so that toExpenseInput can restore it. */
function describeShares(shares, participants) {
  const participantsById = new Map(participants.map((entry) => [entry.memberId, entry]));
  return shares.map((share) => {
    const participant = participantsById.get(share.memberId) ?? { isItemsOnly: true };
    return { basisPoints: null, ...participant, ...share };
  });
}

/**
 * Returns the content that the server stores for an `input` without issues, with `payers` and
 * `shares`. `orderedMemberIds` are the space's member ids in member order.
 */
export function buildExpense(input, orderedMemberIds) {
  const { title, amountMinor, category, expenseDate, payerMemberId, original } = input;
  const { participants, ...splitFields } = normalizeSplit(input, orderedMemberIds);
  return {
    title,
    amountMinor,
    category,
    expenseDate,
    isRefund: input.isRefund ?? false,
    note: input.note || null,
    original: original
      ? {
          currency: original.currency,
          amountMinor: original.amountMinor,
          ...(original.rate && { rate: original.rate }),
        }
      : null,
    payerMemberId,
    payers: listPayers(input),
    ...splitFields,
    shares: describeShares(calculateShares(input, orderedMemberIds), participants),
  };
}

/** The inverse of buildExpense. The result has every field; `payers` is null for a single payer. */
export function toExpenseInput(expense) {
  const { title, amountMinor, category, expenseDate, payerMemberId } = expense;
  const participants = expense.shares
    .filter(({ isItemsOnly }) => !isItemsOnly)
    .map((share) => ({ ...share, shareMinor: share.originalShareMinor ?? share.shareMinor }));
  const orderedMemberIds = expense.shares.map(({ memberId }) => memberId);
  return {
    title,
    amountMinor,
    category,
    expenseDate,
    isRefund: expense.isRefund ?? false,
    note: expense.note ?? null,
    original: expense.original ?? null,
    payerMemberId,
    payers: listPayers(expense).length > 1 ? expense.payers : null,
    ...normalizeSplit({ ...expense, participants }, orderedMemberIds),
  };
}

function isSameValue(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the input `edit` with the value of `expense` for each field or weight that it omits. */
export function completeExpenseEdit(expense, edit) {
  const stored = toExpenseInput(expense);
  const givenFields = Object.entries(edit).filter(([, value]) => value !== undefined);
  const participants = completeWeights(stored, edit);
  const input = { ...stored, ...Object.fromEntries(givenFields), participants };
  // A single payer's row that comes back unchanged follows payerMemberId and amountMinor.
  const hasUnchangedPayers = isSameValue(edit.payers, listPayers(expense));
  return hasUnchangedPayers ? { ...input, payers: stored.payers } : input;
}

/** Lists `{ field, before, after }` for each field of the input in which two expenses differ. */
export function listExpenseChanges(previousExpense, expense) {
  const [before, after] = [previousExpense, expense].map(toExpenseInput);
  return Object.keys(before)
    .filter((field) => !isSameValue(before[field], after[field]))
    .map((field) => ({ field, before: before[field], after: after[field] }));
}
