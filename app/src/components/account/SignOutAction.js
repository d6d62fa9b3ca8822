import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsyncedCount } from '../../hooks/useOutboxEntries';
import { usePendingAction } from '../../hooks/usePendingAction';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { signOut } from '../../services/session';

/**
 * Signs this phone out, and asks first if that would delete unsent changes. `children` renders the
 * control from `{ isPending, onPress }`.
 */
export function SignOutAction({ children }) {
  const { t } = useTranslation();
  const unsyncedCount = useUnsyncedCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const { isPending, runAction: runSignOut } = usePendingAction(signOut);
  const onPress = unsyncedCount > 0 ? () => setIsConfirming(true) : runSignOut;

  return (
    <>
      {children({ isPending, onPress })}
      <ConfirmSheet
        isOpen={isConfirming && unsyncedCount > 0}
        onClose={() => setIsConfirming(false)}
        icon="cloud-off-outline"
        title={t('outbox.signOutTitle')}
        message={t('outbox.signOutMessage', { count: unsyncedCount })}
        confirmLabel={t('settings.signOutConfirm')}
        cancelLabel={t('settings.staySignedIn')}
        onConfirm={runSignOut}
      />
    </>
  );
}
