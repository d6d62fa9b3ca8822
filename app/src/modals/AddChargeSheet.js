import { calculateDueDate } from '@hanjip/domain/dates';
import { getRentTerms } from '@hanjip/domain/rentSchedule';
import { createChargeSchema } from '@hanjip/domain/schemas/rentSchemas';
import { useTranslation } from 'react-i18next';

import { useClientId } from '../hooks/useClientId';
import { useAddChargeMutation } from '../queries/charges';
import { showSuccess } from '../services/feedback';
import { ChargeFormSheet } from './ChargeFormSheet';

export function AddChargeSheet({ household, tenancy, period, onClose }) {
  const { t } = useTranslation();
  const id = useClientId();
  const mutation = useAddChargeMutation(household.space.id);
  const { monthlyRentMinor, rentDay } = getRentTerms(tenancy, household.space.rentDay);
  const charge = {
    id,
    memberId: tenancy.memberId,
    period,
    amountMinor: monthlyRentMinor,
    dueDate: calculateDueDate(period, rentDay),
  };

  async function addCharge(request) {
    await mutation.mutateAsync(request);
    showSuccess(t('rent.chargeAdded'));
  }

  return (
    <ChargeFormSheet
      title={t('rent.addChargeTitle')}
      submitLabel={t('rent.addCharge')}
      household={household}
      charge={charge}
      schema={createChargeSchema}
      onSubmit={addCharge}
      onClose={onClose}
    />
  );
}
