import { parseAmountInput } from '@hanjip/domain/money';
import { describeIssue } from '@hanjip/domain/schemas/commonSchemas';
import {
  createSettlementSchema,
  MAX_SETTLEMENT_NOTE_LENGTH,
} from '@hanjip/domain/schemas/settlementSchemas';
import { isSameTransfer } from '@hanjip/domain/simplification';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { DiscardGuard } from '../../modals/DiscardGuard';
import { FormDateField } from '../../modals/FormDateField';
import { FormPickerField } from '../../modals/FormPickerField';
import { useRecordSettlement } from '../../queries/settlements';
import { toAmountInput } from '../../utils/amountInput';
import { findNetMinor, suggestSettlement } from '../../utils/balances';
import { getDeviceDate } from '../../utils/deviceDate';
import { createMemberOption, MemberAvatar } from '../members/MemberAvatar';
import { Amount, Banner, FormScreen, ListRow, RowGroup, SectionHeader, Text } from '../ui';
import {
  FormAmountField,
  FormTextField,
  SubmitButton,
  useCloseScreen,
  useFormValues,
  useRequestForm,
} from '../ui/form';
import { canUserChangeSettlement } from './settlementLabels';

function NetChangeRow({ balances, memberId, changeMinor }) {
  const { t } = useTranslation();
  const { space, getMemberLabel, getMember } = useCurrentSpace();
  const { formatMoney } = useFormatters();
  const { currency } = space;
  const netMinor = findNetMinor(balances, memberId);

  return (
    <ListRow
      title={getMemberLabel(memberId)}
      titleLines={1}
      subtitle={t('settlements.currentBalance', {
        amount: formatMoney(netMinor, currency, { isSigned: true }),
      })}
      leading={<MemberAvatar member={getMember(memberId)} />}
      trailing={
        <Amount amountMinor={netMinor + changeMinor} currency={currency} isSigned isColoredBySign />
      }
    />
  );
}

/** Shows what the settlement in `form` leaves of the sender's and the receiver's balances. */
function SettlementPreview({ form, balances }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const values = useFormValues(form);
  const { fromMemberId, toMemberId } = values;
  if (!fromMemberId || !toMemberId || fromMemberId === toMemberId) return null;

  const { amountMinor = 0 } = parseAmountInput(values.amountMinor, space.currency);
  return (
    <View style={styles.preview}>
      <SectionHeader title={t('settlements.balancesAfter')} />
      <RowGroup variant="outlined">
        <NetChangeRow balances={balances} memberId={fromMemberId} changeMinor={amountMinor} />
        <NetChangeRow balances={balances} memberId={toMemberId} changeMinor={-amountMinor} />
      </RowGroup>
    </View>
  );
}

function createPermittedSettlementSchema(currentSpace) {
  return createSettlementSchema
    .refine((settlement) => canUserChangeSettlement(currentSpace, settlement), {
      path: ['toMemberId'],
      ...describeIssue('settlement_not_permitted', 'The user must be the sender or the receiver'),
    })
    .refine(({ settlementDate }) => settlementDate <= getDeviceDate(), {
      path: ['settlementDate'],
      ...describeIssue('settlement_date_in_future', 'settlementDate must not be after today'),
    });
}

/** If `prefill` names only one side, the other is the likeliest member for that side. */
function getDefaultValues({ ownMember, space }, balances, prefill) {
  const suggestion = suggestSettlement(
    balances,
    prefill.fromMemberId ?? prefill.toMemberId ?? ownMember.id,
  );
  return {
    fromMemberId: prefill.fromMemberId ?? suggestion.fromMemberId,
    toMemberId: prefill.toMemberId ?? suggestion.toMemberId,
    amountMinor: toAmountInput(prefill.amountMinor, space.currency),
    settlementDate: prefill.settlementDate ?? getDeviceDate(),
    note: prefill.note ?? '',
  };
}

/** The settlement settles the prefilled transfer only while it still equals it. */
function getTransferFields(settlement, prefill) {
  const settlesTransfer = prefill.transferId && isSameTransfer(settlement, prefill);
  return settlesTransfer ? { transferId: prefill.transferId, allowsOutdatedTransfer: true } : {};
}

/** `entry` is the outbox entry that the form corrects. `balances` is undefined if unknown. */
export function SettlementForm({ balances, prefill: latestPrefill, entry }) {
  const { t } = useTranslation();
  // The plan can change while the form is open, and the typed values belong to this prefill.
  const [prefill] = useState(latestPrefill);
  const currentSpace = useCurrentSpace();
  const closeScreen = useCloseScreen();
  const { currency } = currentSpace.space;
  const recordSettlement = useRecordSettlement(currentSpace.space);

  const form = useRequestForm({
    defaultValues: getDefaultValues(currentSpace, balances ?? [], prefill),
    schema: createPermittedSettlementSchema(currentSpace),
    currency,
    buildRequest: (values, { parseAmount }) => ({
      ...values,
      amountMinor: parseAmount('amountMinor', currency),
      note: values.note.trim() || null,
    }),
    async onSubmit(request) {
      await recordSettlement({ ...request, ...getTransferFields(request, prefill) }, { entry });
      closeScreen();
    },
  });

  const memberOptions = currentSpace.activeMembers.map((member) =>
    createMemberOption(currentSpace, member),
  );
  const pickerProps = { form, options: memberOptions, placeholder: t('settlements.choosePerson') };

  return (
    <FormScreen
      title={t('settlements.record')}
      footer={<SubmitButton form={form} label={t('settlements.save')} />}
    >
      {prefill.isTransferOutdated && (
        <Banner
          tone="warning"
          icon="update"
          title={t('simplify.outdatedTitle')}
          message={t('settlements.outdatedMessage')}
        />
      )}
      <FormAmountField
        form={form}
        name="amountMinor"
        currency={currency}
        label={t('settlements.amount')}
        autoFocus={!prefill.amountMinor}
        isHero
      />
      <FormPickerField {...pickerProps} name="fromMemberId" label={t('settlements.sender')} />
      <FormPickerField {...pickerProps} name="toMemberId" label={t('settlements.receiver')} />
      <FormDateField form={form} name="settlementDate" label={t('settlements.date')} />
      <FormTextField
        form={form}
        name="note"
        label={t('settlements.note')}
        placeholder={t('settlements.notePlaceholder')}
        icon="text"
        maxLength={MAX_SETTLEMENT_NOTE_LENGTH}
        returnKeyType="done"
      />
      {balances && <SettlementPreview form={form} balances={balances} />}
      <Text variant="caption" color="textSecondary" align="center">
        {t('settlements.noMoneyMoves')}
      </Text>
      <DiscardGuard form={form} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
});
