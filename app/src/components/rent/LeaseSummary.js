import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { Amount, DetailRow, ListRow, RowGroup, SectionHeader } from '../ui';

/** A tenant's own terms. */
export function LeaseSummary({ space, tenancy, upcomingCharge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFullDate } = useFormatters();

  return (
    <>
      <SectionHeader title={t('rent.yourLease')} />
      <RowGroup>
        <DetailRow
          label={t('tenancy.monthlyRent')}
          value={<Amount amountMinor={tenancy.monthlyRentMinor} currency={space.currency} />}
        />
        <DetailRow label={t('tenancy.startDate')} value={formatFullDate(tenancy.startDate)} />
        {upcomingCharge && (
          <DetailRow label={t('rent.nextCharge')} value={formatFullDate(upcomingCharge.dueDate)} />
        )}
        {tenancy.endDate && (
          <ListRow
            title={t('rent.endsOn', { date: formatFullDate(tenancy.endDate) })}
            subtitle={t('rent.seeMoveOut')}
            hasChevron
            onPress={() =>
              navigation.navigate('MoveOut', { spaceId: space.id, memberId: tenancy.memberId })
            }
          />
        )}
      </RowGroup>
    </>
  );
}
