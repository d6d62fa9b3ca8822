import { createExpenseSchema } from '@hanjip/domain/schemas/expenseSchemas';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { DiscardGuard } from '../../modals/DiscardGuard';
import { FormDateField } from '../../modals/FormDateField';
import { FormPickerField } from '../../modals/FormPickerField';
import { toAmountInput } from '../../utils/amountInput';
import { getDeviceDate } from '../../utils/deviceDate';
import { createMemberOption } from '../members/createMemberOption';
import { SplitEditor } from '../splits/SplitEditor';
import { createSplitDraft } from '../splits/splitDraft';
import { evaluateSplit } from '../splits/evaluateSplit';
import { useSplitContext } from '../splits/useSplitPreview';
import { SplitSubmitButton } from '../splits/SplitSubmitButton';
import { FormScreen } from '../ui';
import { FormAmountField, FormTextField, useRequestForm } from '../ui/form';
import { CategoryField } from './CategoryField';
import { getPayerLabel } from './expenseLabels';

function PayerField({ form, ...pickerProps }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const initialPayerId = form.options.defaultValues.payerMemberId;
  const options = currentSpace.members
    .filter((member) => !member.leftAt || member.id === initialPayerId)
    .map((member) => ({
      ...createMemberOption(currentSpace, member),
      selectedLabel: getPayerLabel(t, currentSpace, member.id),
    }));
  return (
    <FormPickerField
      form={form}
      name="payerMemberId"
      label={t('expenses.payer')}
      options={options}
      {...pickerProps}
    />
  );
}

function createDefaultValues({ space, members, ownMember }, expense) {
  return {
    amountMinor: toAmountInput(expense?.amountMinor, space.currency),
    title: expense?.title ?? '',
    category: expense?.category ?? 'other',
    expenseDate: expense?.expenseDate ?? getDeviceDate(),
    payerMemberId: expense?.payerMemberId ?? ownMember.id,
    split: expense ? createSplitDraft(expense, { members, currency: space.currency }) : null,
  };
}

/**
 * The form for a new expense, or for `expense` when given. `identity` is the part of the request
 * that the user does not edit, such as `id`, and `banner` goes above the fields.
 */
export function ExpenseForm({ title, input: expense, identity, banner, onSubmit }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const splitContext = useSplitContext();
  const titleInputRef = useRef(null);
  const { currency } = currentSpace.space;
  const form = useRequestForm({
    defaultValues: createDefaultValues(currentSpace, expense),
    schema: createExpenseSchema,
    currency,
    buildRequest: (values, { parseAmount }) => ({
      ...values,
      ...identity,
      amountMinor: parseAmount('amountMinor', currency),
      ...evaluateSplit(values, splitContext).input,
    }),
    onSubmit,
  });

  return (
    <FormScreen title={title} footer={<SplitSubmitButton form={form} label={t('expenses.save')} />}>
      {banner}
      <View style={styles.fields}>
        <FormAmountField
          form={form}
          name="amountMinor"
          label={t('expenses.amount')}
          currency={currency}
          isHero
          autoFocus={!expense?.amountMinor}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => titleInputRef.current.focus()}
        />
        <FormTextField
          ref={titleInputRef}
          form={form}
          name="title"
          label={t('expenses.title')}
          placeholder={t('expenses.titlePlaceholder')}
          icon="pencil-outline"
          isLabelHidden
          returnKeyType="done"
        />
        <CategoryField form={form} />
        <View style={styles.pair}>
          <PayerField form={form} isLabelHidden hasChevron={false} style={styles.pairItem} />
          <FormDateField
            form={form}
            name="expenseDate"
            label={t('expenses.date')}
            isLabelHidden
            hasChevron={false}
            style={styles.pairItem}
          />
        </View>
      </View>
      <SplitEditor form={form} />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pairItem: { flexGrow: 1, flexBasis: 150 },
});
