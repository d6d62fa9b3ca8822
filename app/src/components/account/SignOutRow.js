import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useUnsyncedCount } from '../../hooks/useOutboxEntries';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useTheme } from '../../hooks/useTheme';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { signOut } from '../../services/session';
import { IconTile, ListRow } from '../ui';

/** Signs this phone out, and asks first if that would delete unsent changes. */
export function SignOutRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unsyncedCount = useUnsyncedCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const { isPending, runAction: runSignOut } = usePendingAction(signOut);

  return (
    <>
      <ListRow
        aria-label={t('settings.signOut')}
        aria-busy={isPending}
        title={t('settings.signOut')}
        leading={<IconTile icon="logout" tone="neutral" />}
        trailing={isPending && <ActivityIndicator color={colors.primaryDark} />}
        onPress={unsyncedCount > 0 ? () => setIsConfirming(true) : runSignOut}
      />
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
