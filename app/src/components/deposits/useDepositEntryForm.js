import { getHeldChangeMinor } from '@hanjip/domain/deposits';
import { createDepositEntrySchema } from '@hanjip/domain/schemas/depositSchemas';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useSaveDepositEntryMutation } from '../../queries/deposits';
import { showSuccess } from '../../services/feedback';
import { toAmountInput } from '../../utils/amountInput';
import { getDeviceDate } from '../../utils/deviceDate';
import { useCloseScreen, useRequestForm } from '../ui/form';

/**
 * `draft` prefills the form, and has an `id` when a stored entry is edited. `availableMinor` is the
 * amount held without this entry, which is the most that it can deduct or refund.
 */
export function useDepositEntryForm({ space, deposit, draft }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { formatMoney } = useFormatters();
  const mutation = useSaveDepositEntryMutation({
    spaceId: space.id,
    memberId: deposit.memberId,
    entryId: draft.id,
  });
  // A new entry can be stored too, if its response was lost.
  const entryId = draft.id ?? mutation.variables?.id;
  const storedEntry = deposit.entries.find(({ id }) => id === entryId);
  const availableMinor = deposit.heldMinor - (storedEntry ? getHeldChangeMinor(storedEntry) : 0);

  function validateAvailableAmount(entry, context) {
    const heldMinor = availableMinor + getHeldChangeMinor(entry);
    if (heldMinor >= 0) return;
    context.addIssue({
      code: 'custom',
      path: ['amountMinor'],
      message: 'Deductions plus refunds exceed the deposit paid.',
      params: { code: 'deposit_excess', amount: formatMoney(-heldMinor, space.currency) },
    });
  }

  const form = useRequestForm({
    defaultValues: {
      type: draft.type ?? 'paid',
      amountMinor: toAmountInput(draft.amountMinor, space.currency),
      note: draft.note ?? '',
      date: draft.date ?? getDeviceDate(),
    },
    schema: createDepositEntrySchema.superRefine(validateAvailableAmount),
    currency: space.currency,
    buildRequest: (values, { parseAmount }) => ({
      ...values,
      amountMinor: parseAmount('amountMinor', space.currency),
    }),
    async onSubmit(entry) {
      await mutation.mutateAsync(entry);
      showSuccess(t('deposits.form.saved'));
      closeScreen();
    },
  });

  return { form, mutation, availableMinor };
}
