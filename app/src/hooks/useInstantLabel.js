import { useTranslation } from 'react-i18next';

import { getDeviceDate } from '../utils/deviceDate';
import { useDateLabel } from './useDateLabel';
import { useFormatters } from './useFormatters';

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
