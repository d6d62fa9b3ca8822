import { formatInviteCode } from '@hanjip/domain/inviteCodes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseSheet } from '../components/form';
import { InviteCodePanel } from '../components/invites/InviteCodePanel';
import { InviteTerms } from '../components/invites/InviteTerms';
import { Button } from '../components/ui';
import { useFormatters } from '../hooks/useFormatters';
import { useRevokeInviteMutation } from '../queries/invites';
import { showSuccess } from '../services/feedback';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';

export function PersonalInviteSheet({ household, invite, title, onClose }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet(onClose);
  const { isolateLeftToRight } = useFormatters();
  const { space, getMemberName } = household;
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
