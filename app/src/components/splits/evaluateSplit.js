import { fillUntypedValues, sumIntegers } from '@hanjip/domain/allocation';
import { normalizeDigits, parseAmountInput, parsePercentInput } from '@hanjip/domain/money';
import { countPeriodDays } from '@hanjip/domain/residence';
import { calculatePercentShare, calculateRestMinor, MAX_WEIGHT } from '@hanjip/domain/splitModes';
import { calculateShares, findSplitIssue, getSplitMode } from '@hanjip/domain/splits';

import { i18n } from '../../config/i18n';
import { getAutomaticWeight, resolveSplitDraft } from './splitDraft';

/** Issues that only compare with the amount, which has its own error while it does not parse. */
const AMOUNT_ISSUE_CODES = ['custom_total_mismatch', 'items_exceed_total'];

/** Each returns `{ value }` or `{ errorCode }` for a typed text, by participant field. */
const VALUE_PARSERS = {
  basisPoints(text) {
    const { basisPoints, errorCode } = parsePercentInput(text);
    return { value: basisPoints, errorCode };
  },
  shareMinor(text, { currency }) {
    const { amountMinor, errorCode } = parseAmountInput(text, currency);
    return { value: amountMinor, errorCode };
  },
  weight(text, { maxWeight, hasPeriod }) {
    const digits = normalizeDigits(text).trim();
    if (/^\d+$/.test(digits) && Number(digits) <= maxWeight) return { value: Number(digits) };
    return { errorCode: hasPeriod ? 'days_invalid' : 'weight_invalid' };
  },
};

/** Returns the mode's properties as they apply to `draft`. A recurring bill has no days to enter. */
function describeMode({ splitMode, period }) {
  const mode = getSplitMode(splitMode);
  const isCountedLater = mode.hasPeriod && !period;
  const hasPeriod = mode.hasPeriod && !isCountedLater;
  return {
    ...mode,
    isCountedLater,
    hasPeriod,
    participantField: isCountedLater ? null : mode.participantField,
    maxWeight: hasPeriod ? countPeriodDays(period) : MAX_WEIGHT,
  };
}

/** Adds to each row its `text`, and its typed or automatic `value` or else its `errorCode`. */
function evaluateRows(draft, { mode, members, currency, amountMinor }) {
  const { participantField, getRequiredTotal } = mode;
  if (!participantField) return draft.rows;

  const rows = draft.rows.map((row) => {
    const text = row.texts[draft.splitMode];
    const isTyped = Boolean(text?.trim()) && (row.isIncluded || !getRequiredTotal);
    const result = isTyped ? VALUE_PARSERS[participantField](text, { ...mode, currency }) : {};
    return { ...row, text, ...result };
  });

  if (getRequiredTotal) {
    const typedValues = rows.map(
      ({ isIncluded, value, errorCode }) => value ?? (isIncluded && !errorCode ? null : 0),
    );
    const values = fillUntypedValues(typedValues, getRequiredTotal({ amountMinor }));
    return rows.map((row, index) => ({ ...row, value: values[index] }));
  }

  return rows.map((row) => {
    const member = members.find(({ id }) => id === row.memberId);
    const value = row.value ?? getAutomaticWeight(draft, row, member);
    return { ...row, value, isIncluded: value > 0 };
  });
}

export function getItemPlaceholder(index) {
  return i18n.t('split.itemNumber', { number: index + 1 });
}

/** Skips the items in which nothing is typed. An item without a title is named by its number. */
function evaluateItems(itemDrafts, currency) {
  return itemDrafts.flatMap(({ key, title, amountText, memberIds }, index) => {
    if (title.trim() === '' && amountText.trim() === '') return [];
    const { amountMinor = 0, errorCode } = parseAmountInput(amountText, currency);
    return {
      key,
      title: title.trim() || getItemPlaceholder(index),
      amountMinor,
      memberIds,
      errorCode: errorCode ?? (amountMinor === 0 ? 'amount_not_positive' : undefined),
    };
  });
}

function findDraftIssue(split, { mode, rows, items }) {
  if (rows.some(({ errorCode }) => errorCode)) return { code: 'row_invalid' };
  const invalidItem = items.find(({ errorCode }) => errorCode);
  if (invalidItem) return { code: invalidItem.errorCode };
  return findSplitIssue(mode.isCountedLater ? { ...split, splitMode: 'equal' } : split);
}

/** While a split has an issue, a percentage still shows its part of the amount. */
function listShares(split, { mode, issue, members }) {
  if (split.amountMinor === 0 || mode.isCountedLater) return [];
  const orderedMemberIds = members.map(({ id }) => id);
  if (!issue) return calculateShares(split, orderedMemberIds);
  return split.participants
    .filter(({ basisPoints }) => basisPoints !== undefined)
    .map(({ memberId, basisPoints }) => ({
      memberId,
      shareMinor: calculatePercentShare(split.amountMinor, basisPoints),
    }));
}

/**
 * Evaluates the split of a form's `values` while it is being typed. Amounts are in `currency`, the
 * one that the user types in.
 *
 * @returns `input`, the request's split fields; `issue`, which blocks saving, or null; and the
 *   `rows`, `items` and `shares` to display.
 */
export function evaluateSplit(values, context) {
  const { members } = context;
  const currency = values.typedCurrency ?? context.currency;
  const amountMinor = parseAmountInput(values.amountMinor, currency).amountMinor ?? 0;
  const draft = resolveSplitDraft(values, context);
  const mode = describeMode(draft);
  const rows = evaluateRows(draft, { mode, members, currency, amountMinor });
  const items = mode.hasItems ? evaluateItems(draft.items, currency) : [];
  const { participantField } = mode;

  const input = {
    splitMode: draft.splitMode,
    // A bill for everyone gives an unlisted member a share, so a weight of 0 must fail instead.
    participants: rows
      .filter(({ isIncluded }) => isIncluded || values.isForEveryone)
      .map(({ memberId, value }) => ({
        memberId,
        ...(participantField && { [participantField]: value }),
      })),
    ...(mode.hasPeriod ? draft.period : { periodStartDate: null, periodEndDate: null }),
    items: mode.hasItems ? items : null,
  };
  const split = { ...input, amountMinor, payerMemberId: values.payerMemberId };
  const issue = findDraftIssue(split, { mode, rows, items });
  const isAmountMissing = amountMinor === 0 && AMOUNT_ISSUE_CODES.includes(issue?.code);

  return {
    draft,
    mode,
    currency,
    amountMinor,
    rows,
    items,
    input,
    issue: isAmountMissing ? null : issue,
    shares: listShares(split, { mode, issue, members }),
    restMinor: calculateRestMinor({ amountMinor, items }),
    totalWeight: sumIntegers(input.participants.map(({ weight = 0 }) => weight)),
  };
}
