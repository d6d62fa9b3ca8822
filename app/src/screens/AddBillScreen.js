import { createBillSchema } from '@hanjip/domain/schemas/billSchemas';
import { useTranslation } from 'react-i18next';

import { BillForm } from '../components/bills/BillForm';
import { FormLoader } from '../components/form';
import { useClientId } from '../hooks/useClientId';
import { useHousehold } from '../hooks/useHousehold';
import { useCreateBillMutation } from '../queries/bills';
import { showSuccess } from '../services/feedback';

export function AddBillScreen({ navigation, route }) {
  const { spaceId } = route.params;
  const { t } = useTranslation();
  const id = useClientId();
  const householdQuery = useHousehold(spaceId);
  const createMutation = useCreateBillMutation(spaceId);

  async function saveBill(request) {
    await createMutation.mutateAsync(request);
    showSuccess(t('bills.saved'));
    navigation.goBack();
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
