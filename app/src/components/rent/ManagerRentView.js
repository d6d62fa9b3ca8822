import { addPeriods, calculateDueDate, getPeriod } from '@hanjip/domain/dates';
import { getRentTerms } from '@hanjip/domain/rentSchedule';
import { createChargeSchema } from '@hanjip/domain/schemas/rentSchemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { AlreadySavedSheet } from '../../modals/AlreadySavedSheet';
import { useAddChargeMutation, useChargesQuery } from '../../queries/charges';
import { combineQueries } from '../../queries/combineQueries';
import { useTenanciesQuery } from '../../queries/tenancies';
import { showSuccess } from '../../services/feedback';
import { MemberAvatar } from '../members/MemberAvatar';
import { RentAccountSection } from '../spaces/RentAccountSection';
import { SetupChecklist, useHasSetupChecklist } from '../spaces/SetupChecklist';
import { Amount, EmptyState, List, ListRow, QueryState, SectionHeader } from '../ui';
import { ListSkeleton } from '../ui/skeletons';
import { ChargeFormSheet } from './ChargeFormSheet';
import { ChargeStatusBadge } from './ChargeStatusBadge';
import { CollectionCard } from './CollectionCard';
import { OwnChargeCard } from './OwnChargeCard';
import { ReceiptReviewRow } from './ReceiptReviewRow';
import { buildManagerRows, findFeaturedCharge } from './rentOverview';
import { UnchargedTenantRow } from './UnchargedTenantRow';

function AddChargeSheet({ tenancy, period, onClose }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatFullDate, formatMoney } = useFormatters();
  const mutation = useAddChargeMutation(space.id);
  const { monthlyRentMinor, rentDay } = getRentTerms(tenancy, space.rentDay);
  const charge = {
    memberId: tenancy.memberId,
    period,
    amountMinor: monthlyRentMinor,
    dueDate: calculateDueDate(period, rentDay),
  };

  async function addCharge(request) {
    await mutation.mutateAsync(request);
    showSuccess(t('rent.chargeAdded'));
  }

  return (
    <>
      <ChargeFormSheet
        title={t('rent.addChargeTitle')}
        submitLabel={t('rent.addCharge')}
        charge={charge}
        schema={createChargeSchema}
        onSubmit={addCharge}
        onClose={onClose}
      />
      <AlreadySavedSheet
        mutation={mutation}
        listFields={({ amountMinor, dueDate }) => [
          [t('rent.amount'), formatMoney(amountMinor, space.currency)],
          [t('rent.dueDate'), formatFullDate(dueDate)],
        ]}
        actionLabel={t('common.done')}
        onAction={onClose}
      />
    </>
  );
}

/** One tenant's charge in the manager's list. `isPeriodShown` names the month, not the due date. */
function TenantChargeRow({ charge, isPeriodShown = false }) {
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

/** The own charge of a manager who lives in the property, above everyone else's. */
function OrganiserCharge() {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  const { data: charges = [] } = useChargesQuery(space.id, { memberId: ownMember.id });
  const featuredCharge = findFeaturedCharge(charges);
  if (!featuredCharge) return null;

  return (
    <>
      <OwnChargeCard charge={featuredCharge} />
      <SectionHeader title={t('rent.everyonesRent')} />
    </>
  );
}

function NoTenantsState({ spaceId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useHasSetupChecklist()) return null;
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
            <SetupChecklist />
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
        footer={query.data && <RentAccountSection />}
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
