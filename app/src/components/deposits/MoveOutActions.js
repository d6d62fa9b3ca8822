import { DIRECT_PAYMENT_METHODS } from '@hanjip/domain/rentPayments';
import { planTermsChange, toTenancyRequest } from '@hanjip/domain/rentTerms';
import { correctChargeSchema } from '@hanjip/domain/schemas/rentSchemas';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useWording } from '../../hooks/useFormatters';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { Sheet } from '../../modals/Sheet';
import { useSaveMoveOutPartMutation, useSettleMoveOutMutation } from '../../queries/moveOut';
import { useRentAccountQuery } from '../../queries/rentAccounts';
import { showSuccess } from '../../services/feedback';
import { toAmountInput } from '../../utils/amountInput';
import { DepartureSheet } from '../members/DepartureSheet';
import { PaymentMethodControl, useTypedAmount } from '../rent/paymentFields';
import { formatDateRange } from '../rent/rentLabels';
import { ChargeChanges, listChargeChanges } from '../tenancies/ChargeChanges';
import { Button, IconTile, ListRow, RowGroup, Text } from '../ui';
import { FormAmountField, SubmitButton, useCloseSheet, useRequestForm } from '../ui/form';
import { EndDateButton } from './EndDateButton';

function PartMonthSheet({ offer, account, title, onClose }) {
  const { t, formatPeriod } = useWording();
  const { space } = useCurrentSpace();
  const { currency } = space;
  const today = useSpaceDate(space);
  const closeSheet = useCloseSheet(onClose);
  const mutation = useSaveMoveOutPartMutation(space.id, account.memberId);
  const buildTerms = (amountMinor) => ({
    ...toTenancyRequest(account.tenancy),
    moveOutPart: { endDate: offer.endDate, amountMinor },
  });
  const form = useRequestForm({
    defaultValues: { amountMinor: toAmountInput(offer.amountMinor, currency) },
    schema: correctChargeSchema.pick({ amountMinor: true }),
    currency,
    buildRequest: (_values, { parseAmount }) => ({
      amountMinor: parseAmount('amountMinor', currency),
    }),
    async onSubmit({ amountMinor }) {
      await mutation.mutateAsync({ ...buildTerms(amountMinor), currency });
      showSuccess(t('common.saved'));
      closeSheet();
    },
  });
  const typedMinor = useTypedAmount(form, currency);
  const plan = typedMinor > 0 ? planTermsChange(account, buildTerms(typedMinor), today) : null;

  return (
    <Sheet isOpen onClose={onClose} title={title}>
      <Text color="textSecondary">
        {t('moveOut.part.message', { month: formatPeriod(offer.period) })}
      </Text>
      <FormAmountField
        form={form}
        name="amountMinor"
        currency={currency}
        label={t('rent.amount')}
      />
      {plan && <ChargeChanges changes={listChargeChanges(plan)} />}
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}

/** Offers the manager to charge only the days of the last month up to the end date. */
export function PartMonthOffer({ statement: { memberId, moveOutOffer: offer } }) {
  const wording = useWording();
  const { t, formatMoney } = wording;
  const { space } = useCurrentSpace();
  const { data: account } = useRentAccountQuery(space.id, memberId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('moveOut.part.title', { dates: formatDateRange(offer, wording) });
  if (!account) return null;

  return (
    <>
      <RowGroup>
        <ListRow
          title={title}
          subtitle={t('moveOut.part.hint', {
            amount: formatMoney(offer.amountMinor, space.currency),
            dayCount: offer.dayCount,
            cycleDayCount: offer.cycleDayCount,
          })}
          leading={<IconTile icon="calendar-range-outline" tone="info" />}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <PartMonthSheet
          offer={offer}
          account={account}
          title={title}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function SettleSheet({ statement: { memberId, refundMinor }, depositText, onClose }) {
  const { t, formatMoney } = useWording();
  const { space, getMemberName } = useCurrentSpace();
  const closeSheet = useCloseSheet(onClose);
  const [id] = useState(() => randomUUID());
  const [method, setMethod] = useState('transfer');
  const mutation = useSettleMoveOutMutation({
    spaceId: space.id,
    memberId,
    onSuccess() {
      showSuccess(t('moveOut.settle.done'));
      closeSheet();
    },
  });
  const values = {
    name: getMemberName(memberId),
    amount: formatMoney(Math.abs(refundMinor), space.currency),
  };

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      icon="cash-refund"
      isDestructive={false}
      title={t('moveOut.settle.question')}
      message={t(
        refundMinor < 0 ? 'moveOut.settle.owedMessage' : 'moveOut.settle.refundMessage',
        values,
      )}
      confirmLabel={t('moveOut.settle.confirm')}
      isBusy={mutation.isPending}
      onConfirm={() => mutation.mutate({ id, refundMinor, method, currency: space.currency })}
    >
      {depositText && <Text color="textSecondary">{depositText}</Text>}
      {refundMinor > 0 && (
        <PaymentMethodControl
          methods={DIRECT_PAYMENT_METHODS}
          value={method}
          onChange={setMethod}
        />
      )}
    </ConfirmSheet>
  );
}

/** Returns the one step that `ownMember` can take next, or null. */
export function getMoveOutStep({ endDate, canSettle, refundMinor, isClear, deposit }, ownMember) {
  if (deposit.hasLeft) return null;
  if (!ownMember.isManager) return endDate && isClear ? 'leave' : null;
  if (!endDate) return 'setEndDate';
  if (canSettle) return 'settle';
  return refundMinor < 0 ? 'recordPayment' : 'leave';
}

/** The screen's one action, for a `step` of getMoveOutStep. */
export function MoveOutAction({ statement, step }) {
  const { t, formatMoney } = useWording();
  const { space, ownMember, getMember, getMemberName } = useCurrentSpace();
  const navigation = useNavigation();
  const [openedStep, setOpenedStep] = useState(null);
  const { memberId, refundMinor, rentFromDepositMinor } = statement;
  const openSheet = () => setOpenedStep(step);
  const closeSheet = () => setOpenedStep(null);
  const depositText =
    step === 'settle' &&
    rentFromDepositMinor > 0 &&
    t('moveOut.rentFromDeposit', { amount: formatMoney(rentFromDepositMinor, space.currency) });
  const buttonsByStep = {
    settle: {
      label: refundMinor > 0 ? t('moveOut.deposit.refund') : t('moveOut.settle.label'),
      onPress: openSheet,
    },
    recordPayment: {
      label: t('rentPayment.record'),
      onPress: () => navigation.navigate('RentPayment', { spaceId: space.id, memberId }),
    },
    leave: {
      label:
        memberId === ownMember.id
          ? t('departure.leave')
          : t('moveOut.remove', { name: getMemberName(memberId) }),
      onPress: openSheet,
    },
  };

  if (step === 'setEndDate') {
    return <EndDateButton memberId={memberId} label={t('moveOut.setEndDate')} />;
  }
  return (
    <>
      {depositText && (
        <Text variant="caption" color="textSecondary" align="center">
          {depositText}
        </Text>
      )}
      <Button {...buttonsByStep[step]} />
      {openedStep === 'settle' && step === 'settle' && (
        <SettleSheet statement={statement} depositText={depositText} onClose={closeSheet} />
      )}
      {openedStep === 'leave' && (
        <DepartureSheet member={getMember(memberId)} onClose={closeSheet} />
      )}
    </>
  );
}
