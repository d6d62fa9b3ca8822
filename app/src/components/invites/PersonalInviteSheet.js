import { formatInviteCode } from '@hanjip/domain/inviteCodes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { Sheet } from '../../modals/Sheet';
import { useRevokeInviteMutation } from '../../queries/invites';
import { showSuccess } from '../../services/feedback';
import { Button, DetailRow, RowGroup } from '../ui';
import { useCloseSheet } from '../ui/form';
import { InviteCodePanel } from './InviteCodePanel';

/** The terms that a personal invite carries, as its creator sees them. */
function InviteTerms({ invite, currency }) {
  const { t } = useTranslation();
  const { formatMoney, formatFullDate } = useFormatters();
  const formatAmount = (amountMinor) => formatMoney(amountMinor, currency);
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
  const { space, getMemberName } = useCurrentSpace();
  const closeSheet = useCloseSheet(onClose);
  const { isolateLeftToRight } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useRevokeInviteMutation(space.id, {
    onSuccess() {
      showSuccess(t('invites.revoked'));
      closeSheet();
    },
  });
  const subtitle = invite.guestMemberId
    ? t('invites.guestIntro', { name: getMemberName(invite.guestMemberId) })
    : t('invites.personalSubtitle');

  return (
    <>
      <Sheet isOpen={!isConfirming} onClose={onClose} title={title} subtitle={subtitle}>
        <InviteCodePanel invite={invite} spaceName={space.name}>
          <InviteTerms invite={invite} currency={space.currency} />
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
