import { createBillSchema } from '@hanjip/domain/schemas/billSchemas';
import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BillForm } from '../components/bills/BillForm';
import { useCloseScreen } from '../components/ui/form';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { AlreadySavedSheet } from '../modals/AlreadySavedSheet';
import { useCreateBillMutation } from '../queries/bills';
import { showSuccess } from '../services/feedback';

export function AddBillScreen({ route }) {
  const { spaceId } = route.params;
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const closeScreen = useCloseScreen();
  const { space } = useCurrentSpace();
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
    <>
      <BillForm title={t('bills.add')} schema={createBillSchema} onSubmit={saveBill} />
      <AlreadySavedSheet
        mutation={createMutation}
        listFields={({ title, amountMinor, dueDay }) => [
          [t('bills.name'), title],
          [
            t('expenses.amount'),
            amountMinor === null ? t('bills.varies') : formatMoney(amountMinor, space.currency),
          ],
          [t('bills.dueDay'), formatNumber(dueDay)],
        ]}
        onAction={openBill}
      />
    </>
  );
}
