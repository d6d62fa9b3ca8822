import { QueuedExpenseDetail } from '../components/expenses/QueuedExpenseDetail';
import { StoredExpenseDetail } from '../components/expenses/StoredExpenseDetail';
import { useQueuedExpenses } from '../hooks/useQueuedExpenses';

export function ExpenseDetailScreen({ route }) {
  const { spaceId, expenseId } = route.params;
  const entry = useQueuedExpenses(spaceId).find(({ request }) => request.id === expenseId);
  if (entry) return <QueuedExpenseDetail entry={entry} />;
  return <StoredExpenseDetail spaceId={spaceId} expenseId={expenseId} />;
}
