import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before a back press, swipe or close button removes a screen whose form has changes. */
export function DiscardGuard({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    // A submitted request completes without the screen.
    if (action.skipsDiscardGuard || form.state.isSubmitting) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      icon="pencil-off-outline"
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('form.discardTitle')}
      message={t('form.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={discardChanges}
    />
  );
}
