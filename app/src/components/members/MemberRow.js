import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useTenanciesQuery } from '../../queries/tenancies';
import { getDeviceDate } from '../../utils/deviceDate';
import { Badge, ListRow, Text } from '../ui';
import { MemberAvatar } from './MemberAvatar';
import { getRoleLabel } from './memberRoles';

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

export function MemberRow({ member, onPress }) {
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
