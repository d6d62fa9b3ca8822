import { addPeriods, getPeriod } from '@hanjip/domain/dates';
import { markOverdue } from '@hanjip/domain/rentCharges';
import { getDefaultDueDate, getMonthlyTotal, getRentTerms } from '@hanjip/domain/rentSchedule';
import { createChargeSchema } from '@hanjip/domain/schemas/rentSchemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { useIsNarrowWindow } from '../../hooks/useWindowSize';
import { AlreadySavedSheet } from '../../modals/AlreadySavedSheet';
import { useAddChargeMutation, useChargesQuery } from '../../queries/charges';
import { combineQueries } from '../../queries/combineQueries';
import { useRentGridQuery } from '../../queries/rentCollection';
import { useTenanciesQuery } from '../../queries/tenancies';
import { showSuccess } from '../../services/feedback';
import { MemberAvatar } from '../members/MemberAvatar';
import { ChargeFormSheet } from '../rent/ChargeFormSheet';
import { RentBankDetailsSection } from '../spaces/RentBankDetailsSection';
import { SetupChecklist, useHasSetupChecklist } from '../spaces/SetupChecklist';
import { ActionChips, Amount, Button, EmptyState, List, ListRow, QueryState } from '../ui';
import { ListSkeleton } from '../ui/skeletons';
import { CollectionCard } from './CollectionCard';
import { buildArrearsRows, buildTenantRows } from './collectionRows';
import { ReceiptReviewRow, useReviewRows } from './ReceiptReviewRow';
import { RentGrid } from './RentGrid';
import { ChargedTenantRow, UnchargedTenantRow } from './TenantRentRow';

function AddChargeSheet({ tenancy, period, onClose }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatFullDate, formatMoney } = useFormatters();
  const mutation = useAddChargeMutation(space.id);
  const terms = getRentTerms(tenancy, space.rentDay);
  const charge = {
    memberId: tenancy.memberId,
    period,
    amountMinor: getMonthlyTotal(terms, period),
    dueDate: getDefaultDueDate(terms, period),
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

/** Returns a function that opens a screen of the current space. */
function useOpenScreen() {
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  return (routeName, params) => navigation.navigate(routeName, { spaceId: space.id, ...params });
}

function ArrearsRow({ row: { memberId, firstPeriod, periodCount, outstandingMinor } }) {
  const { t } = useTranslation();
  const { space, getMember, getMemberLabel } = useCurrentSpace();
  const { formatPeriod } = useFormatters();
  const openScreen = useOpenScreen();
  const isNarrowWindow = useIsNarrowWindow();
  const month = formatPeriod(firstPeriod);

  return (
    <ListRow
      isDense
      leading={!isNarrowWindow && <MemberAvatar member={getMember(memberId)} size={36} />}
      title={getMemberLabel(memberId)}
      titleLines={2}
      subtitle={periodCount > 1 ? t('collection.sinceMonth', { month }) : month}
      trailing={<Amount amountMinor={outstandingMinor} currency={space.currency} color="danger" />}
      hasChevron
      onPress={() => openScreen('TenantAccount', { memberId })}
    />
  );
}

function ManagerActions() {
  const { t } = useTranslation();
  const { activeMembers } = useCurrentSpace();
  const openScreen = useOpenScreen();
  return (
    <ActionChips
      actions={[
        {
          label: t('members.roles.tenant'),
          'aria-label': t('addTenant.title'),
          icon: 'account-plus-outline',
          onPress: () => openScreen('AddTenant'),
        },
        activeMembers.some(({ role }) => role === 'tenant') && {
          label: t('rentCosts.bill'),
          icon: 'flash-outline',
          onPress: () => openScreen('BillCost'),
        },
        { label: t('deposits.title'), icon: 'safe', onPress: () => openScreen('Deposits') },
      ]}
    />
  );
}

function NoTenantsState({ isCompact }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <EmptyState
      illustration="rent"
      title={t('rent.empty.noTenantsTitle')}
      message={t('collection.noTenantsMessage')}
      actionLabel={t('addTenant.title')}
      actionIcon="account-plus-outline"
      onAction={() => openScreen('AddTenant')}
      isCompact={isCompact}
    >
      <Button label={t('rent.inviteTenant')} variant="text" onPress={() => openScreen('Members')} />
    </EmptyState>
  );
}

/** `selectedPeriod` defaults to the current period. */
export function ManagerRentView({ selectedPeriod, onSelectPeriod }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const { space } = currentSpace;
  const today = useSpaceDate(space);
  const currentPeriod = getPeriod(today);
  const period = selectedPeriod ?? currentPeriod;
  const [tenancyToCharge, setTenancyToCharge] = useState(null);

  const unpaidChargesQuery = useChargesQuery(space.id, { isUnpaid: true });
  const tenanciesQuery = useTenanciesQuery(space.id);
  const gridQuery = useRentGridQuery(space.id, period);
  const query = combineQueries(
    useChargesQuery(space.id, { period }),
    unpaidChargesQuery,
    tenanciesQuery,
  );
  const [charges, unpaidCharges, tenancies] = query.data ?? [];
  const hasTenancies = tenanciesQuery.data?.length !== 0;
  const hasSetupChecklist = useHasSetupChecklist();
  const reviewRows = useReviewRows(unpaidChargesQuery.data);
  const rows = query.data
    ? [
        ...reviewRows,
        ...buildTenantRows({ charges, tenancies, currentSpace }),
        ...buildArrearsRows(unpaidCharges, period),
      ]
    : [];

  function getSectionTitle({ section }) {
    // Directly below the month's card, the tenants need no heading.
    if (section === 'tenants' && reviewRows.length === 0) return undefined;
    return t(`rent.sections.${section}`);
  }

  function renderRow(row) {
    const { section, charge, tenancy } = row;
    if (section === 'earlier') return <ArrearsRow row={row} />;
    if (section === 'review') {
      return <ReceiptReviewRow charge={charge} isReviewed={row.isReviewed} />;
    }
    if (charge)
      return <ChargedTenantRow charge={markOverdue(charge, today)} room={tenancy?.room} />;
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
        getSectionTitle={getSectionTitle}
        renderItem={renderRow}
        onRefresh={() => Promise.all([query.refetch(), gridQuery.refetch()])}
        header={
          <>
            <SetupChecklist />
            {hasTenancies && (
              <CollectionCard
                charges={charges}
                isLoading={query.isLoading}
                period={period}
                maxPeriod={addPeriods(currentPeriod, 1)}
                onChange={onSelectPeriod}
              />
            )}
          </>
        }
        empty={
          !(hasSetupChecklist && query.data) && (
            <QueryState query={query} skeleton={<ListSkeleton rowCount={4} leading="circle" />}>
              {() => <NoTenantsState isCompact={hasTenancies} />}
            </QueryState>
          )
        }
        footer={
          query.data && (
            <>
              {(hasTenancies || hasSetupChecklist) && <ManagerActions />}
              {hasTenancies && <RentGrid query={gridQuery} today={today} />}
              <RentBankDetailsSection />
            </>
          )
        }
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
