import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { PickerSheet } from '../../modals/PickerSheet';
import { Sheet } from '../../modals/Sheet';
import { toAmountInput } from '../../utils/amountInput';
import { createMemberOption, MemberAvatar } from '../members/MemberAvatar';
import { AmountInput } from '../splits/splitInputs';
import { SplitRow } from '../splits/SplitRow';
import { describeRemainder } from '../splits/SplitSubmitButton';
import { Banner, Button, IconTile, SelectField } from '../ui';
import { FormField, useFormValue } from '../ui/form';
import { useExpenseAmount } from './ExpenseAmountField';
import { describePayers } from './expenseLabels';
import { evaluatePayers } from './expenseValues';

const SEVERAL_PAYERS = 'several';
const AVATAR_SIZE = 28;

/** Sets several payers, and keeps `payerMemberId` as the first of them. */
function setPayers(form, payers) {
  form.setFieldValue('payers', payers);
  if (payers?.length > 0) form.setFieldValue('payerMemberId', payers[0].memberId);
}

const PayerRow = memo(function PayerRow({ text, paidMinor, onChangeText, ...rowProps }) {
  const { t } = useTranslation();
  const { getMemberLabel } = useCurrentSpace();
  const { memberId, isIncluded, currency } = rowProps;
  return (
    <SplitRow {...rowProps}>
      {isIncluded && (
        <AmountInput
          label={t('expenseForm.payerAmount', { name: getMemberLabel(memberId) })}
          text={text}
          placeholder={toAmountInput(paidMinor, currency)}
          currency={currency}
          onChangeText={(nextText) => onChangeText(memberId, nextText)}
        />
      )}
    </SplitRow>
  );
});

function PayerAmounts({ form, members }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { typedMinor, currency } = useExpenseAmount(form);
  const payers = useFormValue(form, 'payers') ?? [];
  const { rows, remainderMinor } = evaluatePayers(payers, { typedMinor, currency });
  const formatAmount = (amountMinor) => formatMoney(amountMinor, currency);

  const setIncluded = useCallback(
    ([memberId], isIncluded) => {
      const others = form.state.values.payers.filter((payer) => payer.memberId !== memberId);
      setPayers(form, isIncluded ? [...others, { memberId }] : others);
    },
    [form],
  );
  const setText = useCallback(
    (memberId, text) =>
      form.setFieldValue('payers', (current) =>
        current.map((payer) => (payer.memberId === memberId ? { memberId, text } : payer)),
      ),
    [form],
  );

  function renderRow(member) {
    const row = rows.find(({ memberId }) => memberId === member.id);
    return (
      <PayerRow
        key={member.id}
        memberId={member.id}
        isIncluded={Boolean(row)}
        text={row?.text}
        paidMinor={row?.value}
        currency={currency}
        errorCode={row?.errorCode}
        onToggle={setIncluded}
        onChangeText={setText}
      />
    );
  }

  return (
    <>
      <View>{members.map(renderRow)}</View>
      {rows.length > 0 && typedMinor > 0 && remainderMinor !== 0 && (
        <Banner
          tone="danger"
          message={t('errors.payers_total_mismatch')}
          trailing={describeRemainder(t, remainderMinor, formatAmount)}
        />
      )}
    </>
  );
}

/** Who paid, or who received a refund: one member, or several with their amounts. */
export function PayerField({ form, style }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const [openSheet, setOpenSheet] = useState(null);
  const payerMemberId = useFormValue(form, 'payerMemberId');
  const isRefund = useFormValue(form, 'isRefund');
  const label = isRefund ? t('expenses.detail.receiver') : t('expenses.payer');

  const { defaultValues } = form.options;
  const initialIds = defaultValues.payers?.map(({ memberId }) => memberId) ?? [
    defaultValues.payerMemberId,
  ];
  const members = currentSpace.members.filter(
    ({ id, leftAt }) => !leftAt || initialIds.includes(id),
  );
  const severalIcon = <IconTile icon="account-multiple-outline" size={AVATAR_SIZE} />;
  const options = [
    ...members.map((member) => createMemberOption(currentSpace, member)),
    { value: SEVERAL_PAYERS, label: t('expenseForm.severalPeople'), leading: severalIcon },
  ];

  function selectOption(value) {
    if (value === SEVERAL_PAYERS) {
      setPayers(form, form.state.values.payers ?? [{ memberId: payerMemberId }]);
      setOpenSheet('amounts');
    } else {
      setPayers(form, null);
      form.setFieldValue('payerMemberId', value);
    }
  }

  function closeAmounts() {
    if (form.state.values.payers?.length < 2) setPayers(form, null);
    setOpenSheet(null);
  }

  function renderField({ value: payers, error }) {
    const hasSeveral = payers?.length > 1;
    const payer = currentSpace.getMember(payerMemberId);
    const expense = { payerMemberId, isRefund, payers: hasSeveral ? payers : null };
    return (
      <SelectField
        label={label}
        isLabelHidden
        hasChevron={false}
        value={describePayers(t, currentSpace, expense)}
        leading={hasSeveral ? severalIcon : <MemberAvatar member={payer} size={AVATAR_SIZE} />}
        error={error}
        onPress={() => setOpenSheet(hasSeveral ? 'amounts' : 'members')}
        style={style}
      />
    );
  }

  return (
    <>
      <FormField form={form} name="payers">
        {renderField}
      </FormField>
      <PickerSheet
        isOpen={openSheet === 'members'}
        onClose={() => setOpenSheet(null)}
        title={label}
        options={options}
        value={payerMemberId}
        onSelect={selectOption}
      />
      <Sheet isOpen={openSheet === 'amounts'} onClose={closeAmounts} title={label}>
        <PayerAmounts form={form} members={members} />
        <Button label={t('common.done')} onPress={closeAmounts} />
      </Sheet>
    </>
  );
}
