import { sumIntegers } from '@hanjip/domain/allocation';
import { EXPENSE_CATEGORIES } from '@hanjip/domain/expenseCategories';

const MIN_SEGMENT_HEIGHT = 5;
const MIN_BAR_COUNT = 6;

/** Drops the intervals before the first expense, as long as MIN_BAR_COUNT remain. */
export function trimEmptyIntervals(intervals) {
  const firstIndex = intervals.findIndex(({ categoryTotals }) => categoryTotals.length > 0);
  return intervals.slice(Math.max(Math.min(firstIndex, intervals.length - MIN_BAR_COUNT), 0));
}

/** A category whose refunds reach its expenses has no segment. */
function listDrawnTotals({ categoryTotals }) {
  return categoryTotals.filter(({ totalMinor }) => totalMinor > 0);
}

function sumTotals(categoryTotals) {
  return sumIntegers(categoryTotals.map(({ totalMinor }) => totalMinor));
}

/** Lists the categories that `intervals` draw, the largest overall first. Every bar stacks them so. */
export function listChartCategories(intervals) {
  const drawnTotals = intervals.flatMap(listDrawnTotals);
  const sumCategory = (category) =>
    sumTotals(drawnTotals.filter((row) => row.category === category));
  return EXPENSE_CATEGORIES.filter((category) => sumCategory(category) > 0).sort(
    (first, second) => sumCategory(second) - sumCategory(first),
  );
}

/**
 * Returns the segments `[{ category, top, height }]` of each of `intervals`, from the baseline up.
 * `top` is measured from the top of a chart of `chartHeight`, which no bar exceeds.
 */
export function layOutBars(intervals, chartHeight) {
  const categories = listChartCategories(intervals);
  const maxTotalMinor = Math.max(
    ...intervals.map((interval) => sumTotals(listDrawnTotals(interval))),
  );
  const scalableHeight = chartHeight - categories.length * MIN_SEGMENT_HEIGHT;

  return intervals.map((interval) => {
    let top = chartHeight;
    return listDrawnTotals(interval)
      .sort(
        (first, second) => categories.indexOf(first.category) - categories.indexOf(second.category),
      )
      .map(({ category, totalMinor }) => {
        const height = MIN_SEGMENT_HEIGHT + (scalableHeight * totalMinor) / maxTotalMinor;
        top -= height;
        return { category, top, height };
      });
  });
}

/** Returns the change in whole percent, or null where a percentage would mean nothing. */
export function calculateChangePercent({ totalMinor, previousTotalMinor }) {
  if (!(previousTotalMinor > 0) || totalMinor < 0) return null;
  return Math.round((100 * (totalMinor - previousTotalMinor)) / previousTotalMinor);
}
