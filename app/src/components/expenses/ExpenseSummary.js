import { getExchangeRate } from '@hanjip/domain/exchangeRates';
import { getSignedAmount, listPayers, toExpenseInput } from '@hanjip/domain/expenses';
import { calculateRestMinor } from '@hanjip/domain/splitModes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { ExpensePhotoStrip } from '../photos/ExpensePhotoStrip';
import { Amount, Badge, Card, DetailRow, ListRow, RowGroup, SectionHeader, Text } from '../ui';
import { CategoryTile } from './CategoryTile';
import { ShareRow } from './ShareRow';
import { useExpenseTexts } from './useExpenseTexts';

function ExpenseHeading({ expense, currency }) {
  const { t } = useTranslation();
  return (
    <Card padding={spacing.xl}>
      <View style={styles.heading}>
        <CategoryTile category={expense.category} isRefund={expense.isRefund} size={56} />
        <Text variant="heading" align="center">
          {expense.title}
        </Text>
      </View>
      <Amount
        variant="display"
        align="center"
        amountMinor={getSignedAmount(expense)}
        currency={currency}
      />
      {expense.isRefund && (
        <Badge tone="success" label={t('expenses.detail.refund')} style={styles.badge} />
      )}
      {expense.recurringBillId && (
        <Badge icon="repeat" label={t('expenses.recurring')} style={styles.badge} />
      )}
    </Card>
  );
}

function ExpenseFields({ expense, currency, payerLabel }) {
  const { t } = useTranslation();
  const { getMemberLabel } = useCurrentSpace();
  const { formatFullDate, formatMoney } = useFormatters();
  const { formatDateRange, formatRate } = useExpenseTexts();
  const { original, periodStartDate, periodEndDate, createdByMemberId } = expense;
  const fields = [
    [payerLabel, listPayers(expense).length === 1 && getMemberLabel(expense.payerMemberId)],
    [
      t('expenses.detail.originalAmount'),
      original && formatMoney(original.amountMinor, original.currency),
    ],
    [
      t('expenses.detail.rate'),
      original && formatRate({ ...original, rate: getExchangeRate(expense, currency) }, currency),
    ],
    [t('expenses.date'), formatFullDate(expense.expenseDate)],
    [
      t('expenses.detail.period'),
      periodStartDate && formatDateRange(periodStartDate, periodEndDate),
    ],
    [t('expenses.category'), t(`categories.${expense.category}`)],
    [t('expenses.addedBy'), createdByMemberId && getMemberLabel(createdByMemberId)],
  ];

  return (
    <RowGroup>
      {fields
        .map(([label, value]) => value && <DetailRow key={label} label={label} value={value} />)
        .filter(Boolean)}
    </RowGroup>
  );
}

function ExpenseShares({ expense, currency }) {
  const { t } = useTranslation();
  const { describeShare } = useExpenseTexts();
  const split = toExpenseInput(expense);
  return (
    <>
      <SectionHeader title={t(`expenses.splitHeading.${expense.splitMode}`)} />
      <RowGroup>
        {expense.shares.map(({ memberId, shareMinor, originalShareMinor }) => (
          <ShareRow
            key={memberId}
            memberId={memberId}
            subtitle={describeShare(split, memberId)}
            amountMinor={getSignedAmount(expense, shareMinor)}
            currency={currency}
            original={
              Number.isInteger(originalShareMinor) && {
                currency: expense.original.currency,
                amountMinor: getSignedAmount(expense, originalShareMinor),
              }
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

function ExpenseItems({ expense, currency }) {
  const { t } = useTranslation();
  const { getMemberLabel } = useCurrentSpace();
  const { formatList } = useExpenseTexts();
  const { items, participants } = toExpenseInput(expense);
  const typedTotal = expense.original ?? { amountMinor: expense.amountMinor, currency };
  const rest = {
    title: t('expenses.detail.restTitle'),
    amountMinor: calculateRestMinor({ ...typedTotal, items }),
    memberIds: participants.map(({ memberId }) => memberId),
  };

  return (
    <>
      <SectionHeader title={t('expenses.detail.items')} />
      <RowGroup>
        {(rest.amountMinor > 0 ? [...items, rest] : items).map((item, index) => (
          <ListRow
            key={index}
            title={item.title}
            subtitle={formatList(item.memberIds.map(getMemberLabel))}
            trailing={
              <Amount amountMinor={item.amountMinor} currency={typedTotal.currency} align="end" />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

/** The read-only view of a stored or pending expense. */
export function ExpenseSummary({ expense }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  // A pending expense keeps the currency that it was typed in.
  const currency = expense.currency ?? space.currency;
  const payers = listPayers(expense);
  const payerLabel = expense.isRefund ? t('expenses.detail.receiver') : t('expenses.payer');

  return (
    <>
      <ExpenseHeading expense={expense} currency={currency} />
      {expense.note && (
        <Card style={styles.note}>
          <Text variant="caption" color="textSecondary">
            {t('expenses.detail.note')}
          </Text>
          <Text selectable align="natural">
            {expense.note}
          </Text>
        </Card>
      )}
      <ExpensePhotoStrip expense={expense} />
      <ExpenseFields expense={expense} currency={currency} payerLabel={payerLabel} />
      {payers.length > 1 && (
        <>
          <SectionHeader title={payerLabel} />
          <RowGroup>
            {payers.map(({ memberId, paidMinor }) => (
              <ShareRow
                key={memberId}
                memberId={memberId}
                amountMinor={paidMinor}
                currency={currency}
              />
            ))}
          </RowGroup>
        </>
      )}
      <ExpenseShares expense={expense} currency={currency} />
      {expense.items && <ExpenseItems expense={expense} currency={currency} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md },
  badge: { alignSelf: 'center' },
  note: { gap: 2 },
});
