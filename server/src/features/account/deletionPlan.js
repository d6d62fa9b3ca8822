import { getNetMinor } from '../balances/balanceQueries.js';
import { listTenancyBlockers } from '../moveOut/moveOutService.js';
import { countSubmittedCharges, listMemberships, sumHeldAmounts } from './accountQueries.js';

/** Lists what blocks the deletion: only what the user can clear without anybody else. */
async function listMembershipBlockers(database, membership) {
  const { memberId, spaceId, spaceName, currency, isSoleManager, hasOtherAccounts } = membership;
  const heldMinor = isSoleManager ? await sumHeldAmounts(database, spaceId) : 0;
  const blockers = [
    { code: 'net_not_zero', amountMinor: await getNetMinor(database, memberId) },
    { code: 'holds_deposits', amountMinor: heldMinor },
  ].filter(({ amountMinor }) => amountMinor !== 0);
  if (isSoleManager && hasOtherAccounts) {
    blockers.push({ code: 'manages_members', amountMinor: null });
  }
  return blockers.map((blocker) => ({ ...blocker, spaceId, spaceName, currency }));
}

/** A tenancy is open while it runs with a rent or a deposit, or anything is left to pay or return. */
async function findOpenTenancy(database, membership, now) {
  const { memberId, spaceId, spaceName, currency, hasRunningTenancy } = membership;
  const amounts = await listTenancyBlockers(database, { spaceId, memberId, now });
  if (!hasRunningTenancy && amounts.length === 0) return undefined;
  const getAmount = (code) => amounts.find((amount) => amount.code === code)?.amountMinor ?? 0;
  return {
    spaceId,
    spaceName,
    currency,
    unpaidRentMinor: getAmount('unpaid_rent'),
    creditMinor: getAmount('rent_credit'),
    heldDepositMinor: getAmount('deposit_held'),
    submittedChargeCount: await countSubmittedCharges(database, memberId),
  };
}

/**
 * Returns what deleting the account would do, for both the preview and the deletion: its `blockers`,
 * the `retainedTenancies` that become tenants by name, and the `deletedSpaces` that no other account
 * could open afterwards.
 */
export async function planAccountDeletion(database, { profileId, now }) {
  const memberships = await listMemberships(database, { profileId, now });
  const plan = { memberships, blockers: [], retainedTenancies: [], deletedSpaces: [] };
  for (const membership of memberships.filter(({ isActive }) => isActive)) {
    const { spaceId, spaceName, hasOtherAccounts } = membership;
    plan.blockers.push(...(await listMembershipBlockers(database, membership)));
    const tenancy = hasOtherAccounts && (await findOpenTenancy(database, membership, now));
    if (tenancy) plan.retainedTenancies.push(tenancy);
    if (!hasOtherAccounts) plan.deletedSpaces.push({ spaceId, spaceName });
  }
  return plan;
}
