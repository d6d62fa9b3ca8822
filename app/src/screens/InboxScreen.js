import { useTranslation } from 'react-i18next';

import { NotificationRow } from '../components/notifications/NotificationRow';
import { getNotificationType } from '../components/notifications/notificationTypes';
import { PushPermissionBanner } from '../components/notifications/PushPermissionBanner';
import { EmptyState, IconButton, List, QueryState, Screen } from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { useDateLabel } from '../hooks/useDateLabel';
import {
  useInboxQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useUnreadNotificationCount,
} from '../queries/notifications';
import { getDeviceDate } from '../utils/deviceDate';

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const getDateLabel = useDateLabel();
  const inboxQuery = useInboxQuery();
  const unreadCount = useUnreadNotificationCount();
  const markReadMutation = useMarkNotificationReadMutation();
  const markAllReadMutation = useMarkAllNotificationsReadMutation();
  const newestNotification = inboxQuery.data?.items[0];

  function openNotification(notification) {
    if (!notification.isRead) markReadMutation.mutate(notification.id);
    const route = getNotificationType(notification.type).getRoute(notification);
    if (route) navigation.navigate(...route);
  }

  return (
    <Screen
      title={t('inbox.title')}
      subtitle={unreadCount > 0 ? t('inbox.unreadCount', { count: unreadCount }) : undefined}
      actions={
        unreadCount > 0 &&
        newestNotification && (
          <IconButton
            icon="check-all"
            label={t('inbox.markAllRead')}
            isDisabled={markAllReadMutation.isPending}
            onPress={() => markAllReadMutation.mutate(newestNotification.sequenceNumber)}
          />
        )
      }
    >
      <QueryState query={inboxQuery} skeleton={<ListSkeleton rowCount={6} />}>
        {({ items }) => (
          <List
            items={items}
            query={inboxQuery}
            getSectionTitle={({ createdAt }) => getDateLabel(getDeviceDate(createdAt))}
            renderItem={(notification) => (
              <NotificationRow
                notification={notification}
                onPress={() => openNotification(notification)}
              />
            )}
            header={<PushPermissionBanner />}
            empty={
              <EmptyState
                illustration="inbox"
                title={t('inbox.emptyTitle')}
                message={t('inbox.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
