import { markOverdue } from '@hanjip/domain/rentCharges';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { createThemedStyles } from '../../hooks/useTheme';
import { MemberAvatar } from '../members/MemberAvatar';
import { getFirstTab } from '../members/memberRoles';
import { OutboxBadge } from '../outbox/OutboxBadge';
import { ChargeStatusBadge } from '../rent/ChargeStatusBadge';
import { SpaceTile } from '../spaces/SpaceAppearance';
import { Amount, Badge, Card, ListRow, Text } from '../ui';

const MAX_AVATAR_COUNT = 4;
const MAX_DISPLAYED_UNREAD_COUNT = 99;

/** `members` is missing from a Home that version 1.0.0 cached. */
function MemberAvatars({ members = [], memberCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber, isolateLeftToRight } = useFormatters();
  const label = t('home.card.memberCount', { count: memberCount });
  const hiddenCount = members.length - MAX_AVATAR_COUNT;

  if (members.length === 0) {
    return (
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    );
  }
  return (
    <View role="img" aria-label={label} style={styles.avatars}>
      {members.slice(0, MAX_AVATAR_COUNT).map((member) => (
        <View key={member.id} style={styles.avatar}>
          <MemberAvatar member={member} size={22} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="smallStrong" color="textSecondary" style={styles.hiddenCount}>
          {isolateLeftToRight(`+${formatNumber(hiddenCount)}`)}
        </Text>
      )}
    </View>
  );
}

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
      <Amount
        amountMinor={Math.abs(netMinor)}
        currency={currency}
        color={netMinor > 0 ? 'primaryDark' : 'danger'}
        align="end"
        isAnimated
      />
      <Text variant="caption" color="textSecondary" align="end">
        {netMinor > 0 ? t('home.card.getBack') : t('home.card.owe')}
      </Text>
    </>
  );
}

function getChargeTextKey(charge) {
  if (charge.status === 'submitted') return 'home.card.submittedCharge';
  return charge.isOverdue ? 'home.card.pastCharge' : 'home.card.nextCharge';
}

function NextChargeBadges({ space }) {
  const { t } = useTranslation();
  const charge = markOverdue(space.nextCharge, useSpaceDate(space));
  const { formatMoney, formatDate, formatMonth } = useFormatters();
  // A charge that version 1.0.0 cached has no `outstandingMinor`.
  const label = t(getChargeTextKey(charge), {
    amount: formatMoney(charge.outstandingMinor ?? charge.amountMinor, space.currency),
    date: formatDate(charge.dueDate),
    month: formatMonth(charge.period),
  });
  // `charge.id` is null for a month that has not been charged yet.
  const needsStatus = Boolean(charge.id) && (charge.status !== 'pending' || charge.isOverdue);
  return (
    <>
      <Badge label={label} />
      {needsStatus && <ChargeStatusBadge charge={charge} />}
    </>
  );
}

function UnreadBadge({ count }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const number =
    count > MAX_DISPLAYED_UNREAD_COUNT
      ? `${formatNumber(MAX_DISPLAYED_UNREAD_COUNT)}+`
      : formatNumber(count);
  return <Badge tone="info" icon="chat-outline" label={t('home.card.unread', { number })} />;
}

export function SpaceCard({ space }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { currency, netMinor, nextCharge, pendingCount, unreadMessageCount } = space;
  // Where rent is charged, "settled up" would read as a statement about it.
  const hasRent = space.role === 'landlord' || Boolean(nextCharge);
  const hasBalance = netMinor !== 0 || !hasRent;
  const hasBadges = Boolean(nextCharge) || pendingCount > 0 || unreadMessageCount > 0;

  return (
    <Card
      onPress={() =>
        navigation.navigate('Space', { spaceId: space.id, screen: getFirstTab(space) })
      }
    >
      <ListRow
        leading={<SpaceTile space={space} />}
        title={space.name}
        titleLines={2}
        subtitle={<MemberAvatars members={space.members} memberCount={space.memberCount} />}
        trailing={hasBalance && <NetBalance netMinor={netMinor} currency={currency} />}
        style={styles.heading}
      />
      {hasBadges && (
        <View style={styles.badges}>
          {nextCharge && <NextChargeBadges space={space} />}
          {unreadMessageCount > 0 && <UnreadBadge count={unreadMessageCount} />}
          {pendingCount > 0 && <OutboxBadge />}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { minHeight: 0, paddingVertical: 0 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  avatars: { flexDirection: 'row', alignItems: 'center' },
  avatar: {
    marginEnd: -6,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  hiddenCount: { marginStart: spacing.sm },
}));
