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
import {
  Amount,
  DetailRow,
  EmptyState,
  List,
  ListRow,
  QueryState,
  RowGroup,
  SectionHeader,
} from '../ui';
import { SkeletonCard, SkeletonGroup, SkeletonHeading, SkeletonRows } from '../ui/skeletons';
import { ChargeStatusBadge } from './ChargeStatusBadge';
import { OwnChargeCard } from './OwnChargeCard';
import { RentAccountCard } from './RentAccountCard';
import { findFeaturedCharge } from './rentOverview';

/** A tenant's own terms. */
function LeaseSummary({ space, tenancy, upcomingCharge }) {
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

/** Tells a tenant why there is nothing to pay. */
function NoChargesState({ tenancy, upcomingCharge, currency, isCompact }) {
  const { t } = useTranslation();
  const { formatMoney, formatFullDate } = useFormatters();

  function getTexts() {
    if (upcomingCharge) {
      const amount = formatMoney(upcomingCharge.amountMinor, currency);
      const date = formatFullDate(upcomingCharge.dueDate);
      return {
        title: t('rent.empty.upcomingTitle'),
        message: t('rent.empty.upcomingMessage', { amount, date }),
      };
    }
    if (tenancy?.monthlyRentMinor === null) {
      return { title: t('rent.empty.notSetTitle'), message: t('rent.empty.notSetMessage') };
    }
    return { title: t('rent.empty.noRentTitle'), message: t('rent.empty.noRentMessage') };
  }

  return <EmptyState illustration="rent" isCompact={isCompact} {...getTexts()} />;
}

function RentSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonCard lineCount={5} />
      <SkeletonRows rowCount={1} leading="tile" />
      <SkeletonHeading />
      <SkeletonRows rowCount={3} leading="none" hasTrailing />
    </SkeletonGroup>
  );
}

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
