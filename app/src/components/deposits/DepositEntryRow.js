import { getHeldChangeMinor } from '@hanjip/domain/deposits';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { Amount, IconTile, ListRow, Text } from '../ui';

const ICON_TILES_BY_TYPE = {
  paid: { icon: 'cash-plus', tone: 'success' },
  deduction: { icon: 'cash-minus', tone: 'orange' },
  refund: { icon: 'cash-refund', tone: 'info' },
};

export function DepositEntryRow({ entry, currency, onPress }) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  return (
    <ListRow
      title={t(`deposits.types.${entry.type}`)}
      subtitle={formatFullDate(entry.date)}
      leading={<IconTile {...ICON_TILES_BY_TYPE[entry.type]} />}
      trailing={
        <Amount
          amountMinor={getHeldChangeMinor(entry)}
          currency={currency}
          color={entry.type === 'paid' ? 'primaryDark' : 'text'}
          isSigned
        />
      }
      onPress={onPress}
    >
      {entry.note !== '' && <Text variant="caption">{entry.note}</Text>}
    </ListRow>
  );
}
