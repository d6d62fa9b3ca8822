import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useHousehold } from '../../hooks/useHousehold';
import { showError, showSuccess } from '../../services/feedback';
import { discardQueuedExpense } from '../../stores/expenseQueueStore';
import { toQueuedExpense } from '../../utils/queuedExpenses';
import { DetailSkeleton } from '../skeletons';
import { QueryState, Screen } from '../ui';
import { ExpenseActions } from './ExpenseActions';
import { ExpenseSummary } from './ExpenseSummary';
import { QueueStatusBanner } from './QueueStatusBanner';

export function QueuedExpenseDetail({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { spaceId, request } = entry;
  const householdQuery = useHousehold(spaceId);

  function discardExpense() {
    navigation.goBack();
    discardQueuedExpense(request.id).then(() => showSuccess(t('expenses.discarded')), showError);
  }

  return (
    <Screen
      title={t('expenses.detailTitle')}
      isScrollable
      actions={
        !entry.isSent && (
          <ExpenseActions
            onEdit={() =>
              navigation.navigate('EditQueuedExpense', { spaceId, expenseId: request.id })
            }
            removal={{
              label: t('expenses.discard'),
              title: t('expenses.discardTitle', { title: request.title }),
              message: t('expenses.discardMessage'),
              confirmLabel: t('common.discard'),
            }}
            onRemove={discardExpense}
          />
        )
      }
    >
      <QueueStatusBanner entry={entry} />
      <QueryState query={householdQuery} skeleton={<DetailSkeleton />}>
        {(household) => <ExpenseSummary expense={toQueuedExpense(entry)} household={household} />}
      </QueryState>
    </Screen>
  );
}
