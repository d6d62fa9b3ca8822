import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { ShareRow } from '../split/ShareRow';
import { Amount, Badge, Card, DetailRow, RowGroup, SectionHeader, Text } from '../ui';
import { CategoryTile } from './CategoryTile';

/** The read-only view of a stored or pending expense. */
export function ExpenseSummary({ expense, household }) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { getMemberLabel } = household;
  // A pending expense keeps the currency that it was typed in.
  const space = { ...household.space, currency: expense.currency ?? household.space.currency };
  return (
    <>
      <Card padding={spacing.xl}>
        <View style={styles.heading}>
          <CategoryTile category={expense.category} size={56} />
          <Text variant="heading" align="center">
            {expense.title}
          </Text>
        </View>
        <Amount
          variant="display"
          align="center"
          amountMinor={expense.amountMinor}
          currency={space.currency}
        />
        {expense.recurringBillId && (
          <Badge icon="repeat" label={t('expenses.recurring')} style={styles.badge} />
        )}
      </Card>
      <RowGroup>
        <DetailRow label={t('expenses.payer')} value={getMemberLabel(expense.payerMemberId)} />
        <DetailRow label={t('expenses.date')} value={formatFullDate(expense.expenseDate)} />
        <DetailRow label={t('expenses.category')} value={t(`categories.${expense.category}`)} />
        {expense.createdByMemberId && (
          <DetailRow
            label={t('expenses.addedBy')}
            value={getMemberLabel(expense.createdByMemberId)}
          />
        )}
      </RowGroup>
      <SectionHeader title={t(`expenses.splitHeading.${expense.splitMode}`)} />
      <RowGroup>
        {expense.shares.map((share) => (
          <ShareRow key={share.memberId} household={{ ...household, space }} {...share} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md },
  badge: { alignSelf: 'center' },
});
