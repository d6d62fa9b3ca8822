import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { IconTile, ListRow, RowGroup } from '../ui';

const CHANGE_APPEARANCES = {
  added: { icon: 'plus', tone: 'success' },
  changed: { icon: 'pencil-outline', tone: 'info' },
  voided: { icon: 'cancel', tone: 'danger' },
  unpaidAfterEnd: { icon: 'alert-outline', tone: 'warning' },
};

/** Lists `{ type, charge }` for each charge that a plan of planTermsChange affects. */
export function listChargeChanges(plan) {
  const chargesByType = {
    added: plan.addedCharges,
    changed: plan.changedCharges,
    voided: plan.voidedCharges,
    unpaidAfterEnd: plan.unpaidChargesAfterEnd ?? [],
  };
  return Object.entries(chargesByType).flatMap(([type, charges]) =>
    charges.map((charge) => ({ type, charge })),
  );
}

function useChangeDetails({ type, charge }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatMoney, formatDate } = useFormatters();
  const formatAmount = (amountMinor) => formatMoney(amountMinor, space.currency);
  const { amountMinor, dueDate, previous } = charge;
  const amount = formatAmount(amountMinor);
  const date = formatDate(dueDate);

  if (type === 'added') return [`${amount} · ${t('rent.dueOn', { date })}`];
  if (type === 'unpaidAfterEnd') {
    return [t('tenancy.changes.staysOwed', { amount: formatAmount(charge.outstandingMinor) })];
  }
  if (type === 'voided') {
    return previous.paidMinor > 0
      ? [t('tenancy.changes.paymentReleased', { amount: formatAmount(previous.paidMinor) })]
      : [t('tenancy.changes.noLongerOwed', { amount: formatAmount(previous.amountMinor) })];
  }
  const excessMinor = previous.paidMinor - amountMinor;
  return [
    amountMinor !== previous.amountMinor &&
      t('tenancy.changes.newAmount', {
        amount,
        previousAmount: formatAmount(previous.amountMinor),
      }),
    dueDate !== previous.dueDate &&
      t('tenancy.changes.newDueDate', { date, previousDate: formatDate(previous.dueDate) }),
    excessMinor > 0 && t('tenancy.changes.paymentReleased', { amount: formatAmount(excessMinor) }),
  ].filter(Boolean);
}

function ChargeChangeRow({ change }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const { type, charge, memberName } = change;
  const title = t(`tenancy.changes.titles.${type}`, { month: formatPeriod(charge.period) });
  const details = useChangeDetails(change);

  return (
    <ListRow
      isDense
      leading={<IconTile {...CHANGE_APPEARANCES[type]} size={36} />}
      title={memberName ?? title}
      subtitle={(memberName ? [title, ...details] : details).join('\n')}
    />
  );
}

/** `changes` come from listChargeChanges. Those of several tenants also need a `memberName`. */
export function ChargeChanges({ changes }) {
  if (changes.length === 0) return null;
  return (
    <RowGroup variant="outlined">
      {changes.map((change, index) => (
        <ChargeChangeRow key={index} change={change} />
      ))}
    </RowGroup>
  );
}
