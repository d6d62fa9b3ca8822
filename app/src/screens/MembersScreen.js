import { canManageInvites, canRemoveMember, isSoleManager } from '@hanjip/domain/memberPermissions';
import { isGuest } from '@hanjip/domain/members';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteCard } from '../components/invites/InviteCard';
import { isInviteExpired } from '../components/invites/InviteCodePanel';
import { PersonalInviteList } from '../components/invites/PersonalInviteList';
import { LeaveSpaceRow } from '../components/members/DepartureSheet';
import { MemberActions } from '../components/members/MemberActions';
import { MemberAvatar } from '../components/members/MemberAvatar';
import { AddGuestSheet } from '../components/members/memberNameSheets';
import { getRoleLabel } from '../components/members/memberRoles';
import {
  Badge,
  IconTile,
  List,
  ListRow,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
} from '../components/ui';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { useCreatePersonalInviteMutation, usePersonalInvitesQuery } from '../queries/invites';
import { useTenanciesQuery } from '../queries/tenancies';
import { invalidateForEvent } from '../services/invalidation';
import { getDeviceDate } from '../utils/deviceDate';

/** The open personal invites of the Members screen, whose `inviteId` parameter selects one. */
function usePersonalInvites() {
  const { space, ownMember } = useCurrentSpace();
  const navigation = useNavigation();
  const isEnabled = canManageInvites(space, ownMember);
  const invites = usePersonalInvitesQuery(space.id, { isEnabled }).data ?? [];
  const createMutation = useCreatePersonalInviteMutation(space.id);
  const showInvite = (invite) => navigation.setParams({ inviteId: invite.id });

  /** Shows the member's valid invite, or creates one. A guest of a property needs terms first. */
  function inviteMember(member) {
    const guestMemberId = member.id;
    const openInvite = invites.find((invite) => invite.guestMemberId === guestMemberId);
    if (openInvite && !isInviteExpired(openInvite)) {
      showInvite(openInvite);
    } else if (space.kind === 'property' && isGuest(member)) {
      navigation.navigate('PersonalInvite', { spaceId: space.id, guestMemberId });
    } else if (!createMutation.isPending) {
      const onSuccess = (invite) => navigation.isFocused() && showInvite(invite);
      createMutation.mutate({ id: randomUUID(), guestMemberId }, { onSuccess });
    }
  }

  return { invites, inviteMember };
}

function AddTenantCard() {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title={t('members.addTenant')}
        subtitle={t('members.addTenantHint')}
        leading={<IconTile icon="account-plus-outline" />}
        hasChevron
        onPress={() => navigation.navigate('AddTenant', { spaceId: space.id })}
      />
    </RowGroup>
  );
}

/** Shows nothing for another tenant's rent, which the server sends to managers only. */
function RentStatus({ memberId }) {
  const { space } = useCurrentSpace();
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const tenancies = useTenanciesQuery(space.id).data;
  const tenancy = tenancies?.find((candidate) => candidate.memberId === memberId);
  if (!tenancy) return null;

  if (tenancy.monthlyRentMinor === null) {
    return <Badge label={t('members.rentNotSet')} tone="warning" icon="alert-circle-outline" />;
  }
  // A tenancy that version 1.0.0 cached has no `maintenanceFeeMinor`.
  const { monthlyRentMinor, maintenanceFeeMinor = 0 } = tenancy;
  const amount = formatMoney(monthlyRentMinor + maintenanceFeeMinor, space.currency);
  return (
    <Text variant="label" color="primaryDark">
      {t('members.monthlyRent', { amount })}
    </Text>
  );
}

function MemberRow({ member, onPress }) {
  const { t } = useTranslation();
  const { ownMember, getMemberName } = useCurrentSpace();
  const { formatDate, formatFullDate } = useFormatters();
  const isCurrentTenant = member.role === 'tenant' && !member.leftAt;
  const subtitle = member.leftAt
    ? t('members.leftOn', { date: formatFullDate(getDeviceDate(member.leftAt)) })
    : getRoleLabel(member, t);

  return (
    <ListRow
      title={getMemberName(member.id)}
      titleLines={2}
      titleColor={member.leftAt ? 'textSecondary' : 'text'}
      titleAccessory={
        <>
          {member.id === ownMember.id && <Badge label={t('common.you')} tone="success" />}
          {isCurrentTenant && member.hasMovedOut && <Badge label={t('members.movedOut')} />}
          {isCurrentTenant && member.isAwaitingMoveIn && (
            <Badge label={t('members.movesInOn', { date: formatDate(member.moveInDate) })} />
          )}
        </>
      }
      subtitle={subtitle}
      leading={<MemberAvatar member={member} size={44} />}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    >
      {isCurrentTenant && <RentStatus memberId={member.id} />}
    </ListRow>
  );
}

/** The parameters `isInviteCodeOpen` and `inviteId` open the general or a personal invite. */
export function MembersScreen() {
  const { t } = useTranslation();
  const { space, members, activeMembers, ownMember } = useCurrentSpace();
  const { invites, inviteMember } = usePersonalInvites();
  const [isAddingGuest, setIsAddingGuest] = useState(false);
  const [selectedMemberId, setSelectedMemberId] = useState(null);

  function renderMember(member) {
    const hasActions = !member.leftAt && canRemoveMember(ownMember, member);
    const onPress = hasActions ? () => setSelectedMemberId(member.id) : undefined;
    return <MemberRow member={member} onPress={onPress} />;
  }

  return (
    <Screen title={t('members.title')} subtitle={space.name}>
      <List
        items={[...activeMembers, ...members.filter(({ leftAt }) => leftAt)]}
        renderItem={renderMember}
        getSectionTitle={({ leftAt }) => (leftAt ? t('members.former') : undefined)}
        onRefresh={() => invalidateForEvent({ type: 'member.changed', spaceId: space.id })}
        header={
          <>
            <InviteCard />
            {space.kind === 'property' && ownMember.isManager && <AddTenantCard />}
            {canManageInvites(space, ownMember) && <PersonalInviteList invites={invites} />}
            <SectionHeader
              title={t('space.memberCount', { count: activeMembers.length })}
              actionLabel={t('members.addGuest')}
              onAction={() => setIsAddingGuest(true)}
            />
          </>
        }
        footer={
          !isSoleManager(activeMembers, ownMember) && (
            <RowGroup>
              <LeaveSpaceRow />
            </RowGroup>
          )
        }
      />
      {isAddingGuest && <AddGuestSheet onClose={() => setIsAddingGuest(false)} />}
      <MemberActions
        member={activeMembers.find(({ id }) => id === selectedMemberId)}
        onClose={() => setSelectedMemberId(null)}
        onInvite={inviteMember}
      />
    </Screen>
  );
}
