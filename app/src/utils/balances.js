import { getDeviceDate } from './deviceDate';
import { sumTerms } from './pendingLedger';

/** A balance list can be a moment older than the member list, and then lacks a new member. */
export function findNetMinor(balances, memberId) {
  return balances.find((balance) => balance.memberId === memberId)?.netMinor ?? 0;
}

function sortByNetDescending(balances) {
  return [...balances].sort((first, second) => second.netMinor - first.netMinor);
}

function isSettledLandlord({ getMember }, { memberId, netMinor }) {
  return netMinor === 0 && getMember(memberId).role === 'landlord';
}

/** The user first, then from the largest credit to the largest debt. A settled landlord is omitted. */
export function listVisibleBalances(currentSpace, balances) {
  const visibleBalances = sortByNetDescending(balances)
    .filter(({ memberId }) => currentSpace.getMember(memberId))
    .filter((balance) => !isSettledLandlord(currentSpace, balance));
  const isOwn = ({ memberId }) => memberId === currentSpace.ownMember.id;
  return [
    ...visibleBalances.filter(isOwn),
    ...visibleBalances.filter((balance) => !isOwn(balance)),
  ];
}

/**
 * Returns the likeliest `{ fromMemberId, toMemberId }` of a settlement that involves `memberId`: from
 * the largest debtor if they are owed, else to the largest creditor. The other side is null when
 * there is no other member.
 */
export function suggestSettlement(balances, memberId) {
  const otherIds = sortByNetDescending(balances)
    .map((balance) => balance.memberId)
    .filter((id) => id !== memberId);
  return findNetMinor(balances, memberId) > 0
    ? { fromMemberId: otherIds.at(-1) ?? null, toMemberId: memberId }
    : { fromMemberId: memberId, toMemberId: otherIds[0] ?? null };
}

/**
 * Adds a line above the stored ones for each outbox entry that changes the net of `memberId`, so
 * that the running net ends at the balance on screen. The line of an edit holds the difference.
 */
export function addTermsToStatement(statement, terms, memberId) {
  let netMinor = statement.netMinor;
  const pendingLines = [];
  for (const outboxEntry of new Set(terms.map(({ entry }) => entry))) {
    const entryTerms = terms.filter(({ entry }) => entry === outboxEntry);
    const changeMinor = sumTerms(entryTerms, memberId, 'netMinor');
    if (changeMinor === 0) continue;

    netMinor += changeMinor;
    const { resource } = entryTerms.at(-1);
    const date = resource.expenseDate ?? resource.settlementDate ?? getDeviceDate();
    const type = outboxEntry.resourceType;
    pendingLines.unshift({ ...resource, type, date, changeMinor, netMinor, outboxEntry });
  }
  return { ...statement, netMinor, items: [...pendingLines, ...statement.items] };
}
