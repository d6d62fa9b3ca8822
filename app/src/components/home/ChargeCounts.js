import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { Text } from '../ui';

function CountTile({ label, count, tone }) {
  const { formatNumber } = useFormatters();
  const shownTone = count > 0 ? tone : 'neutral';
  return (
    <View style={[styles.tile, { backgroundColor: tones[shownTone].background }]}>
      <Text variant="title" color={shownTone}>
        {formatNumber(count)}
      </Text>
      <Text variant="small" color={shownTone}>
        {label}
      </Text>
    </View>
  );
}

export function ChargeCounts({ property }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <CountTile label={t('dashboard.paid')} count={property.paidCount} tone="success" />
      <CountTile label={t('dashboard.pending')} count={property.pendingCount} tone="warning" />
      <CountTile label={t('dashboard.overdue')} count={property.overdueCount} tone="danger" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
  },
});
