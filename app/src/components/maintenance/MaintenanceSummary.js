import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useInstantLabel } from '../../hooks/useDateLabel';
import { getMaintenancePhotoPath } from '../../queries/maintenance';
import { MemberByline } from '../members/MemberAvatar';
import { Photo } from '../photos/Photo';
import { Badge, Card, Divider, Text } from '../ui';

export const MAINTENANCE_STATUS_APPEARANCES = {
  open: { tone: 'warning', icon: 'alert-circle-outline' },
  in_progress: { tone: 'info', icon: 'progress-wrench' },
  resolved: { tone: 'success', icon: 'check' },
  closed: { tone: 'neutral', icon: 'archive-outline' },
};

export function MaintenanceStatusBadge({ status }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`maintenance.status.${status}`)} {...MAINTENANCE_STATUS_APPEARANCES[status]} />
  );
}

export function MaintenanceSummary({ request }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const getInstantLabel = useInstantLabel();
  const photoPaths = Array.from({ length: request.photoCount }, (_, photoIndex) =>
    getMaintenancePhotoPath(space.id, request.id, photoIndex),
  );

  return (
    <Card>
      <MaintenanceStatusBadge status={request.status} />
      <Text variant="title" role="heading">
        {request.title}
      </Text>
      <Text selectable align="natural">
        {request.description}
      </Text>
      {photoPaths.length > 0 && (
        <View style={[styles.row, photoPaths.length === 1 ? styles.singlePhoto : styles.photos]}>
          {photoPaths.map((path, photoIndex) => (
            <Photo
              key={path}
              path={path}
              label={t('maintenance.photoLabel', { position: photoIndex + 1 })}
              style={styles.photo}
            />
          ))}
        </View>
      )}
      <Divider />
      <MemberByline
        memberId={request.reporterMemberId}
        caption={getInstantLabel(request.createdAt)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  singlePhoto: { height: 180 },
  photos: { height: 120 },
  photo: { flex: 1, borderRadius: radii.sm },
});
