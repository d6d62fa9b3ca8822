import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { createThemedStyles } from '../../hooks/useTheme';
import { getErrorMessage } from '../../services/apiErrors';
import { showError } from '../../services/feedback';
import {
  discardOutboxEntry,
  enqueueOperation,
  getOutboxPhotoUri,
  useOutboxStore,
} from '../../stores/outboxStore';
import { getExpensePath } from '../../utils/apiPaths';
import { listExpensePhotos } from '../../utils/outboxPhotos';
import { Banner, Button, Icon, Touchable } from '../ui';
import { Photo } from './Photo';

const THUMBNAIL_SIZE = 84;
const MARK_SIZE = 26;

/** Returns the stored and pending photos of `expense`, each with its API `path` or local `uri`. */
export function useExpensePhotos(expense) {
  const { space } = useCurrentSpace();
  const entries = useOutboxStore((state) => state.entries);
  if (!expense) return [];
  return listExpensePhotos(expense, entries).map((photo) =>
    photo.status
      ? { ...photo, uri: getOutboxPhotoUri(photo.id) }
      : { ...photo, path: `${getExpensePath(space.id, expense.id)}/photos/${photo.id}` },
  );
}

function StatusMark({ status }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRejected = status === 'rejected';
  return (
    <View
      accessible
      role="img"
      aria-label={isRejected ? t('expenses.needsAttention') : t('expenses.pendingSync')}
      style={[
        styles.mark,
        styles.statusMark,
        isRejected ? styles.rejectedMark : styles.pendingMark,
      ]}
    >
      <Icon
        name={isRejected ? 'alert-circle-outline' : 'cloud-upload-outline'}
        size={16}
        color={isRejected ? 'danger' : 'warning'}
      />
    </View>
  );
}

/** Thumbnails that open the viewer. With `onRemove`, each has a button that passes its id. */
export function PhotoStrip({ photos, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderPhoto({ id, uri, path, status }, index) {
    const number = index + 1;
    return (
      <View key={id}>
        <Photo
          photo={uri && { uri }}
          path={path}
          label={t('photos.numbered', { number })}
          style={styles.thumbnail}
        />
        {status && status !== 'acknowledged' && <StatusMark status={status} />}
        {onRemove && (
          <Touchable
            aria-label={t('photos.removeNumbered', { number })}
            onPress={() => onRemove(id)}
            style={styles.removeButton}
          >
            <View style={[styles.mark, styles.removeMark]}>
              <Icon name="close" size={16} color="onDark" />
            </View>
          </Touchable>
        )}
      </View>
    );
  }

  return <View style={styles.strip}>{photos.map(renderPhoto)}</View>;
}

/** Says why the server refused a photo's upload or removal, and offers to retry or discard it. */
function RejectedPhotoNotice({ entry, number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isUpload = entry.operation.type === 'save';
  return (
    <>
      <Banner
        tone="danger"
        title={isUpload ? t('photos.uploadRejected', { number }) : t('outbox.rejectedChangeTitle')}
        message={getErrorMessage(entry.error)}
      />
      <View style={styles.strip}>
        <Button
          variant="neutral"
          size="small"
          label={t('common.retry')}
          onPress={() => enqueueOperation(entry, entry.operation).catch(showError)}
          style={styles.action}
        />
        <Button
          variant="dangerSoft"
          size="small"
          label={isUpload ? t('photos.removeNumbered', { number }) : t('outbox.discardChange')}
          onPress={() => discardOutboxEntry(entry.id).catch(showError)}
          style={styles.action}
        />
      </View>
    </>
  );
}

/** The photos of `expense`, including those that are not uploaded yet. Renders nothing without any. */
export function ExpensePhotoStrip({ expense }) {
  const styles = useStyles();
  const photos = useExpensePhotos(expense);
  if (photos.length === 0) return null;

  return (
    <View style={styles.section}>
      <PhotoStrip photos={photos} />
      {photos.map(
        ({ id, rejectedEntry }, index) =>
          rejectedEntry && (
            <RejectedPhotoNotice key={id} entry={rejectedEntry} number={index + 1} />
          ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  section: { gap: spacing.sm },
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderWidth: 1,
    borderColor: colors.border,
  },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  statusMark: { position: 'absolute', start: spacing.xs, bottom: spacing.xs },
  pendingMark: { backgroundColor: tones.warning.background },
  rejectedMark: { backgroundColor: tones.danger.background },
  removeMark: { backgroundColor: colors.toast },
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
}));
