import { updateBillSchema } from '@hanjip/domain/schemas/billSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BillForm } from '../components/bills/BillForm';
import { StoppedBillState } from '../components/bills/StoppedBillState';
import { FormLoader } from '../components/form';
import { Banner, FormScreen } from '../components/ui';
import { useHousehold } from '../hooks/useHousehold';
import { useBillQuery, useUpdateBillMutation } from '../queries/bills';
import { combineQueries } from '../queries/combineQueries';
import { showSuccess } from '../services/feedback';

function EditBillForm({ household, initialBill, onSaved }) {
  const { t } = useTranslation();
  // Only a conflict replaces the version being edited, so that a refetch cannot hide one.
  const [bill, setBill] = useState(initialBill);
  const [hasConflict, setHasConflict] = useState(false);
  const updateMutation = useUpdateBillMutation(bill.spaceId, bill.id);

  function handleError({ code, details }) {
    if (code !== 'bill_version_conflict') return;
    setBill(details.bill);
    setHasConflict(true);
  }

  async function saveBill(request) {
    await updateMutation.mutateAsync(request, { onError: handleError });
    showSuccess(t('bills.saved'));
    onSaved();
  }

  return (
    <BillForm
      key={bill.version}
      title={t('bills.edit')}
      household={household}
      bill={bill}
      schema={updateBillSchema}
      identity={{ version: bill.version }}
      banner={
        <>
          {hasConflict && <Banner tone="warning" message={t('errors.bill_version_conflict')} />}
          {bill.isPaused && <Banner tone="warning" message={t('bills.membersRemoved')} />}
        </>
      }
      onSubmit={saveBill}
    />
  );
}

export function EditBillScreen({ navigation, route }) {
  const { spaceId, billId } = route.params;
  const { t } = useTranslation();
  const query = combineQueries(useHousehold(spaceId), useBillQuery(spaceId, billId));

  return (
    <FormLoader title={t('bills.edit')} query={query}>
      {([household, bill]) =>
        bill ? (
          <EditBillForm household={household} initialBill={bill} onSaved={navigation.goBack} />
        ) : (
          <FormScreen title={t('bills.edit')}>
            <StoppedBillState />
          </FormScreen>
        )
      }
    </FormLoader>
  );
}
