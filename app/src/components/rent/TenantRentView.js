import { isChargeUnpaid } from '@hanjip/domain/rentCharges';
import { findUpcomingCharge, getRentTerms } from '@hanjip/domain/rentSchedule';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { useChargesQuery } from '../../queries/charges';
import { combineQueries } from '../../queries/combineQueries';
import { useTenanciesQuery } from '../../queries/tenancies';
import { List, ListRow, QueryState } from '../ui';
import { ChargeStatusBadge } from './ChargeStatusBadge';
import { LeaseSummary } from './LeaseSummary';
import { NoChargesState } from './NoChargesState';
import { OwnChargeCard } from './OwnChargeCard';
import { RentAccountCard } from './RentAccountCard';
import { findFeaturedCharge } from './rentOverview';
import { RentSkeleton } from './RentSkeleton';

function MonthRow({ space, charge }) {
  const navigation = useNavigation();
  const { formatPeriod, formatMoney } = useFormatters();
  return (
    <ListRow
      title={formatPeriod(charge.period)}
      subtitle={formatMoney(charge.amountMinor, space.currency)}
      trailing={<ChargeStatusBadge charge={charge} />}
      onPress={() =>
        navigation.navigate('ChargeDetail', { spaceId: space.id, chargeId: charge.id })
      }
    />
  );
}

/** `tenancy` is undefined for a landlord who has transferred the management. */
function TenantRentList({ charges, tenancy, onRefresh }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const today = useSpaceDate(space);
  const featuredCharge = findFeaturedCharge(charges);
  const otherCharges = charges.filter((charge) => charge !== featuredCharge);
  const closedCharges = otherCharges.filter((charge) => !isChargeUnpaid(charge));
  const hasLaterMonth = featuredCharge && closedCharges[0]?.period > featuredCharge.period;
  const closedTitle = hasLaterMonth ? t('rent.otherMonths') : t('rent.earlierMonths');
  const upcomingCharge =
    tenancy &&
    findUpcomingCharge({
      terms: getRentTerms(tenancy, space.rentDay),
      charges,
      nextChargePeriod: tenancy.nextChargePeriod,
      today,
    });
  const hasCharges = charges.length > 0;
  const noChargesState = (
    <NoChargesState
      tenancy={tenancy}
      upcomingCharge={upcomingCharge}
      currency={space.currency}
      isCompact={hasCharges}
    />
  );

  return (
    <List
      items={[...otherCharges.filter(isChargeUnpaid), ...closedCharges]}
      getSectionTitle={(charge) => (isChargeUnpaid(charge) ? t('rent.stillOpen') : closedTitle)}
      renderItem={(charge) => <MonthRow space={space} charge={charge} />}
      onRefresh={onRefresh}
      header={
        hasCharges && (
          <>
            {featuredCharge ? <OwnChargeCard charge={featuredCharge} /> : noChargesState}
            <RentAccountCard space={space} />
          </>
        )
      }
      empty={!hasCharges && noChargesState}
      footer={
        <>
          {!hasCharges && <RentAccountCard space={space} />}
          {tenancy?.monthlyRentMinor > 0 && (
            <LeaseSummary space={space} tenancy={tenancy} upcomingCharge={upcomingCharge} />
          )}
        </>
      }
    />
  );
}

export function TenantRentView() {
  const { space, ownMember } = useCurrentSpace();
  const query = combineQueries(
    useChargesQuery(space.id, { memberId: ownMember.id }),
    useTenanciesQuery(space.id),
  );

  return (
    <QueryState query={query} skeleton={<RentSkeleton />}>
      {([charges, tenancies]) => (
        <TenantRentList
          charges={charges}
          tenancy={tenancies.find((tenancy) => tenancy.memberId === ownMember.id)}
          onRefresh={query.refetch}
        />
      )}
    </QueryState>
  );
}
