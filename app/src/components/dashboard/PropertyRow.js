import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { SpaceTile } from '../spaces/SpaceAppearance';
import { Badge, Icon, Text, Touchable } from '../ui';

const COUNT_TONES = { paid: 'success', pending: 'warning', overdue: 'danger' };

function ChargeCounts({ property }) {
  const { t } = useTranslation();
  return (
    <View style={styles.counts}>
      {Object.entries(COUNT_TONES).map(([status, tone]) => {
        const chargeCount = property[`${status}Count`];
        return (
          <Badge
            key={status}
            label={t(`dashboard.counts.${status}`, { chargeCount })}
            tone={chargeCount > 0 ? tone : 'neutral'}
          />
        );
      })}
    </View>
  );
}

function MaintenanceLink({ property: { spaceId, openMaintenanceCount: count } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const color = count > 0 ? 'warning' : 'textSecondary';
  return (
    <Touchable
      aria-label={
        count > 0 ? t('dashboard.openMaintenance', { count }) : t('dashboard.noMaintenance')
      }
      onPress={() => navigation.navigate('Maintenance', { spaceId })}
      style={styles.maintenance}
    >
      <Icon name="wrench-outline" size={16} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {formatNumber(count)}
      </Text>
    </Touchable>
  );
}

/** This month's counts of `property`. `homeSpace` supplies its icon and colour. */
export function PropertyRow({ property, homeSpace = { kind: 'property' } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { spaceId, name, paidCount, pendingCount, overdueCount } = property;

  return (
    <View>
      <Touchable
        aria-label={t('dashboard.propertyLabel', { name, paidCount, pendingCount, overdueCount })}
        onPress={() => navigation.navigate('Space', { spaceId, screen: 'Rent' })}
        style={styles.row}
      >
        <SpaceTile space={homeSpace} size={40} />
        <View style={styles.body}>
          <View style={styles.name}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {name}
            </Text>
          </View>
          <ChargeCounts property={property} />
        </View>
      </Touchable>
      <MaintenanceLink property={property} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.md },
  body: { flex: 1 },
  // Leaves the corner to the maintenance link.
  name: { paddingEnd: sizes.touchTarget },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
  maintenance: {
    position: 'absolute',
    top: 0,
    end: 0,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
