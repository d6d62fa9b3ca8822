import {
  canManageInvites,
  canRenameMember,
  listAssignableRoles,
} from '@hanjip/domain/memberPermissions';
import { hasAccount } from '@hanjip/domain/members';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { ActionSheet } from '../../modals/ActionSheet';
import { DepartureSheet } from './DepartureSheet';
import { RenameMemberSheet } from './memberNameSheets';
import { getLeaveLabel, getRoleLabel, listMergeTargets } from './memberRoles';
import { RoleChangeSheet } from './RoleChangeSheet';

/**
 * The menu of the selected `member`, who is undefined while none is selected, and the sheets that it
 * opens. The user may remove that member: it is themselves, a guest, or anyone they manage.
 */
export function MemberActions({ member, onClose, onInvite }) {
  const { t } = useTranslation();
  const { space, activeMembers, ownMember, getMemberName } = useCurrentSpace();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);

  function listActions() {
    const isTenant = member.role === 'tenant';
    const isOwnMember = member.id === ownMember.id;
    const params = { spaceId: space.id, memberId: member.id };
    const role = listAssignableRoles(space, member).find((candidate) => candidate !== member.role);

    const editTenancy = {
      label: t('members.editTenancy'),
      description: t('members.editTenancyHint'),
      icon: 'cash-edit',
      onPress: () => navigation.navigate('TenancyForm', params),
    };
    const inviteMember = {
      label: t('members.inviteGuest'),
      description: isTenant ? t('members.inviteTenantHint') : t('members.inviteGuestHint'),
      icon: 'account-arrow-up-outline',
      tone: 'info',
      onPress: () => onInvite(member),
    };
    const mergeMember = {
      label: t('merge.action'),
      description: t('merge.actionHint'),
      icon: 'call-merge',
      tone: 'teal',
      onPress: () =>
        navigation.navigate('MergeMembers', { spaceId: space.id, sourceMemberId: member.id }),
    };
    const openStatement = {
      label: t('members.moveOut'),
      description: t('members.moveOutHint'),
      icon: 'truck-outline',
      tone: 'purple',
      onPress: () => navigation.navigate('MoveOut', params),
    };
    const renameMember = {
      label: t('members.rename'),
      icon: 'pencil-outline',
      tone: 'neutral',
      onPress: () => setOpenSheet({ Component: RenameMemberSheet, props: { member } }),
    };
    const changeRole = role && {
      label: t(`roleChange.actions.${role}`),
      icon: 'account-switch-outline',
      tone: 'neutral',
      onPress: () => setOpenSheet({ Component: RoleChangeSheet, props: { member, role } }),
    };
    const removeMember = {
      label: isOwnMember ? getLeaveLabel(space, t) : t('common.remove'),
      icon: isOwnMember ? 'logout' : 'account-remove-outline',
      isDestructive: true,
      onPress: () => setOpenSheet({ Component: DepartureSheet, props: { member } }),
    };

    return [
      isTenant && ownMember.isManager && editTenancy,
      !hasAccount(member) && canManageInvites(space, ownMember) && inviteMember,
      ownMember.isManager && listMergeTargets(activeMembers, member).length > 0 && mergeMember,
      isTenant && openStatement,
      canRenameMember(ownMember, member) && renameMember,
      ownMember.isManager && changeRole,
      removeMember,
    ];
  }

  return (
    <>
      {member && (
        <ActionSheet
          isOpen
          onClose={onClose}
          title={getMemberName(member.id)}
          subtitle={getRoleLabel(member, t)}
          actions={listActions()}
        />
      )}
      {openSheet && <openSheet.Component {...openSheet.props} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
