import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { CategoryTile } from '../expenses/CategoryTile';
import { useExpenseTexts } from '../expenses/useExpenseTexts';
import { Amount, Badge, Card, DetailRow, RowGroup, SectionHeader, Text } from '../ui';
import { BillShares } from './BillShares';
import { getEveryoneLabel } from './billSummaries';

function BillHeading({ bill }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const isVariable = bill.amountMinor === null;
  return (
    <Card padding={spacing.xl} style={styles.heading}>
      <CategoryTile category={bill.category} size={56} />
      <Text variant="heading" align="center">
        {bill.title}
      </Text>
      {!isVariable && (
        <Amount
          variant="display"
          align="center"
          amountMinor={bill.amountMinor}
          currency={space.currency}
          style={styles.amount}
        />
      )}
      <Badge
        icon="repeat"
        label={isVariable ? t('bills.variesEveryMonth') : t('bills.everyMonth')}
        style={styles.badge}
      />
    </Card>
  );
}

function BillTerms({ bill }) {
  const { t } = useTranslation();
  const { space, getMemberLabel } = useCurrentSpace();
  const { formatFullDate, formatMoney, formatPeriod } = useFormatters();
  const { formatDateRange } = useExpenseTexts();
  const { periodStartDate, periodEndDate } = bill.nextSplit ?? {};
  const hasLastAmount = bill.amountMinor === null && bill.lastAmountMinor !== null;

  function describeNextDueDate() {
    if (bill.stoppedAt) return t('bills.status.stopped');
    if (bill.isPaused) return t('bills.status.paused');
    return bill.nextDueDate ? formatFullDate(bill.nextDueDate) : t('bills.status.ended');
  }

  return (
    <RowGroup>
      <DetailRow label={t('bills.nextDue')} value={describeNextDueDate()} />
      {periodStartDate && (
        <DetailRow
          label={t('bills.nextPeriod')}
          value={formatDateRange(periodStartDate, periodEndDate)}
        />
      )}
      {bill.isForEveryone && (
        <DetailRow label={t('bills.sharedBy')} value={getEveryoneLabel(t, space)} />
      )}
      <DetailRow label={t('expenses.payer')} value={getMemberLabel(bill.payerMemberId)} />
      {hasLastAmount && (
        <DetailRow
          label={t('bills.lastAmount')}
          value={formatMoney(bill.lastAmountMinor, space.currency)}
        />
      )}
      {bill.endPeriod && (
        <DetailRow label={t('bills.endPeriod')} value={formatPeriod(bill.endPeriod)} />
      )}
      <DetailRow label={t('expenses.addedBy')} value={getMemberLabel(bill.createdByMemberId)} />
    </RowGroup>
  );
}

export function BillDetails({ bill }) {
  const { t } = useTranslation();
  return (
    <>
      <BillHeading bill={bill} />
      <BillTerms bill={bill} />
      <SectionHeader title={t(`expenses.splitHeading.${bill.splitMode}`)} />
      <BillShares bill={bill} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
  amount: { alignSelf: 'stretch' },
  badge: { alignSelf: 'center' },
});
