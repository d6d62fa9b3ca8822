import { useTranslation } from 'react-i18next';

import { MemberList } from '../components/members/MemberList';
import { Screen } from '../components/ui';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { invalidateForEvent } from '../services/invalidation';

/** The parameters `isInviteCodeOpen` and `inviteId` open the general or a personal invite. */
export function MembersScreen({ route }) {
  const { t } = useTranslation();
  const { spaceId } = route.params;
  const { space } = useCurrentSpace();
  const refreshMembers = () => invalidateForEvent({ type: 'member.changed', spaceId });

  return (
    <Screen title={t('members.title')} subtitle={space.name}>
      <MemberList onRefresh={refreshMembers} />
    </Screen>
  );
}
