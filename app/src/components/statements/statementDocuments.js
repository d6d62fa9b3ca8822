import { createFormatters } from '@hanjip/domain/formatting';
import { sumOutstanding } from '@hanjip/domain/rentCharges';
import { buildRentStatement } from '@hanjip/domain/rentHistory';

import { i18n } from '../../config/i18n';
import { getMoveOutTotal, listMoveOutLines } from '../deposits/MoveOutLines';
import { formatTenancyDates, getAccountMemberName, listLineTexts } from '../rent/rentLabels';
import { getTimeZoneDate } from '../../utils/deviceDate';

// Each function here returns the argument of renderStatementHtml, in any language of the app.

function createWording(language) {
  return { t: i18n.getFixedT(language), ...createFormatters(language) };
}

function getDisclaimer(today, { t, formatFullDate }) {
  return t('rentStatement.disclaimer', { date: formatFullDate(today) });
}

function describeRow({ type, charge, payment }, currency, wording) {
  const { t, formatPeriod } = wording;
  if (type === 'charge') {
    return { text: formatPeriod(charge.period), details: listLineTexts(charge, currency, wording) };
  }
  const text =
    type === 'refund' ? t('rentPayment.refunded') : t(`rentPayment.paidBy.${payment.method}`);
  return { text, details: payment.note ? [payment.note] : [] };
}

export function buildRentDocument({ account, year, today }, language) {
  const wording = createWording(language);
  const { t, formatMoney, formatDate, formatYear } = wording;
  const { space, tenancy } = account;
  const statement = buildRentStatement(account, year);
  const { openingBalanceMinor, closingBalanceMinor, refundedMinor } = statement;
  const formatAmount = (amountMinor) => formatMoney(amountMinor, space.currency);
  const tenantName = getAccountMemberName(account, account.memberId, t);
  const futureRows = statement.rows.filter(({ type, date }) => type === 'charge' && date > today);
  const notYetDueMinor = sumOutstanding(futureRows.map(({ charge }) => charge));

  return {
    language,
    title: t('rentStatement.titleForYear', { year: formatYear(year) }),
    tenantName,
    headerRows: [
      [t('rentStatement.tenant'), tenantName],
      [
        t('rentStatement.home'),
        {
          text: space.name,
          details: tenancy.room ? [t('rentAccount.room', { room: tenancy.room })] : [],
        },
      ],
      [t('rentAccount.lease'), formatTenancyDates(tenancy, wording)],
    ],
    columns: [
      { label: t('deposits.form.date'), kind: 'date' },
      { label: t('rentStatement.item'), kind: 'text' },
      { label: t('rent.amount'), kind: 'amount' },
      { label: t('rentStatement.balance'), kind: 'amount' },
    ],
    rows: statement.rows.map((row) => [
      formatDate(row.date),
      describeRow(row, space.currency, wording),
      formatAmount(row.amountMinor),
      formatAmount(row.balanceMinor),
    ]),
    totals: [
      openingBalanceMinor !== 0 && [t('rentStatement.opening'), formatAmount(openingBalanceMinor)],
      [t('rentStatement.charges'), formatAmount(statement.chargedMinor)],
      [t('rentStatement.payments'), formatAmount(statement.paidMinor)],
      refundedMinor > 0 && [t('deposits.refunded'), formatAmount(refundedMinor)],
      [
        closingBalanceMinor < 0 ? t('rentAccount.credit') : t('moveOut.stillOwed'),
        formatAmount(Math.abs(closingBalanceMinor)),
      ],
    ].filter(Boolean),
    notes: [
      notYetDueMinor > 0 && t('rentStatement.notYetDue', { amount: formatAmount(notYetDueMinor) }),
      getDisclaimer(today, wording),
    ].filter(Boolean),
  };
}

/** `figures` is a move-out statement or its settlement. `netMinor` is the balance with housemates. */
export function buildMoveOutDocument({ space, tenantName, figures, netMinor, today }, language) {
  const wording = createWording(language);
  const { t, formatMoney, formatFullDate } = wording;
  const { endDate, settledAt } = figures;
  const formatAmount = (amountMinor) => formatMoney(amountMinor, space.currency);
  const total = getMoveOutTotal(figures, t);
  const balanceKey = netMinor < 0 ? 'moveOut.housemates.owes' : 'moveOut.housemates.getsBack';

  return {
    language,
    title: t('moveOut.title'),
    tenantName,
    headerRows: [
      [t('rentStatement.tenant'), tenantName],
      [t('rentStatement.home'), space.name],
      [t('tenancy.endDate'), endDate ? formatFullDate(endDate) : t('moveOut.noEndDate')],
      settledAt && [
        t('moveOut.settle.done'),
        formatFullDate(getTimeZoneDate(settledAt, space.timeZone)),
      ],
      netMinor && [
        t('moveOut.housemates.title'),
        {
          text: t(balanceKey, { amount: formatAmount(Math.abs(netMinor)) }),
          details: [t('moveOut.housemates.hint')],
        },
      ],
    ].filter(Boolean),
    columns: [
      { label: t('rentStatement.item'), kind: 'text' },
      { label: t('rent.amount'), kind: 'amount' },
    ],
    rows: listMoveOutLines(figures, wording).map(({ label, amountMinor }) => [
      label,
      formatAmount(amountMinor),
    ]),
    totals: [[total.label, formatAmount(total.amountMinor)]],
    notes: [!settledAt && t('moveOut.notSettled'), getDisclaimer(today, wording)].filter(Boolean),
  };
}
