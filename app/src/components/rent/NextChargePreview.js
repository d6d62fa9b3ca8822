import { getRentTerms, previewTermsChange } from '@hanjip/domain/rentSchedule';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { Banner } from '../ui';

/** States what saving `request`, a valid tenancy request, does to the tenant's charges. */
export function NextChargePreview({ space, tenancy, charges, request }) {
  const { t } = useTranslation();
  const { formatMoney, formatFullDate, formatPeriod } = useFormatters();
  const today = useSpaceDate(space);
  const { nextCharge, voidedPeriods } = previewTermsChange({
    previousTerms: getRentTerms(tenancy, space.rentDay),
    terms: getRentTerms({ ...tenancy, ...request }, space.rentDay),
    charges,
    nextChargePeriod: tenancy.nextChargePeriod,
    today,
  });

  function getBannerProps() {
    if (!nextCharge) {
      const isRentSet = request.monthlyRentMinor !== null;
      const message = isRentSet ? t('tenancy.preview.noCharge') : t('tenancy.preview.notSet');
      return { tone: 'neutral', message };
    }
    const amount = formatMoney(nextCharge.amountMinor, space.currency);
    const date = formatFullDate(nextCharge.dueDate);
    const isPastDue = nextCharge.dueDate < today;
    return {
      tone: isPastDue ? 'warning' : 'success',
      title:
        charges.length === 0
          ? t('tenancy.preview.firstCharge', { amount })
          : t('tenancy.preview.nextCharge', { amount }),
      message: isPastDue ? t('tenancy.preview.pastDue', { date }) : t('rent.dueOn', { date }),
    };
  }

  return (
    <>
      {voidedPeriods.map((period) => (
        <Banner
          key={period}
          tone="warning"
          icon="cancel"
          message={t('tenancy.preview.voided', { month: formatPeriod(period) })}
        />
      ))}
      <Banner icon="calendar-check-outline" {...getBannerProps()} />
    </>
  );
}
