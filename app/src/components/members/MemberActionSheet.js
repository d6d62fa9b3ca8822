import { canManageInvites } from '@hanjip/domain/memberPermissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { ActionSheet } from '../../modals/ActionSheet';
import { getLeaveLabel, getRoleLabel } from './memberRoles';

/** The actions on a `member` whom the user may remove: themselves, a guest, or anyone they manage. */
export function MemberActionSheet({ member, onClose, onInviteGuest, onRemove }) {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  const navigation = useNavigation();
  const isTenant = member.role === 'tenant';
  const isOwnMember = member.id === ownMember.id;
  const params = { spaceId: space.id, memberId: member.id };

  const editTenancy = {
    label: t('members.editTenancy'),
    description: t('members.editTenancyHint'),
    icon: 'cash-edit',
    onPress: () => navigation.navigate('TenancyForm', params),
  };
  const openStatement = {
    label: t('members.moveOut'),
    description: t('members.moveOutHint'),
    icon: 'truck-outline',
    tone: 'purple',
    onPress: () => navigation.navigate('MoveOut', params),
  };
  const inviteGuest = {
    label: t('members.inviteGuest'),
    description: t('members.inviteGuestHint'),
    icon: 'account-arrow-up-outline',
    onPress: () => onInviteGuest(member),
  };
  const removeMember = {
    label: isOwnMember ? getLeaveLabel(space, t) : t('common.remove'),
    icon: isOwnMember ? 'logout' : 'account-remove-outline',
    isDestructive: true,
    onPress: () => onRemove(member),
  };

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={member.name}
      subtitle={getRoleLabel(member, t)}
      actions={[
        isTenant && ownMember.isManager && editTenancy,
        isTenant && openStatement,
        member.role === 'guest' && canManageInvites(space, ownMember) && inviteGuest,
        removeMember,
      ]}
    />
  );
}
