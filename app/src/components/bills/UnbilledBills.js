import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useExpenseTexts } from '../expenses/useExpenseTexts';
import { IconTile, ListRow, RowGroup } from '../ui';

/** The `unbilledBills` of a departure or a move-out statement. A statement that version 1.0.0 cached has none. */
export function UnbilledBills({ unbilledBills = [], variant, onOpenBill }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatDate } = useFormatters();
  const { formatPeriodList } = useExpenseTexts();
  const navigation = useNavigation();
  if (unbilledBills.length === 0) return null;

  function describeUnbilled({ dayCount, waitingPeriods, nextDueDate }) {
    const parts = [
      dayCount && t('bills.unbilled.dayCount', { count: dayCount }),
      waitingPeriods.length > 0 &&
        t('bills.unbilled.months', { months: formatPeriodList(waitingPeriods) }),
      nextDueDate && t('bills.dueOn', { date: formatDate(nextDueDate) }),
    ];
    return parts.filter(Boolean).join(' · ');
  }

  function openBill({ billId }) {
    onOpenBill?.();
    navigation.navigate('BillDetail', { spaceId: space.id, billId });
  }

  return (
    <RowGroup variant={variant}>
      <ListRow
        title={t('bills.unbilled.title')}
        subtitle={t('bills.unbilled.hint')}
        leading={<IconTile icon="repeat" tone="warning" />}
      />
      {unbilledBills.map((bill) => (
        <ListRow
          key={bill.billId}
          title={bill.title}
          titleLines={2}
          subtitle={describeUnbilled(bill)}
          hasChevron
          onPress={() => openBill(bill)}
        />
      ))}
    </RowGroup>
  );
}
