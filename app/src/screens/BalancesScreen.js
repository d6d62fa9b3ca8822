import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MemberBalances } from '../components/balances/MemberBalances';
import { AddExpenseButton } from '../components/expenses/AddExpenseButton';
import { SettlementRow } from '../components/settlements/SettlementRow';
import { SimplifySheet } from '../components/settlements/SimplifySheet';
import {
  Banner,
  Button,
  EmptyState,
  List,
  QueryState,
  Screen,
  SummaryCard,
} from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useOutboxEntries } from '../hooks/useOutboxEntries';
import { useBalancesQuery } from '../queries/balances';
import { useSettlementsQuery } from '../queries/settlements';
import { findNetMinor } from '../utils/balances';
import { getEntryRoute } from '../utils/outboxEntries';
import { mergePendingSettlements } from '../utils/pendingLedger';

function BalanceSummary({ balances, canSimplify, onSimplify, onRecordPayment }) {
  const { t } = useTranslation();
  const { ownMember, space } = useCurrentSpace();
  const netMinor = findNetMinor(balances, ownMember.id);

  function getLabel() {
    if (netMinor === 0) return t('balances.youAreSettled');
    return netMinor > 0 ? t('balances.youGetBack') : t('balances.youOwe');
  }

  return (
    <SummaryCard
      label={getLabel()}
      isOwing={netMinor < 0}
      amountMinor={Math.abs(netMinor)}
      currency={space.currency}
      actions={
        <>
          {canSimplify && (
            <Button
              label={t('simplify.title')}
              icon="auto-fix"
              size="small"
              onPress={onSimplify}
              style={styles.action}
            />
          )}
          <Button
            label={t('payments.record')}
            variant="onDark"
            size="small"
            onPress={onRecordPayment}
            style={styles.action}
          />
        </>
      }
    />
  );
}

/** Says which changes the balances include before they have synced, and which they leave out. */
function PendingChangesBanner({ spaceId, pendingCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rejectedEntries = useOutboxEntries(spaceId).filter(({ status }) => status === 'rejected');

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
      {pendingCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('outbox.includesPending', { count: pendingCount })}
        />
      )}
    </>
  );
}

function EmptyLedger() {
  const { t } = useTranslation();
  const { activeMembers, space } = useCurrentSpace();
  const navigation = useNavigation();
  const isAlone = activeMembers.length === 1;

  return (
    <EmptyState
      illustration="balances"
      title={t('balances.emptyTitle')}
      message={isAlone ? t('balances.emptyAloneMessage') : t('balances.emptyMessage')}
      isCompact
    >
      {isAlone && (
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

export function BalancesScreen({ navigation, route }) {
  const { spaceId } = route.params;
  const { t } = useTranslation();
  const balancesQuery = useBalancesQuery(spaceId);
  const settlementsQuery = useSettlementsQuery(spaceId);
  const entries = useOutboxEntries(spaceId);
  const [isSimplifyOpen, setIsSimplifyOpen] = useState(false);

  return (
    <Screen isTab floatingButton={<AddExpenseButton spaceId={spaceId} />}>
      <QueryState
        query={balancesQuery}
        skeleton={<ListSkeleton hasSummary summaryHeight={165} leading="circle" />}
      >
        {(balances) => (
          <>
            <List
              query={settlementsQuery}
              onRefresh={() => Promise.all([balancesQuery.refetch(), settlementsQuery.refetch()])}
              items={mergePendingSettlements(settlementsQuery.data?.items ?? [], entries)}
              renderItem={(settlement) => <SettlementRow settlement={settlement} />}
              getSectionTitle={() => t('payments.title')}
              header={
                <>
                  <BalanceSummary
                    balances={balances}
                    canSimplify={hasLedgerEntries(balances)}
                    onSimplify={() => setIsSimplifyOpen(true)}
                    onRecordPayment={() => navigation.navigate('RecordPayment', { spaceId })}
                  />
                  <PendingChangesBanner
                    spaceId={spaceId}
                    pendingCount={balancesQuery.pendingCount}
                  />
                  {hasLedgerEntries(balances) ? (
                    <MemberBalances balances={balances} />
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
            {isSimplifyOpen && <SimplifySheet onClose={() => setIsSimplifyOpen(false)} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
