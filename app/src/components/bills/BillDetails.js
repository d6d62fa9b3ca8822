import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { getBillShare } from '../../utils/bills';
import { CategoryTile } from '../expenses/CategoryTile';
import { MemberAvatar } from '../space/MemberAvatar';
import { Amount, Badge, Card, DetailRow, ListRow, RowGroup, SectionHeader, Text } from '../ui';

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

function BillTerms({ bill, household: { space, getMemberLabel } }) {
  const { t } = useTranslation();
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

function ParticipantRow({ bill, participant: { memberId, basisPoints }, household }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const member = household.getMember(memberId);
  const shareMinor = getBillShare(bill, memberId);
  return (
    <ListRow
      title={household.getMemberLabel(memberId)}
      titleAccessory={member?.leftAt && <Badge label={t('split.hasLeft')} tone="warning" />}
      subtitle={basisPoints === null ? undefined : formatPercent(basisPoints)}
      leading={<MemberAvatar member={member} />}
      trailing={
        shareMinor !== undefined && (
          <Amount amountMinor={shareMinor} currency={household.space.currency} align="end" />
        )
      }
    />
  );
}

export function BillDetails({ bill, household }) {
  const { t } = useTranslation();
  return (
    <>
      <BillHeading bill={bill} currency={household.space.currency} />
      <BillTerms bill={bill} household={household} />
      <SectionHeader title={t(`expenses.splitHeading.${bill.splitMode}`)} />
      <RowGroup>
        {bill.participants.map((participant) => (
          <ParticipantRow
            key={participant.memberId}
            bill={bill}
            participant={participant}
            household={household}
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
