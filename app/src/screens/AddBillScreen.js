import { createBillSchema } from '@hanjip/domain/schemas/billSchemas';
import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BillForm } from '../components/bills/BillForm';
import { AlreadySavedSheet, FormLoader, useCloseScreen } from '../components/form';
import { useFormatters } from '../hooks/useFormatters';
import { useHousehold } from '../hooks/useHousehold';
import { useCreateBillMutation } from '../queries/bills';
import { showSuccess } from '../services/feedback';

export function AddBillScreen({ route }) {
  const { spaceId } = route.params;
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const closeScreen = useCloseScreen();
  const householdQuery = useHousehold(spaceId);
  const createMutation = useCreateBillMutation(spaceId);

  async function saveBill(request) {
    await createMutation.mutateAsync(request);
    showSuccess(t('bills.saved'));
    closeScreen();
  }

  function openBill({ id: billId }) {
    closeScreen({ nextAction: StackActions.replace('BillDetail', { spaceId, billId }) });
  }

  return (
    <FormLoader title={t('bills.add')} query={householdQuery}>
      {(household) => (
        <>
          <BillForm
            title={t('bills.add')}
            household={household}
            schema={createBillSchema}
            onSubmit={saveBill}
          />
          <AlreadySavedSheet
            mutation={createMutation}
            listFields={({ title, amountMinor, dueDay }) => [
              [t('bills.name'), title],
              [
                t('expenses.amount'),
                amountMinor === null
                  ? t('bills.varies')
                  : formatMoney(amountMinor, household.space.currency),
              ],
              [t('bills.dueDay'), formatNumber(dueDay)],
            ]}
            onAction={openBill}
          />
        </>
      )}
    </FormLoader>
  );
}
