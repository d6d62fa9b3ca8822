import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { getBillStatus } from '../../utils/bills';
import { CategoryTile } from '../expenses/CategoryTile';
import { Amount, Badge, ListRow, Text } from '../ui';

const STATUS_BADGES = {
  paused: { tone: 'danger', icon: 'pause' },
  amountNeeded: { tone: 'warning', icon: 'pencil-outline' },
  ended: { tone: 'neutral', icon: 'check' },
};

function BillStatus({ bill }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const status = getBillStatus(bill);
  if (status === 'running') {
    return (
      <Text variant="caption" color="textSecondary">
        {t('bills.dueOn', { date: formatDate(bill.nextDueDate) })}
      </Text>
    );
  }
  return (
    <Badge {...STATUS_BADGES[status]} label={t(`bills.status.${status}`)} style={styles.badge} />
  );
}

export function BillRow({ bill, household, onPress }) {
  const { t } = useTranslation();
  const { space, ownMember, getMemberName } = household;
  const payerLabel =
    bill.payerMemberId === ownMember.id
      ? t('bills.youPay')
      : t('bills.memberPays', { name: getMemberName(bill.payerMemberId) });

  return (
    <ListRow
      title={bill.title}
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
          <Text variant="small" color="textSecondary" align="end" numberOfLines={1}>
            {payerLabel}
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
