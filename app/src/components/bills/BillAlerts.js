import { canChangeBill, canEnterBillAmount } from '@hanjip/domain/bills';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { Banner, Button, Card, EmptyState, IconTile, ListRow } from '../ui';
import { getBillStatus } from './billSummaries';

export function StoppedBillState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="bills"
      title={t('bills.missingTitle')}
      message={t('bills.missingMessage')}
      actionLabel={t('common.back')}
      onAction={navigation.goBack}
    />
  );
}

function AlertCard({ icon, title, message, action }) {
  return (
    <Card tone="warning">
      <ListRow
        title={title}
        subtitle={message}
        leading={<IconTile icon={icon} tone="warning" />}
        style={styles.row}
      />
      {action && <Button size="small" {...action} />}
    </Card>
  );
}

function WaitingPeriodAlert({ bill, waitingPeriod: { period, dueDate, status } }) {
  const { t } = useTranslation();
  const { ownMember, getMemberName } = useCurrentSpace();
  const { formatDate, formatPeriod } = useFormatters();
  const navigation = useNavigation();
  const canEnterAmount = canEnterBillAmount(ownMember, bill);
  const month = formatPeriod(period);
  const openForm = () =>
    navigation.navigate('BillAmount', { spaceId: bill.spaceId, billId: bill.id, period });

  // A stopped bill cannot be edited, so its periods can only be entered or skipped.
  if (status === 'awaiting_fix' && !bill.stoppedAt) {
    return (
      <AlertCard
        icon="clock-outline"
        title={t('bills.fixNeededFor', { month })}
        message={t('bills.billedAfterFix')}
        action={
          canEnterAmount && {
            label: t('bills.enterOrSkip'),
            variant: 'secondary',
            onPress: openForm,
          }
        }
      />
    );
  }
  return (
    <AlertCard
      icon="pencil-outline"
      title={t('bills.amountNeededFor', { month })}
      message={
        canEnterAmount
          ? t('bills.dueOn', { date: formatDate(dueDate) })
          : t('bills.waitingForPayer', { name: getMemberName(bill.payerMemberId) })
      }
      action={canEnterAmount && { label: t('bills.enterAmount'), onPress: openForm }}
    />
  );
}

/** Shows what the bill is waiting for, with a button for a member who can provide it. */
export function BillAlerts({ bill }) {
  const { t } = useTranslation();
  const { ownMember } = useCurrentSpace();
  const navigation = useNavigation();
  const status = getBillStatus(bill);
  const openForm = () =>
    navigation.navigate('EditBill', { spaceId: bill.spaceId, billId: bill.id });

  return (
    <>
      {status === 'stopped' && (
        <Banner
          tone="warning"
          title={t('bills.missingTitle')}
          message={t('bills.stoppedMessage')}
        />
      )}
      {status === 'paused' && (
        <AlertCard
          icon="pause"
          title={t('bills.pausedTitle')}
          message={t('bills.pausedMessage')}
          action={
            canChangeBill(ownMember, bill) && { label: t('bills.updateSplit'), onPress: openForm }
          }
        />
      )}
      {bill.waitingPeriods.map((waitingPeriod) => (
        <WaitingPeriodAlert key={waitingPeriod.period} bill={bill} waitingPeriod={waitingPeriod} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingVertical: 0 },
});
