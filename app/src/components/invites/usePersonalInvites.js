import { canManageInvites } from '@hanjip/domain/memberPermissions';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

import { useCreatePersonalInviteMutation, usePersonalInvitesQuery } from '../../queries/invites';
import { isInviteExpired } from './inviteExpiry';

/** The open personal invites of the Members screen, whose `inviteId` parameter selects one. */
export function usePersonalInvites(space) {
  const navigation = useNavigation();
  const isEnabled = canManageInvites(space, space.member);
  const invites = usePersonalInvitesQuery(space.id, { isEnabled }).data ?? [];
  const createMutation = useCreatePersonalInviteMutation(space.id);
  const showInvite = (invite) => navigation.setParams({ inviteId: invite.id });

  /** Shows the guest's valid invite, or creates one. In a property a form asks for terms first. */
  function inviteGuest({ id: guestMemberId }) {
    const openInvite = invites.find((invite) => invite.guestMemberId === guestMemberId);
    if (openInvite && !isInviteExpired(openInvite)) {
      showInvite(openInvite);
    } else if (space.kind === 'property') {
      navigation.navigate('PersonalInvite', { spaceId: space.id, guestMemberId });
    } else {
      const onSuccess = (invite) => navigation.isFocused() && showInvite(invite);
      createMutation.mutate({ id: randomUUID(), guestMemberId }, { onSuccess });
    }
  }

  return { invites, inviteGuest };
}
