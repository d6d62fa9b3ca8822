import { useTranslation } from 'react-i18next';

import { ActivityRow } from '../components/activity/ActivityRow';
import { ListSkeleton } from '../components/skeletons';
import { EmptyState, List, QueryState, Screen } from '../components/ui';
import { useDateLabel } from '../hooks/useDateLabel';
import { useHousehold } from '../hooks/useHousehold';
import { useActivityQuery } from '../queries/activity';
import { getDeviceDate } from '../utils/deviceDate';

export function ActivityScreen({ navigation, route }) {
  const { spaceId } = route.params;
  const { t } = useTranslation();
  const getDateLabel = useDateLabel();
  const householdQuery = useHousehold(spaceId);
  const activityQuery = useActivityQuery(spaceId);

  return (
    <Screen title={t('activity.title')} subtitle={householdQuery.data?.space.name}>
      <QueryState
        queries={[householdQuery, activityQuery]}
        skeleton={<ListSkeleton rowCount={7} leading="tile" />}
      >
        {([household, { items }]) => (
          <List
            query={activityQuery}
            items={items}
            renderItem={(activity) => <ActivityRow household={household} activity={activity} />}
            getSectionTitle={({ createdAt }) => getDateLabel(getDeviceDate(createdAt))}
            empty={
              <EmptyState
                illustration="expenses"
                title={t('activity.emptyTitle')}
                message={t('activity.emptyMessage')}
                actionLabel={t('expenses.add')}
                actionIcon="plus"
                onAction={() => navigation.navigate('AddExpense', { spaceId })}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
