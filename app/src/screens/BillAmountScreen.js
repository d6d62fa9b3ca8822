import { createExpenseSchema } from '@hanjip/domain/schemas/expenseSchemas';
import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BillPeriodBanner } from '../components/bills/BillPeriodBanner';
import { ExpenseForm } from '../components/expenses/ExpenseForm';
import { EmptyState, FormScreen } from '../components/ui';
import { FormLoader, useCloseScreen } from '../components/ui/form';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { AlreadySavedSheet } from '../modals/AlreadySavedSheet';
import { useAmountRequestQuery, useRecordBillExpenseMutation } from '../queries/bills';
import { showSuccess } from '../services/feedback';
import { removeDepartedMembers } from '../utils/bills';

function createExpenseDraft(bill, dueDate, currentSpace) {
  const { participants, ...split } = removeDepartedMembers(bill, currentSpace);
  const { title, category } = bill;
  return { ...split, title, category, expenseDate: dueDate, shares: participants };
}

export function BillAmountScreen({ route }) {
  const { spaceId, billId, period } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { formatMoney, formatPeriod } = useFormatters();
  const currentSpace = useCurrentSpace();
  const query = useAmountRequestQuery(spaceId, billId, period);
  const recordMutation = useRecordBillExpenseMutation(spaceId, billId, period);
  const title = t('bills.enterAmount');

  async function saveExpense(request) {
    await recordMutation.mutateAsync(request);
    showSuccess(t('expenses.added'));
    closeScreen();
  }

  function openExpense({ id: expenseId }) {
    closeScreen({ nextAction: StackActions.replace('ExpenseDetail', { spaceId, expenseId }) });
  }

  function renderForm(currentSpace, amountRequest) {
    if (!amountRequest) {
      return (
        <FormScreen title={title}>
          <EmptyState
            illustration="bills"
            title={t('bills.settledTitle')}
            message={t('bills.settledMessage', { month: formatPeriod(period) })}
            actionLabel={t('common.done')}
            onAction={() => closeScreen()}
          />
        </FormScreen>
      );
    }
    const { bill, dueDate } = amountRequest;
    return (
      <ExpenseForm
        title={title}
        expense={createExpenseDraft(bill, dueDate, currentSpace)}
        schema={createExpenseSchema}
        banner={
          <BillPeriodBanner bill={bill} period={period} currency={currentSpace.space.currency} />
        }
        onSubmit={saveExpense}
      />
    );
  }

  return (
    <FormLoader title={title} query={query}>
      {(amountRequest) => (
        <>
          {renderForm(currentSpace, amountRequest)}
          <AlreadySavedSheet
            mutation={recordMutation}
            listFields={(expense) => [
              [t('expenses.title'), expense.title],
              [t('expenses.amount'), formatMoney(expense.amountMinor, currentSpace.space.currency)],
            ]}
            onAction={openExpense}
          />
        </>
      )}
    </FormLoader>
  );
}
