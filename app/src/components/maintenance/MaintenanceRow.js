import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useDateLabel } from '../../hooks/useDateLabel';
import { getDeviceDate } from '../../utils/deviceDate';
import { Badge, IconTile, ListRow } from '../ui';
import { MaintenanceStatusBadge } from './MaintenanceStatusBadge';
import { MAINTENANCE_STATUS_APPEARANCES } from './maintenanceStatuses';

export function MaintenanceRow({ request, onPress }) {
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

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
