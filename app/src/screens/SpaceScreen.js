import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '../components/skeletons';
import { SpaceActions } from '../components/space/SpaceActions';
import { QueryState, Screen } from '../components/ui';
import { useHousehold } from '../hooks/useHousehold';
import { SpaceTabs } from '../navigation/SpaceTabs';

export function SpaceScreen({ route }) {
  const { t } = useTranslation();
  const householdQuery = useHousehold(route.params.spaceId);
  const space = householdQuery.data?.space;

  return (
    <Screen
      title={space?.name}
      subtitle={space && t('space.memberCount', { count: space.memberCount })}
      actions={space && <SpaceActions space={space} />}
      hasTabBar={Boolean(space)}
    >
      <QueryState query={householdQuery} skeleton={<ListSkeleton hasSummary />}>
        {() => <SpaceTabs key={space.id} space={space} />}
      </QueryState>
    </Screen>
  );
}
