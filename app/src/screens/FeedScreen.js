import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberByline } from '../components/members/MemberAvatar';
import {
  ActionChips,
  Badge,
  Card,
  EmptyState,
  FloatingButton,
  IconButton,
  List,
  QueryState,
  Screen,
  Text,
} from '../components/ui';
import { SkeletonCard, SkeletonGroup } from '../components/ui/skeletons';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useInstantLabel } from '../hooks/useDateLabel';
import { ActionSheet } from '../modals/ActionSheet';
import { ConfirmSheet } from '../modals/ConfirmSheet';
import { useAnnouncementsQuery, useDeleteAnnouncementMutation } from '../queries/announcements';
import { showSuccess } from '../services/feedback';

function AnnouncementCard({ announcement, isLatest, onOpenMenu }) {
  const { t } = useTranslation();
  const { ownMember } = useCurrentSpace();
  const getInstantLabel = useInstantLabel();
  const time = getInstantLabel(announcement.createdAt);

  return (
    <Card tone={isLatest ? 'success' : undefined}>
      {isLatest && <Badge tone="success" icon="bullhorn-outline" label={t('feed.latest')} />}
      <MemberByline
        memberId={announcement.authorMemberId}
        caption={announcement.editedAt ? t('feed.editedCaption', { time }) : time}
        trailing={
          ownMember.isManager && (
            <IconButton
              icon="dots-horizontal"
              variant="plain"
              label={t('feed.options')}
              onPress={onOpenMenu}
            />
          )
        }
      />
      <Text selectable align="natural">
        {announcement.body}
      </Text>
    </Card>
  );
}

/** Open while `announcementId` is not null. */
function DeleteAnnouncementSheet({ spaceId, announcementId, onClose }) {
  const { t } = useTranslation();
  const deleteMutation = useDeleteAnnouncementMutation(spaceId);

  function deleteAnnouncement() {
    deleteMutation.mutate(announcementId, {
      onSuccess() {
        showSuccess(t('feed.deleted'));
        onClose();
      },
    });
  }

  return (
    <ConfirmSheet
      isOpen={announcementId !== null}
      onClose={onClose}
      icon="trash-can-outline"
      title={t('feed.deleteTitle')}
      message={t('feed.deleteMessage')}
      confirmLabel={t('feed.deleteConfirm')}
      isBusy={deleteMutation.isPending}
      onConfirm={deleteAnnouncement}
    />
  );
}

function FeedSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonCard lineCount={4} />
      <SkeletonCard lineCount={3} />
      <SkeletonCard lineCount={4} />
    </SkeletonGroup>
  );
}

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
          <FloatingButton icon="plus" label={t('feed.compose')} onPress={() => openForm()} />
        )
      }
    >
      <QueryState query={announcementsQuery} skeleton={<FeedSkeleton />}>
        {({ items }) => (
          <List
            items={items}
            query={announcementsQuery}
            isJoined={false}
            header={
              <ActionChips
                actions={[
                  {
                    label: t('space.menu.Maintenance'),
                    icon: 'wrench-outline',
                    onPress: () => navigation.navigate('Maintenance', { spaceId }),
                  },
                ]}
              />
            }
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
