import { sumIntegers } from '@hanjip/domain/allocation';
import { addPeriods, listPeriods } from '@hanjip/domain/dates';
import { LEASE_REMINDER_DAY_COUNTS } from '@hanjip/domain/moveOut';
import { buildList } from '../../http/pagination.js';
import {
  listEndingLeases,
  listLateTenants,
  listNotYetDueCharges,
  listPropertySummaries,
  listPropertyYears,
  listReceiptsToReview,
  listRecentCollections,
  listTodaysReminders,
} from './dashboardQueries.js';

const RECENT_PERIOD_COUNT = 6;
const YEAR_TOTAL_FIELDS = ['chargedMinor', 'collectedMinor', 'receivedMinor'];

/** Gives each currency all of its recent periods, oldest first. */
function fillCollections(summaries, totals) {
  const currencies = new Set(summaries.map(({ currency }) => currency));
  return [...currencies].flatMap((currency) => {
    const hasCurrency = (row) => row.currency === currency;
    const currentPeriods = summaries.filter(hasCurrency).map(({ period }) => period);
    const lastPeriod = currentPeriods.sort().at(-1);
    return listPeriods(addPeriods(lastPeriod, 1 - RECENT_PERIOD_COUNT), lastPeriod).map(
      (period) => ({
        currency,
        period,
        chargedMinor: 0,
        collectedMinor: 0,
        ...totals.find((row) => hasCurrency(row) && row.period === period),
      }),
    );
  });
}

export async function getDashboard({ pool, clock }, profileId) {
  const scope = { profileId, now: clock.now() };
  const [
    summaries,
    lateTenants,
    receiptsToReview,
    endingLeases,
    totals,
    notYetDueCharges,
    reminders,
  ] = await Promise.all([
    listPropertySummaries(pool, scope),
    listLateTenants(pool, scope),
    listReceiptsToReview(pool, scope),
    listEndingLeases(pool, { ...scope, dayCount: Math.max(...LEASE_REMINDER_DAY_COUNTS) }),
    listRecentCollections(pool, { ...scope, periodCount: RECENT_PERIOD_COUNT }),
    listNotYetDueCharges(pool, scope),
    listTodaysReminders(pool, scope),
  ]);
  // The statements do not share a snapshot, so a row may name a property that `summaries` lacks.
  const spaceIds = new Set(summaries.map(({ spaceId }) => spaceId));
  const isListed = ({ spaceId }) => spaceIds.has(spaceId);
  return {
    ...buildList(summaries),
    lateTenants: lateTenants.filter(isListed),
    receiptsToReview: receiptsToReview.filter(isListed),
    endingLeases: endingLeases.filter(isListed),
    notYetDueCharges: notYetDueCharges.filter(isListed),
    reminders: reminders.filter(isListed),
    collections: fillCollections(summaries, totals),
  };
}

function sumTotals(months) {
  return Object.fromEntries(
    YEAR_TOTAL_FIELDS.map((field) => [field, sumIntegers(months.map((month) => month[field]))]),
  );
}

export async function getYearTotals({ pool, clock }, profileId, year) {
  const properties = await listPropertyYears(pool, { profileId, now: clock.now(), year });
  const periods = listPeriods(`${year}-01`, `${year}-12`);
  const items = properties.map(({ spaceId, name, currency, months }) => ({
    spaceId,
    name,
    currency,
    months: periods.map((period) => ({
      period,
      ...sumTotals(months.filter((month) => month.period === period)),
    })),
    ...sumTotals(months),
  }));
  const [firstPeriod = year] = properties.map((property) => property.firstPeriod).sort();
  return { year: Number(year), firstYear: Number(firstPeriod.slice(0, 4)), ...buildList(items) };
}
