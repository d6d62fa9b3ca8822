import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { showSuccess } from '../../services/feedback';
import { IconButton } from '../ui';

export function DeleteEntryButton({ entry, currency, mutation }) {
  const { t } = useTranslation();
  const { formatMoney, formatFullDate } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteEntry() {
    mutation.mutate(undefined, {
      onSuccess: () => showSuccess(t('deposits.form.deleted')),
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        variant="muted"
        label={t('deposits.form.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        icon="trash-can-outline"
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('deposits.form.deleteTitle')}
        message={t('deposits.form.deleteMessage', {
          amount: formatMoney(entry.amountMinor, currency),
          date: formatFullDate(entry.date),
        })}
        confirmLabel={t('common.delete')}
        isBusy={mutation.isPending}
        onConfirm={deleteEntry}
      />
    </>
  );
}
