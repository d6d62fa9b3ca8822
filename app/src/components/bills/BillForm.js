import { canSplitVariableAmount, listBillSplitModes } from '@hanjip/domain/billSplits';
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
import { createSplitDraft } from '../splits/splitDraft';
import { evaluateSplit } from '../splits/evaluateSplit';
import { SplitSubmitButton } from '../splits/SplitSubmitButton';
import { FormScreen, SegmentedControl, Text } from '../ui';
import { FormAmountField, FormTextField, useRequestForm } from '../ui/form';
import { BillScheduleFields } from './BillScheduleFields';

/** The choice between a fixed and a variable bill, and the amount of a fixed one. */
function BillAmountFields({ form, isVariable }) {
  const { t } = useTranslation();
  const { getMember, ownMember, space } = useCurrentSpace();

  /** A variable bill has no amount to split by, and needs a payer who can enter one. */
  function removeFixedOnlyValues() {
    const { split, payerMemberId } = form.state.values;
    form.setFieldValue('amountMinor', '');
    if (!canSplitVariableAmount(split.splitMode)) {
      form.setFieldValue('split', { ...split, splitMode: 'equal' });
    }
    if (getMember(payerMemberId).role === 'guest') {
      form.setFieldValue('payerMemberId', ownMember.id);
    }
  }

  function changeAmountType(amountType) {
    form.setFieldValue('amountType', amountType);
    if (amountType === 'variable') removeFixedOnlyValues();
  }

  return (
    <>
      <SegmentedControl
        label={t('bills.amountType')}
        options={[
          { value: 'fixed', label: t('bills.fixed') },
          { value: 'variable', label: t('bills.varies') },
        ]}
        value={isVariable ? 'variable' : 'fixed'}
        onChange={changeAmountType}
      />
      {isVariable ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t('bills.variableHint')}
        </Text>
      ) : (
        <FormAmountField
          form={form}
          name="amountMinor"
          label={t('expenses.amount')}
          currency={space.currency}
          isHero
          returnKeyType="done"
        />
      )}
    </>
  );
}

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
    split: createSplitDraft(split, { members, currency: space.currency, isRecurring: true }),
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

  function buildRequest({ amountType, ...values }, { parseAmount }) {
    // A null amount means a variable bill, so an empty fixed amount is left out and fails the schema.
    const parseFixedAmount = () => parseAmount('amountMinor', currency) ?? undefined;
    return {
      ...values,
      version: bill?.version,
      amountMinor: amountType === 'variable' ? null : parseFixedAmount(),
      ...evaluateSplit(values, { members: currentSpace.members, currency }).input,
    };
  }

  const defaultValues = createDefaultValues(currentSpace, bill);
  const form = useRequestForm({ defaultValues, schema, currency, buildRequest, onSubmit });
  const isVariable = useStore(form.store, ({ values }) => values.amountType === 'variable');

  return (
    <FormScreen title={title} footer={<SplitSubmitButton form={form} label={t('bills.save')} />}>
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
      <SplitEditor
        form={form}
        splitModes={listBillSplitModes({ amountMinor: isVariable ? null : 0 })}
      />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
