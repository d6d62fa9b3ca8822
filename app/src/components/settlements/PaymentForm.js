import { describeIssue } from '@hanjip/domain/schemas/commonSchemas';
import { createSettlementSchema } from '@hanjip/domain/schemas/settlementSchemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useClientId } from '../../hooks/useClientId';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useCreateSettlementMutation } from '../../queries/settlements';
import { toAmountInput } from '../../utils/amountInput';
import { suggestPayment } from '../../utils/balances';
import { canChangePayment } from '../../utils/payments';
import { DiscardGuard, FormAmountField, FormPickerField, SubmitButton } from '../form';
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

export function PaymentForm({ household, balances, prefill, isTransferOutdated }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const id = useClientId();
  const { currency } = household.space;
  const mutation = useCreateSettlementMutation(household.space);

  const form = useRequestForm({
    defaultValues: getDefaultValues(household, balances, prefill),
    schema: createPermittedPaymentSchema(household),
    buildRequest: (values, { parseAmount }) => ({
      ...values,
      id,
      amountMinor: parseAmount('amountMinor', currency),
    }),
    async onSubmit(request) {
      await mutation.mutateAsync(request);
      navigation.goBack();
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
      {isTransferOutdated && (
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
      <PaymentPreview form={form} household={household} balances={balances} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('payments.noMoneyMoves')}
      </Text>
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
