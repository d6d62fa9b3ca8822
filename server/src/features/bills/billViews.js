import {
  buildBillSplit,
  buildOccurrence,
  describeUnbilledShare,
  findBillSplit,
  getNextOccurrence,
  listBillParticipants,
} from '@hanjip/domain/billSplits';
import { listMembersWithMoveDates } from '../members/memberQueries.js';
import { findBillRow, listBillRows } from './billQueries.js';

/** Adds to a bill's row the days that each waiting period covers. */
function addWaitingPeriods({ waitingOccurrences, ...bill }) {
  const waitingPeriods = waitingOccurrences.map(({ status, ...dueDates }) => ({
    ...buildOccurrence(bill, dueDates),
    status,
  }));
  return { ...bill, waitingPeriods };
}

/** Adds to a bill's row what depends on who lives in the space. */
function describeBill(row, members) {
  const bill = addWaitingPeriods(row);
  const waitingPeriods = bill.waitingPeriods.map(({ status, ...occurrence }) => ({
    ...occurrence,
    status,
    split: buildBillSplit(bill, members, occurrence),
  }));
  const nextOccurrence = bill.isPaused ? null : getNextOccurrence(bill);
  return {
    ...bill,
    participants: listBillParticipants(bill, members).map((participant) => ({
      basisPoints: null,
      shareMinor: null,
      ...participant,
    })),
    nextSplit: nextOccurrence && findBillSplit(bill, members, nextOccurrence),
    waitingPeriods,
    amountRequests: waitingPeriods
      .filter(({ status }) => status === 'awaiting_amount')
      .map(({ period, dueDate }) => ({ period, dueDate })),
  };
}

/** Returns a Map from the space id of each of `bills` to that space's members. */
export async function loadMembersBySpaceId(database, bills) {
  const membersBySpaceId = new Map(bills.map(({ spaceId }) => [spaceId, []]));
  const members = await listMembersWithMoveDates(database, [...membersBySpaceId.keys()]);
  for (const member of members) membersBySpaceId.get(member.spaceId).push(member);
  return membersBySpaceId;
}

/** Also finds a stopped bill. */
export async function findBill(database, spaceId, billId) {
  const row = await findBillRow(database, spaceId, billId);
  return row && describeBill(row, await listMembersWithMoveDates(database, [spaceId]));
}

export async function listBills(database, spaceId) {
  const rows = await listBillRows(database, spaceId);
  const members = await listMembersWithMoveDates(database, [spaceId]);
  return rows.map((row) => describeBill(row, members));
}

/** Lists the bills that still have a share for the member, who without an end date leaves today. */
export async function listUnbilledBills(database, { spaceId, memberId, today }) {
  const members = await listMembersWithMoveDates(database, [spaceId]);
  const member = members.find(({ id }) => id === memberId);
  const leavingMember = { ...member, moveOutDate: member.moveOutDate ?? today };
  const bills = (await listBillRows(database, spaceId)).map(addWaitingPeriods);
  return bills.flatMap((bill) => {
    const unbilledShare = describeUnbilledShare(bill, leavingMember);
    return unbilledShare ? { billId: bill.id, title: bill.title, ...unbilledShare } : [];
  });
}
