import { IconTile, ListRow } from '../ui';

const BLOCKER_APPEARANCES = {
  net_not_zero: { icon: 'scale-balance', tone: 'danger' },
  unpaid_rent: { icon: 'calendar-clock', tone: 'warning' },
  deposit_held: { icon: 'safe-square-outline', tone: 'info' },
  manages_members: { icon: 'account-switch-outline', tone: 'purple' },
};

function getBlockerAppearance({ code, amountMinor }) {
  const appearance = BLOCKER_APPEARANCES[code];
  const isCredit = code === 'net_not_zero' && amountMinor > 0;
  return isCredit ? { ...appearance, tone: 'success' } : appearance;
}

/** One condition that blocks leaving a space or deleting the account. */
export function BlockerRow({ blocker, title, subtitle, onPress }) {
  return (
    <ListRow
      title={title}
      titleLines={0}
      subtitle={subtitle}
      leading={<IconTile {...getBlockerAppearance(blocker)} />}
      hasChevron
      onPress={onPress}
    />
  );
}
