import { sumIntegers } from '@hanjip/domain/allocation';
import { isVoided, sumAmounts } from '@hanjip/domain/rentCharges';

/** Voided charges count toward nothing. */
export function summarizeCollection(charges) {
  const countedCharges = charges.filter((charge) => !isVoided(charge));
  return {
    collectedMinor: sumIntegers(countedCharges.map((charge) => charge.paidMinor)),
    chargedMinor: sumAmounts(countedCharges),
    paidCount: countedCharges.filter((charge) => charge.status === 'paid').length,
    chargeCount: countedCharges.length,
  };
}

function listMemberIds(records) {
  return [...new Set(records.map((record) => record.memberId))];
}

/** Orders rooms as numbers where they are, and tenancies without a room last. */
export function compareByRoom(first, second) {
  if (!first?.room || !second?.room) return Number(!first?.room) - Number(!second?.room);
  return first.room.localeCompare(second.room, 'en', { numeric: true });
}

/**
 * One row per current tenant, and per other member with a charge in `charges`: the own row first,
 * then by room. The order does not depend on any status, so that a payment moves no row.
 */
export function buildTenantRows({ charges, tenancies, currentSpace }) {
  const { getMember, ownMember } = currentSpace;
  const currentTenancies = tenancies.filter(({ memberId }) => !getMember(memberId)?.leftAt);
  const isOwnRow = (row) => Number(row.memberId === ownMember.id);

  return listMemberIds([...currentTenancies, ...charges])
    .map((memberId) => {
      // After a merge, a member can have a voided charge beside the one that counts.
      const memberCharges = charges.filter((charge) => charge.memberId === memberId);
      return {
        section: 'tenants',
        id: `tenants:${memberId}`,
        memberId,
        tenancy: tenancies.find((tenancy) => tenancy.memberId === memberId),
        charge: memberCharges.find((charge) => !isVoided(charge)) ?? memberCharges[0],
      };
    })
    .sort(
      (first, second) =>
        isOwnRow(second) - isOwnRow(first) || compareByRoom(first.tenancy, second.tenancy),
    );
}

/** One row per member with unpaid charges before `period` that are not awaiting review. */
export function buildArrearsRows(unpaidCharges, period) {
  const earlierCharges = unpaidCharges
    .filter((charge) => charge.status !== 'submitted' && charge.period < period)
    .sort((first, second) => first.period.localeCompare(second.period));

  return listMemberIds(earlierCharges).map((memberId) => {
    const charges = earlierCharges.filter((charge) => charge.memberId === memberId);
    return {
      section: 'earlier',
      id: `earlier:${memberId}`,
      memberId,
      firstPeriod: charges[0].period,
      periodCount: charges.length,
      outstandingMinor: sumIntegers(charges.map((charge) => charge.outstandingMinor)),
    };
  });
}
