import { MAINTENANCE_STATUSES } from '@hanjip/domain/schemas/maintenanceSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MaintenanceRow } from '../components/maintenance/MaintenanceRow';
import { ListSkeleton } from '../components/skeletons';
import { ChipGroup, EmptyState, FloatingButton, List, QueryState, Screen } from '../components/ui';
import { spacing } from '../config/theme';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useMaintenanceRequestsQuery } from '../queries/maintenance';

function NoRequests({ isFiltered, isManager, onClearFilter }) {
  const { t } = useTranslation();
  if (isFiltered) {
    return (
      <EmptyState
        illustration="search"
        title={t('maintenance.noMatchTitle')}
        actionLabel={t('maintenance.showAll')}
        onAction={onClearFilter}
      />
    );
  }
  return (
    <EmptyState
      illustration="maintenance"
      title={t('maintenance.emptyTitle')}
      message={isManager ? t('maintenance.emptyForManager') : t('maintenance.emptyForTenant')}
    />
  );
}

export function MaintenanceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { spaceId } = route.params;
  const [status, setStatus] = useState(null);
  const { ownMember, space } = useCurrentSpace();
  const requestsQuery = useMaintenanceRequestsQuery(spaceId, status);
  const isTenant = ownMember.role === 'tenant';
  const filterOptions = [
    { value: null, label: t('maintenance.all') },
    ...MAINTENANCE_STATUSES.map((value) => ({ value, label: t(`maintenance.status.${value}`) })),
  ];

  return (
    <Screen
      title={t('maintenance.title')}
      subtitle={space.name}
      floatingButton={
        isTenant && (
          <FloatingButton
            label={t('maintenance.report')}
            onPress={() => navigation.navigate('MaintenanceForm', { spaceId })}
          />
        )
      }
    >
      <View style={styles.filter}>
        <ChipGroup
          variant="surface"
          label={t('maintenance.filterLabel')}
          options={filterOptions}
          value={status}
          onChange={setStatus}
        />
      </View>
      <QueryState query={requestsQuery} skeleton={<ListSkeleton rowCount={5} leading="tile" />}>
        {({ items }) => (
          <List
            key={status}
            items={items}
            query={requestsQuery}
            renderItem={(request) => (
              <MaintenanceRow
                request={request}
                onPress={() =>
                  navigation.navigate('MaintenanceDetail', { spaceId, requestId: request.id })
                }
              />
            )}
            empty={
              <NoRequests
                isFiltered={status !== null}
                isManager={ownMember.isManager}
                onClearFilter={() => setStatus(null)}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
