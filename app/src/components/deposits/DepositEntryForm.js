import {
  DEPOSIT_ENTRY_TYPES,
  MAX_DEPOSIT_NOTE_LENGTH,
} from '@hanjip/domain/schemas/depositSchemas';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { useDepositEntryForm } from '../../hooks/useDepositEntryForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useDeleteDepositEntryMutation } from '../../queries/deposits';
import {
  AlreadySavedSheet,
  DiscardGuard,
  FormAmountField,
  FormDateField,
  FormField,
  FormTextField,
  SubmitButton,
  useCloseScreen,
} from '../form';
import { FormScreen, SegmentedControl, Text } from '../ui';
import { DeleteEntryButton } from './DeleteEntryButton';

export function DepositEntryForm({ title, household, deposit, draft }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { formatFullDate, formatMoney } = useFormatters();
  const { space } = household;
  const { form, mutation, availableMinor } = useDepositEntryForm({ space, deposit, draft });
  const deleteMutation = useDeleteDepositEntryMutation({
    spaceId: space.id,
    memberId: deposit.memberId,
    entryId: draft.id,
    onSuccess: () => closeScreen(),
  });
  const type = useStore(form.store, (state) => state.values.type);
  const name = household.getMemberName(deposit.memberId);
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
      <FormDateField form={form} name="date" label={t('deposits.form.date')} />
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
