import { useTranslation } from 'react-i18next';

import { useInstantLabel } from '../../hooks/useInstantLabel';
import { MemberByline } from '../space/MemberByline';
import { Card, IconButton, Text } from '../ui';

export function AnnouncementCard({ announcement, household, onOpenMenu }) {
  const { t } = useTranslation();
  const getInstantLabel = useInstantLabel();
  const time = getInstantLabel(announcement.createdAt);

  return (
    <Card>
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
