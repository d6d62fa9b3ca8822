import { getSignedAmount } from '@hanjip/domain/expenses';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { Amount, Banner, DetailRow, ListRow, Text } from '../ui';

/** Names the departed guests who become members again because their net will not be 0. */
export function ReturningMembers({ memberIds }) {
  const { t } = useTranslation();
  const { getMemberName } = useCurrentSpace();
  if (memberIds.length === 0) return null;
  const names = memberIds.map(getMemberName).join(', ');
  return <Banner icon="account-plus-outline" message={t('import.removal.returning', { names })} />;
}

function EditedEntries({ removal: { editedCount, editedEntries } }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatFullDate } = useFormatters();
  const unlistedCount = editedCount - editedEntries.length;

  return (
    <View>
      <Banner tone="warning" icon="pencil-outline" message={t('import.removal.edited')} />
      {editedEntries.map((entry) => (
        <ListRow
          key={entry.id}
          title={entry.title}
          subtitle={formatFullDate(entry.date)}
          trailing={<Amount amountMinor={getSignedAmount(entry)} currency={space.currency} />}
        />
      ))}
      {unlistedCount > 0 && (
        <Text color="textSecondary">{t('import.removal.more', { unlistedCount })}</Text>
      )}
    </View>
  );
}

/** What an undo or a replacement removes, with the entries that were edited since the import. */
export function RemovalDetails({ removal }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <>
      <View>
        <DetailRow
          label={t('import.removal.expenses')}
          value={formatNumber(removal.expenseCount)}
        />
        <DetailRow
          label={t('import.removal.settlements')}
          value={formatNumber(removal.settlementCount)}
        />
      </View>
      {removal.editedCount > 0 && <EditedEntries removal={removal} />}
    </>
  );
}
