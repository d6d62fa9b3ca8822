import { formatInviteCode } from '@hanjip/domain/inviteCodes';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { PersonalInviteSheet } from '../../modals/PersonalInviteSheet';
import { isInviteExpired } from '../../utils/inviteExpiry';
import { Badge, IconTile, ListRow, RowGroup, SectionHeader } from '../ui';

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

export function PersonalInviteList({ household, invites }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { inviteId } = useRoute().params;
  if (invites.length === 0) return null;

  // An invite that someone accepts leaves the list, which also closes its sheet.
  const selectedInvite = invites.find(({ id }) => id === inviteId);
  const getTitle = ({ guestMemberId }) =>
    guestMemberId
      ? t('invites.personalForGuest', { name: household.getMemberName(guestMemberId) })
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
            currency={household.space.currency}
            onPress={() => navigation.setParams({ inviteId: invite.id })}
          />
        ))}
      </RowGroup>
      {selectedInvite && (
        <PersonalInviteSheet
          household={household}
          invite={selectedInvite}
          title={getTitle(selectedInvite)}
          onClose={() => navigation.setParams({ inviteId: undefined })}
        />
      )}
    </>
  );
}
