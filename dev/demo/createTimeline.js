import {
  addCalendarDays,
  addPeriods,
  calculateDueDate,
  getLocalDate,
  getPeriod,
} from '@hanjip/domain/dates';

const TIME_ZONE = 'Asia/Seoul';
// Korea has no daylight saving time.
const UTC_OFFSET = '+09:00';

/** Creates a list of steps at times relative to `endInstant`, which is the demo's present. */
export function createTimeline(endInstant) {
  const today = getLocalDate(endInstant, TIME_ZONE);
  const steps = [];

  /** Resolves `{ daysAgo }` or `{ monthsAgo, day }`, with a local `time`. A future time gives the present. */
  function resolveTime({ daysAgo, monthsAgo, day, time = '12:00' }) {
    const requestedDate =
      daysAgo === undefined
        ? calculateDueDate(addPeriods(getPeriod(today), -monthsAgo), day)
        : addCalendarDays(today, -daysAgo);
    const instant = new Date(
      Math.min(new Date(`${requestedDate}T${time}${UTC_OFFSET}`), endInstant),
    );
    const date = getLocalDate(instant, TIME_ZONE);
    return { instant, date, period: getPeriod(date) };
  }

  return {
    today,
    resolveTime,

    addStep(relativeTime, run) {
      steps.push({ ...resolveTime(relativeTime), run });
    },

    /** Returns the steps in time order; equal times keep the order in which they were added. */
    listSteps: () => steps.toSorted((first, second) => first.instant - second.instant),
  };
}
