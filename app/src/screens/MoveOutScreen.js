import { useTranslation } from 'react-i18next';

import { HeldDepositCard } from '../components/deposits/HeldDepositCard';
import { HousemateBalanceCard } from '../components/deposits/HousemateBalanceCard';
import { MoveOutSummary } from '../components/deposits/MoveOutSummary';
import { RecurringBillsNotice } from '../components/deposits/RecurringBillsNotice';
import { UnpaidRentCard } from '../components/deposits/UnpaidRentCard';
import { ListSkeleton } from '../components/skeletons';
import { QueryState, Screen } from '../components/ui';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useMoveOutQuery } from '../queries/moveOut';

export function MoveOutScreen({ route }) {
  const { t } = useTranslation();
  const { spaceId, memberId } = route.params;
  const { getMemberName } = useCurrentSpace();
  const statementQuery = useMoveOutQuery(spaceId, memberId);

  return (
    <Screen
      title={t('moveOut.title')}
      subtitle={getMemberName(memberId)}
      isScrollable
      onRefresh={statementQuery.refetch}
    >
      <QueryState query={statementQuery} skeleton={<ListSkeleton hasSummary />}>
        {(statement) => (
          <>
            <MoveOutSummary statement={statement} />
            {statement.endDate && (
              <RecurringBillsNotice
                spaceId={spaceId}
                memberId={memberId}
                endDate={statement.endDate}
              />
            )}
            <UnpaidRentCard statement={statement} />
            <HeldDepositCard statement={statement} />
            <HousemateBalanceCard statement={statement} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
