import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MaintenanceHistory } from '../components/maintenance/MaintenanceHistory';
import { MaintenanceSummary } from '../components/maintenance/MaintenanceSummary';
import { DetailSkeleton } from '../components/skeletons';
import { Button, QueryState, Screen, SectionHeader } from '../components/ui';
import { useHousehold } from '../hooks/useHousehold';
import { MaintenanceUpdateSheet } from '../modals/MaintenanceUpdateSheet';
import { useMaintenanceRequestQuery } from '../queries/maintenance';

export function MaintenanceDetailScreen({ route }) {
  const { t } = useTranslation();
  const { spaceId, requestId } = route.params;
  const householdQuery = useHousehold(spaceId);
  const requestQuery = useMaintenanceRequestQuery(spaceId, requestId);
  const [isUpdating, setIsUpdating] = useState(false);
  const canUpdate = Boolean(requestQuery.data && householdQuery.data?.ownMember.isManager);

  return (
    <Screen
      isScrollable
      title={t('maintenance.detailTitle')}
      subtitle={householdQuery.data?.space.name}
      onRefresh={requestQuery.refetch}
      footer={
        canUpdate && (
          <Button
            icon="pencil-outline"
            label={t('maintenance.update')}
            onPress={() => setIsUpdating(true)}
          />
        )
      }
    >
      <QueryState queries={[householdQuery, requestQuery]} skeleton={<DetailSkeleton />}>
        {([household, request]) => (
          <>
            <MaintenanceSummary request={request} household={household} />
            <SectionHeader title={t('maintenance.history')} />
            <MaintenanceHistory request={request} household={household} />
          </>
        )}
      </QueryState>
      {canUpdate && (
        <MaintenanceUpdateSheet
          spaceId={spaceId}
          request={requestQuery.data}
          isOpen={isUpdating}
          onClose={() => setIsUpdating(false)}
        />
      )}
    </Screen>
  );
}
