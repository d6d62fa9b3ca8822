import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { EmptyState } from '../ui';

/** Tells a tenant why there is nothing to pay. */
export function NoChargesState({ tenancy, upcomingCharge, currency, isCompact }) {
  const { t } = useTranslation();
  const { formatMoney, formatFullDate } = useFormatters();

  function getTexts() {
    if (upcomingCharge) {
      const amount = formatMoney(upcomingCharge.amountMinor, currency);
      const date = formatFullDate(upcomingCharge.dueDate);
      return {
        title: t('rent.empty.upcomingTitle'),
        message: t('rent.empty.upcomingMessage', { amount, date }),
      };
    }
    if (tenancy?.monthlyRentMinor === null) {
      return { title: t('rent.empty.notSetTitle'), message: t('rent.empty.notSetMessage') };
    }
    return { title: t('rent.empty.noRentTitle'), message: t('rent.empty.noRentMessage') };
  }

  return <EmptyState illustration="rent" isCompact={isCompact} {...getTexts()} />;
}
