import { sumIntegers } from '@hanjip/domain/allocation';
import { buildExpense, getSignedAmount, listPayers } from '@hanjip/domain/expenses';
import { addNetEffects } from '@hanjip/domain/netEffects';

import { isUnsynced } from './outboxEntries';

const BALANCE_FIELDS = ['netMinor', 'paidMinor', 'shareMinor', 'sentMinor', 'receivedMinor'];

function getExpenseEffect(expense, memberId) {
  const findAmount = (rows, field) =>
    getSignedAmount(expense, rows.find((row) => row.memberId === memberId)?.[field] ?? 0);
  return {
    netMinor: addNetEffects(new Map(), expense).get(memberId),
    paidMinor: findAmount(listPayers(expense), 'paidMinor'),
    shareMinor: findAmount(expense.shares, 'shareMinor'),
  };
}

function getSettlementEffect({ fromMemberId, toMemberId, amountMinor }, memberId) {
  // A merge can make the sender and the receiver one member.
  if (fromMemberId === toMemberId) return {};
  if (memberId === fromMemberId) return { netMinor: amountMinor, sentMinor: amountMinor };
  return memberId === toMemberId ? { netMinor: -amountMinor, receivedMinor: amountMinor } : {};
}

/** `getEffect(resource, memberId)` returns what the resource adds to the member's BALANCE_FIELDS. */
const RESOURCE_TYPES = {
  expense: {
    toResource: (request) => ({ ...buildExpense(request), currency: request.currency }),
    getEffect: getExpenseEffect,
  },
  settlement: { toResource: (request) => request, getEffect: getSettlementEffect },
};

/** Returns the entry in the shape of a stored expense or settlement, with itself as `outboxEntry`. */
export function toPendingResource(outboxEntry) {
  const { resourceType, id, stored, operation } = outboxEntry;
  const changes = operation.request && RESOURCE_TYPES[resourceType].toResource(operation.request);
  return { ...stored, ...changes, id, outboxEntry };
}

/**
 * Returns the `{ entry, resource, sign }` terms that `entries` add to (1) or remove from (-1)
 * totals in `currency` that were read at `readAt`. An entry that was sent before then is omitted,
 * because the totals may already include it.
 */
export function listPendingTerms(entries, { currency, readAt }) {
  return entries
    .filter(({ status, operation }) => status !== 'rejected' && operation.type !== 'revert')
    .filter(({ sentAt }) => sentAt === null || readAt <= sentAt)
    .filter(({ operation }) => (operation.request?.currency ?? currency) === currency)
    .flatMap((entry) => {
      const { stored, operation } = entry;
      const terms = [];
      if (stored && !stored.deletedAt) terms.push({ entry, resource: stored, sign: -1 });
      if (operation.type === 'save') {
        terms.push({ entry, resource: toPendingResource(entry), sign: 1 });
      }
      return terms;
    });
}

/** Lists the unacknowledged entries that totals read at `readAt` may or may not include. */
export function listUncertainEntries(entries, readAt) {
  return entries.filter(
    ({ status, sentAt }) =>
      ['queued', 'failed'].includes(status) && sentAt !== null && sentAt < readAt,
  );
}

/** Returns what `terms` add to the balance `field` of `memberId`. */
export function sumTerms(terms, memberId, field) {
  return sumIntegers(
    terms.map(
      ({ entry, resource, sign }) =>
        sign * (RESOURCE_TYPES[entry.resourceType].getEffect(resource, memberId)[field] ?? 0),
    ),
  );
}

export function addTermsToBalances(balances, terms) {
  return balances.map((balance) => {
    const totals = BALANCE_FIELDS.map((field) => [
      field,
      balance[field] + sumTerms(terms, balance.memberId, field),
    ]);
    return { ...balance, ...Object.fromEntries(totals) };
  });
}

/** Adds to the `totals` of an expense list the terms whose expense satisfies `isMatch`. */
export function addTermsToTotals(totals, terms, { isMatch, ownMemberId }) {
  const matchingTerms = terms.filter(
    ({ entry, resource }) => entry.resourceType === 'expense' && isMatch(resource),
  );
  const totalsByCategory = new Map(
    totals.categoryTotals.map((row) => [row.category, row.totalMinor]),
  );
  let totalMinor = totals.totalMinor;
  for (const { resource, sign } of matchingTerms) {
    const changeMinor = sign * getSignedAmount(resource);
    totalMinor += changeMinor;
    totalsByCategory.set(
      resource.category,
      (totalsByCategory.get(resource.category) ?? 0) + changeMinor,
    );
  }
  return {
    totalMinor,
    expenseCount: totals.expenseCount + sumIntegers(matchingTerms.map(({ sign }) => sign)),
    ownShareMinor: totals.ownShareMinor + sumTerms(matchingTerms, ownMemberId, 'shareMinor'),
    categoryTotals: [...totalsByCategory]
      .map(([category, categoryMinor]) => ({ category, totalMinor: categoryMinor }))
      .filter((row) => row.totalMinor !== 0)
      .sort((first, second) => second.totalMinor - first.totalMinor),
    pendingCount: countUnsyncedEntries(matchingTerms),
  };
}

/** Returns how many of the changes behind `terms` the server has not acknowledged. */
export function countUnsyncedEntries(terms) {
  return new Set(terms.map(({ entry }) => entry).filter(isUnsynced)).size;
}

/** Returns the rows of `resourceType` that `entries` contribute, newest first, and the other rows. */
function partitionRows(storedResources, entries, resourceType) {
  const ownEntries = entries.filter((entry) => entry.resourceType === resourceType);
  const replacedIds = new Set(
    ownEntries.flatMap(({ id, attempts }) => [id, ...attempts.map(({ request }) => request?.id)]),
  );
  return {
    pendingRows: ownEntries
      .filter((entry) => isUnsynced(entry) || entry.operation.type !== 'delete')
      .map(toPendingResource)
      .reverse(),
    storedRows: storedResources.filter(({ id }) => !replacedIds.has(id)),
  };
}

export function mergePendingSettlements(storedSettlements, entries) {
  const { pendingRows, storedRows } = partitionRows(storedSettlements, entries, 'settlement');
  return [...pendingRows, ...storedRows];
}

/**
 * Merges the outbox into the stored expenses of a list, newest first. Entries that were rejected or
 * do not satisfy `isMatch` come first, with `isPinned`.
 */
export function mergePendingExpenses(storedExpenses, entries, isMatch) {
  const { pendingRows, storedRows } = partitionRows(storedExpenses, entries, 'expense');
  const isListed = (row) => row.outboxEntry.status !== 'rejected' && isMatch(row);
  const pinnedRows = pendingRows
    .filter((row) => !isListed(row) && isUnsynced(row.outboxEntry))
    .map((row) => ({ ...row, isPinned: true }));
  const getSequenceNumber = (row) => row.sequenceNumber ?? Number.MAX_SAFE_INTEGER;
  const listedRows = [...pendingRows.filter(isListed), ...storedRows].sort(
    (first, second) =>
      Date.parse(second.expenseDate) - Date.parse(first.expenseDate) ||
      getSequenceNumber(second) - getSequenceNumber(first),
  );
  return [...pinnedRows, ...listedRows];
}
