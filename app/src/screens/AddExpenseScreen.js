import { getPeriod } from '@hanjip/domain/dates';
import { useTranslation } from 'react-i18next';

import { ExpenseForm } from '../components/expenses/ExpenseForm';
import { useCloseScreen } from '../components/ui/form';
import { useFormatters } from '../hooks/useFormatters';
import { reportOutcome } from '../services/outboxFeedback';
import { enqueueOperation } from '../stores/outboxStore';
import { getDeviceDate } from '../utils/deviceDate';

export function AddExpenseScreen({ route }) {
  const { spaceId } = route.params;
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const closeScreen = useCloseScreen();

  function getConfirmation(period) {
    if (period === getPeriod(getDeviceDate())) return t('expenses.added');
    return t('expenses.addedToPeriod', { period: formatPeriod(period) });
  }

  async function saveExpense(request) {
    const target = { resourceType: 'expense', id: request.id, spaceId };
    const entry = await enqueueOperation(target, { type: 'save', request });
    reportOutcome(entry, { storedMessage: getConfirmation(getPeriod(request.expenseDate)) });
    closeScreen();
  }

  return <ExpenseForm title={t('expenses.add')} onSubmit={saveExpense} />;
}
