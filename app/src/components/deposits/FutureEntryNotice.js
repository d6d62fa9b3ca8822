import { addCalendarDays } from '@hanjip/domain/dates';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useWording } from '../../hooks/useFormatters';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { Banner } from '../ui';

/** Version 1.0.0 accepted entries dated after tomorrow, and the totals of `deposit` include them. */
export function FutureEntryNotice({ deposit }) {
  const { t, formatMoney, formatFullDate } = useWording();
  const { space } = useCurrentSpace();
  const tomorrow = addCalendarDays(useSpaceDate(space), 1);

  return deposit.entries
    .filter(({ date }) => date > tomorrow)
    .map(({ id, amountMinor, date }) => (
      <Banner
        key={id}
        tone="warning"
        icon="calendar-alert-outline"
        message={t('deposits.futureEntry', {
          amount: formatMoney(amountMinor, space.currency),
          date: formatFullDate(date),
        })}
      />
    ));
}
