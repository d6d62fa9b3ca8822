import { formatInviteCode } from '@hanjip/domain/inviteCodes';
import { doesManagementPass } from '@hanjip/domain/members';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { Sheet } from '../../modals/Sheet';
import { useRevokeInviteMutation } from '../../queries/invites';
import { showSuccess } from '../../services/feedback';
import { Banner, Button, DetailRow, RowGroup } from '../ui';
import { useCloseSheet } from '../ui/form';
import { InviteCodePanel } from './InviteCodePanel';

/** Tells the sender of a landlord invite whether management passes or is shared. */
export function LandlordInviteNotice() {
  const { t } = useTranslation();
  const { activeMembers } = useCurrentSpace();
  if (!doesManagementPass(activeMembers)) {
    return <Banner icon="home-account" message={t('invites.landlordShares')} />;
  }
  return (
    <Banner
      tone="warning"
      icon="account-switch-outline"
      title={t('invites.landlordPassesTitle')}
      message={t('invites.landlordPasses')}
    />
  );
}

function describeInvite({ guestMemberId, needsConfirmation }, { getMember, getMemberName }, t) {
  if (!guestMemberId) return t('invites.personalSubtitle');
  const name = getMemberName(guestMemberId);
  if (needsConfirmation) return t('invites.needsConfirmation', { name });
  return getMember(guestMemberId)?.role === 'tenant'
    ? t('invites.tenantIntro', { name })
    : t('invites.guestIntro', { name });
}

/** The terms that a personal invite carries, as its creator sees them. */
function InviteTerms({ invite }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatMoney, formatFullDate } = useFormatters();
  const formatAmount = (amountMinor) => formatMoney(amountMinor, space.currency);
  const terms = [
    { label: t('invites.monthlyRent'), value: invite.monthlyRentMinor, format: formatAmount },
    { label: t('invites.deposit'), value: invite.depositAgreedMinor, format: formatAmount },
    { label: t('invites.startDate'), value: invite.startDate, format: formatFullDate },
  ].filter(({ value }) => value !== null);
  if (terms.length === 0) return null;

  return (
    <RowGroup variant="outlined">
      {terms.map(({ label, value, format }) => (
        <DetailRow key={label} label={label} value={format(value)} />
      ))}
    </RowGroup>
  );
}

export function PersonalInviteSheet({ invite, title, onClose }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const { space } = currentSpace;
  const closeSheet = useCloseSheet(onClose);
  const { isolateLeftToRight } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useRevokeInviteMutation(space.id, {
    onSuccess() {
      showSuccess(t('invites.revoked'));
      closeSheet();
    },
  });
  const subtitle = describeInvite(invite, currentSpace, t);

  return (
    <>
      <Sheet isOpen={!isConfirming} onClose={onClose} title={title} subtitle={subtitle}>
        <InviteCodePanel invite={invite}>
          {invite.role === 'landlord' && <LandlordInviteNotice />}
          <InviteTerms invite={invite} />
        </InviteCodePanel>
        <Button
          label={t('invites.revoke')}
          variant="dangerText"
          size="small"
          onPress={() => setIsConfirming(true)}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="key-remove"
        title={t('invites.revokeTitle')}
        message={t('invites.revokeMessage', {
          code: isolateLeftToRight(formatInviteCode(invite.inviteCode)),
        })}
        confirmLabel={t('invites.confirmRevoke')}
        cancelLabel={t('invites.keep')}
        isBusy={mutation.isPending}
        onConfirm={() => mutation.mutate(invite.id)}
      />
    </>
  );
}
