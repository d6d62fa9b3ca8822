import { MAINTENANCE_STATUSES } from '@hanjip/domain/schemas/maintenanceSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  MAINTENANCE_STATUS_APPEARANCES,
  MaintenanceStatusBadge,
} from '../components/maintenance/MaintenanceSummary';
import {
  Badge,
  ChipGroup,
  EmptyState,
  FloatingButton,
  IconTile,
  List,
  ListRow,
  QueryState,
  Screen,
} from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { spacing } from '../config/theme';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useDateLabel } from '../hooks/useDateLabel';
import { useMaintenanceRequestsQuery } from '../queries/maintenance';
import { getDeviceDate } from '../utils/deviceDate';

function MaintenanceRow({ request, onPress }) {
  const { t } = useTranslation();
  const { getMemberLabel } = useCurrentSpace();
  const getDateLabel = useDateLabel();

  return (
    <ListRow
      title={request.title}
      subtitle={t('maintenance.dateAndReporter', {
        name: getMemberLabel(request.reporterMemberId),
        date: getDateLabel(getDeviceDate(request.createdAt)),
      })}
      leading={
        <IconTile
          icon="wrench-outline"
          tone={MAINTENANCE_STATUS_APPEARANCES[request.status].tone}
        />
      }
      onPress={onPress}
    >
      <View style={styles.badges}>
        <MaintenanceStatusBadge status={request.status} />
        {request.photoCount > 0 && (
          <Badge
            icon="image-outline"
            label={t('maintenance.photoCount', { count: request.photoCount })}
          />
        )}
      </View>
    </ListRow>
  );
}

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
      <QueryState query={requestsQuery} skeleton={<ListSkeleton rowCount={5} />}>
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
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  filter: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
