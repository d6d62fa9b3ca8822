import { canManageInvites, canRemoveMember } from '@hanjip/domain/memberPermissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePersonalInvites } from '../../hooks/usePersonalInvites';
import { AddGuestSheet } from '../../modals/AddGuestSheet';
import { DepartureSheet } from '../../modals/DepartureSheet';
import { MemberActionSheet } from '../../modals/MemberActionSheet';
import { InviteCard } from '../invites/InviteCard';
import { PersonalInviteList } from '../invites/PersonalInviteList';
import { List, RowGroup, SectionHeader } from '../ui';
import { LeaveSpaceRow } from './LeaveSpaceRow';
import { MemberRow } from './MemberRow';

export function MemberList({ household, onRefresh }) {
  const { t } = useTranslation();
  const { space, members, activeMembers, ownMember } = household;
  const { invites, inviteGuest } = usePersonalInvites(space);
  const [isAddingGuest, setIsAddingGuest] = useState(false);
  const [selectedMember, setSelectedMember] = useState(null);
  const [departingMember, setDepartingMember] = useState(null);

  function renderMember(member) {
    const hasActions = !member.leftAt && canRemoveMember(ownMember, member);
    const onPress = hasActions ? () => setSelectedMember(member) : undefined;
    return <MemberRow household={household} member={member} onPress={onPress} />;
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
            <InviteCard household={household} />
            {canManageInvites(space, ownMember) && (
              <PersonalInviteList household={household} invites={invites} />
            )}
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
              <LeaveSpaceRow household={household} />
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
          household={household}
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
          onInviteGuest={inviteGuest}
          onRemove={setDepartingMember}
        />
      )}
      {departingMember && (
        <DepartureSheet
          household={household}
          member={departingMember}
          onClose={() => setDepartingMember(null)}
        />
      )}
    </>
  );
}
