import { addPeriods, getPeriod } from '@hanjip/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { useChargesQuery } from '../../queries/charges';
import { combineQueries } from '../../queries/combineQueries';
import { useTenanciesQuery } from '../../queries/tenancies';
import { ListSkeleton } from '../skeletons';
import { RentAccountSection } from '../spaces/RentAccountSection';
import { EmptyState, List, QueryState } from '../ui';
import { AddChargeSheet } from './AddChargeSheet';
import { CollectionCard } from './CollectionCard';
import { OrganiserCharge } from './OrganiserCharge';
import { ReceiptReviewRow } from './ReceiptReviewRow';
import { buildManagerRows } from './rentOverview';
import { TenantChargeRow } from './TenantChargeRow';
import { UnchargedTenantRow } from './UnchargedTenantRow';

function NoTenantsState({ spaceId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="rent"
      title={t('rent.empty.noTenantsTitle')}
      message={t('rent.empty.noTenantsMessage')}
      actionLabel={t('rent.inviteTenant')}
      actionIcon="account-plus-outline"
      onAction={() => navigation.navigate('Members', { spaceId })}
    />
  );
}

/** `selectedPeriod` defaults to the current period. */
export function ManagerRentView({ selectedPeriod, onSelectPeriod }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const { space, ownMember } = currentSpace;
  const currentPeriod = getPeriod(useSpaceDate(space));
  const period = selectedPeriod ?? currentPeriod;
  const [tenancyToCharge, setTenancyToCharge] = useState(null);

  const query = combineQueries(
    useChargesQuery(space.id, { period }),
    useChargesQuery(space.id, { isUnpaid: true }),
    useTenanciesQuery(space.id),
  );
  const [periodCharges, unpaidCharges, tenancies] = query.data ?? [];
  const rows = query.data
    ? buildManagerRows({ period, periodCharges, unpaidCharges, tenancies, currentSpace })
    : [];

  function renderRow({ section, charge, tenancy }) {
    if (section === 'review') return <ReceiptReviewRow charge={charge} />;
    if (charge) {
      return <TenantChargeRow charge={charge} isPeriodShown={section === 'earlier'} />;
    }
    return (
      <UnchargedTenantRow
        tenancy={tenancy}
        period={period}
        onAddCharge={() => setTenancyToCharge(tenancy)}
      />
    );
  }

  return (
    <>
      <List
        items={rows}
        getSectionTitle={(row) => t(`rent.sections.${row.section}`)}
        renderItem={renderRow}
        onRefresh={query.refetch}
        header={
          <>
            {ownMember.role === 'tenant' && <OrganiserCharge />}
            {tenancies?.length !== 0 && (
              <CollectionCard
                charges={periodCharges}
                currency={space.currency}
                period={period}
                maxPeriod={addPeriods(currentPeriod, 1)}
                onChange={onSelectPeriod}
              />
            )}
          </>
        }
        empty={
          <QueryState query={query} skeleton={<ListSkeleton rowCount={4} />}>
            {() => <NoTenantsState spaceId={space.id} />}
          </QueryState>
        }
        footer={query.data && <RentAccountSection space={space} />}
      />
      {tenancyToCharge && (
        <AddChargeSheet
          tenancy={tenancyToCharge}
          period={period}
          onClose={() => setTenancyToCharge(null)}
        />
      )}
    </>
  );
}
