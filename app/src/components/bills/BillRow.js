import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { CategoryTile } from '../expenses/CategoryTile';
import { Amount, Badge, ListRow, Text } from '../ui';
import { getBillPayerLabel, getBillStatus } from './billSummaries';

const STATUS_BADGES = {
  stopped: { tone: 'warning', icon: 'stop' },
  paused: { tone: 'warning', icon: 'pause' },
  amountNeeded: { tone: 'warning' },
};

function BillStatus({ bill }) {
  const { t } = useTranslation();
  const { formatDate, formatPeriod } = useFormatters();
  const status = getBillStatus(bill);
  if (status in STATUS_BADGES) {
    const label = t(`bills.status.${status}`);
    return <Badge {...STATUS_BADGES[status]} label={label} style={styles.badge} />;
  }
  return (
    <Text variant="caption" color="textSecondary">
      {status === 'running'
        ? t('bills.dueOn', { date: formatDate(bill.nextDueDate) })
        : t('bills.endedIn', { month: formatPeriod(bill.endPeriod) })}
    </Text>
  );
}

export function BillRow({ bill, onPress }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const { space } = currentSpace;

  return (
    <ListRow
      title={bill.title}
      titleLines={2}
      subtitle={<BillStatus bill={bill} />}
      leading={<CategoryTile category={bill.category} />}
      trailing={
        <>
          {bill.amountMinor === null ? (
            <Text variant="bodyStrong" color="textSecondary" align="end">
              {t('bills.varies')}
            </Text>
          ) : (
            <Amount amountMinor={bill.amountMinor} currency={space.currency} align="end" />
          )}
          <Text variant="small" color="textSecondary" align="end">
            {getBillPayerLabel(t, currentSpace, bill.payerMemberId)}
          </Text>
        </>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});
