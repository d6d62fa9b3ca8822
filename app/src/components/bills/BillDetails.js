import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { getBillShare } from '../../utils/bills';
import { CategoryTile } from '../expenses/CategoryTile';
import { ShareRow } from '../splits/ShareRow';
import { Amount, Badge, Card, DetailRow, RowGroup, SectionHeader, Text } from '../ui';

function BillHeading({ bill, currency }) {
  const { t } = useTranslation();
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
          currency={currency}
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
  const hasLastAmount = bill.amountMinor === null && bill.lastAmountMinor !== null;

  function describeNextDueDate() {
    if (bill.isPaused) return t('bills.status.paused');
    return bill.nextDueDate ? formatFullDate(bill.nextDueDate) : t('bills.status.ended');
  }

  return (
    <RowGroup>
      <DetailRow label={t('bills.nextDue')} value={describeNextDueDate()} />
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
  const { space, getMember } = useCurrentSpace();
  return (
    <>
      <BillHeading bill={bill} currency={space.currency} />
      <BillTerms bill={bill} />
      <SectionHeader title={t(`expenses.splitHeading.${bill.splitMode}`)} />
      <RowGroup>
        {bill.participants.map(({ memberId, basisPoints }) => (
          <ShareRow
            key={memberId}
            memberId={memberId}
            basisPoints={basisPoints}
            shareMinor={getBillShare(bill, memberId)}
            titleAccessory={
              getMember(memberId)?.leftAt && <Badge label={t('split.hasLeft')} tone="warning" />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
  amount: { alignSelf: 'stretch' },
  badge: { alignSelf: 'center' },
});
