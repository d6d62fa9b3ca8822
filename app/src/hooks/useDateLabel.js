import { addCalendarDays } from '@hanjip/domain/dates';
import { useTranslation } from 'react-i18next';

import { getDeviceDate } from '../utils/deviceDate';
import { useFormatters } from './useFormatters';

/** Returns a function that labels a date "Today", "Yesterday", "Mon, Jan 18" or "Jan 18, 2025". */
export function useDateLabel() {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatFullDate } = useFormatters();
  const today = getDeviceDate();
  const yesterday = addCalendarDays(today, -1);

  return function getDateLabel(date) {
    if (date === today) return t('common.today');
    if (date === yesterday) return t('common.yesterday');
    return date.slice(0, 4) === today.slice(0, 4) ? formatWeekdayDate(date) : formatFullDate(date);
  };
}
