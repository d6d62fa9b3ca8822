import { isExtraLine, sumAmounts } from '@hanjip/domain/rentCharges';

import { useWording } from '../../hooks/useFormatters';
import { formatDateRange } from '../rent/rentLabels';
import { Amount, DetailRow, RowGroup, Touchable } from '../ui';

function getUpcomingLabel({ period, lines }, wording) {
  const partLine = lines.find((line) => line.type === 'move_out');
  const dates = partLine ? formatDateRange(partLine, wording) : wording.formatPeriod(period);
  return wording.t('moveOut.lines.upcoming', { dates });
}

/** Lists the rent of a charge that is still to fall due, and each of its billed costs by name. */
function listUpcomingLines(charge, wording) {
  // Of a charge that is already stored, `amountMinor` is only the addition, while `lines` has all.
  const isWholeCharge = sumAmounts(charge.lines) === charge.amountMinor;
  const extraLines = isWholeCharge ? charge.lines.filter(isExtraLine) : [];
  const rentMinor = charge.amountMinor - sumAmounts(extraLines);
  return [
    rentMinor !== 0 && { label: getUpcomingLabel(charge, wording), amountMinor: -rentMinor },
    ...extraLines.map(({ title, amountMinor }) => ({ label: title, amountMinor: -amountMinor })),
  ];
}

/** Lists the signed amounts that add up to `figures.refundMinor`, as `{ label, amountMinor }`. */
export function listMoveOutLines(figures, wording) {
  const { t, formatPeriod } = wording;
  const { deposit, creditMinor } = figures;
  const deductions = deposit.entries.filter((entry) => entry.type === 'deduction');
  return [
    { label: t('moveOut.lines.deposit'), amountMinor: deposit.paidMinor },
    ...deductions.map(({ note, isRentPayment, amountMinor }) => ({
      label: isRentPayment ? t('deposits.usedForRent') : note,
      amountMinor: -amountMinor,
    })),
    deposit.refundedMinor > 0 && {
      label: t('deposits.refunded'),
      amountMinor: -deposit.refundedMinor,
    },
    creditMinor > 0 && { label: t('moveOut.lines.credit'), amountMinor: creditMinor },
    ...figures.unpaidCharges.map(({ id, period, outstandingMinor }) => ({
      label: t('moveOut.lines.unpaid', { month: formatPeriod(period) }),
      amountMinor: -outstandingMinor,
      chargeId: id,
    })),
    ...figures.upcomingCharges.flatMap((charge) => listUpcomingLines(charge, wording)),
  ].filter(Boolean);
}

export function getMoveOutTotal({ refundMinor, settledAt }, t) {
  const refundLabel = settledAt ? t('deposits.status.returned') : t('moveOut.toReturn');
  return {
    label: refundMinor < 0 ? t('moveOut.stillOwed') : refundLabel,
    amountMinor: Math.abs(refundMinor),
  };
}

/** The calculation of a move-out statement or settlement. `onPressCharge` receives a charge id. */
export function MoveOutLines({ figures, currency, variant, onPressCharge }) {
  const wording = useWording();
  const total = getMoveOutTotal(figures, wording.t);

  function renderLine({ label, amountMinor, chargeId }, index) {
    const row = (
      <DetailRow
        key={index}
        label={label}
        value={<Amount amountMinor={amountMinor} currency={currency} />}
      />
    );
    if (!chargeId || !onPressCharge) return row;
    return (
      <Touchable key={index} onPress={() => onPressCharge(chargeId)}>
        {row}
      </Touchable>
    );
  }

  return (
    <RowGroup variant={variant}>
      {listMoveOutLines(figures, wording).map(renderLine)}
      <DetailRow
        isEmphasized
        label={total.label}
        value={<Amount amountMinor={total.amountMinor} currency={currency} />}
      />
    </RowGroup>
  );
}
