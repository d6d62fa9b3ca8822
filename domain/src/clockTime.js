// Intl.DateTimeFormat is not used for the time of day. Its data has a Latin AM and PM for Hindi,
// Bengali, Urdu and, in recent versions, Korean. Hermes ignores the `dayPeriod` option, and on
// Android its 24-hour clock runs from 1 to 24.

const HOURS_PER_HALF_DAY = 12;

/**
 * `dayPeriods` maps the first hour of each period to its name, after the Unicode CLDR. A language
 * without them uses the 24-hour clock.
 */
const CLOCK_STYLES = {
  en: { dayPeriods: { 0: 'AM', 12: 'PM' }, isPeriodLast: true, dateSeparator: ', ' },
  ko: { dayPeriods: { 0: '오전', 12: '오후' }, dateSeparator: ' ' },
  hi: {
    dayPeriods: { 0: 'रात', 4: 'सुबह', 12: 'दोपहर', 16: 'शाम', 20: 'रात' },
    dateSeparator: ', ',
  },
  ne: { dateSeparator: ', ' },
  bn: {
    dayPeriods: { 0: 'রাত', 4: 'ভোর', 6: 'সকাল', 12: 'দুপুর', 16: 'বিকাল', 18: 'সন্ধ্যা', 20: 'রাত' },
    dateSeparator: ', ',
  },
  ur: {
    dayPeriods: { 0: 'رات', 4: 'صبح', 12: 'دوپہر', 16: 'سہ پہر', 18: 'شام', 20: 'رات' },
    dateSeparator: '، ',
  },
};

export function getDateTimeSeparator(language) {
  return CLOCK_STYLES[language].dateSeparator;
}

/** Returns a function that formats the time of an instant in this device's time zone. */
export function createClockFormatter(language) {
  const { dayPeriods, isPeriodLast } = CLOCK_STYLES[language];
  const hourFormat = new Intl.NumberFormat(language, { minimumIntegerDigits: dayPeriods ? 1 : 2 });
  const minuteFormat = new Intl.NumberFormat(language, { minimumIntegerDigits: 2 });
  const formatDigits = (hour, minute) =>
    `${hourFormat.format(hour)}:${minuteFormat.format(minute)}`;

  return function formatTime(instant) {
    const date = new Date(instant);
    const hour = date.getHours();
    if (!dayPeriods) return formatDigits(hour, date.getMinutes());

    const digits = formatDigits(hour % HOURS_PER_HALF_DAY || HOURS_PER_HALF_DAY, date.getMinutes());
    const [, period] = Object.entries(dayPeriods).findLast(([start]) => Number(start) <= hour);
    return isPeriodLast ? `${digits} ${period}` : `${period} ${digits}`;
  };
}
