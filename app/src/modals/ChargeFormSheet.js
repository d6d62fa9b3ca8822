import { useTranslation } from 'react-i18next';

import {
  FormAmountField,
  FormDateField,
  SubmitButton,
  useCloseSheet,
  useRequestForm,
} from '../components/form';
import { useFormatters } from '../hooks/useFormatters';
import { toAmountInput } from '../utils/amountInput';
import { Sheet } from './Sheet';

/**
 * Edits the amount and due date of `charge`. The request is `charge` with those two replaced, of
 * which `schema` keeps the fields that it declares.
 */
export function ChargeFormSheet({
  title,
  submitLabel,
  household,
  charge,
  schema,
  onSubmit,
  onClose,
}) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet(onClose);
  const { formatPeriod } = useFormatters();
  const { currency } = household.space;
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
  const subtitle = t('rent.nameAndMonth', {
    name: household.getMemberName(charge.memberId),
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
      <SubmitButton form={form} label={submitLabel} />
    </Sheet>
  );
}
