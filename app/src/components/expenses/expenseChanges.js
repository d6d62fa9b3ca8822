import { getSplitMode } from '@hanjip/domain/splits';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { createExpenseTexts } from './useExpenseTexts';

// A version is one side of a comparison. It has the changed fields, `currency`, and the fields that
// give them their meaning: `splitMode`, `payerMemberId` and `original`.

/** Custom shares and items are in this currency. */
function getTypedCurrency({ original, currency }) {
  return original?.currency ?? currency;
}

/** Maps a field to its label and to a function that formats a version's value, or returns null. */
function createFieldFormats({ t, formatters, getMemberLabel }) {
  const { formatFullDate, formatMoney } = formatters;
  const { formatList, formatRate } = createExpenseTexts(t, formatters);
  const formatOptionalDate = (date) => date && formatFullDate(date);

  function formatPayers({ payers, payerMemberId, currency }) {
    if (!payers) return getMemberLabel(payerMemberId);
    return formatList(
      payers.map(({ memberId, paidMinor }) =>
        t('expenses.changes.payer', {
          name: getMemberLabel(memberId),
          amount: formatMoney(paidMinor, currency),
        }),
      ),
    );
  }

  function formatOriginal({ original, currency }) {
    if (!original) return null;
    const amount = formatMoney(original.amountMinor, original.currency);
    return original.rate ? `${amount} · ${formatRate(original, currency)}` : amount;
  }

  return {
    title: [t('expenses.title'), ({ title }) => title],
    amountMinor: [
      t('expenses.amount'),
      ({ amountMinor, currency }) => formatMoney(amountMinor, currency),
    ],
    category: [t('expenses.category'), ({ category }) => t(`categories.${category}`)],
    expenseDate: [t('expenses.date'), ({ expenseDate }) => formatFullDate(expenseDate)],
    isRefund: [
      t('expenses.changes.type'),
      ({ isRefund }) => (isRefund ? t('expenses.detail.refund') : t('expenses.detailTitle')),
    ],
    note: [t('expenses.detail.note'), ({ note }) => note],
    original: [t('expenses.detail.originalAmount'), formatOriginal],
    payerMemberId: [t('expenses.payer'), formatPayers],
    payers: [t('expenses.payer'), formatPayers],
    splitMode: [
      t('expenses.changes.split'),
      ({ splitMode }) => t(`expenses.splitHeading.${splitMode}`),
    ],
    periodStartDate: [
      t('expenses.changes.periodStart'),
      ({ periodStartDate }) => formatOptionalDate(periodStartDate),
    ],
    periodEndDate: [
      t('expenses.changes.periodEnd'),
      ({ periodEndDate }) => formatOptionalDate(periodEndDate),
    ],
  };
}

/** Returns a row for each participant of either version. */
function describeParticipants(before, after, { t, formatters, getMemberLabel }) {
  function formatParticipant(version, memberId) {
    const participant = version.participants.find((entry) => entry.memberId === memberId);
    if (!participant) return t('split.notIncluded');
    const { basisPoints, shareMinor, weight } = participant;
    if (basisPoints !== undefined) return formatters.formatPercent(basisPoints);
    if (shareMinor !== undefined)
      return formatters.formatMoney(shareMinor, getTypedCurrency(version));
    if (weight === undefined) return t('expenses.changes.included');
    const { hasPeriod } = getSplitMode(version.splitMode);
    return t(hasPeriod ? 'split.dayCount' : 'expenses.share.shareCount', {
      count: weight,
    });
  }

  const memberIds = [...before.participants, ...after.participants].map(({ memberId }) => memberId);
  return [...new Set(memberIds)].map((memberId) => ({
    key: memberId,
    label: getMemberLabel(memberId),
    before: formatParticipant(before, memberId),
    after: formatParticipant(after, memberId),
  }));
}

/** Returns one row, with the items that only one of the versions has. */
function describeItems(before, after, { t, formatters, getMemberLabel }) {
  const { formatList } = createExpenseTexts(t, formatters);
  const listItemTexts = (version) =>
    (version.items ?? []).map(({ title, amountMinor, memberIds }) =>
      t('expenses.changes.item', {
        title,
        amount: formatters.formatMoney(amountMinor, getTypedCurrency(version)),
        names: formatList(memberIds.map(getMemberLabel).sort()),
      }),
    );

  function formatDifference(version, otherVersion) {
    const texts = listItemTexts(version);
    for (const otherText of listItemTexts(otherVersion)) {
      if (texts.includes(otherText)) texts.splice(texts.indexOf(otherText), 1);
    }
    return texts.length > 0 ? formatList(texts) : null;
  }

  return {
    key: 'items',
    label: t('expenses.detail.items'),
    before: formatDifference(before, after),
    after: formatDifference(after, before),
  };
}

/**
 * Puts the `changes` of listExpenseChanges into words, as `[{ key, label, before, after }]`.
 *
 * @param expense Has `splitMode`, `payerMemberId` and `original` as they are after the changes.
 * @param context `{ t, formatters, getMemberLabel, currency }`
 */
export function describeExpenseChanges(changes, expense, context) {
  const { splitMode, payerMemberId, original } = expense;
  const [before, after] = ['before', 'after'].map((side) => ({
    currency: context.currency,
    splitMode,
    payerMemberId,
    original,
    ...Object.fromEntries(changes.map((change) => [change.field, change[side]])),
  }));
  const fieldFormats = createFieldFormats(context);
  const noValue = context.t('expenses.changes.none');

  function describeField({ field }) {
    if (field === 'participants') return describeParticipants(before, after, context);
    if (field === 'items') return describeItems(before, after, context);
    // The row of `payers` names the first payer too.
    if (field === 'payerMemberId' && 'payers' in after) return [];
    const [label, formatValue] = fieldFormats[field];
    return { key: field, label, before: formatValue(before), after: formatValue(after) };
  }

  return changes
    .flatMap(describeField)
    .filter((row) => row.before !== row.after)
    .map((row) => ({ ...row, before: row.before ?? noValue, after: row.after ?? noValue }));
}

/** describeExpenseChanges in the current language and space. */
export function useChangeRows(changes, expense) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { space, getMemberLabel } = useCurrentSpace();
  return describeExpenseChanges(changes, expense, {
    t,
    formatters,
    getMemberLabel,
    currency: space.currency,
  });
}
