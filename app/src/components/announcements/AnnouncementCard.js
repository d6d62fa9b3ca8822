import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useInstantLabel } from '../../hooks/useInstantLabel';
import { MemberByline } from '../members/MemberByline';
import { Badge, Card, IconButton, Text } from '../ui';

export function AnnouncementCard({ announcement, isLatest, onOpenMenu }) {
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
      <Text selectable>{announcement.body}</Text>
    </Card>
  );
}
