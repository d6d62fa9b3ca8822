import { addPeriods, getLocalDate, getPeriod, listPeriods } from '@hanjip/domain/dates';
import { isVoided } from '@hanjip/domain/rentCharges';
import { getCellState } from '@hanjip/domain/rentGridStates';
import { calculateCharge, getRentTerms, isSettledBefore } from '@hanjip/domain/rentSchedule';
import { listTenanciesSince } from '../tenancies/tenancyQueries.js';
import { listPeriodCharges } from './chargeQueries.js';

const PERIOD_COUNT = 6;

/** A room keeps its row for this long after its last tenant. */
const VACANT_ROOM_MONTH_COUNT = 24;

const roomCollator = new Intl.Collator('en', { numeric: true });

function getChargeState({ status, isOverdue, paidMinor }) {
  if (status === 'paid' || status === 'submitted') return status;
  if (isOverdue) return paidMinor > 0 ? 'partly_paid_overdue' : 'overdue';
  return paidMinor > 0 ? 'partly_paid' : 'pending';
}

/** Returns null for a period outside the tenancy that has no charge. */
function getState(terms, period, charge) {
  if (charge && !isVoided(charge)) return getChargeState(charge);
  const { startDate, endDate, nextChargePeriod } = terms;
  if (period < getPeriod(startDate) || (endDate && period > getPeriod(endDate))) return null;
  if (isSettledBefore(terms, period)) return 'settled_before';
  const isAhead = !charge && nextChargePeriod !== null && period >= nextChargePeriod;
  return isAhead && calculateCharge(terms, period) ? 'upcoming' : 'not_charged';
}

function buildCell(tenancies, period, charges) {
  const entries = tenancies.flatMap((terms) => {
    const charge = charges.find((row) => row.tenancyId === terms.id && row.period === period);
    const state = getState(terms, period, charge);
    const { memberId, id: tenancyId } = terms;
    const { id: chargeId = null, dueDate = null } = charge ?? {};
    return state ? { memberId, tenancyId, chargeId, dueDate, state } : [];
  });
  return { period, state: getCellState(entries), entries };
}

function isResident({ hasLeft, startDate, endDate }, today) {
  return !hasLeft && startDate <= today && (endDate === null || endDate >= today);
}

function buildRow([key, tenancies], { periods, charges, today }) {
  const residents = tenancies.filter((tenancy) => isResident(tenancy, today));
  const isVacant = residents.length === 0;
  return {
    key,
    room: tenancies[0].room,
    memberIds: (isVacant ? tenancies.slice(-1) : residents).map(({ memberId }) => memberId),
    isVacant,
    cells: periods.map((period) => buildCell(tenancies, period, charges)),
  };
}

/** One row per room, and one per tenant without a room, for the periods that end with `lastPeriod`. */
export async function getRentGrid({ pool, clock }, space, lastPeriod) {
  const now = clock.now();
  const firstPeriod = addPeriods(lastPeriod, 1 - PERIOD_COUNT);
  const periods = listPeriods(firstPeriod, lastPeriod);
  const sinceDate = `${addPeriods(firstPeriod, -VACANT_ROOM_MONTH_COUNT)}-01`;
  const tenancies = await listTenanciesSince(pool, { spaceId: space.id, sinceDate });
  const charges = await listPeriodCharges(pool, {
    spaceId: space.id,
    firstPeriod,
    lastPeriod,
    now,
  });

  const tenanciesByKey = new Map();
  for (const tenancy of tenancies) {
    const key = tenancy.room === null ? `member:${tenancy.memberId}` : `room:${tenancy.room}`;
    const terms = getRentTerms(tenancy, space.rentDay);
    tenanciesByKey.set(key, [...(tenanciesByKey.get(key) ?? []), terms]);
  }
  const today = getLocalDate(now, space.timeZone);
  const rows = [...tenanciesByKey].map((group) => buildRow(group, { periods, charges, today }));
  const roomRows = rows
    .filter(({ room }) => room !== null)
    .sort((first, second) => roomCollator.compare(first.room, second.room));
  const tenantRows = rows.filter(
    ({ room, cells }) => room === null && cells.some(({ state }) => state !== 'vacant'),
  );
  return { periods, rows: [...roomRows, ...tenantRows] };
}
