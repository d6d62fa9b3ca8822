import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { useDeviceTokenRegistration, usePushPermission, usePushPrompt } from '../../queries/push';
import { useSpacesQuery } from '../../queries/spaces';
import { navigationRef } from '../../services/navigationRef';
import { IconTile, ListRow } from '../ui';
import { usePushTaps } from './usePushTaps';

function subscribeToNavigation(listener) {
  return navigationRef.addListener('state', listener);
}

function isHomeFocused() {
  return navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Home';
}

/**
 * Explains the push permission before the system asks for it. It opens once per device: on Home,
 * where it interrupts no task, and only when the user has a space to be notified about.
 */
function PushPromptSheet({ onAccept }) {
  const { t } = useTranslation();
  const { isUnanswered, markAnswered } = usePushPrompt();
  const hasSpace = useSpacesQuery().data?.length > 0;
  const isOnHome = useSyncExternalStore(subscribeToNavigation, isHomeFocused);

  function acceptPrompt() {
    markAnswered();
    onAccept();
  }

  return (
    <ConfirmSheet
      isOpen={isUnanswered && hasSpace && isOnHome}
      onClose={markAnswered}
      title={t('push.promptTitle')}
      message={t('push.promptMessage')}
      confirmLabel={t('push.turnOn')}
      cancelLabel={t('push.notNow')}
      isDestructive={false}
      onConfirm={acceptPrompt}
    >
      <View>
        <ListRow
          title={t('push.remindersTitle')}
          subtitle={t('push.remindersCaption')}
          leading={<IconTile icon="calendar-clock" tone="warning" />}
        />
        <ListRow
          title={t('push.paymentsTitle')}
          subtitle={t('push.paymentsCaption')}
          leading={<IconTile icon="cash-check" tone="success" />}
        />
        <ListRow
          title={t('push.newsTitle')}
          subtitle={t('push.newsCaption')}
          leading={<IconTile icon="bullhorn-outline" tone="purple" />}
        />
      </View>
    </ConfirmSheet>
  );
}

/** Asks for the push permission, registers the device's token and opens tapped pushes. */
export function PushRegistration() {
  const { permission, requestPermission } = usePushPermission();
  useDeviceTokenRegistration({ isEnabled: permission === 'granted' });
  usePushTaps();
  return permission === 'requestable' ? <PushPromptSheet onAccept={requestPermission} /> : null;
}
