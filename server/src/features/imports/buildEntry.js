import { allocateEqually, sumIntegers } from '@hanjip/domain/allocation';
import { getSignedAmount } from '@hanjip/domain/expenses';

/**
 * Returns the ledger entry of a file row, with every net preserved. It has the shape of
 * listLedgerEntries, in which a settlement is an entry that its sender paid and its receiver alone
 * shares.
 *
 * @param memberIds The member of each of `row.netsMinor`.
 */
export function buildEntry(row, memberIds) {
  const { date, title, category, note, isSettlement, isRefund, costMinor } = row;
  const nets = row.netsMinor.map((netMinor, index) => ({
    memberId: memberIds[index],
    netMinor: getSignedAmount(row, netMinor),
  }));
  const credits = nets.filter(({ netMinor }) => netMinor > 0);
  const debts = nets.filter(({ netMinor }) => netMinor < 0);

  // The file gives only the sum of the payers' own shares, so they divide it equally.
  const ownTotalMinor = costMinor - sumIntegers(credits.map(({ netMinor }) => netMinor));
  const ownSharesMinor = allocateEqually(ownTotalMinor, credits.length);
  const payers = credits.map(({ memberId, netMinor }, index) => ({
    memberId,
    paidMinor: netMinor + ownSharesMinor[index],
  }));
  const shares = [
    ...credits.map(({ memberId }, index) => ({ memberId, shareMinor: ownSharesMinor[index] })),
    ...debts.map(({ memberId, netMinor }) => ({ memberId, shareMinor: -netMinor })),
  ].filter(({ shareMinor }) => shareMinor > 0);

  return {
    date,
    title,
    category,
    note,
    isSettlement,
    isRefund,
    amountMinor: costMinor,
    payers,
    shares,
  };
}
