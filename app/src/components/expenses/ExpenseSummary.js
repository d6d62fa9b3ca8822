import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { ShareRow } from '../splits/ShareRow';
import { Amount, Badge, Card, DetailRow, RowGroup, SectionHeader, Text } from '../ui';
import { CategoryTile } from './CategoryTile';

/** The read-only view of a stored or pending expense. */
export function ExpenseSummary({ expense }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const { formatFullDate } = useFormatters();
  const { getMemberLabel } = currentSpace;
  // A pending expense keeps the currency that it was typed in.
  const space = {
    ...currentSpace.space,
    currency: expense.currency ?? currentSpace.space.currency,
  };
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
          <ShareRow key={share.memberId} currentSpace={{ ...currentSpace, space }} {...share} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md },
  badge: { alignSelf: 'center' },
});
