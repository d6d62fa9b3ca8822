import { useTranslation } from 'react-i18next';

import { MemberList } from '../components/members/MemberList';
import { ListSkeleton } from '../components/skeletons';
import { QueryState, Screen } from '../components/ui';
import { useHousehold } from '../hooks/useHousehold';
import { invalidateForEvent } from '../queries/invalidation';

/** The parameters `isInviteCodeOpen` and `inviteId` open the general or a personal invite. */
export function MembersScreen({ route }) {
  const { t } = useTranslation();
  const { spaceId } = route.params;
  const householdQuery = useHousehold(spaceId);
  const refreshMembers = () => invalidateForEvent({ type: 'member.changed', spaceId });

  return (
    <Screen title={t('members.title')} subtitle={householdQuery.data?.space.name}>
      <QueryState query={householdQuery} skeleton={<ListSkeleton hasSummary rowCount={5} />}>
        {(household) => <MemberList household={household} onRefresh={refreshMembers} />}
      </QueryState>
    </Screen>
  );
}
