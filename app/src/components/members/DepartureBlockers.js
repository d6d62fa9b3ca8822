import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { IconTile, ListRow, RowGroup } from '../ui';

function describeBlocker({ code, amountMinor }, amount, t) {
  if (code === 'unpaid_rent') {
    return {
      title: t('departure.blockers.unpaidRent', { amount }),
      subtitle: t('departure.blockers.unpaidRentHint'),
    };
  }
  if (code === 'deposit_held') {
    return {
      title: t('departure.blockers.depositHeld', { amount }),
      subtitle: t('departure.blockers.depositHeldHint'),
    };
  }
  return {
    title:
      amountMinor < 0
        ? t('departure.blockers.owes', { amount })
        : t('departure.blockers.getsBack', { amount }),
    subtitle: t('departure.blockers.settleHint'),
  };
}

const BLOCKER_APPEARANCES = {
  net_not_zero: { icon: 'scale-balance', tone: 'danger' },
  unpaid_rent: { icon: 'calendar-clock', tone: 'warning' },
  deposit_held: { icon: 'safe-square-outline', tone: 'info' },
};

function getBlockerAppearance({ code, amountMinor }) {
  const appearance = BLOCKER_APPEARANCES[code];
  const isCredit = code === 'net_not_zero' && amountMinor > 0;
  return isCredit ? { ...appearance, tone: 'success' } : appearance;
}

export function DepartureBlockers({ blockers, currency, onSelect }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <RowGroup variant="outlined">
      {blockers.map((blocker) => (
        <ListRow
          key={blocker.code}
          {...describeBlocker(blocker, formatMoney(Math.abs(blocker.amountMinor), currency), t)}
          leading={<IconTile {...getBlockerAppearance(blocker)} />}
          titleLines={0}
          hasChevron
          onPress={() => onSelect(blocker.code)}
        />
      ))}
    </RowGroup>
  );
}
