import { formatInviteCode } from '@hanjip/domain/inviteCodes';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge, IconTile, ListRow, RowGroup, SectionHeader } from '../ui';
import { isInviteExpired } from './InviteCodePanel';
import { PersonalInviteSheet } from './PersonalInviteSheet';

function InviteRow({ invite, title, onPress }) {
  const { space } = useCurrentSpace();
  const { t } = useTranslation();
  const { formatMoney, isolateLeftToRight } = useFormatters();
  const { inviteCode, monthlyRentMinor } = invite;
  const isExpired = isInviteExpired(invite);
  const details = [
    isolateLeftToRight(formatInviteCode(inviteCode)),
    monthlyRentMinor !== null && formatMoney(monthlyRentMinor, space.currency),
    invite.role === 'landlord' && t('members.roles.landlord'),
  ];

  return (
    <ListRow
      title={title}
      titleLines={2}
      titleAccessory={isExpired && <Badge label={t('invites.expired')} tone="danger" />}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<IconTile icon="email-fast-outline" tone={isExpired ? 'neutral' : 'info'} />}
      hasChevron
      onPress={onPress}
    />
  );
}

export function PersonalInviteList({ invites }) {
  const { t } = useTranslation();
  const { getMemberName } = useCurrentSpace();
  const navigation = useNavigation();
  const { inviteId } = useRoute().params;
  if (invites.length === 0) return null;

  // An invite that someone accepts leaves the list, which also closes its sheet.
  const selectedInvite = invites.find(({ id }) => id === inviteId);

  function getTitle(invite) {
    const name = invite.guestMemberId ? getMemberName(invite.guestMemberId) : invite.name;
    return name ? t('invites.personalForGuest', { name }) : t('invites.personal');
  }

  return (
    <>
      <SectionHeader title={t('invites.waiting')} />
      <RowGroup>
        {invites.map((invite) => (
          <InviteRow
            key={invite.id}
            invite={invite}
            title={getTitle(invite)}
            onPress={() => navigation.setParams({ inviteId: invite.id })}
          />
        ))}
      </RowGroup>
      {selectedInvite && (
        <PersonalInviteSheet
          invite={selectedInvite}
          title={getTitle(selectedInvite)}
          onClose={() => navigation.setParams({ inviteId: undefined })}
        />
      )}
    </>
  );
}
