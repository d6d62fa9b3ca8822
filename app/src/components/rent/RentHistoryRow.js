import { isReceiptAwaitingReview, isVoided } from '@hanjip/domain/rentCharges';
import { StyleSheet } from 'react-native';

import { useWording } from '../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../hooks/useWindowSize';
import { joinParts } from '../../utils/writingDirection';
import { Amount, IconTile, ListRow, Text } from '../ui';
import { describeChargeStatus } from './ChargeStatusBadge';
import {
  formatDateRange,
  getAccountMemberName,
  getRejectReasonText,
  listLineTexts,
  PAYMENT_METHOD_ICONS,
} from './rentLabels';

/** Names what sets this charge apart from an ordinary month, or else its due date. */
function getChargeSubtitle(charge, currency, wording) {
  const { t, formatDate } = wording;
  const partLine = charge.lines.find((line) => line.startDate);
  const lines = charge.lines.filter(({ type }) => type === 'extra' || type === 'adjustment');
  if (!partLine && lines.length === 0) return t('rent.dueOn', { date: formatDate(charge.dueDate) });
  const lineTexts = joinParts(...listLineTexts({ lines }, currency, wording));
  return joinParts(
    partLine && formatDateRange(partLine, wording),
    lineTexts && t('rentAccount.history.withLines', { lines: lineTexts }),
  );
}

function describeCharge({ charge }, { space: { currency } }, wording) {
  const { label, color } = describeChargeStatus(charge, currency, wording);
  return {
    icon: 'home-outline',
    title: wording.formatPeriod(charge.period),
    subtitle: getChargeSubtitle(charge, currency, wording),
    amountMinor: charge.amountMinor,
    isCancelled: isVoided(charge),
    status: label,
    statusColor: color,
  };
}

function describePaymentOrRefund({ payment }, { t, formatFullDate }) {
  return {
    subtitle: formatFullDate(payment.paidDate),
    note: payment.note,
    isCancelled: Boolean(payment.undoneAt),
    status: payment.undoneAt && t('rentAccount.history.undone'),
  };
}

function describePayment(entry, _account, wording) {
  const { payment, receipts } = entry;
  const hasPhoto = receipts.some((receipt) => receipt.hasPhoto);
  return {
    ...describePaymentOrRefund(entry, wording),
    icon: hasPhoto ? 'file-check-outline' : PAYMENT_METHOD_ICONS[payment.method],
    tone: payment.undoneAt ? 'neutral' : 'success',
    title: wording.t(hasPhoto ? 'receipts.verified' : `rentPayment.paidBy.${payment.method}`),
    amountMinor: payment.amountMinor,
    isIncoming: !payment.undoneAt,
  };
}

function describeRefund(entry, _account, wording) {
  return {
    ...describePaymentOrRefund(entry, wording),
    icon: 'cash-refund',
    tone: 'info',
    title: wording.t('rentPayment.refunded'),
    amountMinor: -entry.payment.amountMinor,
  };
}

function describeUndo({ type, payment }, account, { t, formatMoney, formatDateTime }) {
  return {
    icon: 'undo',
    tone: 'warning',
    title:
      type === 'refund_undone' ? t('rentPayment.refundUndone') : t('rent.actions.undoPayment.done'),
    subtitle: joinParts(
      formatMoney(payment.amountMinor, account.space.currency),
      getAccountMemberName(account, payment.undoneByMemberId, t),
      formatDateTime(payment.undoneAt),
    ),
  };
}

function describeCorrection({ correction }, account, wording) {
  const { t, formatMoney, formatDate, formatDateTime } = wording;
  const { previous, correctedByMemberId, correctedAt } = correction;
  const details = joinParts(
    formatMoney(previous.amountMinor, account.space.currency),
    formatDate(previous.paidDate),
    t(`rentPayment.methods.${previous.method}`),
    previous.note,
  );
  return {
    icon: 'pencil-outline',
    tone: 'warning',
    title: t('rentPayment.corrected'),
    subtitle: joinParts(
      getAccountMemberName(account, correctedByMemberId, t),
      formatDateTime(correctedAt),
    ),
    note: t('rentAccount.history.previously', { details }),
  };
}

function describeReceiptStatus(receipt, t) {
  if (isReceiptAwaitingReview(receipt)) {
    return { tone: 'info', status: t('rent.status.submitted'), statusColor: 'info' };
  }
  if (receipt.decision !== 'rejected') return { note: t('receipts.replaced') };
  const note = getRejectReasonText(receipt.rejectReason, t);
  return { tone: 'danger', status: t('rent.status.rejected'), statusColor: 'danger', note };
}

function describeReceipt({ receipt }, _account, { t, formatDateTime }) {
  return {
    icon: receipt.hasPhoto ? 'receipt-text-outline' : 'cash',
    title: receipt.hasPhoto ? t('receipts.sent') : t('receipts.cashReported'),
    subtitle: formatDateTime(receipt.uploadedAt),
    amountMinor: receipt.amountMinor,
    ...describeReceiptStatus(receipt, t),
  };
}

function describeOpening({ firstPeriod, lastPeriod }, _account, { t, formatPeriod }) {
  const [start, end] = [firstPeriod, lastPeriod].map(formatPeriod);
  return {
    icon: 'history',
    title: t('rentAccount.history.settledBefore'),
    subtitle: start === end ? start : t('rentAccount.range', { start, end }),
  };
}

const DESCRIBERS_BY_TYPE = {
  charge: describeCharge,
  payment: describePayment,
  refund: describeRefund,
  payment_undone: describeUndo,
  refund_undone: describeUndo,
  payment_corrected: describeCorrection,
  receipt: describeReceipt,
  settled_before: describeOpening,
};

function EntryAmount({ description, currency }) {
  const { amountMinor, isIncoming, isCancelled, status, statusColor } = description;
  const color = isIncoming ? 'success' : 'text';
  return (
    <>
      <Amount
        amountMinor={amountMinor}
        currency={currency}
        isSigned={isIncoming}
        color={isCancelled ? 'textSecondary' : color}
        align="end"
        style={isCancelled && styles.cancelled}
      />
      {status ? (
        <Text variant="caption" color={statusColor ?? 'textSecondary'} align="end">
          {status}
        </Text>
      ) : null}
    </>
  );
}

/** One entry of buildRentHistory(account). */
export function RentHistoryRow({ entry, account, onPress }) {
  const description = DESCRIBERS_BY_TYPE[entry.type](entry, account, useWording());
  const { icon, tone = 'neutral', title, subtitle, note, amountMinor } = description;
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={!isNarrowWindow && <IconTile icon={icon} tone={tone} size={40} />}
      trailing={
        amountMinor !== undefined && (
          <EntryAmount description={description} currency={account.space.currency} />
        )
      }
      onPress={onPress}
    >
      {note ? <Text variant="caption">{note}</Text> : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  cancelled: { textDecorationLine: 'line-through' },
});
