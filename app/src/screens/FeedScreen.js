import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AnnouncementCard } from '../components/announcements/AnnouncementCard';
import { DeleteAnnouncementSheet } from '../components/announcements/DeleteAnnouncementSheet';
import { FeedSkeleton } from '../components/announcements/FeedSkeleton';
import { EmptyState, FloatingButton, List, QueryState, Screen } from '../components/ui';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { ActionSheet } from '../modals/ActionSheet';
import { useAnnouncementsQuery } from '../queries/announcements';

export function FeedScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { spaceId } = route.params;
  const { ownMember } = useCurrentSpace();
  const announcementsQuery = useAnnouncementsQuery(spaceId);
  const [menuAnnouncement, setMenuAnnouncement] = useState(null);
  const [deletionId, setDeletionId] = useState(null);
  const isManager = ownMember.isManager;

  function openForm(announcement) {
    navigation.navigate('AnnouncementForm', { spaceId, announcement });
  }

  return (
    <Screen
      isTab
      floatingButton={
        isManager && (
          <FloatingButton
            icon="bullhorn-outline"
            label={t('feed.compose')}
            onPress={() => openForm()}
          />
        )
      }
    >
      <QueryState query={announcementsQuery} skeleton={<FeedSkeleton />}>
        {({ items }) => (
          <List
            items={items}
            query={announcementsQuery}
            isJoined={false}
            renderItem={(announcement) => (
              <AnnouncementCard
                announcement={announcement}
                isLatest={announcement.id === items[0].id}
                onOpenMenu={() => setMenuAnnouncement(announcement)}
              />
            )}
            empty={
              <EmptyState
                illustration="feed"
                title={t('feed.emptyTitle')}
                message={isManager ? t('feed.emptyForManager') : t('feed.emptyForTenant')}
              />
            }
          />
        )}
      </QueryState>
      <ActionSheet
        isOpen={menuAnnouncement !== null}
        onClose={() => setMenuAnnouncement(null)}
        title={t('feed.announcement')}
        actions={[
          {
            label: t('common.edit'),
            icon: 'pencil-outline',
            onPress: () => openForm(menuAnnouncement),
          },
          {
            label: t('common.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setDeletionId(menuAnnouncement.id),
          },
        ]}
      />
      <DeleteAnnouncementSheet
        spaceId={spaceId}
        announcementId={deletionId}
        onClose={() => setDeletionId(null)}
      />
    </Screen>
  );
}
