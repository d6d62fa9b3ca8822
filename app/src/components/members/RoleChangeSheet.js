import { isSoleManager } from '@hanjip/domain/memberPermissions';
import { doesManagementPass } from '@hanjip/domain/members';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { useUpdateMemberMutation } from '../../queries/members';
import { getErrorMessage } from '../../services/apiErrors';
import { showSuccess } from '../../services/feedback';
import { Banner, Text } from '../ui';
import { useCloseSheet } from '../ui/form';
import { MemberBlockerList, useOpenBlockerScreen } from './blockers';

function getManagementEffect(members, member, role) {
  if (role === 'landlord') {
    if (member.isManager) return 'keepsManagement';
    return doesManagementPass(members) ? 'passesManagement' : 'sharesManagement';
  }
  if (!member.isManager) return null;
  return isSoleManager(members, member) ? 'keepsManagement' : 'endsManagement';
}

/** Lists what giving `role` to `member` does, as keys of the texts `roleChange.effects`. */
export function listRoleChangeEffects(members, member, role) {
  const tenancyEffect = role === 'tenant' ? 'startsTenancy' : 'endsTenancy';
  return [getManagementEffect(members, member, role), tenancyEffect].filter(Boolean);
}

export function RoleChangeSheet({ member, role, onClose }) {
  const { t } = useTranslation();
  const { space, activeMembers, getMemberName } = useCurrentSpace();
  const closeSheet = useCloseSheet(onClose);
  const openBlockerScreen = useOpenBlockerScreen(member.id, onClose);
  // The change's own realtime event can arrive before its response, and would reword the sheet.
  const [effects] = useState(() => listRoleChangeEffects(activeMembers, member, role));
  const name = getMemberName(member.id);
  const mutation = useUpdateMemberMutation(space.id, member.id, {
    handledErrorCodes: ['role_change_blocked'],
    onSuccess() {
      showSuccess(t('roleChange.changed', { name }));
      closeSheet();
    },
  });
  const { error } = mutation;

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      icon="account-switch-outline"
      title={t('roleChange.title', { name })}
      confirmLabel={t(`roleChange.actions.${role}`)}
      isDestructive={effects.includes('passesManagement')}
      isBusy={mutation.isPending}
      onConfirm={() => mutation.mutate({ role })}
    >
      {effects.map((effect) => (
        <Text key={effect} color="textSecondary">
          {t(`roleChange.effects.${effect}`, { name })}
        </Text>
      ))}
      {error?.code === 'role_change_blocked' && (
        <>
          <Banner tone="danger" message={getErrorMessage(error)} />
          <MemberBlockerList blockers={error.details.blockers} onSelect={openBlockerScreen} />
        </>
      )}
    </ConfirmSheet>
  );
}
