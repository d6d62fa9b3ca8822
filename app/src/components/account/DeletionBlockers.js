import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { Banner, IconTile, ListRow, RowGroup } from '../ui';

/** For each blocker code: its appearance, and the route of the screen that clears it. */
const BLOCKER_TYPES = {
  net_not_zero: {
    icon: 'scale-balance',
    tone: 'success',
    getTitle: (t, amount, { amountMinor }) =>
      amountMinor < 0
        ? t('deleteAccount.blockers.owes', { amount })
        : t('deleteAccount.blockers.getsBack', { amount }),
    getRoute: ({ spaceId }) => ['Space', { spaceId, screen: 'Balances' }],
  },
  unpaid_rent: {
    icon: 'calendar-clock',
    tone: 'warning',
    getTitle: (t, amount) => t('deleteAccount.blockers.unpaidRent', { amount }),
    getRoute: ({ spaceId }) => ['Space', { spaceId, screen: 'Rent' }],
  },
  deposit_held: {
    icon: 'safe-square-outline',
    tone: 'info',
    getTitle: (t, amount) => t('deleteAccount.blockers.depositHeld', { amount }),
    getRoute: ({ spaceId }) => ['Deposits', { spaceId }],
  },
  manages_members: {
    icon: 'account-switch-outline',
    tone: 'purple',
    getTitle: (t) => t('deleteAccount.blockers.managesMembers'),
    getRoute: ({ spaceId }) => ['SpaceSettings', { spaceId }],
  },
};

function BlockerRow({ blocker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { icon, tone, getTitle, getRoute } = BLOCKER_TYPES[blocker.code];
  const amount =
    blocker.amountMinor && formatMoney(Math.abs(blocker.amountMinor), blocker.currency);

  return (
    <ListRow
      title={getTitle(t, amount, blocker)}
      titleLines={0}
      subtitle={blocker.spaceName}
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron
      onPress={() => navigation.navigate(...getRoute(blocker))}
    />
  );
}

export function DeletionBlockers({ blockers }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="warning"
        icon="lock-outline"
        title={t('deleteAccount.blockedTitle')}
        message={t('deleteAccount.blockedMessage')}
      />
      <RowGroup>
        {blockers.map((blocker) => (
          <BlockerRow key={`${blocker.spaceId}:${blocker.code}`} blocker={blocker} />
        ))}
      </RowGroup>
    </>
  );
}
