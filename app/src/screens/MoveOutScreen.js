import { useTranslation } from 'react-i18next';

import { HeldDepositCard } from '../components/moveOut/HeldDepositCard';
import { HousemateBalanceCard } from '../components/moveOut/HousemateBalanceCard';
import { MoveOutSummary } from '../components/moveOut/MoveOutSummary';
import { RecurringBillsNotice } from '../components/moveOut/RecurringBillsNotice';
import { UnpaidRentCard } from '../components/moveOut/UnpaidRentCard';
import { ListSkeleton } from '../components/skeletons';
import { QueryState, Screen } from '../components/ui';
import { useHousehold } from '../hooks/useHousehold';
import { useMoveOutQuery } from '../queries/moveOut';

export function MoveOutScreen({ route }) {
  const { t } = useTranslation();
  const { spaceId, memberId } = route.params;
  const householdQuery = useHousehold(spaceId);
  const statementQuery = useMoveOutQuery(spaceId, memberId);

  return (
    <Screen
      title={t('moveOut.title')}
      subtitle={householdQuery.data?.getMemberName(memberId)}
      isScrollable
      onRefresh={statementQuery.refetch}
    >
      <QueryState queries={[householdQuery, statementQuery]} skeleton={<ListSkeleton hasSummary />}>
        {([household, statement]) => (
          <>
            <MoveOutSummary statement={statement} household={household} />
            {statement.endDate && (
              <RecurringBillsNotice
                spaceId={spaceId}
                memberId={memberId}
                endDate={statement.endDate}
              />
            )}
            <UnpaidRentCard statement={statement} household={household} />
            <HeldDepositCard statement={statement} household={household} />
            <HousemateBalanceCard statement={statement} household={household} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
