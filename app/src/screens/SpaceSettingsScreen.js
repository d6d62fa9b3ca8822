import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LeaveSpaceRow } from '../components/members/LeaveSpaceRow';
import { DetailSkeleton } from '../components/skeletons';
import { DeleteSpaceRow } from '../components/spaceSettings/DeleteSpaceRow';
import { ManagementSection } from '../components/spaceSettings/ManagementSection';
import { RentAccountSection } from '../components/spaceSettings/RentAccountSection';
import { SpaceDetails } from '../components/spaceSettings/SpaceDetails';
import { QueryState, RowGroup, Screen } from '../components/ui';
import { spacing } from '../config/theme';
import { useHousehold } from '../hooks/useHousehold';

export function SpaceSettingsScreen({ route }) {
  const { t } = useTranslation();
  const householdQuery = useHousehold(route.params.spaceId);

  return (
    <Screen
      title={t('spaceSettings.title')}
      subtitle={householdQuery.data?.space.name}
      isScrollable
      onRefresh={householdQuery.refetch}
    >
      <QueryState query={householdQuery} skeleton={<DetailSkeleton />}>
        {(household) => (
          <>
            <SpaceDetails space={household.space} />
            {household.space.kind === 'property' && <RentAccountSection space={household.space} />}
            <ManagementSection household={household} />
            <RowGroup style={styles.destructiveRows}>
              <LeaveSpaceRow household={household} />
              {household.ownMember.isManager && <DeleteSpaceRow household={household} />}
            </RowGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  destructiveRows: { marginTop: spacing.sm },
});
