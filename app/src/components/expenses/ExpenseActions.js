import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { IconButton } from '../ui';

/** The Edit and remove buttons of an expense's header. `removal` holds the confirmation's text. */
export function ExpenseActions({ onEdit, removal, isRemoving, onRemove }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon="pencil-outline" label={t('expenses.edit')} onPress={onEdit} />
      <IconButton
        icon="trash-can-outline"
        label={removal.label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="trash-can-outline"
        title={removal.title}
        message={removal.message}
        confirmLabel={removal.confirmLabel}
        isBusy={isRemoving}
        onConfirm={onRemove}
      />
    </>
  );
}
