import { countDaysBetween } from '@hanjip/domain/dates';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { Banner } from '../ui';
import { getRejectReasonText } from './rentLabels';

function PendingNotice({ charge }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const dayCount = countDaysBetween(useSpaceDate(space), charge.dueDate);

  if (dayCount < 0) {
    const message = t('rent.notice.overdue', { count: -dayCount });
    return <Banner tone="danger" icon="calendar-alert-outline" message={message} />;
  }
  const message =
    dayCount === 0 ? t('rent.notice.dueToday') : t('rent.notice.dueIn', { count: dayCount });
  return <Banner tone="warning" icon="calendar-clock-outline" message={message} />;
}

function SubmittedNotice({ charge: { latestReceipt } }) {
  const { t } = useTranslation();
  const { ownMember } = useCurrentSpace();
  const tenantMessage =
    latestReceipt.method === 'cash'
      ? t('rent.notice.awaitingCashReview')
      : t('rent.notice.awaitingReview');
  const message = ownMember.isManager ? t('rent.notice.awaitingYourReview') : tenantMessage;
  return <Banner tone="info" icon="file-eye-outline" message={message} />;
}

function RejectedNotice({ charge: { latestReceipt } }) {
  const { t } = useTranslation();
  const { activeMembers, ownMember } = useCurrentSpace();
  const hasLandlord = activeMembers.some(
    (member) => member.isManager && member.role === 'landlord',
  );
  const isLandlordsTenant = hasLandlord && !ownMember.isManager;
  return (
    <Banner
      tone="danger"
      title={isLandlordsTenant ? t('rent.notice.rejectedByLandlord') : t('rent.notice.rejected')}
      message={getRejectReasonText(latestReceipt.rejectReason, t)}
    />
  );
}

/** States who made the charge paid or voided, and when. */
function DecisionNotice({ charge }) {
  const { t } = useTranslation();
  const { getMemberName } = useCurrentSpace();
  const { formatDateTime } = useFormatters();
  const name = getMemberName(charge.decidedByMemberId);
  const message = formatDateTime(charge.decidedAt);

  if (charge.status === 'voided') {
    const title = charge.decidedByMemberId
      ? t('rent.notice.voidedBy', { name })
      : t('rent.notice.voidedByTerms');
    return <Banner tone="neutral" icon="cancel" title={title} message={message} />;
  }
  const title =
    charge.latestReceipt?.decision === 'verified'
      ? t('rent.notice.verifiedBy', { name })
      : t('rent.notice.markedPaidBy', { name });
  return <Banner tone="success" icon="check-circle-outline" title={title} message={message} />;
}

const NOTICES_BY_STATUS = {
  pending: PendingNotice,
  submitted: SubmittedNotice,
  rejected: RejectedNotice,
  paid: DecisionNotice,
  voided: DecisionNotice,
};

/** Explains the charge's status in a sentence. */
export function ChargeNotice({ charge }) {
  const Notice = NOTICES_BY_STATUS[charge.status];
  return <Notice charge={charge} />;
}
