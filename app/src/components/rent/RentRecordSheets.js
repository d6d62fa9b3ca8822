import { sumAmounts } from '@hanjip/domain/rentCharges';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWording } from '../../hooks/useFormatters';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { Sheet } from '../../modals/Sheet';
import { useUndoRentPaymentMutation } from '../../queries/rentAccounts';
import { showSuccess } from '../../services/feedback';
import { Amount, Banner, Button, DetailRow, RowGroup, Text } from '../ui';
import { useCloseSheet } from '../ui/form';
import { ChargeLines } from './ChargeCard';
import { ReceiptPhoto } from './ReceiptPhoto';
import { getAccountMemberName } from './rentLabels';

function ReceiptPhotos({ receipts, basePath }) {
  const { t, formatDateTime } = useWording();
  return receipts
    .filter((receipt) => receipt.hasPhoto)
    .map((receipt) => (
      <ReceiptPhoto
        key={receipt.id}
        receipt={receipt}
        basePath={basePath}
        label={t('receipts.photoSentAt', { time: formatDateTime(receipt.uploadedAt) })}
        contentFit="contain"
        style={styles.photo}
      />
    ));
}

/** A charge and its receipts, for a reader who cannot open the charge's screen. */
export function ChargeRecordSheet({ account, charge, basePath, onClose }) {
  const { t, formatPeriod, formatFullDate } = useWording();
  const receipts = account.receipts.filter(({ chargeId }) => chargeId === charge.id);
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={formatPeriod(charge.period)}
      subtitle={t('rent.dueOn', { date: formatFullDate(charge.dueDate) })}
    >
      <ChargeLines charge={charge} currency={account.space.currency} />
      <ReceiptPhotos receipts={receipts} basePath={basePath} />
    </Sheet>
  );
}

/** Says what undoing `payments` of `account` does to its deposit and its receipts. */
export function UndoEffects({ account, payments }) {
  const { t, formatMoney } = useWording();
  const depositMinor = sumAmounts(payments.filter(({ method }) => method === 'deposit'));
  const amount = formatMoney(depositMinor, account.space.currency);
  const hasReceipt = account.receipts.some(({ paymentId }) =>
    payments.some(({ id }) => id === paymentId),
  );
  return (
    <>
      {depositMinor > 0 && (
        <Banner icon="safe-square-outline" message={t('rentPayment.undoDeposit', { amount })} />
      )}
      {hasReceipt && <Banner icon="file-eye-outline" message={t('rentPayment.undoReceipt')} />}
    </>
  );
}

function UndoRentPaymentSheet({ account, payment, isRefund, onClose }) {
  const { t, formatMoney, formatFullDate } = useWording();
  const closeSheet = useCloseSheet(onClose);
  const mutation = useUndoRentPaymentMutation(account.space.id);
  const values = {
    amount: formatMoney(payment.amountMinor, account.space.currency),
    date: formatFullDate(payment.paidDate),
  };

  function reportSuccess() {
    showSuccess(isRefund ? t('rentPayment.refundUndone') : t('rent.actions.undoPayment.done'));
    closeSheet();
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      icon="undo"
      title={
        isRefund ? t('rentPayment.undoRefundQuestion') : t('rent.actions.undoPayment.question')
      }
      message={t('rentPayment.undoMessage', values)}
      confirmLabel={t('common.undo')}
      isBusy={mutation.isPending}
      onConfirm={() => mutation.mutate(payment, { onSuccess: reportSuccess })}
    >
      <UndoEffects account={account} payments={[payment]} />
    </ConfirmSheet>
  );
}

/** A payment or a refund of `account`, with what it paid. `isEditable` adds Correct and Undo. */
export function RentPaymentSheet({ account, paymentId, basePath, isEditable, onClose }) {
  const { t, formatMoney, formatPeriod, formatFullDate, formatDateTime } = useWording();
  const navigation = useNavigation();
  const [isUndoing, setIsUndoing] = useState(false);
  const { id: spaceId, currency } = account.space;
  const refund = account.refunds.find(({ id }) => id === paymentId);
  const payment = refund ?? account.payments.find(({ id }) => id === paymentId);
  const allocations = account.charges.flatMap(({ period, allocations: chargeAllocations }) =>
    chargeAllocations
      .filter((allocation) => allocation.paymentId === paymentId)
      .map(({ amountMinor }) => ({ period, amountMinor })),
  );
  const getChangeValues = (memberId, instant) => ({
    name: getAccountMemberName(account, memberId, t),
    time: formatDateTime(instant),
  });

  function openCorrection() {
    onClose();
    navigation.navigate('RentPayment', { spaceId, memberId: account.memberId, paymentId });
  }

  // A charge can name a payment that the cached account does not have yet.
  if (!payment) return null;
  if (isUndoing) {
    return (
      <UndoRentPaymentSheet
        account={account}
        payment={payment}
        isRefund={Boolean(refund)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={refund ? t('rentPayment.refunded') : t(`rentPayment.paidBy.${payment.method}`)}
      subtitle={t(
        'rentPayment.recordedBy',
        getChangeValues(payment.recordedByMemberId, payment.recordedAt),
      )}
    >
      <Amount amountMinor={payment.amountMinor} currency={currency} variant="display" />
      {payment.note ? <Text>{payment.note}</Text> : null}
      {payment.undoneAt && (
        <Banner
          tone="warning"
          icon="undo"
          message={t(
            'rentPayment.undoneBy',
            getChangeValues(payment.undoneByMemberId, payment.undoneAt),
          )}
        />
      )}
      <RowGroup variant="outlined">
        <DetailRow label={t('deposits.form.date')} value={formatFullDate(payment.paidDate)} />
        {allocations.map(({ period, amountMinor }) => (
          <DetailRow
            key={period}
            label={formatPeriod(period)}
            value={formatMoney(amountMinor, currency)}
          />
        ))}
      </RowGroup>
      <ReceiptPhotos
        receipts={account.receipts.filter((receipt) => receipt.paymentId === paymentId)}
        basePath={basePath ?? `/spaces/${spaceId}`}
      />
      {isEditable && !payment.undoneAt && (
        <>
          {!refund && (
            <Button
              label={t('rentPayment.correct')}
              icon="pencil-outline"
              variant="secondary"
              onPress={openCorrection}
            />
          )}
          <Button
            label={refund ? t('rentPayment.undoRefund') : t('rent.actions.undoPayment.label')}
            icon="undo"
            variant="dangerSoft"
            onPress={() => setIsUndoing(true)}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', height: 180 },
});
