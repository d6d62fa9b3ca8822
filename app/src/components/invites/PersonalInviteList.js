import { formatInviteCode } from '@hanjip/domain/inviteCodes';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge, IconTile, ListRow, RowGroup, SectionHeader } from '../ui';
import { isInviteExpired } from './inviteExpiry';
import { PersonalInviteSheet } from './PersonalInviteSheet';

function InviteRow({ invite, title, currency, onPress }) {
  const { t } = useTranslation();
  const { formatMoney, isolateLeftToRight } = useFormatters();
  const { inviteCode, monthlyRentMinor } = invite;
  const isExpired = isInviteExpired(invite);
  const facts = [isolateLeftToRight(formatInviteCode(inviteCode))];
  if (monthlyRentMinor !== null) facts.push(formatMoney(monthlyRentMinor, currency));

  return (
    <ListRow
      title={title}
      titleAccessory={isExpired && <Badge label={t('invites.expired')} tone="danger" />}
      subtitle={facts.join(' · ')}
      leading={<IconTile icon="email-fast-outline" tone={isExpired ? 'neutral' : 'info'} />}
      hasChevron
      onPress={onPress}
    />
  );
}

export function PersonalInviteList({ invites }) {
  const { t } = useTranslation();
  const { getMemberName, space } = useCurrentSpace();
  const navigation = useNavigation();
  const { inviteId } = useRoute().params;
  if (invites.length === 0) return null;

  // An invite that someone accepts leaves the list, which also closes its sheet.
  const selectedInvite = invites.find(({ id }) => id === inviteId);
  const getTitle = ({ guestMemberId }) =>
    guestMemberId
      ? t('invites.personalForGuest', { name: getMemberName(guestMemberId) })
      : t('invites.personal');

  return (
    <>
      <SectionHeader title={t('invites.waiting')} />
      <RowGroup>
        {invites.map((invite) => (
          <InviteRow
            key={invite.id}
            invite={invite}
            title={getTitle(invite)}
            currency={space.currency}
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
