import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceSummary } from '../components/balances/BalanceSummary';
import { BankDetailsPrompt } from '../components/balances/BankDetailsPrompt';
import { MemberBalances } from '../components/balances/MemberBalances';
import { StatementSheet } from '../components/balances/StatementSheet';
import { AddExpenseButton } from '../components/expenses/AddExpenseButton';
import { describePendingChanges } from '../components/outbox/describePendingChanges';
import { ReminderSheet } from '../components/settlements/ReminderSheet';
import { SettlementRow } from '../components/settlements/SettlementRow';
import { SimplifySheet } from '../components/settlements/SimplifySheet';
import { TransferSheet } from '../components/settlements/TransferSheet';
import { SetupChecklist, useHasSetupChecklist } from '../components/spaces/SetupChecklist';
import { Banner, Button, EmptyState, List, QueryState, Screen } from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useOutboxEntries } from '../hooks/useOutboxEntries';
import { useBalancesQuery } from '../queries/balances';
import { useOwnBankDetailsQuery } from '../queries/bankDetails';
import { listOpenTransfers, useSettlementPlan } from '../queries/settlementPlan';
import { useSettlementsQuery } from '../queries/settlements';
import { findNetMinor } from '../utils/balances';
import { getEntryRoute } from '../utils/outboxEntries';
import { mergePendingSettlements } from '../utils/pendingLedger';

/** Says which changes the balances include before they have synced, and which they leave out. */
function PendingChangesBanner({ pendingMessage }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  const rejectedEntries = useOutboxEntries(space.id).filter(({ status }) => status === 'rejected');

  return (
    <>
      {rejectedEntries.length > 0 && (
        <Banner
          tone="danger"
          message={t('outbox.excludesRejected', { count: rejectedEntries.length })}
          actionLabel={t('home.attention.review')}
          onAction={() => navigation.navigate(...getEntryRoute(rejectedEntries[0]))}
        />
      )}
      {pendingMessage && (
        <Banner tone="warning" icon="cloud-upload-outline" message={pendingMessage} />
      )}
    </>
  );
}

function EmptyLedger() {
  const { t } = useTranslation();
  const { activeMembers, space } = useCurrentSpace();
  const navigation = useNavigation();
  const isOnlyMember = activeMembers.length === 1;
  if (useHasSetupChecklist()) return null;

  return (
    <EmptyState
      illustration="balances"
      title={t('balances.emptyTitle')}
      message={isOnlyMember ? t('balances.emptyAloneMessage') : t('balances.emptyMessage')}
      isCompact
    >
      {isOnlyMember && (
        <Button
          label={t('balances.addPeople')}
          icon="account-plus-outline"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('Members', { spaceId: space.id })}
        />
      )}
    </EmptyState>
  );
}

function hasLedgerEntries(balances) {
  return balances.some(
    ({ paidMinor, shareMinor, sentMinor }) => paidMinor + shareMinor + sentMinor > 0,
  );
}

/** The shared text names the user's own account only, because other members' accounts are private. */
function BalanceReminderSheet({ debtorMemberId, balances, openTransfers, onClose }) {
  const { space, ownMember } = useCurrentSpace();
  const bankDetails = useOwnBankDetailsQuery(space.id).data?.bankDetails;
  const transfers = openTransfers
    .filter(({ fromMemberId }) => fromMemberId === debtorMemberId)
    .map((transfer) => ({
      ...transfer,
      receiverBankDetails: transfer.toMemberId === ownMember.id ? bankDetails : null,
    }));

  return (
    <ReminderSheet
      kind="balance"
      debtorMemberId={debtorMemberId}
      amountMinor={-findNetMinor(balances, debtorMemberId)}
      transfers={transfers}
      onClose={onClose}
    />
  );
}

function BalanceList({ balances, pendingMessage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { space, ownMember } = useCurrentSpace();
  const settlementsQuery = useSettlementsQuery(space.id);
  const entries = useOutboxEntries(space.id);
  const { plan, isFetching, refetch } = useSettlementPlan(space.id);
  // Null, or `{ name, ...props }` of the open sheet.
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const openReminder = (memberId) => setSheet({ name: 'reminder', memberId });
  const openTransfers = plan ? listOpenTransfers(plan) : [];
  const netMinor = findNetMinor(balances, ownMember.id);
  const hasEntries = hasLedgerEntries(balances);

  const isReminderObsolete =
    sheet?.name === 'reminder' && findNetMinor(balances, sheet.memberId) >= 0;
  if (isReminderObsolete) closeSheet();

  return (
    <>
      <List
        query={settlementsQuery}
        onRefresh={refetch}
        items={mergePendingSettlements(settlementsQuery.data?.items ?? [], entries)}
        renderItem={(settlement) => <SettlementRow settlement={settlement} />}
        getSectionTitle={() => t('settlements.title')}
        header={
          <>
            <BalanceSummary
              netMinor={netMinor}
              openTransfers={openTransfers}
              isPlanLoading={!plan && isFetching}
              onSettle={(transfer) => setSheet({ name: 'transfer', plan, transferId: transfer.id })}
              onRemind={openReminder}
              onSimplify={hasEntries ? () => setSheet({ name: 'simplify' }) : undefined}
              onRecordSettlement={() =>
                navigation.navigate('RecordSettlement', { spaceId: space.id })
              }
            />
            <PendingChangesBanner pendingMessage={pendingMessage} />
            <SetupChecklist />
            {netMinor > 0 && <BankDetailsPrompt />}
            {hasEntries ? (
              <MemberBalances
                balances={balances}
                onSelectMember={(memberId) => setSheet({ name: 'statement', memberId })}
              />
            ) : (
              <EmptyLedger />
            )}
          </>
        }
        footer={
          <QueryState query={settlementsQuery} skeleton={null}>
            {() => null}
          </QueryState>
        }
      />
      {sheet?.name === 'simplify' && <SimplifySheet onClose={closeSheet} />}
      {sheet?.name === 'transfer' && (
        <TransferSheet plan={sheet.plan} transferId={sheet.transferId} onClose={closeSheet} />
      )}
      {sheet?.name === 'statement' && (
        <StatementSheet
          memberId={sheet.memberId}
          balances={balances}
          onRemind={() => openReminder(sheet.memberId)}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'reminder' && (
        <BalanceReminderSheet
          debtorMemberId={sheet.memberId}
          balances={balances}
          openTransfers={openTransfers}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function BalancesScreen() {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const balancesQuery = useBalancesQuery(space.id);

  return (
    <Screen isTab floatingButton={<AddExpenseButton spaceId={space.id} />}>
      <QueryState
        query={balancesQuery}
        skeleton={<ListSkeleton hasSummary summaryHeight={230} leading="circle" />}
      >
        {(balances) => (
          <BalanceList
            balances={balances}
            pendingMessage={describePendingChanges(t, balancesQuery)}
          />
        )}
      </QueryState>
    </Screen>
  );
}
