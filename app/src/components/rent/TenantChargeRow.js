import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { MemberAvatar } from '../members/MemberAvatar';
import { Amount, ListRow } from '../ui';
import { ChargeStatusBadge } from './ChargeStatusBadge';

/** One tenant's charge in the manager's list. `isPeriodShown` names the month, not the due date. */
export function TenantChargeRow({ charge, isPeriodShown = false }) {
  const { t } = useTranslation();
  const { space, getMember, getMemberLabel } = useCurrentSpace();
  const navigation = useNavigation();
  const { formatDate, formatPeriod } = useFormatters();

  return (
    <ListRow
      leading={<MemberAvatar member={getMember(charge.memberId)} />}
      title={getMemberLabel(charge.memberId)}
      subtitle={
        isPeriodShown
          ? formatPeriod(charge.period)
          : t('rent.dueOn', { date: formatDate(charge.dueDate) })
      }
      trailing={
        <>
          <Amount amountMinor={charge.amountMinor} currency={space.currency} />
          <ChargeStatusBadge charge={charge} />
        </>
      }
      onPress={() =>
        navigation.navigate('ChargeDetail', { spaceId: space.id, chargeId: charge.id })
      }
    />
  );
}
