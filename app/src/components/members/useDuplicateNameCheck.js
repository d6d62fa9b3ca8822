import { isSameName } from '@hanjip/domain/memberNames';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../modals/ConfirmSheet';

/**
 * `confirmNames(newNames, existingNames)` resolves with true unless a new name repeats another and
 * the user chooses to change it. The caller renders `duplicateNameSheet`, which asks the question.
 */
export function useDuplicateNameCheck() {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(null);

  async function confirmNames(newNames, existingNames) {
    const name = newNames.find((newName, index) =>
      [...existingNames, ...newNames.slice(0, index)].some((other) => isSameName(other, newName)),
    );
    if (!name) return true;
    const isConfirmed = await new Promise((resolve) => setQuestion({ name, resolve }));
    setQuestion(null);
    return isConfirmed;
  }

  const duplicateNameSheet = question && (
    <ConfirmSheet
      isOpen
      onClose={() => question.resolve(false)}
      icon="account-multiple-outline"
      title={t('members.duplicateTitle', { name: question.name })}
      message={t('members.duplicateMessage')}
      confirmLabel={t('members.duplicateConfirm')}
      cancelLabel={t('members.changeName')}
      isDestructive={false}
      onConfirm={() => question.resolve(true)}
    />
  );

  return { confirmNames, duplicateNameSheet };
}
