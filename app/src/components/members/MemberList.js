import { canManageInvites, canRemoveMember } from '@hanjip/domain/memberPermissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { InviteCard } from '../invites/InviteCard';
import { PersonalInviteList } from '../invites/PersonalInviteList';
import { usePersonalInvites } from '../invites/usePersonalInvites';
import { List, RowGroup, SectionHeader } from '../ui';
import { AddGuestSheet } from './AddGuestSheet';
import { DepartureSheet } from './DepartureSheet';
import { LeaveSpaceRow } from './LeaveSpaceRow';
import { MemberActionSheet } from './MemberActionSheet';
import { MemberRow } from './MemberRow';

export function MemberList({ onRefresh }) {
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
