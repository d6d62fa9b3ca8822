import { sumIntegers } from '@hanjip/domain/allocation';
import {
  addCalendarDays,
  addPeriods,
  countDaysBetween,
  getLocalDate,
  getPeriod,
  getPeriodRange,
} from '@hanjip/domain/dates';

import { getExpenseDateRange, listIntervalTotals, listMemberTotals } from './insightQueries.js';

const MONTH_COUNT = 12;
const MAX_DAY_INTERVAL_COUNT = 31;

/** Returns the date ranges of the MONTH_COUNT months that end with `lastPeriod`. */
function listMonths(lastPeriod) {
  return Array.from({ length: MONTH_COUNT }, (_, index) =>
    getPeriodRange(addPeriods(lastPeriod, index + 1 - MONTH_COUNT)),
  );
}

/** Divides a trip into its days, or a longer one into its last months. */
function divideTrip({ fromDate, toDate }) {
  if (fromDate === null) return { intervalUnit: 'day', ranges: [] };

  const dayCount = countDaysBetween(fromDate, toDate) + 1;
  if (dayCount > MAX_DAY_INTERVAL_COUNT) {
    const ranges = listMonths(getPeriod(toDate)).filter((month) => month.toDate >= fromDate);
    return { intervalUnit: 'month', ranges };
  }
  const dates = Array.from({ length: dayCount }, (_, index) => addCalendarDays(fromDate, index));
  return { intervalUnit: 'day', ranges: dates.map((date) => ({ fromDate: date, toDate: date })) };
}

/** Sums rows of listIntervalTotals. The largest category comes first. */
function summarizeTotals(rows) {
  const totalsByCategory = new Map();
  for (const { category, totalMinor } of rows) {
    totalsByCategory.set(category, (totalsByCategory.get(category) ?? 0) + totalMinor);
  }
  const categoryTotals = [...totalsByCategory]
    .map(([category, totalMinor]) => ({ category, totalMinor }))
    .sort(
      (first, second) =>
        second.totalMinor - first.totalMinor || first.category.localeCompare(second.category),
    );
  return { totalMinor: sumIntegers([...totalsByCategory.values()]), categoryTotals };
}

function buildIntervals(ranges, rows) {
  return ranges.map((range) => ({
    ...range,
    ...summarizeTotals(rows.filter(({ date }) => date === range.fromDate)),
  }));
}

async function getMonthInsights(pool, filter, period) {
  const intervalUnit = 'month';
  const range = getPeriodRange(period);
  const months = listMonths(period);
  const [rows, people] = await Promise.all([
    listIntervalTotals(pool, { ...filter, ...range, fromDate: months[0].fromDate, intervalUnit }),
    listMemberTotals(pool, { ...filter, ...range }),
  ]);
  const intervals = buildIntervals(months, rows);
  const previousTotalMinor = intervals.at(-2).totalMinor;
  return { period, ...intervals.at(-1), previousTotalMinor, intervalUnit, intervals, people };
}

async function getTripInsights(pool, filter) {
  const range = await getExpenseDateRange(pool, filter.spaceId);
  const { intervalUnit, ranges } = divideTrip(range);
  const [rows, people] = await Promise.all([
    listIntervalTotals(pool, { ...filter, ...range, intervalUnit }),
    listMemberTotals(pool, { ...filter, ...range }),
  ]);
  return {
    period: null,
    ...range,
    ...summarizeTotals(rows),
    previousTotalMinor: null,
    intervalUnit,
    intervals: buildIntervals(ranges, rows),
    people,
  };
}

/** Without a `period`, covers the current month of a property and all of a friend group. */
export function getInsights({ pool, clock }, { space, member }, { period, isOwn }) {
  const filter = { spaceId: space.id, memberId: isOwn ? member.id : null };
  if (!period && space.kind === 'friend_group') return getTripInsights(pool, filter);

  const currentPeriod = getPeriod(getLocalDate(clock.now(), space.timeZone));
  return getMonthInsights(pool, filter, period ?? currentPeriod);
}
