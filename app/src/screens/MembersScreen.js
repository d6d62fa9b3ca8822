import { canManageInvites, canRemoveMember } from '@hanjip/domain/memberPermissions';
import { createGuestSchema } from '@hanjip/domain/schemas/memberSchemas';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteCard } from '../components/invites/InviteCard';
import { isInviteExpired } from '../components/invites/inviteExpiry';
import { PersonalInviteList } from '../components/invites/PersonalInviteList';
import { DepartureSheet } from '../components/members/DepartureSheet';
import { LeaveSpaceRow } from '../components/members/LeaveSpaceRow';
import { MemberActionSheet } from '../components/members/MemberActionSheet';
import { MemberAvatar } from '../components/members/MemberAvatar';
import { getRoleLabel } from '../components/members/memberRoles';
import { Badge, List, ListRow, RowGroup, Screen, SectionHeader, Text } from '../components/ui';
import {
  FormTextField,
  SubmitButton,
  submitForm,
  useCloseSheet,
  useRequestForm,
} from '../components/ui/form';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { AlreadySavedSheet } from '../modals/AlreadySavedSheet';
import { Sheet } from '../modals/Sheet';
import { useCreatePersonalInviteMutation, usePersonalInvitesQuery } from '../queries/invites';
import { useAddGuestMutation } from '../queries/members';
import { useTenanciesQuery } from '../queries/tenancies';
import { showSuccess } from '../services/feedback';
import { invalidateForEvent } from '../services/invalidation';
import { getDeviceDate } from '../utils/deviceDate';

/** The open personal invites of the Members screen, whose `inviteId` parameter selects one. */
function usePersonalInvites(space) {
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

function GuestForm({ spaceId, onClose }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet(onClose);
  const mutation = useAddGuestMutation(spaceId);
  const form = useRequestForm({
    defaultValues: { name: '' },
    schema: createGuestSchema,
    async onSubmit(request) {
      await mutation.mutateAsync(request);
      showSuccess(t('members.guestAdded', { name: request.name }));
      closeSheet();
    },
  });

  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label={t('members.guestName')}
        icon="account-outline"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submitForm(form)}
      />
      <SubmitButton form={form} label={t('common.add')} />
      <AlreadySavedSheet
        mutation={mutation}
        listFields={({ name }) => [[t('members.guestName'), name]]}
        actionLabel={t('common.done')}
        onAction={onClose}
      />
    </>
  );
}

function AddGuestSheet({ isOpen, onClose, spaceId }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('members.addGuest')}
      subtitle={t('members.addGuestHint')}
    >
      <GuestForm spaceId={spaceId} onClose={onClose} />
    </Sheet>
  );
}

/** Shows nothing for another tenant's rent, which the server sends to the manager only. */
function RentStatus({ space, memberId }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const tenancies = useTenanciesQuery(space.id).data;
  const tenancy = tenancies?.find((candidate) => candidate.memberId === memberId);
  if (!tenancy) return null;

  if (tenancy.monthlyRentMinor === null) {
    return <Badge label={t('members.rentNotSet')} tone="warning" icon="alert-circle-outline" />;
  }
  const amount = formatMoney(tenancy.monthlyRentMinor, space.currency);
  return (
    <Text variant="label" color="primaryDark">
      {t('members.monthlyRent', { amount })}
    </Text>
  );
}

function MemberRow({ member, onPress }) {
  const { t } = useTranslation();
  const { space, ownMember, getMemberName } = useCurrentSpace();
  const { formatFullDate } = useFormatters();
  const isCurrentTenant = member.role === 'tenant' && !member.leftAt;
  const subtitle = member.leftAt
    ? t('members.leftOn', { date: formatFullDate(getDeviceDate(member.leftAt)) })
    : getRoleLabel(member, t);

  return (
    <ListRow
      title={getMemberName(member.id)}
      titleColor={member.leftAt ? 'textSecondary' : 'text'}
      titleAccessory={
        <>
          {member.id === ownMember.id && <Badge label={t('common.you')} tone="success" />}
          {isCurrentTenant && member.hasMovedOut && <Badge label={t('members.movedOut')} />}
        </>
      }
      subtitle={subtitle}
      leading={<MemberAvatar member={member} size={44} />}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    >
      {isCurrentTenant && <RentStatus space={space} memberId={member.id} />}
    </ListRow>
  );
}

function MemberList({ onRefresh }) {
  const { t } = useTranslation();
  const { space, members, activeMembers, ownMember } = useCurrentSpace();
  const { invites, inviteGuest } = usePersonalInvites(space);
  const [isAddingGuest, setIsAddingGuest] = useState(false);
  const [selectedMember, setSelectedMember] = useState(null);
  const [departingMember, setDepartingMember] = useState(null);

  function renderMember(member) {
    const hasActions = !member.leftAt && canRemoveMember(ownMember, member);
    const onPress = hasActions ? () => setSelectedMember(member) : undefined;
    return <MemberRow member={member} onPress={onPress} />;
  }

  return (
    <>
      <List
        items={[...activeMembers, ...members.filter(({ leftAt }) => leftAt)]}
        renderItem={renderMember}
        getSectionTitle={({ leftAt }) => (leftAt ? t('members.former') : undefined)}
        onRefresh={onRefresh}
        header={
          <>
            <InviteCard />
            {canManageInvites(space, ownMember) && <PersonalInviteList invites={invites} />}
            <SectionHeader
              title={t('space.memberCount', { count: activeMembers.length })}
              actionLabel={t('members.addGuest')}
              onAction={() => setIsAddingGuest(true)}
            />
          </>
        }
        footer={
          !ownMember.isManager && (
            <RowGroup>
              <LeaveSpaceRow />
            </RowGroup>
          )
        }
      />
      <AddGuestSheet
        isOpen={isAddingGuest}
        onClose={() => setIsAddingGuest(false)}
        spaceId={space.id}
      />
      {selectedMember && (
        <MemberActionSheet
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
          onInviteGuest={inviteGuest}
          onRemove={setDepartingMember}
        />
      )}
      {departingMember && (
        <DepartureSheet member={departingMember} onClose={() => setDepartingMember(null)} />
      )}
    </>
  );
}

/** The parameters `isInviteCodeOpen` and `inviteId` open the general or a personal invite. */
export function MembersScreen({ route }) {
  const { t } = useTranslation();
  const { spaceId } = route.params;
  const { space } = useCurrentSpace();
  const refreshMembers = () => invalidateForEvent({ type: 'member.changed', spaceId });

  return (
    <Screen title={t('members.title')} subtitle={space.name}>
      <MemberList onRefresh={refreshMembers} />
    </Screen>
  );
}
