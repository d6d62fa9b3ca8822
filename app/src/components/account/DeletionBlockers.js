import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { BlockerRow } from '../members/BlockerRow';
import { Banner, RowGroup } from '../ui';

/** For each blocker code: its title, and the route of the screen that clears it. */
const BLOCKER_TYPES = {
  net_not_zero: {
    getTitle: (t, amount, { amountMinor }) =>
      amountMinor < 0
        ? t('deleteAccount.blockers.owes', { amount })
        : t('deleteAccount.blockers.getsBack', { amount }),
    getRoute: ({ spaceId }) => ['Space', { spaceId, screen: 'Balances' }],
  },
  unpaid_rent: {
    getTitle: (t, amount) => t('deleteAccount.blockers.unpaidRent', { amount }),
    getRoute: ({ spaceId }) => ['Space', { spaceId, screen: 'Rent' }],
  },
  deposit_held: {
    getTitle: (t, amount) => t('deleteAccount.blockers.depositHeld', { amount }),
    getRoute: ({ spaceId }) => ['Deposits', { spaceId }],
  },
  manages_members: {
    getTitle: (t) => t('deleteAccount.blockers.managesMembers'),
    getRoute: ({ spaceId }) => ['SpaceSettings', { spaceId }],
  },
};

function DeletionBlockerRow({ blocker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { getTitle, getRoute } = BLOCKER_TYPES[blocker.code];
  const amount =
    blocker.amountMinor && formatMoney(Math.abs(blocker.amountMinor), blocker.currency);

  return (
    <BlockerRow
      blocker={blocker}
      title={getTitle(t, amount, blocker)}
      subtitle={blocker.spaceName}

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
          <DeletionBlockerRow key={`${blocker.spaceId}:${blocker.code}`} blocker={blocker} />
        ))}
      </RowGroup>
    </>
  );
}
