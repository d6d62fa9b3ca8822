import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceSummary } from '../components/balances/BalanceSummary';
import { EmptyLedger } from '../components/balances/EmptyLedger';
import { MemberBalances } from '../components/balances/MemberBalances';
import { PendingChangesBanner } from '../components/balances/PendingChangesBanner';
import { AddExpenseButton } from '../components/expenses/AddExpenseButton';
import { SettlementRow } from '../components/settlements/SettlementRow';
import { SimplifySheet } from '../components/settlements/SimplifySheet';
import { ListSkeleton } from '../components/skeletons';
import { List, QueryState, Screen } from '../components/ui';
import { useOutboxEntries } from '../hooks/useOutboxEntries';
import { useBalancesQuery } from '../queries/balances';
import { useSettlementsQuery } from '../queries/settlements';
import { mergePendingSettlements } from '../utils/pendingLedger';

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
