import { isChargeUnpaid } from '@hanjip/domain/rentCharges';
import {
  DIRECT_PAYMENT_METHODS,
  getMaxDepositPayment,
  previewRentPayment,
  RENT_PAYMENT_METHODS,
} from '@hanjip/domain/rentPayments';
import {
  createRentPaymentSchema,
  createRentRefundSchema,
  MAX_RENT_NOTE_LENGTH,
} from '@hanjip/domain/schemas/rentSchemas';
import { useTranslation } from 'react-i18next';

import {
  AmountAndDateFields,
  PaymentMethodControl,
  useTypedAmount,
} from '../components/rent/paymentFields';
import {
  Amount,
  DetailRow,
  FormScreen,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeader,
  Text,
} from '../components/ui';
import {
  FormField,
  FormLoader,
  FormTextField,
  SubmitButton,
  useCloseScreen,
  useFormValues,
  useRequestForm,
} from '../components/ui/form';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useWording } from '../hooks/useFormatters';
import { useRouteMemberId } from '../hooks/useRouteMemberId';
import { useSpaceDate } from '../hooks/useSpaceDate';
import { AlreadySavedSheet } from '../modals/AlreadySavedSheet';
import { DiscardGuard } from '../modals/DiscardGuard';
import {
  useRefundCreditMutation,
  useRentAccountQuery,
  useSaveRentPaymentMutation,
} from '../queries/rentAccounts';
import { showSuccess } from '../services/feedback';
import { toAmountInput } from '../utils/amountInput';

/** The charges that the typed payment will pay, and what the tenant owes or has in credit after it. */
function PaymentPreview({ form, account, paymentId, chargeId }) {
  const { t, formatMoney, formatPeriod } = useWording();
  const { currency } = account.space;
  const amountMinor = useTypedAmount(form, currency);
  const { paidDate, method } = useFormValues(form);
  if (!amountMinor) return null;

  const preview = previewRentPayment(account, { id: paymentId, amountMinor, paidDate, chargeId });
  const hasCredit = preview.creditMinor > 0;
  const maxDepositMinor = getMaxDepositPayment(account);

  return (
    <>
      {method === 'deposit' && !paymentId && (
        <Text variant="caption" color={amountMinor > maxDepositMinor ? 'danger' : 'textSecondary'}>
          {t('rentPayment.depositLimit', { amount: formatMoney(maxDepositMinor, currency) })}
        </Text>
      )}
      <SectionHeader title={t('rentPayment.previewTitle')} />
      <RowGroup variant="outlined">
        {preview.paidCharges.map(
          ({ chargeId: id, period, amountMinor: partMinor, outstandingMinor }) => (
            <ListRow
              key={id}
              title={formatPeriod(period)}
              subtitle={
                outstandingMinor > 0
                  ? t('rentAccount.amountLeft', { amount: formatMoney(outstandingMinor, currency) })
                  : t('deposits.status.paidInFull')
              }
              leading={
                <IconTile
                  icon={outstandingMinor > 0 ? 'circle-half-full' : 'check'}
                  tone={outstandingMinor > 0 ? 'warning' : 'success'}
                  size={36}
                />
              }
              trailing={<Amount amountMinor={partMinor} currency={currency} />}
            />
          ),
        )}
        <DetailRow
          label={hasCredit ? t('rentPayment.creditAfter') : t('rentPayment.owedAfter')}
          value={formatMoney(hasCredit ? preview.creditMinor : preview.outstandingMinor, currency)}
        />
      </RowGroup>
    </>
  );
}

function useRentPaymentForm({ draft, schema, mutation, successMessage }) {
  const { space } = useCurrentSpace();
  const closeScreen = useCloseScreen();
  const today = useSpaceDate(space);
  return useRequestForm({
    defaultValues: {
      amountMinor: toAmountInput(draft.amountMinor, space.currency),
      paidDate: draft.paidDate ?? today,
      method: draft.method ?? 'transfer',
      note: draft.note ?? '',
    },
    schema,
    currency: space.currency,
    buildRequest: (values, { parseAmount }) => ({
      ...values,
      amountMinor: parseAmount('amountMinor', space.currency),
      chargeId: draft.chargeId,
    }),
    async onSubmit(request) {
      await mutation.mutateAsync(request);
      showSuccess(successMessage);
      closeScreen();
    },
  });
}

/** The screen that a payment and a refund share. `children` say what saving will do. */
function RentPaymentLayout({ title, memberId, form, mutation, methods, children }) {
  const { t, formatMoney, formatFullDate } = useWording();
  const { space, getMemberName } = useCurrentSpace();
  const closeScreen = useCloseScreen();
  const name = getMemberName(memberId);

  return (
    <FormScreen
      title={title}
      subtitle={name}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <AmountAndDateFields form={form} isHero />
      <FormField form={form} name="method">
        {({ value, onChange }) => (
          <PaymentMethodControl methods={methods} value={value} onChange={onChange} />
        )}
      </FormField>
      {children}
      <FormTextField
        form={form}
        name="note"
        label={t('deposits.form.note')}
        hint={t('deposits.form.noteHint', { name })}
        icon="pencil-outline"
        maxLength={MAX_RENT_NOTE_LENGTH}
        returnKeyType="done"
      />
      <AlreadySavedSheet
        mutation={mutation}
        listFields={(stored) => [
          [t('rent.amount'), formatMoney(stored.amountMinor, space.currency)],
          [t('deposits.form.date'), formatFullDate(stored.paidDate)],
        ]}
        actionLabel={t('common.done')}
        onAction={() => closeScreen()}
      />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}

/** Prefills what is left of the named charge, else of all charges, else the next charge. */
function createPaymentDraft(account, chargeId) {
  const charge = account.charges.filter(isChargeUnpaid).find(({ id }) => id === chargeId);
  if (charge) return { chargeId, amountMinor: charge.outstandingMinor };
  return { amountMinor: account.outstandingMinor || account.nextCharge?.amountMinor };
}

function PaymentForm({ title, account, chargeId, paymentId }) {
  const { t } = useTranslation();
  const { memberId, space } = account;
  const draft =
    account.payments.find(({ id }) => id === paymentId) ?? createPaymentDraft(account, chargeId);
  const mutation = useSaveRentPaymentMutation({ spaceId: space.id, memberId, paymentId });
  const form = useRentPaymentForm({
    draft,
    schema: createRentPaymentSchema,
    mutation,
    successMessage: paymentId ? t('rentPayment.corrected') : t('rentPayment.recorded'),
  });
  const isDepositOffered = draft.method === 'deposit' || getMaxDepositPayment(account) > 0;

  return (
    <RentPaymentLayout
      title={title}
      memberId={memberId}
      form={form}
      mutation={mutation}
      methods={isDepositOffered ? RENT_PAYMENT_METHODS : DIRECT_PAYMENT_METHODS}
    >
      {/* A new payment can be stored too, if its response was lost. */}
      <PaymentPreview
        form={form}
        account={account}
        paymentId={paymentId ?? mutation.variables?.id}
        chargeId={draft.chargeId}
      />
    </RentPaymentLayout>
  );
}

function RefundForm({ title, account }) {
  const { t, formatMoney } = useWording();
  const { memberId, space, creditMinor } = account;
  const mutation = useRefundCreditMutation(space.id, memberId);
  const form = useRentPaymentForm({
    draft: { amountMinor: creditMinor },
    schema: createRentRefundSchema,
    mutation,
    successMessage: t('rentPayment.refunded'),
  });

  return (
    <RentPaymentLayout
      title={title}
      memberId={memberId}
      form={form}
      mutation={mutation}
      methods={DIRECT_PAYMENT_METHODS}
    >
      <RowGroup variant="outlined">
        <DetailRow
          label={t('rentAccount.credit')}
          value={formatMoney(creditMinor, space.currency)}
        />
      </RowGroup>
    </RentPaymentLayout>
  );
}

/** Records a payment, for `chargeId` first; corrects `paymentId`; or with `isRefund` refunds credit. */
export function RentPaymentScreen({ route }) {
  const { spaceId, chargeId, paymentId, isRefund } = route.params;
  const memberId = useRouteMemberId();
  const { t } = useTranslation();
  const query = useRentAccountQuery(spaceId, memberId);
  const paymentTitle = paymentId ? t('rentPayment.correct') : t('rentPayment.record');
  const title = isRefund ? t('rentPayment.refund') : paymentTitle;

  return (
    <FormLoader title={title} query={query}>
      {(account) =>
        isRefund ? (
          <RefundForm title={title} account={account} />
        ) : (
          <PaymentForm title={title} account={account} chargeId={chargeId} paymentId={paymentId} />
        )
      }
    </FormLoader>
  );
}
