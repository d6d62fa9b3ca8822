import { listBillSplitModes } from '@hanjip/domain/billSplits';
import { hasAccount } from '@hanjip/domain/members';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { DiscardGuard } from '../../modals/DiscardGuard';
import { FormPickerField } from '../../modals/FormPickerField';
import { toAmountInput } from '../../utils/amountInput';
import { CategoryField } from '../expenses/CategoryField';
import { createMemberOption } from '../members/MemberAvatar';
import { evaluateSplit } from '../splits/evaluateSplit';
import { createSplitDraft } from '../splits/splitDraft';
import { SplitEditor } from '../splits/SplitEditor';
import { SplitSubmitButton } from '../splits/SplitSubmitButton';
import { FormScreen, SegmentedControl, SwitchRow, Text } from '../ui';
import { FormAmountField, FormTextField, useFormValue, useRequestForm } from '../ui/form';
import { BillSaveNotice, NextSplitPreview } from './BillSavePlan';
import { BillScheduleFields } from './BillScheduleFields';
import { getBillPayerLabel, getEveryoneLabel, removeDepartedMembers } from './billSummaries';

function listOfferedSplitModes({ amountType, isForEveryone }) {
  return listBillSplitModes({ amountMinor: amountType === 'variable' ? null : 0, isForEveryone });
}

/** Falls back to an equal split if the form's values no longer allow the selected mode. */
function resetUnofferedSplitMode(form) {
  const { values } = form.state;
  if (listOfferedSplitModes(values).includes(values.split.splitMode)) return;
  form.setFieldValue('split', { ...values.split, splitMode: 'equal' });
}

function BillSplitFields({ form }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const amountType = useFormValue(form, 'amountType');
  const isForEveryone = useFormValue(form, 'isForEveryone');

  function changeIsForEveryone(value) {
    form.setFieldValue('isForEveryone', value);
    resetUnofferedSplitMode(form);
  }

  return (
    <>
      <SwitchRow
        label={getEveryoneLabel(t, space)}
        description={t('bills.everyoneHint')}
        value={isForEveryone}
        onChange={changeIsForEveryone}
      />
      <SplitEditor form={form} splitModes={listOfferedSplitModes({ amountType, isForEveryone })} />
    </>
  );
}

/** The choice between a fixed and a variable bill, and the amount of a fixed one. */
function BillAmountFields({ form, isVariable }) {
  const { t } = useTranslation();
  const { getMember, ownMember, space } = useCurrentSpace();

  /** A variable bill has no amount to split by, and needs a payer who can enter one. */
  function removeFixedOnlyValues() {
    form.setFieldValue('amountMinor', '');
    resetUnofferedSplitMode(form);
    if (!hasAccount(getMember(form.state.values.payerMemberId))) {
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
    isForEveryone: bill?.isForEveryone ?? false,
    split: createSplitDraft(split, { members, currency: space.currency, isRecurring: true }),
  };
}

function listPayerOptions(t, currentSpace, isVariable) {
  return currentSpace.activeMembers
    .filter((member) => !isVariable || hasAccount(member))
    .map((member) => ({
      ...createMemberOption(currentSpace, member),
      selectedLabel: getBillPayerLabel(t, currentSpace, member.id),
    }));
}

/** The form for a new bill, or for `bill` when given. `banner` goes above the fields. */
export function BillForm({ title, bill, schema, banner, onSubmit }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const { currency } = currentSpace.space;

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
  const isVariable = useFormValue(form, 'amountType') === 'variable';

  return (
    <FormScreen
      title={title}
      footer={
        <>
          <BillSaveNotice form={form} storedBill={bill} />
          <SplitSubmitButton form={form} label={t('bills.save')} />
        </>
      }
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
      <BillScheduleFields form={form} bill={bill} />
      <FormPickerField
        form={form}
        name="payerMemberId"
        label={t('expenses.payer')}
        isLabelHidden
        options={listPayerOptions(t, currentSpace, isVariable)}
      />
      <BillSplitFields form={form} />
      <NextSplitPreview form={form} storedBill={bill} />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
