import { parseAmountInput } from '@hanjip/domain/money';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { FormDateField } from '../../modals/FormDateField';
import { SegmentedControl } from '../ui';
import { FormAmountField, useFormValue } from '../ui/form';

/** Returns the form's `amountMinor` field as a number, or null while it does not parse. */
export function useTypedAmount(form, currency) {
  const text = useFormValue(form, 'amountMinor');
  return parseAmountInput(text, currency).amountMinor ?? null;
}

/** The fields `amountMinor` and `paidDate`, which cannot be later than today in the space. */
export function AmountAndDateFields({ form, isHero = false }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const today = useSpaceDate(space);
  return (
    <>
      <FormAmountField
        form={form}
        name="amountMinor"
        currency={space.currency}
        label={t('rent.amount')}
        isHero={isHero}
      />
      <FormDateField form={form} name="paidDate" label={t('deposits.form.date')} maxDate={today} />
    </>
  );
}

export function PaymentMethodControl({ methods, value, onChange }) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('rentPayment.method')}
      options={methods.map((method) => ({
        value: method,
        label: t(`rentPayment.methods.${method}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
