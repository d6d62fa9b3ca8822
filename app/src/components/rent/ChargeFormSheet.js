import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { FormDateField } from '../../modals/FormDateField';
import { Sheet } from '../../modals/Sheet';
import { toAmountInput } from '../../utils/amountInput';
import { Banner } from '../ui';
import { FormAmountField, SubmitButton, useCloseSheet, useRequestForm } from '../ui/form';
import { useTypedAmount } from './paymentFields';

/**
 * Edits the amount and due date of `charge`. The request is `charge` with those two replaced, of
 * which `schema` keeps the fields that it declares.
 */
export function ChargeFormSheet({ title, submitLabel, charge, schema, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { space, getMemberName } = useCurrentSpace();
  const closeSheet = useCloseSheet(onClose);
  const { formatPeriod, formatMoney } = useFormatters();
  const { currency } = space;
  const form = useRequestForm({
    defaultValues: {
      amountMinor: toAmountInput(charge.amountMinor, currency),
      dueDate: charge.dueDate,
    },
    schema,
    currency,
    buildRequest: (values, { parseAmount }) => ({
      ...charge,
      amountMinor: parseAmount('amountMinor', currency),
      dueDate: values.dueDate,
    }),
    async onSubmit(request) {
      await onSubmit(request);
      closeSheet();
    },
  });
  const amountMinor = useTypedAmount(form, currency);
  const isOverpaid = amountMinor !== null && charge.paidMinor > amountMinor;
  const subtitle = t('rent.nameAndMonth', {
    name: getMemberName(charge.memberId),
    month: formatPeriod(charge.period),
  });

  return (
    <Sheet isOpen onClose={onClose} title={title} subtitle={subtitle}>
      <FormAmountField
        form={form}
        name="amountMinor"
        currency={currency}
        label={t('rent.amount')}
      />
      <FormDateField form={form} name="dueDate" label={t('rent.dueDate')} />
      {isOverpaid && (
        <Banner
          icon="cash-refund"
          message={t('rentAccount.becomesCredit', {
            amount: formatMoney(charge.paidMinor - amountMinor, currency),
          })}
        />
      )}
      <SubmitButton form={form} label={submitLabel} />
    </Sheet>
  );
}
