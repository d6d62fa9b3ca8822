import { findUpcomingCharge, getRentTerms } from '@hanjip/domain/rentSchedule';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { MemberAvatar } from '../members/MemberAvatar';
import { Amount, Badge, ListRow } from '../ui';

/** A tenant who has no charge for `period`: the row says why, and opens the matching remedy. */
export function UnchargedTenantRow({ tenancy, period, onAddCharge }) {
  const { t } = useTranslation();
  const { space, getMember, getMemberLabel } = useCurrentSpace();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { memberId, monthlyRentMinor, nextChargePeriod } = tenancy;
  const rowProps = {
    leading: <MemberAvatar member={getMember(memberId)} />,
    title: getMemberLabel(memberId),
  };

  if (monthlyRentMinor === null) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('rent.rentNotSet')}
        trailing={<Badge label={t('rent.setRent')} tone="warning" icon="pencil-outline" />}
        onPress={() => navigation.navigate('TenancyForm', { spaceId: space.id, memberId })}
      />
    );
  }

  const terms = getRentTerms(tenancy, space.rentDay);
  const firstCharge = findUpcomingCharge({ terms, charges: [], nextChargePeriod: period });
  if (firstCharge?.period === period && period >= nextChargePeriod) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('rent.dueOn', { date: formatDate(firstCharge.dueDate) })}
        trailing={
          <>
            <Amount amountMinor={firstCharge.amountMinor} currency={space.currency} />
            <Badge label={t('rent.scheduled')} icon="calendar-outline" />
          </>
        }
        onPress={onAddCharge}
      />
    );
  }

  return (
    <ListRow
      {...rowProps}
      subtitle={
        firstCharge?.period > period
          ? t('rent.firstDueOn', { date: formatDate(firstCharge.dueDate) })
          : t('rent.notCharged')
      }
      trailing={<Badge label={t('rent.addCharge')} icon="plus" />}
      onPress={onAddCharge}
    />
  );
}
