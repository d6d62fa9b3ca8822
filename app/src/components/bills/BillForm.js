import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { DiscardGuard } from '../../modals/DiscardGuard';
import { FormPickerField } from '../../modals/FormPickerField';
import { toAmountInput } from '../../utils/amountInput';
import { getBillPayerLabel, removeDepartedMembers } from '../../utils/bills';
import { CategoryField } from '../expenses/CategoryField';
import { createMemberOption } from '../members/createMemberOption';
import { SplitEditor } from '../splits/SplitEditor';
import { createSplitRows, parseSplitRows } from '../splits/splitRows';
import { SplitSubmitButton } from '../splits/SplitSubmitButton';
import { FormScreen } from '../ui';
import { FormTextField, useRequestForm } from '../ui/form';
import { BillAmountFields } from './BillAmountFields';
import { BillScheduleFields } from './BillScheduleFields';

const VARIABLE_SPLIT_MODES = ['equal', 'percent'];

function createDefaultValues(currentSpace, bill) {
  const { space, members, ownMember } = currentSpace;
  const split = bill && removeDepartedMembers(bill, currentSpace);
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

function listPayerOptions(t, currentSpace, isVariable) {
  return currentSpace.activeMembers
    .filter((member) => !isVariable || member.role !== 'guest')
    .map((member) => ({
      ...createMemberOption(currentSpace, member),
      selectedLabel: getBillPayerLabel(t, currentSpace, member.id),
    }));
}

/** The form for a new bill, or for `bill` when given. `banner` goes above the fields. */
export function BillForm({ title, bill, schema, banner, onSubmit }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const { space } = currentSpace;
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

  const defaultValues = createDefaultValues(currentSpace, bill);
  const form = useRequestForm({ defaultValues, schema, currency, buildRequest, onSubmit });
  const isVariable = useStore(form.store, ({ values }) => values.amountType === 'variable');

  return (
    <FormScreen
      title={title}
      footer={<SplitSubmitButton form={form} currency={currency} label={t('bills.save')} />}
    >
      {banner}
      <BillAmountFields form={form} isVariable={isVariable} />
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
        options={listPayerOptions(t, currentSpace, isVariable)}
      />
      <SplitEditor form={form} splitModes={isVariable ? VARIABLE_SPLIT_MODES : undefined} />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
