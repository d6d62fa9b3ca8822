import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { Icon, Text, Touchable } from '../ui';

function NoteLink({ icon, color, text, route }) {
  const navigation = useNavigation();
  return (
    <Touchable aria-label={text} onPress={() => navigation.navigate(...route)} style={styles.link}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

/** What the month's counts leave out. Each line opens the screen that resolves it. */
export function PropertyNotes({ property }) {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatters();
  const { spaceId, earlierUnpaidPeriodCount, earliestUnpaidPeriod } = property;
  const unpaidKey =
    earlierUnpaidPeriodCount > 1 ? 'dashboard.unpaidSinceMonth' : 'dashboard.unpaidFromMonth';

  return (
    <View style={styles.notes}>
      {earlierUnpaidPeriodCount > 0 && (
        <NoteLink
          icon="alert-circle-outline"
          color="danger"
          text={t(unpaidKey, {
            amount: formatMoney(property.earlierUnpaidMinor, property.currency),
            month: formatMonth(earliestUnpaidPeriod),
          })}
          route={['Space', { spaceId, screen: 'Rent', params: { period: earliestUnpaidPeriod } }]}
        />
      )}
      {property.rentNotSetCount > 0 && (
        <NoteLink
          icon="account-cash-outline"
          color="warning"
          text={t('dashboard.rentNotSet', { count: property.rentNotSetCount })}
          route={['Space', { spaceId, screen: 'Rent' }]}
        />
      )}
      {property.tenantCount === 0 && (
        <NoteLink
          icon="account-plus-outline"
          color="primaryDark"
          text={t('dashboard.inviteTenants')}
          route={['Members', { spaceId }]}
        />
      )}
      <NoteLink
        icon="wrench-outline"
        color="textSecondary"
        text={
          property.openMaintenanceCount > 0
            ? t('dashboard.openMaintenance', { count: property.openMaintenanceCount })
            : t('dashboard.noMaintenance')
        }
        route={['Maintenance', { spaceId }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already include space above and below their text.
  notes: { marginVertical: -spacing.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
});
