import { useTranslation } from 'react-i18next';

import { ActivityRow } from '../components/activities/ActivityRow';
import { EmptyState, List, QueryState, Screen } from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useDateLabel } from '../hooks/useDateLabel';
import { useActivityQuery } from '../queries/expenses';
import { getDeviceDate } from '../utils/deviceDate';

export function ActivityScreen({ navigation, route }) {
  const { spaceId } = route.params;
  const { t } = useTranslation();
  const getDateLabel = useDateLabel();
  const { space } = useCurrentSpace();
  const activityQuery = useActivityQuery(spaceId);

  return (
    <Screen title={t('activity.title')} subtitle={space.name}>
      <QueryState query={activityQuery} skeleton={<ListSkeleton rowCount={7} />}>
        {({ items }) => (
          <List
            query={activityQuery}
            items={items}
            renderItem={(activity) => <ActivityRow activity={activity} />}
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
