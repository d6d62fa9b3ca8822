import { isSameName } from '@hanjip/domain/memberNames';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../hooks/useConfirmation';
import { ConfirmSheet } from '../../modals/ConfirmSheet';

/**
 * `confirmNames(newNames, existingNames)` resolves with true unless a new name repeats another and
 * the user chooses to change it. The caller renders `duplicateNameSheet`, which asks the question.
 */
export function useDuplicateNameCheck() {
  const { t } = useTranslation();
  const { confirmation, requestConfirmation } = useConfirmation();

  async function confirmNames(newNames, existingNames) {
    const name = newNames.find((newName, index) =>
      [...existingNames, ...newNames.slice(0, index)].some((other) => isSameName(other, newName)),
    );
    return !name || requestConfirmation(name);
  }

  const duplicateNameSheet = confirmation && (
    <ConfirmSheet
      isOpen
      onClose={confirmation.onClose}
      icon="account-multiple-outline"
      title={t('members.duplicateTitle', { name: confirmation.subject })}
      message={t('members.duplicateMessage')}
      confirmLabel={t('members.duplicateConfirm')}
      cancelLabel={t('members.changeName')}
      isDestructive={false}
      onConfirm={confirmation.onConfirm}
    />
  );

  return { confirmNames, duplicateNameSheet };
}
