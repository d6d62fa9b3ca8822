import { canManageInvites, isSoleManager } from '@hanjip/domain/memberPermissions';
import { hasAccount, isGuest } from '@hanjip/domain/members';
import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { Sheet } from '../../modals/Sheet';
import { usePersonalInvitesQuery } from '../../queries/invites';
import { useDepartureBlockersQuery, useRemoveMemberMutation } from '../../queries/members';
import { showSuccess } from '../../services/feedback';
import { UnbilledBills } from '../bills/UnbilledBills';
import { Banner, Button, IconTile, ListRow, QueryState, Text } from '../ui';
import { useCloseScreen, useCloseSheet } from '../ui/form';
import { ListSkeleton } from '../ui/skeletons';
import { MemberBlockerList, useOpenBlockerScreen } from './blockers';
import { getLeaveLabel } from './memberRoles';

function getLeaveTexts({ name, member }, t) {
  return {
    title: t('departure.leaveTitle', { name }),
    blocked: t('departure.leaveBlocked'),
    message: t(
      member.role === 'tenant' ? 'departure.leaveTenantMessage' : 'departure.leaveMessage',
    ),
    confirm: t('departure.leave'),
    success: t('departure.left', { name }),
  };
}

function getRemovalMessage(member, t) {
  if (hasAccount(member)) return t('departure.removeMemberMessage');
  return isGuest(member) ? t('departure.removeGuestMessage') : t('departure.removeTenantMessage');
}

function getRemovalTexts(member, name, t) {
  return {
    title: t('departure.removeTitle', { name }),
    blocked: t('departure.removeBlocked', { name }),
    message: getRemovalMessage(member, t),
    confirm: t('common.remove'),
    success: t('departure.removed', { name }),
  };
}

/** Says which personal invites the removal of `member`, who has an account, revokes. */
function RevokedInvitesNotice({ member }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const invites = usePersonalInvitesQuery(space.id, { isEnabled: true }).data;
  if (invites?.length === 0) return null;

  const message = canManageInvites(space, member)
    ? t('departure.revokesAllInvites')
    : t('departure.revokesOwnInvites');
  return <Banner tone="warning" icon="key-remove" message={message} />;
}

function TransferFirstSheet({ onClose }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  const isInSettings = useRoute().name === 'SpaceSettings';

  function openSettings() {
    onClose();
    navigation.navigate('SpaceSettings', { spaceId: space.id });
  }

  return (
    <Sheet isOpen onClose={onClose} title={getLeaveTexts(space, t).title}>
      <Text color="textSecondary">{t('departure.transferFirst')}</Text>
      {!isInSettings && <Button label={t('departure.openSettings')} onPress={openSettings} />}
      <Button label={t('common.close')} variant="neutral" onPress={onClose} />
    </Sheet>
  );
}

function RemovalSheet({ member, onClose }) {
  const { t } = useTranslation();
  const { space, ownMember, getMemberName } = useCurrentSpace();
  const closeScreen = useCloseScreen();
  const closeSheet = useCloseSheet(onClose);
  const openBlockerScreen = useOpenBlockerScreen(member.id, onClose);
  const isOwnMember = member.id === ownMember.id;
  const texts = isOwnMember
    ? getLeaveTexts(space, t)
    : getRemovalTexts(member, getMemberName(member.id), t);
  const blockersQuery = useDepartureBlockersQuery(space.id, member.id);
  const mutation = useRemoveMemberMutation(space.id, {
    memberId: member.id,
    isOwnMember,
    onSuccess() {
      showSuccess(texts.success);
      closeSheet();
      if (isOwnMember) closeScreen({ nextAction: StackActions.popTo('Home') });
    },
    onError: () => blockersQuery.refetch(),
  });

  function renderContent({ items: blockers, unbilledBills }) {
    const billList = (
      <UnbilledBills unbilledBills={unbilledBills} variant="outlined" onOpenBill={onClose} />
    );
    if (blockers.length > 0) {
      return (
        <>
          <Text color="textSecondary">{texts.blocked}</Text>
          <MemberBlockerList blockers={blockers} onSelect={openBlockerScreen} />
          {billList}
        </>
      );
    }
    return (
      <>
        <Text color="textSecondary">{texts.message}</Text>
        {billList}
        {!isOwnMember && hasAccount(member) && <RevokedInvitesNotice member={member} />}
        <Button
          label={texts.confirm}
          variant="danger"
          isBusy={mutation.isPending}
          onPress={() => mutation.mutate()}
        />
      </>
    );
  }

  return (
    <Sheet isOpen onClose={onClose} title={texts.title}>
      <QueryState query={blockersQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {renderContent}
      </QueryState>
      <Button label={t('common.cancel')} variant="neutral" onPress={onClose} />
    </Sheet>
  );
}

/** Confirms that `member` leaves or is removed, or shows what must be cleared first. */
export function DepartureSheet({ member, onClose }) {
  const { activeMembers } = useCurrentSpace();
  if (isSoleManager(activeMembers, member)) return <TransferFirstSheet onClose={onClose} />;
  return <RemovalSheet member={member} onClose={onClose} />;
}

export function LeaveSpaceRow() {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={getLeaveLabel(space, t)}
        titleColor="danger"
        leading={<IconTile icon="logout" tone="danger" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DepartureSheet member={ownMember} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
