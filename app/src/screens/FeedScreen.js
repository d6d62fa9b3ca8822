import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AnnouncementCard } from '../components/feed/AnnouncementCard';
import { FeedSkeleton } from '../components/feed/FeedSkeleton';
import { EmptyState, FloatingButton, List, QueryState, Screen } from '../components/ui';
import { useHousehold } from '../hooks/useHousehold';
import { ActionSheet } from '../modals/ActionSheet';
import { DeleteAnnouncementSheet } from '../modals/DeleteAnnouncementSheet';
import { useAnnouncementsQuery } from '../queries/announcements';

export function FeedScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { spaceId } = route.params;
  const householdQuery = useHousehold(spaceId);
  const announcementsQuery = useAnnouncementsQuery(spaceId);
  const [menuAnnouncement, setMenuAnnouncement] = useState(null);
  const [deletionId, setDeletionId] = useState(null);
  const isManager = householdQuery.data?.ownMember.isManager;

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
      <QueryState queries={[householdQuery, announcementsQuery]} skeleton={<FeedSkeleton />}>
        {([household, { items }]) => (
          <List
            items={items}
            query={announcementsQuery}
            isJoined={false}
            renderItem={(announcement) => (
              <AnnouncementCard
                announcement={announcement}
                household={household}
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
