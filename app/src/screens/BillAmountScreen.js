import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removeDepartedMembers } from '../components/bills/billSummaries';
import { ExpenseForm } from '../components/expenses/ExpenseForm';
import { Banner, EmptyState, FormScreen } from '../components/ui';
import { FormLoader, useCloseScreen } from '../components/ui/form';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { AlreadySavedSheet } from '../modals/AlreadySavedSheet';
import { ConfirmSheet } from '../modals/ConfirmSheet';
import {
  useRecordBillExpenseMutation,
  useSkipBillPeriodMutation,
  useWaitingPeriodQuery,
} from '../queries/bills';
import { showSuccess } from '../services/feedback';
import { enqueuePhotoChanges } from '../stores/outboxStore';

/** Names the month whose amount is being entered, and offers to skip it. */
function BillPeriodBanner({ bill, period, onSkipped }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatMoney, formatPeriod } = useFormatters();
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);
  const skipMutation = useSkipBillPeriodMutation(bill.spaceId, bill.id, period);
  const month = formatPeriod(period);
  const lastAmount = bill.lastAmountMinor && formatMoney(bill.lastAmountMinor, space.currency);

  return (
    <>
      <Banner
        tone="success"
        icon="repeat"
        title={t('bills.billForMonth', { month })}
        message={lastAmount && t('bills.lastAmountWas', { amount: lastAmount })}
        actionLabel={t('bills.skip')}
        onAction={() => setIsConfirmingSkip(true)}
      />
      <ConfirmSheet
        icon="skip-next-outline"
        isOpen={isConfirmingSkip}
        onClose={() => setIsConfirmingSkip(false)}
        title={t('bills.skipTitle', { month })}
        message={t('bills.skipMessage', { title: bill.title })}
        confirmLabel={t('bills.confirmSkip')}
        isBusy={skipMutation.isPending || skipMutation.isSuccess}
        onConfirm={() => skipMutation.mutate(undefined, { onSuccess: onSkipped })}
      />
    </>
  );
}

function createExpenseInput({ bill, dueDate, split }, currentSpace) {
  const { title, category, amountMinor } = bill;
  return {
    ...removeDepartedMembers(split, currentSpace),
    title,
    category,
    amountMinor,
    expenseDate: dueDate,
  };
}

export function BillAmountScreen({ route }) {
  const { spaceId, billId, period } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { formatMoney, formatPeriod } = useFormatters();
  const currentSpace = useCurrentSpace();
  const query = useWaitingPeriodQuery(spaceId, billId, period);
  const recordMutation = useRecordBillExpenseMutation(spaceId, billId, period);
  // An attempt whose response is lost ends the wait too. The form then stays open for a correction.
  const [submittedPeriod, setSubmittedPeriod] = useState(null);
  const title = t('bills.enterAmount');
  const month = formatPeriod(period);

  async function saveExpense(request, photoChanges) {
    setSubmittedPeriod(query.data ?? submittedPeriod);
    const expense = await recordMutation.mutateAsync(request);
    await enqueuePhotoChanges({ spaceId, expenseId: expense.id }, photoChanges);
    showSuccess(t('expenses.added'));
    closeScreen();
  }

  function openExpense({ id: expenseId }) {
    closeScreen({ nextAction: StackActions.replace('ExpenseDetail', { spaceId, expenseId }) });
  }

  function renderBanner(bill) {
    if (!query.data && !recordMutation.isPending && !recordMutation.isSuccess) {
      return <Banner tone="warning" message={t('bills.enteredMeanwhile', { month })} />;
    }
    return (
      <BillPeriodBanner bill={bill} period={period} onSkipped={() => setSubmittedPeriod(null)} />
    );
  }

  function renderForm(waitingPeriod) {
    if (!waitingPeriod) {
      return (
        <FormScreen title={title}>
          <EmptyState
            illustration="bills"
            title={t('bills.settledTitle')}
            message={t('bills.settledMessage', { month })}
            actionLabel={t('common.done')}
            onAction={() => closeScreen()}
          />
        </FormScreen>
      );
    }
    return (
      <ExpenseForm
        title={title}
        input={createExpenseInput(waitingPeriod, currentSpace)}
        banner={renderBanner(waitingPeriod.bill)}
        onSubmit={saveExpense}
      />
    );
  }

  return (
    <FormLoader
      title={title}
      query={submittedPeriod && !query.data ? { data: submittedPeriod } : query}
    >
      {(waitingPeriod) => (
        <>
          {renderForm(waitingPeriod)}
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
