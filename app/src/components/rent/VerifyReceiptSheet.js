import { listLinkablePayments } from '@hanjip/domain/rentPayments';
import { verifyReceiptSchema } from '@hanjip/domain/schemas/rentSchemas';
import { View } from 'react-native';

import { useWording } from '../../hooks/useFormatters';
import { Sheet } from '../../modals/Sheet';
import { useDecideReceiptMutation } from '../../queries/receipts';
import { showSuccess } from '../../services/feedback';
import { toAmountInput } from '../../utils/amountInput';
import { joinParts } from '../../utils/writingDirection';
import { RadioOption } from '../ui';
import { SubmitButton, useCloseSheet, useFormValue, useRequestForm } from '../ui/form';
import { AmountAndDateFields } from './paymentFields';

const MAX_LINKABLE_PAYMENT_COUNT = 4;

/** Verifies `receipt` as a new payment with a corrected amount or date, or links a recorded one. */
export function VerifyReceiptSheet({ account, receipt, onClose }) {
  const { t, formatMoney, formatDate } = useWording();
  const closeSheet = useCloseSheet(onClose);
  const { space } = account;
  const mutation = useDecideReceiptMutation({ spaceId: space.id, receiptId: receipt.id });
  const payments = listLinkablePayments(account, receipt).slice(0, MAX_LINKABLE_PAYMENT_COUNT);
  const form = useRequestForm({
    defaultValues: {
      paymentId: payments[0]?.isLikely ? payments[0].id : null,
      amountMinor: toAmountInput(receipt.amountMinor, space.currency),
      paidDate: receipt.paidDate,
    },
    schema: verifyReceiptSchema,
    currency: space.currency,
    buildRequest: ({ paymentId, paidDate }, { parseAmount }) => ({
      decision: 'verified',
      ...(paymentId
        ? { paymentId }
        : { amountMinor: parseAmount('amountMinor', space.currency), paidDate }),
    }),
    async onSubmit(request) {
      await mutation.mutateAsync(request);
      showSuccess(t('receipts.verified'));
      closeSheet();
    },
  });
  const selectedId = useFormValue(form, 'paymentId');
  const options = [
    { id: null, label: t('receipts.newPayment') },
    ...payments.map(({ id, amountMinor, paidDate }) => ({
      id,
      label: t('receipts.alreadyRecorded', {
        details: joinParts(formatMoney(amountMinor, space.currency), formatDate(paidDate)),
      }),
    })),
  ];

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('receipts.verifyTitle')}
      subtitle={payments.length > 0 && t('receipts.linkHint')}
    >
      {payments.length > 0 && (
        <View role="radiogroup" aria-label={t('receipts.verifyTitle')}>
          {options.map(({ id, label }) => (
            <RadioOption
              key={String(id)}
              label={label}
              isSelected={id === selectedId}
              onPress={() => form.setFieldValue('paymentId', id)}
            />
          ))}
        </View>
      )}
      {selectedId === null && <AmountAndDateFields form={form} />}
      <SubmitButton form={form} label={t('receipts.verifyTitle')} />
    </Sheet>
  );
}
