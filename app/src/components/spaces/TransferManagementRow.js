import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { PickerSheet } from '../../modals/PickerSheet';
import { useTransferManagementMutation } from '../../queries/members';
import { showSuccess } from '../../services/feedback';
import { MemberAvatar } from '../members/MemberAvatar';
import { getRoleLabel, listOtherAccountMembers } from '../members/memberRoles';
import { IconTile, ListRow } from '../ui';

export function TransferManagementRow() {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const { space, getMemberName } = currentSpace;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [successorId, setSuccessorId] = useState(null);
  const candidates = listOtherAccountMembers(currentSpace);
  const hasCandidates = candidates.length > 0;
  const name = getMemberName(successorId);
  const mutation = useTransferManagementMutation(space.id, {
    onSuccess() {
      showSuccess(t('spaceSettings.transferred', { name }));
      setSuccessorId(null);
    },
  });

  return (
    <>
      <ListRow
        title={t('spaceSettings.transfer')}
        subtitle={
          hasCandidates ? t('spaceSettings.transferHint') : t('spaceSettings.transferUnavailable')
        }
        leading={
          <IconTile icon="account-switch-outline" tone={hasCandidates ? 'purple' : 'neutral'} />
        }
        hasChevron={hasCandidates}
        onPress={hasCandidates ? () => setIsPickerOpen(true) : undefined}
      />
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('spaceSettings.transfer')}
        options={candidates.map((member) => ({
          value: member.id,
          label: getMemberName(member.id),
          description: getRoleLabel(member, t),
          leading: <MemberAvatar member={member} />,
        }))}
        onSelect={setSuccessorId}
      />
      <ConfirmSheet
        isOpen={successorId !== null}
        onClose={() => setSuccessorId(null)}
        icon="account-switch-outline"
        title={t('spaceSettings.transferTitle', { name })}
        message={
          space.kind === 'property'
            ? t('spaceSettings.transferPropertyMessage', { name })
            : t('spaceSettings.transferGroupMessage', { name })
        }
        confirmLabel={t('spaceSettings.transfer')}
        isBusy={mutation.isPending}
        onConfirm={() => mutation.mutate(successorId)}
      />
    </>
  );
}
