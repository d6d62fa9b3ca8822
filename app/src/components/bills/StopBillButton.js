import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { useStopBillMutation } from '../../queries/bills';
import { showSuccess } from '../../services/feedback';
import { useExpenseTexts } from '../expenses/useExpenseTexts';
import { Banner, Button } from '../ui';
import { useCloseScreen } from '../ui/form';

/** Stops `bill` after a confirmation that names its waiting months, and skips only those it named. */
export function StopBillButton({ bill }) {
  const { t } = useTranslation();
  const { formatPeriodList } = useExpenseTexts();
  const closeScreen = useCloseScreen();
  // The periods that the open confirmation names. A refetch must not change them under the finger.
  const [namedPeriods, setNamedPeriods] = useState(null);
  const hasWaitingPeriods = namedPeriods?.length > 0;
  const stopMutation = useStopBillMutation(bill.spaceId, bill.id, {
    onSuccess() {
      showSuccess(t('bills.stopped'));
      closeScreen();
    },
  });
  const isSkipping = Boolean(stopMutation.variables?.skippedPeriods);

  function updateNamedPeriods({ code, details }) {
    if (code === 'bill_periods_waiting') setNamedPeriods(details.periods);
  }

  function stopBill(skippedPeriods) {
    if (!stopMutation.isPending)
      stopMutation.mutate({ skippedPeriods }, { onError: updateNamedPeriods });
  }

  return (
    <>
      <Button
        variant="dangerSoft"
        icon="stop-circle-outline"
        label={t('bills.stop')}
        onPress={() => setNamedPeriods(bill.waitingPeriods.map(({ period }) => period))}
      />
      <ConfirmSheet
        isOpen={namedPeriods !== null}
        onClose={() => setNamedPeriods(null)}
        icon="stop-circle-outline"
        title={t('bills.stopTitle', { title: bill.title })}
        message={t('bills.stopMessage')}
        confirmLabel={hasWaitingPeriods ? t('bills.stopAndSkip') : t('bills.confirmStop')}
        isBusy={stopMutation.isPending && isSkipping}
        onConfirm={() => stopBill(namedPeriods)}
      >
        {hasWaitingPeriods && (
          <>
            <Banner
              tone="warning"
              message={t('bills.stopWaiting', { months: formatPeriodList(namedPeriods) })}
            />
            <Button
              label={t('bills.stopAndKeep')}
              isBusy={stopMutation.isPending && !isSkipping}
              onPress={() => stopBill(undefined)}
            />
          </>
        )}
      </ConfirmSheet>
    </>
  );
}
