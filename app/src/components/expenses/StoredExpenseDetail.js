import { canChangeExpense } from '@hanjip/domain/ledgerPermissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useHousehold } from '../../hooks/useHousehold';
import { combineQueries } from '../../queries/combineQueries';
import {
  useDeleteExpenseMutation,
  useExpenseQuery,
  useRestoreExpenseMutation,
} from '../../queries/expenses';
import { showSuccess } from '../../services/feedback';
import { DetailSkeleton } from '../skeletons';
import { Banner, Button, QueryState, Screen, Text } from '../ui';
import { ExpenseActions } from './ExpenseActions';
import { ExpenseSummary } from './ExpenseSummary';

function StoredExpenseActions({ expense, space, onRestore }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const deleteMutation = useDeleteExpenseMutation(space.id, {
    onSuccess() {
      showSuccess(t('expenses.deleted'), { actionLabel: t('common.undo'), onAction: onRestore });
      navigation.goBack();
    },
  });
  const amount = formatMoney(expense.amountMinor, space.currency);

  return (
    <ExpenseActions
      onEdit={() =>
        navigation.navigate('EditExpense', { spaceId: space.id, expenseId: expense.id })
      }
      removal={{
        label: t('expenses.delete'),
        title: t('expenses.deleteTitle', { title: expense.title }),
        message: t('expenses.deleteMessage', { amount }),
        confirmLabel: t('common.delete'),
      }}
      isRemoving={deleteMutation.isPending}
      onRemove={() => deleteMutation.mutate(expense)}
    />
  );
}

export function StoredExpenseDetail({ spaceId, expenseId }) {
  const { t } = useTranslation();
  const query = combineQueries(useHousehold(spaceId), useExpenseQuery(spaceId, expenseId));
  const restoreMutation = useRestoreExpenseMutation(spaceId);
  const [household, expense] = query.data ?? [];
  const canChange = Boolean(expense) && canChangeExpense(household.ownMember, expense);
  const isDeleted = Boolean(expense?.deletedAt);
  const restoreExpense = () => restoreMutation.mutate(expenseId);

  return (
    <Screen
      title={t('expenses.detailTitle')}
      isScrollable
      onRefresh={query.refetch}
      actions={
        canChange &&
        !isDeleted && (
          <StoredExpenseActions
            expense={expense}
            space={household.space}
            onRestore={restoreExpense}
          />
        )
      }
      footer={
        canChange &&
        isDeleted && (
          <Button
            label={t('expenses.restore')}
            icon="restore"
            isBusy={restoreMutation.isPending}
            onPress={restoreExpense}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            {isDeleted && (
              <Banner
                tone="warning"
                icon="trash-can-outline"
                title={t('expenses.deletedTitle')}
                message={t('expenses.deletedMessage')}
              />
            )}
            <ExpenseSummary expense={expense} household={household} />
            {!canChange && (
              <Text variant="caption" color="textSecondary" align="center">
                {t('expenses.whoCanChange')}
              </Text>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
