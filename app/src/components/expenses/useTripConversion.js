import { addCalendarDays } from '@hanjip/domain/dates';
import { getExchangeRate } from '@hanjip/domain/exchangeRates';

import { useSessionValue } from '../../queries/deviceValues';
import { getDeviceDate } from '../../utils/deviceDate';

/** Only a friend group's expense in another currency has a conversion to remember. */
export function serializeConversion(expense, space) {
  const { original, expenseDate } = expense;
  if (space.kind !== 'friend_group' || !original) return null;
  const rate = getExchangeRate(expense, space.currency);
  return JSON.stringify({ currency: original.currency, rate, expenseDate });
}

/** Returns `{ currency, rate }` until the day after the expense's date, and otherwise null. */
export function parseConversion(storedText, today) {
  if (!storedText) return null;
  const { expenseDate, ...conversion } = JSON.parse(storedText);
  return today <= addCalendarDays(expenseDate, 1) ? conversion : null;
}

/** Remembers the conversion of the last expense that this device added to `spaceId`. */
export function useTripConversion(spaceId) {
  const [storedText, setStoredText] = useSessionValue(`tripConversion.${spaceId}`);
  return {
    conversion: parseConversion(storedText, getDeviceDate()),
    rememberExpense: (expense, space) => setStoredText(serializeConversion(expense, space)),
  };
}
