import { formatTenancyDates } from '../components/rent/rentLabels';
import { EmptyState, IconTile, List, ListRow, QueryState, Screen } from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { useWording } from '../hooks/useFormatters';
import { usePastHomesQuery } from '../queries/rentAccounts';

export function PastHomesScreen({ navigation }) {
  const wording = useWording();
  const { t } = wording;
  const query = usePastHomesQuery();

  return (
    <Screen title={t('pastHomes.title')}>
      <QueryState query={query} skeleton={<ListSkeleton />}>
        {(homes) => (
          <List
            query={query}
            items={homes}
            getKey={(home) => home.tenancyId}
            renderItem={(home) => (
              <ListRow
                title={home.spaceName}
                titleLines={2}
                subtitle={formatTenancyDates(home, wording)}
                leading={<IconTile icon="home-clock-outline" tone="teal" />}
                hasChevron
                onPress={() => navigation.navigate('PastHome', { tenancyId: home.tenancyId })}
              />
            )}
            empty={
              <EmptyState
                illustration="home"
                title={t('pastHomes.emptyTitle')}
                message={t('pastHomes.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
