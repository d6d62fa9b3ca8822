import { getExchangeRate } from '@hanjip/domain/exchangeRates';
import { parseAmountInput } from '@hanjip/domain/money';
import { parsePaymentMessage } from '@hanjip/domain/paymentMessages';
import { getStringAsync } from 'expo-clipboard';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useWindowSize';
import { PickerSheet } from '../../modals/PickerSheet';
import { useExpenseSuggestions } from '../../queries/expenseSuggestions';
import { showError, showErrorMessage } from '../../services/feedback';
import { getAmountInputProps, hasOperator, toAmountInput } from '../../utils/amountInput';
import { getDeviceDate } from '../../utils/deviceDate';
import { listCurrencyOptions } from '../spaces/currencyOptions';
import { Chip, HeroAmountInput, IconButton, TextField } from '../ui';
import { FormField, useFormValue } from '../ui/form';
import { evaluateAmount, resolveRateText } from './expenseValues';

const CURRENCY_CHIP_WIDTH = 100;

/** A rate or charged amount belongs to one currency, so another currency clears them. */
function selectCurrency(form, currency, space) {
  const typedCurrency = currency === space.currency ? null : currency;
  if (typedCurrency === form.state.values.typedCurrency) return;
  form.setFieldValue('typedCurrency', typedCurrency);
  form.setFieldValue('rate', null);
  form.setFieldValue('chargedMinor', '');
}

/** Sets the amount's text. The mark of another currency in it selects that currency. */
function enterAmount(form, text, space) {
  const currency = form.state.values.typedCurrency ?? space.currency;
  const { typedCurrency } = parseAmountInput(text, currency);
  const { amountMinor } = typedCurrency ? parseAmountInput(text, typedCurrency) : {};
  if (amountMinor === undefined) return form.setFieldValue('amountMinor', text);
  selectCurrency(form, typedCurrency, space);
  form.setFieldValue('amountMinor', toAmountInput(amountMinor, typedCurrency));
}

/** Fills in the copied amount, or the details of a copied payment message. */
export function PasteButton({ form }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const isLargeText = useIsLargeText();

  function enterPayment({ amountMinor, typedCurrency = space.currency, title, date, isRefund }) {
    selectCurrency(form, typedCurrency, space);
    form.setFieldValue('amountMinor', toAmountInput(amountMinor, typedCurrency));
    form.setFieldValue('expenseDate', date);
    form.setFieldValue('isRefund', isRefund);
    if (form.state.values.title.trim() === '') form.setFieldValue('title', title);
  }

  async function pasteClipboard() {
    const text = (await getStringAsync()).trim();
    const currency = form.state.values.typedCurrency ?? space.currency;
    const { amountMinor, typedCurrency } = parseAmountInput(text, currency);
    if (amountMinor) return enterAmount(form, toAmountInput(amountMinor, currency), space);
    if (typedCurrency && parseAmountInput(text, typedCurrency).amountMinor) {
      return enterAmount(form, text, space);
    }
    const payment = parsePaymentMessage(text, { today: getDeviceDate(), currency: space.currency });
    if (payment) enterPayment(payment);
    else showErrorMessage(t('expenseForm.noAmountFound'));
  }

  const Control = isLargeText ? IconButton : Chip;
  return (
    <Control
      role="button"
      variant="muted"
      icon="content-paste"
      label={t('expenseForm.paste')}
      onPress={() => pasteClipboard().catch(showError)}
    />
  );
}

const CurrencyChip = memo(function CurrencyChip({ form, currency }) {
  const { t, i18n } = useTranslation();
  const { space } = useCurrentSpace();
  const { exchangeRates } = useExpenseSuggestions(space.id);
  const [options, setOptions] = useState(null);

  /** The space's own currency and those that it has used come first. */
  function openPicker() {
    const usedCurrencies = [space.currency, ...exchangeRates.map((rate) => rate.currency)];
    const allOptions = listCurrencyOptions(i18n.language);
    setOptions([
      ...usedCurrencies.flatMap((code) => allOptions.filter(({ value }) => value === code)),
      ...allOptions.filter(({ value }) => !usedCurrencies.includes(value)),
    ]);
  }

  return (
    <View style={styles.currency}>
      <Chip
        role="button"
        aria-label={`${t('spaceForm.currency')}, ${currency}`}
        label={currency}
        trailingIcon="chevron-down"
        isSelected={currency !== space.currency}
        onPress={openPicker}
      />
      <PickerSheet
        isOpen={options !== null}
        onClose={() => setOptions(null)}
        title={t('spaceForm.currency')}
        options={options}
        value={currency}
        onSelect={(selectedCurrency) => selectCurrency(form, selectedCurrency, space)}
        isSearchable
      />
    </View>
  );
});

/** Returns the result of evaluateAmount, with the `currency` that the user types in. */
export function useExpenseAmount(form) {
  const { space } = useCurrentSpace();
  const { exchangeRates } = useExpenseSuggestions(space.id);
  const values = {
    amountMinor: useFormValue(form, 'amountMinor'),
    typedCurrency: useFormValue(form, 'typedCurrency'),
    rate: useFormValue(form, 'rate'),
    chargedMinor: useFormValue(form, 'chargedMinor'),
  };
  return {
    ...evaluateAmount(values, { space, exchangeRates }),
    currency: values.typedCurrency ?? space.currency,
    rateText: resolveRateText(values, exchangeRates),
  };
}

/** The user types the rate or the charged amount, and the other field shows what follows from it. */
function ConversionFields({ form }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { getCurrencySymbol } = useFormatters();
  const { amountMinor, original, currency, rateText } = useExpenseAmount(form);
  const isLargeText = useIsLargeText();
  const fieldProps = {
    isNumeric: true,
    selectTextOnFocus: true,
    prefix: getCurrencySymbol(space.currency),
    style: isLargeText ? styles.fullWidth : styles.conversionField,
  };

  return (
    <View style={styles.conversion}>
      <FormField form={form} name="rate">
        {({ onChange, error }) => (
          <TextField
            {...fieldProps}
            label={t('expenseForm.rate', { currency })}
            value={rateText}
            placeholder={original ? getExchangeRate({ original, amountMinor }, space.currency) : ''}
            inputMode="decimal"
            error={error}
            onChangeText={(text) => {
              form.setFieldValue('chargedMinor', '');
              onChange(text);
            }}
          />
        )}
      </FormField>
      <FormField form={form} name="chargedMinor">
        {({ value, onChange, error }) => (
          <TextField
            {...fieldProps}
            label={t('expenseForm.chargedAmount')}
            {...getAmountInputProps(value, space.currency, onChange)}
            placeholder={original ? toAmountInput(amountMinor, space.currency) : ''}
            error={error}
          />
        )}
      </FormField>
    </View>
  );
}

/** The amount with its currency, and for another currency than the space's, its conversion. */
export function ExpenseAmountField({ form, ...inputProps }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const typedCurrency = useFormValue(form, 'typedCurrency');
  const currency = typedCurrency ?? space.currency;

  function renderInput({ value, error }) {
    const { amountMinor, errorCode } = parseAmountInput(value, currency);
    const hasTypingError = Boolean(errorCode) && errorCode !== 'amount_required';
    return (
      <HeroAmountInput
        label={t('expenses.amount')}
        leading={<CurrencyChip form={form} currency={currency} />}
        leadingWidth={CURRENCY_CHIP_WIDTH}
        result={hasOperator(value) ? toAmountInput(amountMinor, currency) : undefined}
        error={hasTypingError ? t(`errors.${errorCode}`, { currency }) : error}
        {...getAmountInputProps(value, currency, (text) => enterAmount(form, text, space))}
        {...inputProps}
      />
    );
  }

  return (
    <>
      <FormField form={form} name="amountMinor">
        {renderInput}
      </FormField>
      {typedCurrency && <ConversionFields form={form} />}
    </>
  );
}

const styles = StyleSheet.create({
  currency: { alignSelf: 'flex-start', marginTop: 10, marginHorizontal: spacing.xs },
  conversion: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fullWidth: { width: '100%' },
  conversionField: { flexGrow: 1, flexBasis: 130 },
});
