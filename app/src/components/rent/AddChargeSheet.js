import { calculateDueDate } from '@hanjip/domain/dates';
import { getRentTerms } from '@hanjip/domain/rentSchedule';
import { createChargeSchema } from '@hanjip/domain/schemas/rentSchemas';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { AlreadySavedSheet } from '../../modals/AlreadySavedSheet';
import { useAddChargeMutation } from '../../queries/charges';
import { showSuccess } from '../../services/feedback';
import { ChargeFormSheet } from './ChargeFormSheet';

export function AddChargeSheet({ tenancy, period, onClose }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatFullDate, formatMoney } = useFormatters();
  const mutation = useAddChargeMutation(space.id);
  const { monthlyRentMinor, rentDay } = getRentTerms(tenancy, space.rentDay);
  const charge = {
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
    <>
      <ChargeFormSheet
        title={t('rent.addChargeTitle')}
        submitLabel={t('rent.addCharge')}
        charge={charge}
        schema={createChargeSchema}
        onSubmit={addCharge}
        onClose={onClose}
      />
      <AlreadySavedSheet
        mutation={mutation}
        listFields={({ amountMinor, dueDate }) => [
          [t('rent.amount'), formatMoney(amountMinor, space.currency)],
          [t('rent.dueDate'), formatFullDate(dueDate)],
        ]}
        actionLabel={t('common.done')}
        onAction={onClose}
      />
    </>
  );
}
