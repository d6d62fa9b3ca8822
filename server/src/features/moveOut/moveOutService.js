import { getLocalDate } from '@hanjip/domain/dates';
import { sumIntegers } from '@hanjip/domain/splits';
import { getDeposit } from '../deposits/depositService.js';
import { findMoveOutTerms, listUnpaidCharges } from './moveOutQueries.js';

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
  };
}
