import {
  createExpenseSchema,
  MAX_EXPENSE_NOTE_LENGTH,
} from '@hanjip/domain/schemas/expenseSchemas';
import { useStore } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsLargeText } from '../../hooks/useWindowSize';
import { DiscardGuard } from '../../modals/DiscardGuard';
import { FormDateField } from '../../modals/FormDateField';
import { useExpenseSuggestions, useSameAmountExpenses } from '../../queries/expenseSuggestions';
import { SpaceSwitcher } from '../home/SpaceSwitcher';
import { usePhotoForm } from '../photos/usePhotoForm';
import { SplitEditor } from '../splits/SplitEditor';
import { SplitSubmitButton } from '../splits/SplitSubmitButton';
import { Banner, Chip, FormScreen } from '../ui';
import { FormTextField, useFormValue } from '../ui/form';
import { AmountKeys, useAmountKeys } from './AmountKeys';
import { ExpenseAmountField, PasteButton, useExpenseAmount } from './ExpenseAmountField';
import { addExpensePhotos, AddPhotoButton, ExpensePhotosField } from './ExpensePhotosField';
import { ExpenseTitleField, RecentTitles } from './ExpenseTitleField';
import { buildExpenseRequest, createExpenseValues } from './expenseValues';
import { PayerField } from './PayerField';
import { useTripConversion } from './useTripConversion';

const SAME_AMOUNT_DELAY_MS = 400;

/** Warns when another member has entered the same amount for the same day. */
function SameAmountWarning({ form }) {
  const { t } = useTranslation();
  const { space, ownMember, getMemberName } = useCurrentSpace();
  const { amountMinor } = useExpenseAmount(form);
  const debouncedMinor = useDebouncedValue(amountMinor, SAME_AMOUNT_DELAY_MS);
  const expenseDate = useFormValue(form, 'expenseDate');
  const isRefund = useFormValue(form, 'isRefund');
  const match = useSameAmountExpenses(space.id, { amountMinor: debouncedMinor, expenseDate }).find(
    (other) => other.createdByMemberId !== ownMember.id && Boolean(other.isRefund) === isRefund,
  );
  if (!match || debouncedMinor !== amountMinor) return null;

  const values = { name: getMemberName(match.createdByMemberId), title: match.title };
  return <Banner tone="warning" message={t('expenseForm.sameAmount', values)} />;
}

/** A note and a refund, which take one chip each until they are used. */
function OptionalFields({ form }) {
  const { t } = useTranslation();
  const isRefund = useFormValue(form, 'isRefund');
  const hasNote = useStore(form.store, ({ values }) => values.note !== null);

  return (
    <View style={styles.fields}>
      <View style={styles.pair}>
        <Chip
          role="checkbox"
          icon="cash-refund"
          label={t('expenses.detail.refund')}
          isSelected={isRefund}
          onPress={() => form.setFieldValue('isRefund', !isRefund)}
        />
        {!hasNote && (
          <Chip
            role="button"
            icon="note-text-outline"
            label={t('expenseForm.addNote')}
            onPress={() => form.setFieldValue('note', '')}
          />
        )}
      </View>
      {isRefund && <Banner message={t('expenseForm.refundHint')} />}
      {hasNote && (
        <FormTextField
          form={form}
          name="note"
          label={t('expenses.detail.note')}
          autoFocus={form.options.defaultValues.note === null}
          multiline
          maxLength={MAX_EXPENSE_NOTE_LENGTH}
          hasCounter
        />
      )}
    </View>
  );
}

/**
 * The form of an expense. `banner` goes above the fields.
 *
 * @param input The expense input, whole or in part, that the form starts from.
 * @param expense The existing expense that the form edits, if any.
 * @param recoveryParams See usePhotoForm.
 * @param onSubmit Receives the request, and the photo changes as `{ addedPhotos, removedIds }`.
 */
export function ExpenseForm({
  title,
  input,
  expense,
  banner,
  canSwitchSpace,
  recoveryParams,
  onSubmit,
}) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const { space, members } = currentSpace;
  const suggestions = useExpenseSuggestions(space.id);
  const { conversion } = useTripConversion(space.id);
  const titleInputRef = useRef(null);
  const { form, pickPhotos } = usePhotoForm({
    defaultValues: createExpenseValues(input ?? { original: conversion }, currentSpace),
    addPhotos: addExpensePhotos,
    recoveryParams,
    schema: createExpenseSchema,
    currency: space.currency,
    buildRequest: (values, parser) => ({
      ...buildExpenseRequest(values, parser, { space, members, ...suggestions }),
      ...(expense && { id: expense.id }),
    }),
    onSubmit(request) {
      const { addedPhotos, removedPhotoIds } = form.state.values;
      return onSubmit(request, { addedPhotos, removedIds: removedPhotoIds });
    },
  });
  const { areKeysVisible, insertKey, inputProps } = useAmountKeys(form);
  const isLargeText = useIsLargeText();
  const isRefund = useFormValue(form, 'isRefund');

  const footer = (
    <>
      {!expense && <SameAmountWarning form={form} />}
      <SplitSubmitButton
        form={form}
        label={t('expenses.save')}
        keys={areKeysVisible && <AmountKeys onPress={insertKey} />}
      />
    </>
  );

  return (
    <FormScreen
      title={title}
      subtitle={isRefund ? t('expenses.detail.refund') : undefined}
      actions={<PasteButton form={form} />}
      footer={footer}
    >
      {banner}
      {canSwitchSpace && <SpaceSwitcher form={form} />}
      <View style={styles.fields}>
        <ExpenseAmountField
          form={form}
          {...inputProps}
          autoFocus={!input?.amountMinor}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => titleInputRef.current.focus()}
        />
        <ExpenseTitleField
          ref={titleInputRef}
          form={form}
          trailing={<AddPhotoButton form={form} expense={expense} pickPhotos={pickPhotos} />}
        />
        {!input && <RecentTitles form={form} />}
        <ExpensePhotosField form={form} expense={expense} />
        <View style={styles.pair}>
          <PayerField form={form} style={isLargeText ? styles.fullWidth : styles.payer} />
          <FormDateField
            form={form}
            name="expenseDate"
            label={t('expenses.date')}
            isLabelHidden
            hasChevron={false}
            style={isLargeText ? styles.fullWidth : styles.date}
          />
        </View>
        <SplitEditor form={form} />
      </View>
      <OptionalFields form={form} />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fullWidth: { width: '100%' },
  payer: { flexGrow: 1, flexBasis: 150 },
  date: { flexGrow: 1, flexBasis: 120 },
});
