import { updateBillSchema } from '@hanjip/domain/schemas/billSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StoppedBillState } from '../components/bills/BillAlerts';
import { BillForm } from '../components/bills/BillForm';
import { Banner, FormScreen } from '../components/ui';
import { FormLoader, useCloseScreen } from '../components/ui/form';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useBillQuery, useUpdateBillMutation } from '../queries/bills';
import { showSuccess } from '../services/feedback';

function EditBillForm({ initialBill }) {
  const { t } = useTranslation();
  const { getMember } = useCurrentSpace();
  const closeScreen = useCloseScreen();
  // A refetch must not replace the version, or saving would overwrite another member's edit.
  const [{ bill, hasConflict }, setEditedVersion] = useState({
    bill: initialBill,
    hasConflict: false,
  });
  const updateMutation = useUpdateBillMutation(bill.spaceId, bill.id);
  const memberIds = [bill.payerMemberId, ...bill.participants.map(({ memberId }) => memberId)];
  const hasDepartedMember = memberIds.some((memberId) => getMember(memberId)?.leftAt);

  function handleSaveError({ code, details }) {
    if (code === 'bill_version_conflict')
      setEditedVersion({ bill: details.bill, hasConflict: true });
  }

  async function saveBill(request) {
    await updateMutation.mutateAsync(request, { onError: handleSaveError });
    showSuccess(t('bills.saved'));
    closeScreen();
  }

  return (
    <BillForm
      key={bill.version}
      title={t('bills.edit')}
      bill={bill}
      schema={updateBillSchema}
      banner={
        <>
          {hasConflict && <Banner tone="warning" message={t('errors.bill_version_conflict')} />}
          {hasDepartedMember && <Banner tone="warning" message={t('bills.membersRemoved')} />}
        </>
      }
      onSubmit={saveBill}
    />
  );
}

export function EditBillScreen({ route }) {
  const { spaceId, billId } = route.params;
  const { t } = useTranslation();
  const query = useBillQuery(spaceId, billId);

  return (
    <FormLoader title={t('bills.edit')} query={query}>
      {(bill) =>
        bill && !bill.stoppedAt ? (
          <EditBillForm initialBill={bill} />
        ) : (
          <FormScreen title={t('bills.edit')}>
            <StoppedBillState />
          </FormScreen>
        )
      }
    </FormLoader>
  );
}
