import { createBillSchema } from '@hanjip/domain/schemas/billSchemas';
import { useTranslation } from 'react-i18next';

import { BillForm } from '../components/bills/BillForm';
import { FormLoader, useCloseScreen } from '../components/form';
import { useClientId } from '../hooks/useClientId';
import { useHousehold } from '../hooks/useHousehold';
import { useCreateBillMutation } from '../queries/bills';
import { showSuccess } from '../services/feedback';

export function AddBillScreen({ route }) {
  const { spaceId } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const id = useClientId();
  const householdQuery = useHousehold(spaceId);
  const createMutation = useCreateBillMutation(spaceId);

  async function saveBill(request) {
    await createMutation.mutateAsync(request);
    showSuccess(t('bills.saved'));
    closeScreen();
  }

  return (
    <FormLoader title={t('bills.add')} query={householdQuery}>
      {(household) => (
        <BillForm
          title={t('bills.add')}
          household={household}
          schema={createBillSchema}
          identity={{ id }}
          onSubmit={saveBill}
        />
      )}
    </FormLoader>
  );
}
