import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { showError } from '../../services/feedback';
import { reportOutcome } from '../../services/outboxFeedback';
import { enqueueOperation } from '../../stores/outboxStore';
import { IconButton } from '../ui';
import { useCloseScreen } from '../ui/form';

/** The Edit and Delete buttons of a stored expense's header. */
export function ExpenseActions({ expense, onEdit, onRestore }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatMoney } = useFormatters();
  const closeScreen = useCloseScreen();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteExpense() {
    const target = { resourceType: 'expense', id: expense.id, spaceId: space.id, stored: expense };
    const entry = await enqueueOperation(target, { type: 'delete' });
    reportOutcome(entry, {
      storedMessage: t('expenses.deleted'),
      storedAction: { actionLabel: t('common.undo'), onAction: onRestore },
    });
    closeScreen();
  }

  return (
    <>
      <IconButton icon="pencil-outline" label={t('expenses.edit')} onPress={onEdit} />
      <IconButton
        icon="trash-can-outline"
        label={t('expenses.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="trash-can-outline"
        title={t('expenses.deleteTitle', { title: expense.title })}
        message={t('expenses.deleteMessage', {
          amount: formatMoney(expense.amountMinor, space.currency),
        })}
        confirmLabel={t('common.delete')}
        onConfirm={() => deleteExpense().catch(showError)}
      />
    </>
  );
}
