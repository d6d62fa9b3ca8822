import { isExtraLine, sumAmounts } from '@hanjip/domain/rentCharges';

import { useWording } from '../../hooks/useFormatters';
import { formatDateRange } from '../rent/rentLabels';
import { Amount, DetailRow, RowGroup, Touchable } from '../ui';

/** Holds before and after settling, so it does not say whether the rent is paid. */
function getRentLabel({ period, lines }, isWholeCharge, wording) {
  const partLine = lines.find((line) => line.type === 'move_out');
  const dates = partLine ? formatDateRange(partLine, wording) : wording.formatPeriod(period);
  return wording.t(isWholeCharge ? 'moveOut.lines.rent' : 'moveOut.lines.remainingRent', { dates });
}

/** Lists `owedMinor` of `charge`: its rent, and if all of it is owed, each billed cost by name. */
function listChargeLines(charge, owedMinor, wording) {
  const isWholeCharge = sumAmounts(charge.lines) === owedMinor;
  const extraLines = isWholeCharge ? charge.lines.filter(isExtraLine) : [];
  const rentMinor = owedMinor - sumAmounts(extraLines);
  return [
    rentMinor !== 0 && {
      label: getRentLabel(charge, isWholeCharge, wording),
      amountMinor: -rentMinor,
      chargeId: charge.id,
    },
    ...extraLines.map(({ title, amountMinor }) => ({ label: title, amountMinor: -amountMinor })),
  ];
}

/** Lists the signed amounts that add up to `figures.refundMinor`, as `{ label, amountMinor }`. */
export function listMoveOutLines(figures, wording) {
  const { t } = wording;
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
    ...figures.unpaidCharges.flatMap((charge) =>
      listChargeLines(charge, charge.outstandingMinor, wording),
    ),
    ...figures.upcomingCharges.flatMap((charge) =>
      listChargeLines(charge, charge.amountMinor, wording),
    ),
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
