import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useInstantLabel } from '../../hooks/useDateLabel';
import { createThemedStyles } from '../../hooks/useTheme';
import { Card, IconTile, Text } from '../ui';
import { MAINTENANCE_STATUS_APPEARANCES } from './MaintenanceSummary';

const NOTE_APPEARANCE = { tone: 'purple', icon: 'message-text-outline' };

function HistoryEntry({ tone, icon, title, authorName, createdAt, note, isLast }) {
  const styles = useStyles();
  const getInstantLabel = useInstantLabel();
  return (
    <View style={styles.entry}>
      <View style={styles.marker}>
        <IconTile icon={icon} tone={tone} size={36} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, !isLast && styles.spaced]}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {getInstantLabel(createdAt)}
        </Text>
        {note && (
          <View style={styles.note}>
            <Text variant="labelStrong" color="textSecondary" numberOfLines={1}>
              {authorName}
            </Text>
            <Text selectable align="natural">
              {note}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

/** The request's status changes and notes, newest first, down to the report itself. */
export function MaintenanceHistory({ request }) {
  const { t } = useTranslation();
  const { getMemberLabel } = useCurrentSpace();
  return (
    <Card>
      <View>
        {request.updates.map(({ id, status, note, authorMemberId, createdAt }) => (
          <HistoryEntry
            key={id}
            {...(status ? MAINTENANCE_STATUS_APPEARANCES[status] : NOTE_APPEARANCE)}
            title={status ? t(`maintenance.statusChange.${status}`) : t('maintenance.noteAdded')}
            authorName={getMemberLabel(authorMemberId)}
            createdAt={createdAt}
            note={note}
          />
        ))}
        <HistoryEntry
          {...MAINTENANCE_STATUS_APPEARANCES.open}
          title={t('maintenance.reported')}
          createdAt={request.createdAt}
          isLast
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  entry: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
  text: { flex: 1 },
  spaced: { paddingBottom: spacing.xl },
  note: {
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
