import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { usePushPermission } from '../../queries/push';
import { Banner } from '../ui';

/** Offers to turn pushes on while the device does not allow them. */
export function PushPermissionBanner() {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePushPermission();
  const isBlocked = permission === 'blocked';
  if (!isBlocked && permission !== 'requestable') return null;

  return (
    <Banner
      tone="warning"
      title={t('push.offTitle')}
      message={t('push.offMessage')}
      actionLabel={isBlocked ? t('common.openSettings') : t('push.turnOnShort')}
      onAction={isBlocked ? () => Linking.openSettings() : requestPermission}
    />
  );
}
