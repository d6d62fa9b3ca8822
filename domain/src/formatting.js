import { createClockFormatter, getDateTimeSeparator } from './clockTime.js';
import { getLocalDate } from './dates.js';
import { memoize } from './memoize.js';
import { getCurrencyDecimals, toDecimalString, TOTAL_BASIS_POINTS } from './money.js';
import { isolateLeftToRight } from './textDirection.js';

const MINUS_SIGN = '\u2212';

function getSign(amountMinor, isSigned) {
  if (amountMinor < 0) return MINUS_SIGN;
  return isSigned && amountMinor > 0 ? '+' : '';
}

function createNumberFormatters(language) {
  const numberFormat = new Intl.NumberFormat(language);
  const percentFormat = new Intl.NumberFormat(language, {
    style: 'percent',
    maximumFractionDigits: 2,
  });
  const formatPercentage = (ratio) => isolateLeftToRight(percentFormat.format(ratio), language);
  const getCurrencyFormat = memoize(
    (currency) =>
      new Intl.NumberFormat(language, {
        style: 'currency',
        currency,
        currencyDisplay: 'narrowSymbol',
        minimumFractionDigits: getCurrencyDecimals(currency),
        maximumFractionDigits: getCurrencyDecimals(currency),
      }),
  );

  return {
    isolateLeftToRight: (text) => isolateLeftToRight(text, language),
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (basisPoints) => formatPercentage(basisPoints / TOTAL_BASIS_POINTS),
    formatWholePercent: (percent) => formatPercentage(percent / 100),
    formatMoney(amountMinor, currency, { isSigned = false } = {}) {
      const magnitude = toDecimalString(Math.abs(amountMinor), currency);
      const text = getCurrencyFormat(currency).format(magnitude);
      return isolateLeftToRight(getSign(amountMinor, isSigned) + text, language);
    },
    getCurrencySymbol: (currency) =>
      getCurrencyFormat(currency)
        .formatToParts(0)
        .find((part) => part.type === 'currency').value,
  };
}

function createDateFormatters(language) {
  /** A calendar date has no time zone: it is parsed and formatted as UTC, so it never shifts. */
  function createCalendarFormatter(options) {
    const format = new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
    return (date) => format.format(new Date(`${date}T12:00:00Z`));
  }
  function createPeriodFormatter(options) {
    const formatCalendarDate = createCalendarFormatter(options);
    return (period) => formatCalendarDate(`${period}-01`);
  }

  const day = { month: 'short', day: 'numeric' };
  const formatDate = createCalendarFormatter(day);
  const formatTime = createClockFormatter(language);
  const formatDateYear = createCalendarFormatter({ year: 'numeric' });
  return {
    formatDate,
    formatWeekday: createCalendarFormatter({ weekday: 'short' }),
    formatWeekdayDate: createCalendarFormatter({ ...day, weekday: 'short' }),
    formatFullDate: createCalendarFormatter({ ...day, year: 'numeric' }),
    formatPeriod: createPeriodFormatter({ month: 'long', year: 'numeric' }),
    formatMonth: createPeriodFormatter({ month: 'long' }),
    formatShortMonth: createPeriodFormatter({ month: 'short' }),
    formatYear: (year) => formatDateYear(`${year}-01-01`),
    formatTime,
    formatDateTime: (instant) =>
      formatDate(getLocalDate(instant)) + getDateTimeSeparator(language) + formatTime(instant),
  };
}

/** Returns the number, money and date formatters of `language`, for the app and for notifications. */
export const createFormatters = memoize((language) => ({
  ...createNumberFormatters(language),
  ...createDateFormatters(language),
}));
