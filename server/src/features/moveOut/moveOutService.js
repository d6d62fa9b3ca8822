import { describeUnbilledShare } from '@hanjip/domain/billSplits';
import { getLocalDate } from '@hanjip/domain/dates';
import { sumIntegers } from '@hanjip/domain/splits';
import { listBills } from '../bills/billViews.js';
import { getDeposit } from '../deposits/depositService.js';
import { listMembersWithMoveDates } from '../members/memberQueries.js';
import { findMoveOutTerms, listUnpaidCharges } from './moveOutQueries.js';

/** Lists the bills that still have a share for the tenant, who without an end date leaves today. */
async function listUnbilledBills(database, { spaceId, memberId, today }) {
  const members = await listMembersWithMoveDates(database, [spaceId]);
  const member = members.find(({ id }) => id === memberId);
  const leavingMember = { ...member, moveOutDate: member.moveOutDate ?? today };
  const bills = await listBills(database, spaceId);
  return bills.flatMap((bill) => {
    const unbilledShare = describeUnbilledShare(bill, leavingMember);
    return unbilledShare ? { billId: bill.id, title: bill.title, ...unbilledShare } : [];
  });
}

/** Everything that a tenant must clear before leaving. getDeposit checks the permission. */
export async function getMoveOutStatement(context, membership, memberId) {
  const { pool, clock } = context;
  const deposit = await getDeposit(context, membership, memberId);
  const today = getLocalDate(clock.now(), membership.space.timeZone);
  const { endDate, netMinor } = await findMoveOutTerms(pool, memberId);
  const unpaidCharges = await listUnpaidCharges(pool, { memberId, today });

  return {
    memberId,
    endDate,
    unpaidCharges,
    unpaidRentMinor: sumIntegers(unpaidCharges.map((charge) => charge.amountMinor)),
    deposit,
    netMinor,
    unbilledBills: await listUnbilledBills(pool, { spaceId: membership.space.id, memberId, today }),
  };
}
