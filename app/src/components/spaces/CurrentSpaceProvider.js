import { buildDisplayNames } from '@hanjip/domain/memberNames';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrentSpaceContext } from '../../hooks/useCurrentSpace';
import { combineQueries } from '../../queries/combineQueries';
import { useMembersQuery } from '../../queries/members';
import { useSpaceQuery } from '../../queries/spaces';
import { showErrorMessage } from '../../services/feedback';
import { QueryState, Screen } from '../ui';
import { ListSkeleton } from '../ui/skeletons';

function createCurrentSpace(space, members, t) {
  const membersById = new Map(
    members.flatMap((member) =>
      [member.id, ...(member.mergedMemberIds ?? [])].map((memberId) => [memberId, member]),
    ),
  );
  const namesById = buildDisplayNames(members, t);
  const resolveId = (memberId) => membersById.get(memberId)?.id ?? memberId;
  const getMemberName = (memberId) =>
    namesById.get(resolveId(memberId)) ?? t('common.formerMember');
  return {
    space,
    members,
    activeMembers: members.filter((member) => !member.leftAt),
    ownMember: space.member,
    getMember: (memberId) => membersById.get(memberId),
    getMemberName,
    getMemberLabel: (memberId) =>
      resolveId(memberId) === space.member.id ? t('common.you') : getMemberName(memberId),
  };
}

/** The screen while its space loads or has failed to. Once access has ended, it returns to Home. */
function UnloadedSpace({ query, spaceName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // The error of an earlier visit stays in the cache, and the user may have joined again since.
  const hasAccessEnded = query.error?.code === 'space_not_found' && !query.isFetching;

  useEffect(() => {
    if (!hasAccessEnded || !isFocused) return;
    navigation.popTo('Home');
    showErrorMessage(
      spaceName ? t('space.accessEnded', { spaceName }) : t('errors.space_not_found'),
    );
  }, [hasAccessEnded, isFocused, navigation, spaceName, t]);

  return (
    <Screen title={spaceName ?? ''}>
      <QueryState query={query} skeleton={<ListSkeleton hasSummary />} />
    </Screen>
  );
}

/**
 * Loads a space with its members and then renders `children`, which read them with useCurrentSpace.
 * Until then it renders `fallback`, or a screen with the loading, offline or error state.
 * With `isCacheOnly` it sends no request, and uses what Home's response has cached.
 */
export function CurrentSpaceProvider({ spaceId, fallback, isCacheOnly, children }) {
  const { t } = useTranslation();
  const query = combineQueries(
    useSpaceQuery(spaceId, { isCacheOnly }),
    useMembersQuery(spaceId, { isCacheOnly }),
  );
  const [space, members] = query.data ?? [];
  const value = useMemo(() => space && createCurrentSpace(space, members, t), [space, members, t]);
  const [lastSpaceName, setLastSpaceName] = useState(undefined);
  if (space && space.name !== lastSpaceName) setLastSpaceName(space.name);

  if (!value) return fallback ?? <UnloadedSpace query={query} spaceName={lastSpaceName} />;
  return <CurrentSpaceContext value={value}>{children}</CurrentSpaceContext>;
}
