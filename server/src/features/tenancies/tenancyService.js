import { getLocalDate } from '@hanjip/domain/dates';
import { getRentTerms, retainDueDates, reviseCharges } from '@hanjip/domain/rentSchedule';
import { ApiError } from '../../http/ApiError.js';
import { assertSpaceCurrency, withManagerLock } from '../../http/permissions.js';
import { publishEvent } from '../../realtime/events.js';
import { findMember } from '../members/memberQueries.js';
import { publishChargeChanges } from '../rent/chargeEvents.js';
import { generateChargesForSpaces } from '../rent/chargeGeneration.js';
import { listChargesFromDate, upsertRevisedCharge } from '../rent/chargeQueries.js';
import { lockSpace } from '../spaces/spaceQueries.js';
import {
  archiveTenancy,
  clearAssumedStartDate,
  closeTenancy,
  findTenancy,
  insertTenancy,
  listTenancies,
  setRetainedDueDates,
  updateTenancyTerms,
} from './tenancyQueries.js';

export async function getTenancy(database, { spaceId, memberId }) {
  const tenancy = await findTenancy(database, { spaceId, memberId });
  if (!tenancy) throw new ApiError('tenancy_not_found');
  return tenancy;
}

/** A member stops being a tenant with no unpaid rent, so nothing may charge them afterwards. */
export async function assertTenantNotDeparted(database, { spaceId, memberId }) {
  const member = await findMember(database, spaceId, memberId);
  if (member.leftAt || member.role !== 'tenant') throw new ApiError('tenancy_ended');
}

function publishTenancyChange(transaction, { spaceId, memberId }) {
  return publishEvent(transaction, {
    type: 'tenancy.changed',
    spaceId,
    privateToMemberId: memberId,
  });
}

/** Brings the charges that are not yet due in line with `tenancy`, which is already stored. */
async function applyTermsChange(transaction, { space, tenancy, previousTerms, now }) {
  const today = getLocalDate(now, space.timeZone);
  const terms = retainDueDates(previousTerms, getRentTerms(tenancy, space.rentDay));
  await setRetainedDueDates(transaction, tenancy.id, terms.retainedDueDates);
  const revisedCharges = reviseCharges({
    previousTerms,
    terms,
    charges: await listChargesFromDate(transaction, { memberId: tenancy.memberId, date: today }),
    nextChargePeriod: tenancy.nextChargePeriod,
    today,
  });
  if (revisedCharges.length === 0) return;

  for (const charge of revisedCharges) {
    await upsertRevisedCharge(transaction, {
      spaceId: space.id,
      tenancy,
      charge,
      now,
    });
  }
  await publishChargeChanges(transaction, [{ spaceId: space.id, memberId: tenancy.memberId }]);
}

export function saveTenancy(context, membership, memberId, input) {
  return withManagerLock(context.pool, membership, async (transaction, { space }) => {
    assertSpaceCurrency(space, input);
    const now = context.clock.now();
    const tenancyKey = { spaceId: space.id, memberId };
    const previousTerms = getRentTerms(await getTenancy(transaction, tenancyKey), space.rentDay);
    await assertTenantNotDeparted(transaction, tenancyKey);

    // Periods that the job has missed are charged on the previous terms.
    await generateChargesForSpaces(transaction, { spaceIds: [space.id], now });
    const today = getLocalDate(now, space.timeZone);
    await updateTenancyTerms(transaction, { memberId, today, input });
    const tenancy = await getTenancy(transaction, tenancyKey);
    await applyTermsChange(transaction, { space, tenancy, previousTerms, now });
    await generateChargesForSpaces(transaction, { spaceIds: [space.id], now });

    await publishTenancyChange(transaction, tenancyKey);
    // The other members see no amounts, but both dates change a split's defaults.
    if (input.startDate !== previousTerms.startDate || input.endDate !== previousTerms.endDate) {
      await publishEvent(transaction, { type: 'member.changed', spaceId: space.id });
    }
    return getTenancy(transaction, tenancyKey);
  });
}

/** Opens a new tenancy, also for a returning tenant, whose earlier one keeps its records. */
export async function startTenancy(transaction, { spaceId, memberId, now, ...invitedTerms }) {
  const space = await lockSpace(transaction, spaceId);
  const today = getLocalDate(now, space.timeZone);
  const input = {
    monthlyRentMinor: invitedTerms.monthlyRentMinor ?? null,
    depositAgreedMinor: invitedTerms.depositAgreedMinor ?? null,
    startDate: invitedTerms.startDate ?? today,
    endDate: null,
    rentDay: null,
  };
  await archiveTenancy(transaction, memberId);
  await insertTenancy(transaction, { spaceId, memberId, today, now });
  await updateTenancyTerms(transaction, { memberId, today, input });
  if (invitedTerms.startDate) await clearAssumedStartDate(transaction, memberId);
  await generateChargesForSpaces(transaction, { spaceIds: [spaceId], now });
  // Generation skips a period whose charge was voided before the member left.
  const tenancy = await getTenancy(transaction, { spaceId, memberId });
  const previousTerms = { ...getRentTerms(tenancy, space.rentDay), monthlyRentMinor: null };
  await applyTermsChange(transaction, { space, tenancy, previousTerms, now });
  await publishTenancyChange(transaction, { spaceId, memberId });
}

/** Does nothing for a member without a tenancy. */
export async function endTenancy(transaction, { spaceId, memberId, now }) {
  const space = await lockSpace(transaction, spaceId);
  const today = getLocalDate(now, space.timeZone);
  const endedCount = await closeTenancy(transaction, { memberId, today });
  if (endedCount > 0) await publishTenancyChange(transaction, { spaceId, memberId });
}

/** Call after spaces.rent_day has changed from `previousRentDay`. */
export async function applyPropertyRentDay(transaction, { spaceId, previousRentDay, now }) {
  const space = await lockSpace(transaction, spaceId);
  if (space.rentDay === previousRentDay) return;

  const tenancies = await listTenancies(transaction, { spaceId });
  for (const tenancy of tenancies.filter(({ nextChargePeriod }) => nextChargePeriod !== null)) {
    const previousTerms = getRentTerms(tenancy, previousRentDay);
    await applyTermsChange(transaction, { space, tenancy, previousTerms, now });
    await publishTenancyChange(transaction, { spaceId, memberId: tenancy.memberId });
  }
  await generateChargesForSpaces(transaction, { spaceIds: [spaceId], now });
}
