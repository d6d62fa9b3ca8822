import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { useStopBillMutation } from '../../queries/bills';
import { showSuccess } from '../../services/feedback';
import { Button } from '../ui';
import { useCloseScreen } from '../ui/form';

export function StopBillButton({ bill }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const [isConfirming, setIsConfirming] = useState(false);
  const stopMutation = useStopBillMutation(bill.spaceId, bill.id, {
    onSuccess() {
      showSuccess(t('bills.stopped'));
      closeScreen();
    },
  });

  return (
    <>
      <Button
        variant="dangerSoft"
        icon="stop-circle-outline"
        label={t('bills.stop')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="stop-circle-outline"
        title={t('bills.stopTitle', { title: bill.title })}
        message={t('bills.stopMessage')}
        confirmLabel={t('bills.confirmStop')}
        isBusy={stopMutation.isPending}
        onConfirm={() => stopMutation.mutate()}
      />
    </>
  );
}
