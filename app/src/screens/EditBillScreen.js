import { updateBillSchema } from '@hanjip/domain/schemas/billSchemas';
import { useTranslation } from 'react-i18next';

import { BillForm } from '../components/bills/BillForm';
import { StoppedBillState } from '../components/bills/StoppedBillState';
import { FormLoader, useCloseScreen } from '../components/form';
import { Banner, FormScreen } from '../components/ui';
import { useEditedVersion } from '../hooks/useEditedVersion';
import { useHousehold } from '../hooks/useHousehold';
import { useBillQuery, useUpdateBillMutation } from '../queries/bills';
import { combineQueries } from '../queries/combineQueries';
import { showSuccess } from '../services/feedback';

function EditBillForm({ household, initialBill }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const {
    resource: bill,
    hasConflict,
    handleSaveError,
  } = useEditedVersion(initialBill, {
    conflictCode: 'bill_version_conflict',
    detailsKey: 'bill',
  });
  const updateMutation = useUpdateBillMutation(bill.spaceId, bill.id);

  async function saveBill(request) {
    await updateMutation.mutateAsync(request, { onError: handleSaveError });
    showSuccess(t('bills.saved'));
    closeScreen();
  }

  return (
    <BillForm
      key={bill.version}
      title={t('bills.edit')}
      household={household}
      bill={bill}
      schema={updateBillSchema}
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

export function EditBillScreen({ route }) {
  const { spaceId, billId } = route.params;
  const { t } = useTranslation();
  const query = combineQueries(useHousehold(spaceId), useBillQuery(spaceId, billId));

  return (
    <FormLoader title={t('bills.edit')} query={query}>
      {([household, bill]) =>
        bill ? (
          <EditBillForm household={household} initialBill={bill} />
        ) : (
          <FormScreen title={t('bills.edit')}>
            <StoppedBillState />
          </FormScreen>
        )
      }
    </FormLoader>
  );
}
