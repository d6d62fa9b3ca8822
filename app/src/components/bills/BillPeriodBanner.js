import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { useSkipBillPeriodMutation } from '../../queries/bills';
import { Banner } from '../ui';

/** Names the month whose amount is being entered, and offers to skip it. */
export function BillPeriodBanner({ bill, period, currency }) {
  const { t } = useTranslation();
  const { formatMoney, formatPeriod } = useFormatters();
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);
  const skipMutation = useSkipBillPeriodMutation(bill.spaceId, bill.id, period);
  const month = formatPeriod(period);
  const lastAmount = bill.lastAmountMinor && formatMoney(bill.lastAmountMinor, currency);

  return (
    <>
      <Banner
        tone="success"
        icon="repeat"
        title={t('bills.billForMonth', { month })}
        message={lastAmount && t('bills.lastAmountWas', { amount: lastAmount })}
        actionLabel={t('bills.skip')}
        onAction={() => setIsConfirmingSkip(true)}
      />
      <ConfirmSheet
        icon="skip-next-outline"
        isOpen={isConfirmingSkip}
        onClose={() => setIsConfirmingSkip(false)}
        title={t('bills.skipTitle', { month })}
        message={t('bills.skipMessage', { title: bill.title })}
        confirmLabel={t('bills.confirmSkip')}
        isBusy={skipMutation.isPending || skipMutation.isSuccess}
        onConfirm={() => skipMutation.mutate()}
      />
    </>
  );
}
