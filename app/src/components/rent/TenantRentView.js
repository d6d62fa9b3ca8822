import { isChargeUnpaid } from '@hanjip/domain/rentCharges';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useCachedOwnCharges } from '../../queries/charges';
import { useRentAccountQuery } from '../../queries/rentAccounts';
import { ActionChips, Button, EmptyState, List, QueryState } from '../ui';
import { SkeletonCard, SkeletonGroup, SkeletonHeading, SkeletonRows } from '../ui/skeletons';
import { AccountSummary, LeaseDetails } from './AccountOverview';
import { ChargeCard } from './ChargeCard';
import { PayChargeButtons } from './PayChargeButtons';
import { RentBankDetailsCard } from './RentBankDetailsCard';
import { RentHistoryList } from './RentHistoryList';
import { RentHistoryRow } from './RentHistoryRow';

/**
 * Returns the charge that a tenant should see first: the oldest that awaits their payment, else the
 * oldest that awaits review, else the latest paid one. `charges` has the oldest period first.
 */
export function findPrimaryCharge(charges) {
  const unpaidCharges = charges.filter(isChargeUnpaid);
  return (
    unpaidCharges.find((charge) => charge.status !== 'submitted') ??
    unpaidCharges[0] ??
    charges.filter((charge) => charge.status === 'paid').at(-1)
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
      <SkeletonRows rowCount={1} />
      <SkeletonHeading />
      <SkeletonRows rowCount={3} leading="none" />
    </SkeletonGroup>
  );
}

function PrimaryCharge({ charge }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  const isAwaitingPayment = isChargeUnpaid(charge) && charge.status !== 'submitted';

  return (
    <ChargeCard charge={charge}>
      {isAwaitingPayment && <PayChargeButtons key={charge.id} charge={charge} />}
      {!isAwaitingPayment && charge.latestReceipt && (
        <Button
          label={t('receipts.view')}
          icon="receipt-text-outline"
          variant="neutral"
          onPress={() =>
            navigation.navigate('ChargeDetail', { spaceId: space.id, chargeId: charge.id })
          }
        />
      )}
    </ChargeCard>
  );
}

function AccountHeader({ account }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  const { tenancy, charges, creditMinor, outstandingMinor } = account;
  const charge = findPrimaryCharge(charges);
  const hasSummary = creditMinor > 0 || outstandingMinor > (charge?.outstandingMinor ?? 0);
  const routeParams = { spaceId: space.id, memberId: account.memberId };

  return (
    <>
      {hasSummary && <AccountSummary account={account} isOwn />}
      {charge && <PrimaryCharge charge={charge} />}
      {!charge && !hasSummary && (
        <NoChargesState
          tenancy={tenancy}
          upcomingCharge={account.nextCharge}
          currency={space.currency}
          isCompact
        />
      )}
      <RentBankDetailsCard />
      <ActionChips
        actions={[
          {
            label: t('deposits.tenantTitle'),
            icon: 'safe-square-outline',
            onPress: () => navigation.navigate('DepositDetail', routeParams),
          },
          tenancy.endDate && {
            label: t('moveOut.title'),
            icon: 'truck-outline',
            onPress: () => navigation.navigate('MoveOut', routeParams),
          },
        ]}
      />
    </>
  );
}

/** Stands in for the account until it first loads after an upgrade from version 1.0.0. */
function CachedCharges({ charges, onRefresh }) {
  const { space } = useCurrentSpace();
  const primaryCharge = findPrimaryCharge(charges);
  return (
    <List
      items={charges.filter((charge) => charge !== primaryCharge).reverse()}
      renderItem={(charge) => (
        <RentHistoryRow entry={{ type: 'charge', charge }} account={{ space }} />
      )}
      onRefresh={onRefresh}
      header={
        <>
          {primaryCharge && <PrimaryCharge charge={primaryCharge} />}
          <RentBankDetailsCard />
        </>
      }
    />
  );
}

function OwnAccount() {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  const query = useRentAccountQuery(space.id, ownMember.id);
  const cachedCharges = useCachedOwnCharges(space.id, ownMember.id);

  if (!query.data && cachedCharges?.length > 0) {
    return <CachedCharges charges={cachedCharges} onRefresh={query.refetch} />;
  }
  return (
    <QueryState query={query} skeleton={<RentSkeleton />}>
      {(account) => (
        <RentHistoryList
          account={account}
          onRefresh={query.refetch}
          header={<AccountHeader account={account} />}
          footer={
            account.tenancy.monthlyRentMinor !== null && (
              <LeaseDetails account={account} title={t('rent.yourLease')} />
            )
          }
        />
      )}
    </QueryState>
  );
}

/** The Rent tab of a member who is not the manager. A former manager may have no tenancy. */
export function TenantRentView() {
  const { ownMember } = useCurrentSpace();
  return ownMember.role === 'tenant' ? <OwnAccount /> : <NoChargesState />;
}
