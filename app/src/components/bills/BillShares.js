import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { ShareRow } from '../expenses/ShareRow';
import { useExpenseTexts } from '../expenses/useExpenseTexts';
import { Badge, RowGroup } from '../ui';
import { getBillShare } from './billSummaries';

/** A participant's part on the next due date, or the reason why they have none. */
function BillShareRow({ bill, participant: { memberId, basisPoints } }) {
  const { t } = useTranslation();
  const { space, getMember } = useCurrentSpace();
  const { formatDate, formatPercent } = useFormatters();
  const { describeShare } = useExpenseTexts();
  const { nextSplit } = bill;
  const { leftAt, moveOutDate } = getMember(memberId) ?? {};
  const isSharing = nextSplit?.participants.some((entry) => entry.memberId === memberId);

  function describeAbsence() {
    if (leftAt) return t('split.hasLeft');
    if (isSharing) return undefined;
    if (moveOutDate) return t('bills.movesOutOn', { date: formatDate(moveOutDate) });
    return nextSplit && t('bills.notResident');
  }

  function describePart() {
    if (isSharing) return describeShare(nextSplit, memberId);
    return Number.isInteger(basisPoints) ? formatPercent(basisPoints) : undefined;
  }

  const absence = describeAbsence();
  return (
    <ShareRow
      memberId={memberId}
      subtitle={describePart()}
      amountMinor={isSharing ? getBillShare(bill, memberId) : undefined}
      currency={space.currency}
      titleAccessory={absence && <Badge label={absence} tone="warning" />}
    />
  );
}

/** `bill` needs `amountMinor`, `participants` and `nextSplit`. */
export function BillShares({ bill, variant }) {
  return (
    <RowGroup variant={variant}>
      {bill.participants.map((participant) => (
        <BillShareRow key={participant.memberId} bill={bill} participant={participant} />
      ))}
    </RowGroup>
  );
}
