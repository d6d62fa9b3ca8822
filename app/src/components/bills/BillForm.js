import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { toAmountInput } from '../../utils/amountInput';
import { getBillPayerLabel, removeDepartedMembers } from '../../utils/bills';
import { createSplitRows, parseSplitRows } from '../../utils/splitRows';
import { CategoryField } from '../expenses/CategoryField';
import { DiscardGuard, FormPickerField, FormTextField, useRequestForm } from '../form';
import { createMemberOption } from '../space/createMemberOption';
import { SplitEditor } from '../split/SplitEditor';
import { SplitSubmitButton } from '../split/SplitSubmitButton';
import { FormScreen } from '../ui';
import { BillAmountFields } from './BillAmountFields';
import { BillScheduleFields } from './BillScheduleFields';

const VARIABLE_SPLIT_MODES = ['equal', 'percent'];

function createDefaultValues(household, bill) {
  const { space, members, ownMember } = household;
  const split = bill && removeDepartedMembers(bill, household);
  return {
    amountType: bill?.amountMinor === null ? 'variable' : 'fixed',
    amountMinor: toAmountInput(bill?.amountMinor, space.currency),
    title: bill?.title ?? '',
    category: bill?.category ?? 'utilities',
    dueDay: bill?.dueDay ?? 1,
    endPeriod: bill?.endPeriod ?? null,
    payerMemberId: split?.payerMemberId ?? ownMember.id,
    splitMode: split?.splitMode ?? 'equal',
    participants: createSplitRows({ members, currency: space.currency, split }),
  };
}

function listPayerOptions(t, household, isVariable) {
  return household.activeMembers
    .filter((member) => !isVariable || member.role !== 'guest')
    .map((member) => ({
      ...createMemberOption(household, member),
      selectedLabel: getBillPayerLabel(t, household, member.id),
    }));
}

/** The form for a new bill, or for `bill` when given. `banner` goes above the fields. */
export function BillForm({ title, household, bill, schema, banner, onSubmit }) {
  const { t } = useTranslation();
  const { space } = household;
  const { currency } = space;

  function buildRequest({ amountType, participants: rows, ...values }, { parseAmount }) {
    // A null amount means a variable bill, so an empty fixed amount is left out and fails the schema.
    const parseFixedAmount = () => parseAmount('amountMinor', currency) ?? undefined;
    return {
      ...values,
      version: bill?.version,
      amountMinor: amountType === 'variable' ? null : parseFixedAmount(),
      participants: parseSplitRows({ rows, splitMode: values.splitMode, currency }),
    };
  }

  const defaultValues = createDefaultValues(household, bill);
  const form = useRequestForm({ defaultValues, schema, currency, buildRequest, onSubmit });
  const isVariable = useStore(form.store, ({ values }) => values.amountType === 'variable');

  return (
    <FormScreen
      title={title}
      footer={<SplitSubmitButton form={form} currency={currency} label={t('bills.save')} />}
    >
      {banner}
      <BillAmountFields form={form} household={household} isVariable={isVariable} />
      <FormTextField
        form={form}
        name="title"
        label={t('bills.name')}
        placeholder={t('bills.namePlaceholder')}
        icon="pencil-outline"
        isLabelHidden
        returnKeyType="done"
      />
      <CategoryField form={form} />
      <BillScheduleFields form={form} space={space} bill={bill} />
      <FormPickerField
        form={form}
        name="payerMemberId"
        label={t('expenses.payer')}
        isLabelHidden
        options={listPayerOptions(t, household, isVariable)}
      />
      <SplitEditor
        form={form}
        household={household}
        splitModes={isVariable ? VARIABLE_SPLIT_MODES : undefined}
      />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
