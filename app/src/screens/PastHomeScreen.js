import { ClosedAccount } from '../components/rent/ClosedAccount';
import { formatTenancyDates } from '../components/rent/rentLabels';
import { QueryState, Screen } from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { useWording } from '../hooks/useFormatters';
import { usePastHomeQuery } from '../queries/rentAccounts';

/** A former tenant's own records of one home. */
export function PastHomeScreen({ route }) {
  const { tenancyId } = route.params;
  const wording = useWording();
  const query = usePastHomeQuery(tenancyId);

  return (
    <Screen
      title={query.data?.space.name ?? wording.t('pastHomes.title')}
      subtitle={query.data && formatTenancyDates(query.data.tenancy, wording)}
    >
      <QueryState query={query} skeleton={<ListSkeleton hasSummary />}>
        {(account) => (
          <ClosedAccount
            account={account}
            isOwn
            pastHomePath={`/past-homes/${tenancyId}`}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
