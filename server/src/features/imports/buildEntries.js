import { calculateShares, sumIntegers } from '@hanjip/domain/splits';

/** Removes `amountMinor` from the front of `debts`, and returns the removed parts as shares. */
function allocateShares(debts, amountMinor) {
  const shares = [];
  let remainingMinor = amountMinor;
  while (remainingMinor > 0) {
    const [debt] = debts;
    const shareMinor = Math.min(debt.remainingMinor, remainingMinor);
    shares.push({ memberId: debt.memberId, shareMinor });
    remainingMinor -= shareMinor;
    debt.remainingMinor -= shareMinor;
    if (debt.remainingMinor === 0) debts.shift();
  }
  return shares;
}

/**
 * Returns the ledger entries of a file row: one per payer, with amounts that sum to the cost and
 * every net preserved. They have the shape of listLedgerEntries, in which a payment is an entry that
 * its sender paid and its receiver alone shares.
 *
 * @param memberIds The member of each of `row.netsMinor`.
 */
export function buildEntries(row, memberIds) {
  const { date, title, category, isPayment, costMinor } = row;
  const nets = row.netsMinor.map((netMinor, index) => ({ memberId: memberIds[index], netMinor }));
  const payers = nets.filter(({ netMinor }) => netMinor > 0);
  const debts = nets
    .filter(({ netMinor }) => netMinor < 0)
    .map(({ memberId, netMinor }) => ({ memberId, remainingMinor: -netMinor }));

  // The file gives only the sum of the payers' own shares, so they divide it equally.
  const ownShares = calculateShares({
    amountMinor: costMinor - sumIntegers(payers.map(({ netMinor }) => netMinor)),
    splitMode: 'equal',
    participants: payers,
  });

  return payers.map(({ memberId, netMinor }, payerIndex) => {
    const ownShare = ownShares[payerIndex];
    return {
      date,
      title,
      category,
      isPayment,
      amountMinor: netMinor + ownShare.shareMinor,
      payerMemberId: memberId,
      shares: [ownShare, ...allocateShares(debts, netMinor)].filter(
        ({ shareMinor }) => shareMinor > 0,
      ),
    };
  });
}
