import {
  DEPOSIT_ENTRY_TYPES,
  MAX_DEPOSIT_NOTE_LENGTH,
} from '@hanjip/domain/schemas/depositSchemas';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { AlreadySavedSheet } from '../../modals/AlreadySavedSheet';
import { DiscardGuard } from '../../modals/DiscardGuard';
import { FormDateField } from '../../modals/FormDateField';
import { useDeleteDepositEntryMutation } from '../../queries/deposits';
import { FormScreen, SegmentedControl, Text } from '../ui';
import {
  FormAmountField,
  FormField,
  FormTextField,
  SubmitButton,
  useCloseScreen,
} from '../ui/form';
import { DeleteEntryButton } from './DeleteEntryButton';
import { useDepositEntryForm } from './useDepositEntryForm';

export function DepositEntryForm({ title, deposit, draft }) {
  const { t } = useTranslation();
  const { space, getMemberName } = useCurrentSpace();
  const closeScreen = useCloseScreen();
  const { formatFullDate, formatMoney } = useFormatters();
  const { form, mutation, availableMinor } = useDepositEntryForm({ space, deposit, draft });
  const deleteMutation = useDeleteDepositEntryMutation({
    spaceId: space.id,
    memberId: deposit.memberId,
    entryId: draft.id,
    onSuccess: () => closeScreen(),
  });
  const type = useStore(form.store, (state) => state.values.type);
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
