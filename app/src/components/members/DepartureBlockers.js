import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { RowGroup } from '../ui';
import { BlockerRow } from './BlockerRow';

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

export function DepartureBlockers({ blockers, currency, onSelect }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <RowGroup variant="outlined">
      {blockers.map((blocker) => (
        <BlockerRow
          key={blocker.code}
          blocker={blocker}
          {...describeBlocker(blocker, formatMoney(Math.abs(blocker.amountMinor), currency), t)}
          onPress={() => onSelect(blocker.code)}
        />
      ))}
    </RowGroup>
  );
}
