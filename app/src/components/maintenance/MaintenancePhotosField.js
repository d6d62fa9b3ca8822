import { MAX_MAINTENANCE_PHOTO_COUNT } from '@hanjip/domain/schemas/maintenanceSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { Photo } from '../photos/Photo';
import { PhotoPicker } from '../photos/PhotoPicker';
import { Field, IconButton } from '../ui';

export function MaintenancePhotosField({ photos, pickPhotos, onChange, isDisabled }) {
  const { t } = useTranslation();
  const remainingCount = MAX_MAINTENANCE_PHOTO_COUNT - photos.length;

  return (
    <Field label={t('maintenance.photosLabel', { count: MAX_MAINTENANCE_PHOTO_COUNT })}>
      <View style={styles.content}>
        {photos.length > 0 && (
          <View style={styles.previews}>
            {photos.map((photo, photoIndex) => (
              <View key={photo.uri} style={styles.preview}>
                <Photo
                  photo={photo}
                  label={t('maintenance.photoLabel', { position: photoIndex + 1 })}
                  style={styles.photo}
                />
                <IconButton
                  icon="close"
                  label={t('maintenance.removePhoto', { position: photoIndex + 1 })}
                  isDisabled={isDisabled}
                  onPress={() => onChange(photos.filter((other) => other !== photo))}
                  style={styles.removeButton}
                />
              </View>
            ))}
          </View>
        )}
        {remainingCount > 0 && (
          <PhotoPicker
            selectionLimit={remainingCount}
            isCompact={photos.length > 0}
            isDisabled={isDisabled}
            pickPhotos={pickPhotos}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  previews: { flexDirection: 'row', gap: spacing.sm },
  preview: { flex: 1, maxWidth: 132, aspectRatio: 1 },
  photo: { flex: 1, borderRadius: radii.md },
  removeButton: { position: 'absolute', top: spacing.xs, end: spacing.xs },
});
