import { getHeldChangeMinor } from '@hanjip/domain/deposits';
import { describeIssue } from '@hanjip/domain/schemas/commonSchemas';
import {
  createDepositEntrySchema,
  DEPOSIT_ENTRY_TYPES,
  MAX_DEPOSIT_NOTE_LENGTH,
} from '@hanjip/domain/schemas/depositSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, IconButton, SegmentedControl, Text } from '../components/ui';
import {
  FormAmountField,
  FormField,
  FormLoader,
  FormTextField,
  SubmitButton,
  useCloseScreen,
  useFormValue,
  useRequestForm,
} from '../components/ui/form';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { useRouteMemberId } from '../hooks/useRouteMemberId';
import { useSpaceDate } from '../hooks/useSpaceDate';
import { AlreadySavedSheet } from '../modals/AlreadySavedSheet';
import { ConfirmSheet } from '../modals/ConfirmSheet';
import { DiscardGuard } from '../modals/DiscardGuard';
import { FormDateField } from '../modals/FormDateField';
import {
  useDeleteDepositEntryMutation,
  useDepositQuery,
  useSaveDepositEntryMutation,
} from '../queries/deposits';
import { showSuccess } from '../services/feedback';
import { toAmountInput } from '../utils/amountInput';

/**
 * `draft` prefills the form, and has an `id` when a stored entry is edited. `availableMinor` is the
 * amount held without this entry, which is the most that it can deduct or refund.
 */
function useDepositEntryForm({ space, deposit, draft, today }) {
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
      ...describeIssue('deposit_excess', 'Deductions plus refunds exceed the deposit paid', {
        amount: formatMoney(-heldMinor, space.currency),
      }),
    });
  }

  const form = useRequestForm({
    defaultValues: {
      type: draft.type ?? 'paid',
      amountMinor: toAmountInput(draft.amountMinor, space.currency),
      note: draft.note ?? '',
      date: draft.date ?? today,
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

function DeleteEntryButton({ entry, currency, mutation }) {
  const { t } = useTranslation();
  const { formatMoney, formatFullDate } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteEntry() {
    mutation.mutate(undefined, {
      onSuccess: () => showSuccess(t('deposits.form.deleted')),
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        variant="muted"
        label={t('deposits.form.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        icon="trash-can-outline"
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('deposits.form.deleteTitle')}
        message={t('deposits.form.deleteMessage', {
          amount: formatMoney(entry.amountMinor, currency),
          date: formatFullDate(entry.date),
        })}
        confirmLabel={t('common.delete')}
        isBusy={mutation.isPending}
        onConfirm={deleteEntry}
      />
    </>
  );
}

function DepositEntryForm({ title, deposit, draft }) {
  const { t } = useTranslation();
  const { space, getMemberName } = useCurrentSpace();
  const closeScreen = useCloseScreen();
  const { formatFullDate, formatMoney } = useFormatters();
  const today = useSpaceDate(space);
  const { form, mutation, availableMinor } = useDepositEntryForm({ space, deposit, draft, today });
  const deleteMutation = useDeleteDepositEntryMutation({
    spaceId: space.id,
    memberId: deposit.memberId,
    entryId: draft.id,
    onSuccess: () => closeScreen(),
  });
  const type = useFormValue(form, 'type');
  const name = getMemberName(deposit.memberId);
  const typeOptions = DEPOSIT_ENTRY_TYPES.map((value) => ({
    value,
    label: t(`deposits.types.${value}`),
  }));

  return (
    <FormScreen
      title={title}
      subtitle={name}
      actions={
        draft.id && (
          <DeleteEntryButton entry={draft} currency={space.currency} mutation={deleteMutation} />
        )
      }
      footer={<SubmitButton form={form} label={t('deposits.form.save')} />}
    >
      <FormField form={form} name="type">
        {({ value, onChange }) => (
          <SegmentedControl
            label={t('deposits.form.type')}
            options={typeOptions}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      <FormAmountField
        form={form}
        name="amountMinor"
        currency={space.currency}
        label={t('deposits.form.amount')}
        isHero
      />
      {type !== 'paid' && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('deposits.form.available', {
            amount: formatMoney(Math.max(0, availableMinor), space.currency),
          })}
        </Text>
      )}
      <FormDateField form={form} name="date" label={t('deposits.form.date')} maxDate={today} />
      <FormTextField
        form={form}
        name="note"
        label={type === 'deduction' ? t('deposits.form.deductionNote') : t('deposits.form.note')}
        hint={t('deposits.form.noteHint', { name })}
        icon="pencil-outline"
        maxLength={MAX_DEPOSIT_NOTE_LENGTH}
        returnKeyType="done"
      />
      <AlreadySavedSheet
        mutation={mutation}
        listFields={(entry) => [
          [t(`deposits.types.${entry.type}`), formatMoney(entry.amountMinor, space.currency)],
          [t('deposits.form.date'), formatFullDate(entry.date)],
        ]}
        actionLabel={t('common.done')}
        onAction={() => closeScreen()}
      />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}

/** `entry` is a stored entry to edit, or some fields without an id to prefill a new one. */
export function DepositEntryFormScreen({ route }) {
  const { t } = useTranslation();
  const { spaceId, entry = {} } = route.params;
  const memberId = useRouteMemberId();
  const query = useDepositQuery(spaceId, memberId);
  const title = entry.id ? t('deposits.form.editTitle') : t('deposits.form.addTitle');

  return (
    <FormLoader title={title} query={query}>
      {(deposit) => <DepositEntryForm title={title} deposit={deposit} draft={entry} />}
    </FormLoader>
  );
}
