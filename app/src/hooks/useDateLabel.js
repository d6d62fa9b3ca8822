import { addCalendarDays, getYear } from '@hanjip/domain/dates';
import { memoize } from '@hanjip/domain/memoize';
import { useTranslation } from 'react-i18next';

import { getDeviceDate } from '../utils/deviceDate';
import { useCurrentTime } from './useCurrentTime';
import { useFormatters } from './useFormatters';

/** Returns a function that labels a date "Today", "Yesterday", "Mon, Jan 18" or "Jan 18, 2025". */
export function useDateLabel() {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatFullDate } = useFormatters();
  const today = getDeviceDate(useCurrentTime());
  const yesterday = addCalendarDays(today, -1);

  function createLabel(date) {
    if (date === today) return t('common.today');
    if (date === yesterday) return t('common.yesterday');
    return getYear(date) === getYear(today) ? formatWeekdayDate(date) : formatFullDate(date);
  }

  // A long list asks once per row, and Intl is slow on Hermes.
  return memoize(createLabel);
}

/** Returns a function that labels an ISO instant "Today · 3:15 PM", in the device's time zone. */
export function useInstantLabel() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const getDateLabel = useDateLabel();

  return function getInstantLabel(instant) {
    const day = getDateLabel(getDeviceDate(instant));
    return t('instant.dayAndTime', { day, time: formatTime(instant) });
  };
}
