import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MaintenanceHistory } from '../components/maintenance/MaintenanceHistory';
import { MaintenanceSummary } from '../components/maintenance/MaintenanceSummary';
import { MaintenanceUpdateSheet } from '../components/maintenance/MaintenanceUpdateSheet';
import { Button, QueryState, Screen, SectionHeader } from '../components/ui';
import { DetailSkeleton } from '../components/ui/skeletons';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useMaintenanceRequestQuery } from '../queries/maintenance';

export function MaintenanceDetailScreen({ route }) {
  const { t } = useTranslation();
  const { spaceId, requestId } = route.params;
  const { ownMember, space } = useCurrentSpace();
  const requestQuery = useMaintenanceRequestQuery(spaceId, requestId);
  const [isUpdating, setIsUpdating] = useState(false);
  const canUpdate = Boolean(requestQuery.data && ownMember.isManager);

  return (
    <Screen
      isScrollable
      title={t('maintenance.detailTitle')}
      subtitle={space.name}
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
      <QueryState query={requestQuery} skeleton={<DetailSkeleton />}>
        {(request) => (
          <>
            <MaintenanceSummary request={request} />
            <SectionHeader title={t('maintenance.history')} />
            <MaintenanceHistory request={request} />
          </>
        )}
      </QueryState>
      {canUpdate && (
        <MaintenanceUpdateSheet
          request={requestQuery.data}
          isOpen={isUpdating}
          onClose={() => setIsUpdating(false)}
        />
      )}
    </Screen>
  );
}
