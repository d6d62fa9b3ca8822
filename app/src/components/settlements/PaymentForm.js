import { describeIssue } from '@hanjip/domain/schemas/commonSchemas';
import { createSettlementSchema } from '@hanjip/domain/schemas/settlementSchemas';
import { useTranslation } from 'react-i18next';

import { useRecordSettlement } from '../../queries/settlements';
import { toAmountInput } from '../../utils/amountInput';
import { suggestPayment } from '../../utils/balances';
import { canChangePayment } from '../../utils/payments';
import {
  DiscardGuard,
  FormAmountField,
  FormPickerField,
  SubmitButton,
  useCloseScreen,
  useRequestForm,
} from '../form';
import { createMemberOption } from '../space/createMemberOption';
import { Banner, FormScreen, Text } from '../ui';
import { PaymentPreview } from './PaymentPreview';

function createPermittedPaymentSchema(household) {
  return createSettlementSchema.refine((payment) => canChangePayment(household, payment), {
    path: ['toMemberId'],
    ...describeIssue('settlement_not_permitted', 'The user must be the sender or the receiver'),
  });
}

/** If `prefill` names only one side, the other is the likeliest member for that side. */
function getDefaultValues({ ownMember, space }, balances, prefill) {
  const suggestion = suggestPayment(
    balances,
    prefill.fromMemberId ?? prefill.toMemberId ?? ownMember.id,
  );
  return {
    fromMemberId: prefill.fromMemberId ?? suggestion.fromMemberId,
    toMemberId: prefill.toMemberId ?? suggestion.toMemberId,
    amountMinor: toAmountInput(prefill.amountMinor, space.currency),
  };
}

/** The payment settles the prefilled transfer only while it still equals it. */
function getTransferFields(payment, prefill) {
  const isSameTransfer =
    prefill.transferId &&
    ['fromMemberId', 'toMemberId', 'amountMinor'].every((name) => payment[name] === prefill[name]);
  return isSameTransfer ? { transferId: prefill.transferId, allowsOutdatedTransfer: true } : {};
}

/** `entry` is the outbox entry that the form corrects. `balances` is undefined if unknown. */
export function PaymentForm({ household, balances, prefill, entry }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { currency } = household.space;
  const recordSettlement = useRecordSettlement(household.space);

  const form = useRequestForm({
    defaultValues: getDefaultValues(household, balances ?? [], prefill),
    schema: createPermittedPaymentSchema(household),
    currency,
    buildRequest: (values, { parseAmount }) => ({
      ...values,
      amountMinor: parseAmount('amountMinor', currency),
    }),
    async onSubmit(request) {
      await recordSettlement({ ...request, ...getTransferFields(request, prefill) }, { entry });
      closeScreen();
    },
  });

  const memberOptions = household.activeMembers.map((member) =>
    createMemberOption(household, member),
  );
  const pickerProps = { form, options: memberOptions, placeholder: t('payments.choosePerson') };

  return (
    <FormScreen
      title={t('payments.record')}
      footer={<SubmitButton form={form} label={t('payments.save')} />}
    >
      {prefill.isTransferOutdated && (
        <Banner
          tone="warning"
          icon="update"
          title={t('simplify.outdatedTitle')}
          message={t('payments.outdatedMessage')}
        />
      )}
      <FormAmountField
        form={form}
        name="amountMinor"
        currency={currency}
        label={t('payments.amount')}
        autoFocus={!prefill.amountMinor}
        isHero
      />
      <FormPickerField {...pickerProps} name="fromMemberId" label={t('payments.sender')} />
      <FormPickerField {...pickerProps} name="toMemberId" label={t('payments.receiver')} />
      {balances && <PaymentPreview form={form} household={household} balances={balances} />}
      <Text variant="caption" color="textSecondary" align="center">
        {t('payments.noMoneyMoves')}
      </Text>
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
