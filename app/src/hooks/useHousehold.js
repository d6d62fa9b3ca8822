import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { combineQueries } from '../queries/combineQueries';
import { useMembersQuery } from '../queries/members';
import { useSpaceQuery } from '../queries/spaces';

function createHousehold(space, members, t) {
  const membersById = new Map(members.map((member) => [member.id, member]));
  const getMemberName = (memberId) => membersById.get(memberId)?.name ?? t('common.formerMember');
  return {
    space,
    members,
    activeMembers: members.filter((member) => !member.leftAt),
    ownMember: space.member,
    getMember: (memberId) => membersById.get(memberId),
    getMemberName,
    getMemberLabel: (memberId) =>
      memberId === space.member.id ? t('common.you') : getMemberName(memberId),
  };
}

/** A query whose `data` is a space together with its members and their display names. */
export function useHousehold(spaceId) {
  const { t } = useTranslation();
  const query = combineQueries(useSpaceQuery(spaceId), useMembersQuery(spaceId));
  const [space, members] = query.data ?? [];
  const data = useMemo(() => space && createHousehold(space, members, t), [space, members, t]);
  return { ...query, data };
}
