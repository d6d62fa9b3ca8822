import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { IconTile, ListRow, RowGroup } from '../ui';

// A blocker is `{ code, amountMinor }`: a condition that prevents a departure, a role change or the
// deletion of an account. `tab` or `screen` is where it is cleared.
const BLOCKER_TYPES = {
  net_not_zero: { icon: 'scale-balance', tone: 'danger', tab: 'Balances' },
  unpaid_rent: { icon: 'calendar-clock', tone: 'warning', tab: 'Rent' },
  upcoming_rent: { icon: 'calendar-arrow-right', tone: 'warning', screen: 'MoveOut' },
  rent_credit: { icon: 'cash-refund', tone: 'success', screen: 'MoveOut' },
  deposit_held: { icon: 'safe-square-outline', tone: 'info', screen: 'Deposits' },
  holds_deposits: { icon: 'safe-square-outline', tone: 'info', screen: 'Deposits' },
  manages_members: { icon: 'account-switch-outline', tone: 'purple', screen: 'SpaceSettings' },
};

/** Returns `[name, params]` of the screen that clears a blocker of the member `memberId`. */
export function getBlockerRoute({ code }, { spaceId, memberId }) {
  const { tab, screen } = BLOCKER_TYPES[code];
  return tab ? ['Space', { spaceId, screen: tab }] : [screen, { spaceId, memberId }];
}

export function BlockerRow({ blocker: { code, amountMinor }, ...rowProps }) {
  const { icon, tone } = BLOCKER_TYPES[code];
  const isCredit = code === 'net_not_zero' && amountMinor > 0;
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={isCredit ? 'success' : tone} />}
      hasChevron
      {...rowProps}
    />
  );
}

function describeMemberBlocker({ code, amountMinor }, amount, t) {
  const [title, subtitle] = {
    net_not_zero: [
      amountMinor < 0
        ? t('departure.blockers.owes', { amount })
        : t('departure.blockers.getsBack', { amount }),
      t('departure.blockers.settleHint'),
    ],
    unpaid_rent: [
      t('departure.blockers.unpaidRent', { amount }),
      t('departure.blockers.unpaidRentHint'),
    ],
    upcoming_rent: [
      t('departure.blockers.upcomingRent', { amount }),
      t('departure.blockers.statementHint'),
    ],
    rent_credit: [
      t('departure.blockers.rentCredit', { amount }),
      t('departure.blockers.statementHint'),
    ],
    deposit_held: [
      t('departure.blockers.depositHeld', { amount }),
      t('departure.blockers.depositHeldHint'),
    ],
  }[code];
  return { title, subtitle };
}

export function MemberBlockerList({ blockers, onSelect }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatMoney } = useFormatters();
  return (
    <RowGroup variant="outlined">
      {blockers.map((blocker) => (
        <BlockerRow
          key={blocker.code}
          blocker={blocker}
          {...describeMemberBlocker(
            blocker,
            formatMoney(Math.abs(blocker.amountMinor), space.currency),
            t,
          )}
          onPress={() => onSelect(blocker)}
        />
      ))}
    </RowGroup>
  );
}

/** Returns the `onSelect` of a MemberBlockerList inside the sheet that `onClose` closes. */
export function useOpenBlockerScreen(memberId, onClose) {
  const { space } = useCurrentSpace();
  const navigation = useNavigation();

  return function openBlockerScreen(blocker) {
    const [name, params] = getBlockerRoute(blocker, { spaceId: space.id, memberId });
    onClose();
    navigation.navigate(name, params, { pop: true });
  };
}
