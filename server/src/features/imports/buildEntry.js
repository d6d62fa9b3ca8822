import { allocateByWeight, allocateEqually, sumIntegers } from '@hanjip/domain/allocation';
import { convertAmount } from '@hanjip/domain/exchangeRates';
import { buildExpense, getSignedAmount } from '@hanjip/domain/expenses';

/** Returns the cost of `row` in minor units of `currency`. `rate` is undefined if it is in it. */
export function convertCost(row, { rate, currency }) {
  if (!rate) return row.costMinor;
  return convertAmount({ currency: row.currency, amountMinor: row.costMinor, rate }, currency);
}

/** Returns `{ memberId, paidMinor, shareMinor }` of each person of `row`, in the row's currency. */
function listParts(row, memberIds) {
  const netsMinor = row.netsMinor.map((netMinor) => getSignedAmount(row, netMinor));
  const creditIndexes = [...netsMinor.keys()].filter((index) => netsMinor[index] > 0);
  const payerIndexes = creditIndexes.length > 0 ? creditIndexes : row.markedPayerIndexes;

  // The file gives only the sum of the payers' own shares, so they divide it equally.
  const creditMinor = sumIntegers(creditIndexes.map((index) => netsMinor[index]));
  const ownSharesMinor = allocateEqually(row.costMinor - creditMinor, payerIndexes.length);
  const parts = netsMinor.map((netMinor, index) => ({
    memberId: memberIds[index],
    paidMinor: 0,
    shareMinor: 0 - netMinor,
  }));
  for (const [payerOrder, index] of payerIndexes.entries()) {
    parts[index].shareMinor = ownSharesMinor[payerOrder];
    parts[index].paidMinor = netsMinor[index] + ownSharesMinor[payerOrder];
  }
  return parts;
}

function allocatePayers(parts, amountMinor) {
  const payers = parts.filter(({ paidMinor }) => paidMinor > 0);
  const weights = payers.map(({ paidMinor }) => paidMinor);
  return allocateByWeight(amountMinor, weights)
    .map((paidMinor, index) => ({ memberId: payers[index].memberId, paidMinor }))
    .filter(({ paidMinor }) => paidMinor > 0);
}

/** A row is an equal split only if saving it again as one would give the same shares. */
function detectSplitMode(costMinor, orderedParticipants) {
  const isEqual = allocateEqually(costMinor, orderedParticipants.length).every(
    (shareMinor, index) => shareMinor === orderedParticipants[index].shareMinor,
  );
  return isEqual ? 'equal' : 'custom';
}

/**
 * Returns the ledger entry of a file row: a result of buildExpense with `date` and `isSettlement`.
 * As in iterateLedgerEntries, a settlement's sender is the payer and its receiver has the one share.
 *
 * @param memberIds The member of each of `row.netsMinor`.
 * @param memberOrders A Map from member id to member order.
 */
export function buildEntry(row, { memberIds, memberOrders, rate, currency }) {
  const { date, title, category, note, isSettlement, isRefund, costMinor } = row;
  const amountMinor = convertCost(row, { rate, currency });
  const parts = listParts(row, memberIds);
  const payers = allocatePayers(parts, amountMinor);
  const participants = parts
    .filter(({ shareMinor }) => shareMinor > 0)
    .map(({ memberId, shareMinor }) => ({ memberId, shareMinor }))
    .sort((first, second) => memberOrders.get(first.memberId) - memberOrders.get(second.memberId));

  const expense = buildExpense({
    title,
    category,
    note,
    isRefund,
    amountMinor,
    expenseDate: date,
    original: rate ? { currency: row.currency, amountMinor: costMinor, rate } : null,
    payerMemberId: payers[0].memberId,
    payers,
    splitMode: detectSplitMode(costMinor, participants),
    participants,
  });
  return { ...expense, date, isSettlement };
}
