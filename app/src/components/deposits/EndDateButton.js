import { planTermsChange, toTenancyRequest } from '@hanjip/domain/rentTerms';
import { useState } from 'react';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useWording } from '../../hooks/useFormatters';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { DatePickerSheet } from '../../modals/DatePickerSheet';
import { useRentAccountQuery } from '../../queries/rentAccounts';
import { useSaveTenancyMutation } from '../../queries/tenancies';
import { showSuccess } from '../../services/feedback';
import { ChargeChanges, listChargeChanges } from '../tenancies/ChargeChanges';
import { Button } from '../ui';

/** Lists the charges that ending the tenancy on `endDate` changes, and saves that date. */
function EndDateConfirmation({ account, endDate, onClose }) {
  const { t, formatFullDate } = useWording();
  const { space } = useCurrentSpace();
  const today = useSpaceDate(space);
  const mutation = useSaveTenancyMutation(space.id, account.memberId);
  const request = { ...toTenancyRequest(account.tenancy), endDate, currency: space.currency };
  const plan = planTermsChange(account, request, today);

  function handleSaved() {
    showSuccess(t('tenancy.saved'));
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      icon="truck-outline"
      isDestructive={false}
      title={t(endDate < today ? 'moveOut.movedOutOn' : 'moveOut.movingOutOn', {
        date: formatFullDate(endDate),
      })}
      confirmLabel={t('common.save')}
      isBusy={mutation.isPending}
      onConfirm={() => mutation.mutate({ request, plan }, { onSuccess: handleSaved })}
    >
      <ChargeChanges changes={listChargeChanges(plan)} />
    </ConfirmSheet>
  );
}

/** Lets the manager pick the move-out date of `memberId` without opening the whole lease. */
export function EndDateButton({ memberId, label, ...buttonProps }) {
  const { space } = useCurrentSpace();
  const { data: account } = useRentAccountQuery(space.id, memberId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [endDate, setEndDate] = useState(null);

  return (
    <>
      <Button
        label={label}
        icon="calendar-outline"
        isDisabled={!account}
        onPress={() => setIsPickerOpen(true)}
        {...buttonProps}
      />
      <DatePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={label}
        value={account?.tenancy.endDate}
        minDate={account?.tenancy.startDate}
        onSelect={setEndDate}
      />
      {account && endDate && (
        <EndDateConfirmation account={account} endDate={endDate} onClose={() => setEndDate(null)} />
      )}
    </>
  );
}
