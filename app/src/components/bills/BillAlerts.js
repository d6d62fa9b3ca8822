import { canChangeBill, canEnterBillAmount } from '@hanjip/domain/bills';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { Button, Card, IconTile, ListRow } from '../ui';

function AlertCard({ tone, icon, title, message, actionLabel, onAction }) {
  return (
    <Card tone={tone}>
      <ListRow
        title={title}
        subtitle={message}
        leading={<IconTile icon={icon} tone={tone} />}
        style={styles.row}
      />
      {onAction && <Button size="small" label={actionLabel} onPress={onAction} />}
    </Card>
  );
}

/** Shows what the bill is waiting for, with a button for a member who can provide it. */
export function BillAlerts({ bill }) {
  const { t } = useTranslation();
  const { ownMember, getMemberName } = useCurrentSpace();
  const { formatDate, formatPeriod } = useFormatters();
  const navigation = useNavigation();
  const routeParams = { spaceId: bill.spaceId, billId: bill.id };
  const canEnterAmount = canEnterBillAmount(ownMember, bill);

  return (
    <>
      {bill.isPaused && (
        <AlertCard
          tone="warning"
          icon="pause"
          title={t('bills.pausedTitle')}
          message={t('bills.pausedMessage')}
          actionLabel={t('bills.updateSplit')}
          onAction={
            canChangeBill(ownMember, bill) && (() => navigation.navigate('EditBill', routeParams))
          }
        />
      )}
      {bill.amountRequests.map(({ period, dueDate }) => (
        <AlertCard
          key={period}
          tone="warning"
          icon="pencil-outline"
          title={t('bills.amountNeededFor', { month: formatPeriod(period) })}
          message={
            canEnterAmount
              ? t('bills.dueOn', { date: formatDate(dueDate) })
              : t('bills.waitingForPayer', { name: getMemberName(bill.payerMemberId) })
          }
          actionLabel={t('bills.enterAmount')}
          onAction={
            canEnterAmount && (() => navigation.navigate('BillAmount', { ...routeParams, period }))
          }
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingVertical: 0 },
});
