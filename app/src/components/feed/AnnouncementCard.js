import { useTranslation } from 'react-i18next';

import { useInstantLabel } from '../../hooks/useInstantLabel';
import { MemberByline } from '../space/MemberByline';
import { Badge, Card, IconButton, Text } from '../ui';

export function AnnouncementCard({ announcement, household, isLatest, onOpenMenu }) {
  const { t } = useTranslation();
  const getInstantLabel = useInstantLabel();
  const time = getInstantLabel(announcement.createdAt);

  return (
    <Card tone={isLatest ? 'success' : undefined}>
      {isLatest && <Badge tone="success" icon="bullhorn-outline" label={t('feed.latest')} />}
      <MemberByline
        household={household}
        memberId={announcement.authorMemberId}
        caption={announcement.editedAt ? t('feed.editedCaption', { time }) : time}
        trailing={
          household.ownMember.isManager && (
            <IconButton
              icon="dots-horizontal"
              variant="plain"
              label={t('feed.options')}
              onPress={onOpenMenu}
            />
          )
        }
      />
      <Text selectable>{announcement.body}</Text>
    </Card>
  );
}
