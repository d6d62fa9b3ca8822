import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { Sheet } from '../../modals/Sheet';
import { useDepartureBlockersQuery, useRemoveMemberMutation } from '../../queries/members';
import { showSuccess } from '../../services/feedback';
import { Button, QueryState, RowGroup, Text } from '../ui';
import { useCloseScreen, useCloseSheet } from '../ui/form';
import { SkeletonGroup, SkeletonRows } from '../ui/skeletons';
import { BlockerRow } from './BlockerRow';

const TAB_BY_BLOCKER_CODE = { net_not_zero: 'Balances', unpaid_rent: 'Rent' };

function describeBlocker({ code, amountMinor }, amount, t) {
  if (code === 'unpaid_rent') {
    return {
      title: t('departure.blockers.unpaidRent', { amount }),
      subtitle: t('departure.blockers.unpaidRentHint'),
    };
  }
  if (code === 'deposit_held') {
    return {
      title: t('departure.blockers.depositHeld', { amount }),
      subtitle: t('departure.blockers.depositHeldHint'),
    };
  }
  return {
    title:
      amountMinor < 0
        ? t('departure.blockers.owes', { amount })
        : t('departure.blockers.getsBack', { amount }),
    subtitle: t('departure.blockers.settleHint'),
  };
}

function DepartureBlockers({ blockers, currency, onSelect }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <RowGroup variant="outlined">
      {blockers.map((blocker) => (
        <BlockerRow
          key={blocker.code}
          blocker={blocker}
          {...describeBlocker(blocker, formatMoney(Math.abs(blocker.amountMinor), currency), t)}
          onPress={() => onSelect(blocker.code)}
        />
      ))}
    </RowGroup>
  );
}

function getLeaveTexts({ name }, t) {
  return {
    title: t('departure.leaveTitle', { name }),
    blocked: t('departure.leaveBlocked'),
    message: t('departure.leaveMessage'),
    confirm: t('departure.leave'),
    success: t('departure.left', { name }),
  };
}

function getRemovalTexts({ name, role }, t) {
  return {
    title: t('departure.removeTitle', { name }),
    blocked: t('departure.removeBlocked', { name }),
    message:
      role === 'guest' ? t('departure.removeGuestMessage') : t('departure.removeMemberMessage'),
    confirm: t('common.remove'),
    success: t('departure.removed', { name }),
  };
}

function TransferFirstSheet({ space, onClose }) {
  const { t } = useTranslation();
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

function RemovalSheet({ space, member, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const closeSheet = useCloseSheet(onClose);
  const spaceId = space.id;
  const isOwnMember = member.id === space.member.id;
  const texts = isOwnMember ? getLeaveTexts(space, t) : getRemovalTexts(member, t);
  const blockersQuery = useDepartureBlockersQuery(spaceId, member.id);
  const mutation = useRemoveMemberMutation(spaceId, {
    memberId: member.id,
    isOwnMember,
    onSuccess() {
      showSuccess(texts.success);
      closeSheet();
      if (isOwnMember) closeScreen({ nextAction: StackActions.popTo('Home') });
    },
    onError: () => blockersQuery.refetch(),
  });

  function openBlockerScreen(code) {
    onClose();
    if (code === 'deposit_held') navigation.navigate('Deposits', { spaceId });
    else navigation.popTo('Space', { spaceId, screen: TAB_BY_BLOCKER_CODE[code] });
  }

  function renderContent(blockers) {
    const isBlocked = blockers.length > 0;
    return (
      <>
        <Text color="textSecondary">{isBlocked ? texts.blocked : texts.message}</Text>
        {isBlocked ? (
          <DepartureBlockers
            blockers={blockers}
            currency={space.currency}
            onSelect={openBlockerScreen}
          />
        ) : (
          <Button
            label={texts.confirm}
            variant="danger"
            isBusy={mutation.isPending}
            onPress={() => mutation.mutate()}
          />
        )}
      </>
    );
  }

  return (
    <Sheet isOpen onClose={onClose} title={texts.title}>
      <QueryState
        query={blockersQuery}
        skeleton={
          <SkeletonGroup>
            <SkeletonRows rowCount={2} leading="tile" />
          </SkeletonGroup>
        }
      >
        {renderContent}
      </QueryState>
      <Button label={t('common.cancel')} variant="neutral" onPress={onClose} />
    </Sheet>
  );
}

/** Confirms that `member` leaves or is removed, or shows what must be cleared first. */
export function DepartureSheet({ member, onClose }) {
  const { space } = useCurrentSpace();
  if (member.isManager) return <TransferFirstSheet space={space} onClose={onClose} />;
  return <RemovalSheet space={space} member={member} onClose={onClose} />;
}
