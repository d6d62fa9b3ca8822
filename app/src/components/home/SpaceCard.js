import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { getFirstTab } from '../members/memberRoles';
import { OutboxBadge } from '../outbox/OutboxBadge';
import { ChargeStatusBadge } from '../rent/ChargeStatusBadge';
import { Amount, Badge, Card, CardHeading, Divider, IconTile, Text } from '../ui';

const ICON_TILES_BY_KIND = {
  property: { icon: 'home-outline', tone: 'success' },
  friend_group: { icon: 'account-group-outline', tone: 'purple' },
};

function NetBalance({ netMinor, currency }) {
  const { t } = useTranslation();
  if (netMinor === 0) {
    return (
      <Text variant="caption" color="textSecondary" align="end">
        {t('home.card.settled')}
      </Text>
    );
  }
  return (
    <>
      <Text variant="caption" color="textSecondary" align="end">
        {netMinor > 0 ? t('home.card.getBack') : t('home.card.owe')}
      </Text>
      <Amount
        amountMinor={Math.abs(netMinor)}
        currency={currency}
        color={netMinor > 0 ? 'primaryDark' : 'danger'}
        align="end"
        isAnimated
      />
    </>
  );
}

function getChargeTextKey(charge) {
  if (charge.status === 'submitted') return 'home.card.submittedCharge';
  return charge.isOverdue ? 'home.card.pastCharge' : 'home.card.nextCharge';
}

/** `charge.id` is null for a month that has not been charged yet. */
function NextCharge({ charge, currency }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatMonth } = useFormatters();
  return (
    <View style={styles.nextCharge}>
      <Text variant="caption" color="textSecondary" style={styles.nextChargeText}>
        {t(getChargeTextKey(charge), {
          amount: formatMoney(charge.amountMinor, currency),
          date: formatDate(charge.dueDate),
          month: formatMonth(charge.period),
        })}
      </Text>
      {charge.id ? (
        <ChargeStatusBadge charge={charge} />
      ) : (
        <Badge label={t('home.card.upcoming')} />
      )}
    </View>
  );
}

export function SpaceCard({ space }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // To a landlord, "settled up" would read as a statement about rent.
  const hasBalance = space.role !== 'landlord' || space.netMinor !== 0;
  return (
    <Card
      onPress={() =>
        navigation.navigate('Space', { spaceId: space.id, screen: getFirstTab(space) })
      }
    >
      <CardHeading
        leading={<IconTile {...ICON_TILES_BY_KIND[space.kind]} />}
        title={space.name}
        subtitle={t('home.card.memberCount', { count: space.memberCount })}
        trailing={hasBalance && <NetBalance netMinor={space.netMinor} currency={space.currency} />}
      />
      {space.pendingCount > 0 && <OutboxBadge />}
      {space.nextCharge && (
        <>
          <Divider />
          <NextCharge charge={space.nextCharge} currency={space.currency} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  nextCharge: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  nextChargeText: { flex: 1 },
});
