import { describeIssue } from '@hanjip/domain/schemas/commonSchemas';
import { createSettlementSchema } from '@hanjip/domain/schemas/settlementSchemas';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { DiscardGuard } from '../../modals/DiscardGuard';
import { FormPickerField } from '../../modals/FormPickerField';
import { useRecordSettlement } from '../../queries/settlements';
import { toAmountInput } from '../../utils/amountInput';
import { suggestPayment } from '../../utils/balances';
import { createMemberOption } from '../members/createMemberOption';
import { Banner, FormScreen, Text } from '../ui';
import { FormAmountField, SubmitButton, useCloseScreen, useRequestForm } from '../ui/form';
import { PaymentPreview } from './PaymentPreview';
import { canChangePayment } from './settlementLabels';

function createPermittedPaymentSchema(currentSpace) {
  return createSettlementSchema.refine((payment) => canChangePayment(currentSpace, payment), {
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
export function PaymentForm({ balances, prefill, entry }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const closeScreen = useCloseScreen();
  const { currency } = currentSpace.space;
  const recordSettlement = useRecordSettlement(currentSpace.space);

  const form = useRequestForm({
    defaultValues: getDefaultValues(currentSpace, balances ?? [], prefill),
    schema: createPermittedPaymentSchema(currentSpace),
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

  const memberOptions = currentSpace.activeMembers.map((member) =>
    createMemberOption(currentSpace, member),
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
      {balances && <PaymentPreview form={form} balances={balances} />}
      <Text variant="caption" color="textSecondary" align="center">
        {t('payments.noMoneyMoves')}
      </Text>
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
