import { REJECT_REASON_PRESETS } from '@hanjip/domain/rentCharges';

export const PAYMENT_METHOD_ICONS = {
  transfer: 'bank-transfer-in',
  cash: 'cash',
  deposit: 'safe-square-outline',
};

/** A preset is translated for its reader; free text stays as the manager wrote it. */
export function getRejectReasonText(rejectReason, t) {
  if (!REJECT_REASON_PRESETS.includes(rejectReason)) return rejectReason;
  return t(`receipts.rejectReasons.${rejectReason}`);
}

export function formatDateRange({ startDate, endDate }, { t, formatDate }) {
  return t('rentAccount.range', { start: formatDate(startDate), end: formatDate(endDate) });
}

export function formatTenancyDates({ startDate, endDate }, { t, formatFullDate }) {
  const start = formatFullDate(startDate);
  if (!endDate) return t('rentAccount.since', { date: start });
  return t('rentAccount.range', { start, end: formatFullDate(endDate) });
}

export function getLineLabel(line, wording) {
  if (line.type === 'extra') return line.title;
  if (!line.startDate) return wording.t(`rentAccount.lines.${line.type}`);
  return wording.t('rentAccount.partMonth', { dates: formatDateRange(line, wording) });
}

/** Returns one text per line of `charge`, or none if the charge is only rent. */
export function listLineTexts({ lines }, currency, wording) {
  if (lines.length === 1 && lines[0].type === 'rent') return [];
  return lines.map((line) =>
    wording.t('rentAccount.lineAmount', {
      label: getLineLabel(line, wording),
      amount: wording.formatMoney(line.amountMinor, currency),
    }),
  );
}

export function getAccountMemberName(account, memberId, t) {
  return account.memberNames[memberId] ?? t('common.formerMember');
}
