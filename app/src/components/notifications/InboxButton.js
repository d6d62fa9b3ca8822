import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadNotificationCount } from '../../queries/notifications';
import { IconButton } from '../ui';

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  return (
    <IconButton
      icon="bell-outline"
      label={count > 0 ? t('inbox.openUnread', { count }) : t('inbox.title')}
      hasBadge={count > 0}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
