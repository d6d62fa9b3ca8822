import { getYear } from '@hanjip/domain/dates';
import { buildDisplayNames } from '@hanjip/domain/memberNames';
import { useNavigation } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useDashboardQuery } from '../../queries/dashboard';
import { getMembersQueryOptions } from '../../queries/members';
import { getTimeZoneDate } from '../../utils/deviceDate';
import { AttentionList } from '../home/AttentionList';
import { useAttentionItems } from '../home/useAttentionItems';
import { Button, IconTile, List, ListRow, QueryState, RowGroup, SectionHeader } from '../ui';
import { SkeletonGroup, SkeletonHeading, SkeletonRows, SkeletonSummary } from '../ui/skeletons';
import { advanceDashboard } from './advanceDashboard';
import { CollectionSummary } from './CollectionSummary';
import { listDashboardTasks } from './dashboardTasks';
import { LateTenants } from './LateTenants';
import { PropertyRow } from './PropertyRow';

/** The attention items of Home that listDashboardTasks covers. */
const TASK_ITEM_TYPES = ['receipts_to_review', 'rent_not_set'];

/** Gives each of `tenants` the name that their property shows, which tells equal names apart. */
function useDisplayNames(tenants) {
  const { t } = useTranslation();
  const spaceIds = [...new Set(tenants.map(({ spaceId }) => spaceId))];
  // Home's response caches the members of every space.
  const queries = useQueries({
    queries: spaceIds.map((id) => ({ ...getMembersQueryOptions(id), enabled: false })),
  });
  const namesById = new Map(queries.flatMap(({ data = [] }) => [...buildDisplayNames(data, t)]));
  return tenants.map((tenant) => ({
    ...tenant,
    name: namesById.get(tenant.memberId) ?? tenant.name ?? t('common.formerMember'),
  }));
}

function TaskList({ dashboard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const endingLeases = useDisplayNames(dashboard.endingLeases);
  const tasks = listDashboardTasks(
    { ...dashboard, endingLeases },
    { t, formatters: useFormatters() },
  );
  if (tasks.length === 0) return null;

  return (
    <RowGroup>
      {tasks.map(({ key, icon, tone, title, subtitle, route }) => (
        <ListRow
          key={key}
          isDense
          leading={<IconTile icon={icon} tone={tone} size={36} />}
          title={title}
          subtitle={subtitle}
          hasChevron
          onPress={() => navigation.navigate(...route)}
        />
      ))}
    </RowGroup>
  );
}

function DashboardOverview({ dashboard, attentionItems }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatYear } = useFormatters();
  const { properties, collections } = dashboard;
  const year = getYear(properties[0].period);
  const lateTenants = useDisplayNames(dashboard.lateTenants).map((tenant) => {
    const { name, currency } = properties.find(({ spaceId }) => spaceId === tenant.spaceId);
    return { ...tenant, spaceName: name, currency };
  });

  return (
    <>
      <CollectionSummary properties={properties} collections={collections} />
      <AttentionList items={attentionItems} />
      <LateTenants tenants={lateTenants} />
      <TaskList dashboard={dashboard} />
      <SectionHeader
        title={t('home.properties')}
        actionLabel={t('rentYear.title', { year: formatYear(year) })}
        onAction={() => navigation.navigate('RentYear', { year })}
      />
    </>
  );
}

function DashboardSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonSummary />
      <SkeletonHeading />
      <SkeletonRows rowCount={2} leading="circle" />
      <SkeletonHeading />
      <SkeletonRows rowCount={2} hasTrailing={false} />
    </SkeletonGroup>
  );
}

export function DashboardView({ home, onRefresh, onCreateOrJoin }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const todayBySpaceId = new Map(
    home.spaces.map(({ id, timeZone }) => [id, getTimeZoneDate(now, timeZone)]),
  );
  const storedQuery = useDashboardQuery();
  const dashboardQuery = {
    ...storedQuery,
    data: storedQuery.data && advanceDashboard(storedQuery.data, todayBySpaceId),
  };
  const attentionItems = useAttentionItems({
    spaces: home.spaces,
    attentionItems: home.attentionItems.filter(({ type }) => !TASK_ITEM_TYPES.includes(type)),
  });

  function renderProperty(property) {
    const homeSpace = home.spaces.find(({ id }) => id === property.spaceId);
    return <PropertyRow property={property} homeSpace={homeSpace} />;
  }

  return (
    <QueryState query={dashboardQuery} skeleton={<DashboardSkeleton />}>
      {(dashboard) => (
        <List
          items={dashboard.properties}
          getKey={(property) => property.spaceId}
          renderItem={renderProperty}
          onRefresh={() => Promise.all([dashboardQuery.refetch(), onRefresh()])}
          header={
            dashboard.properties.length > 0 && (
              <DashboardOverview dashboard={dashboard} attentionItems={attentionItems} />
            )
          }
          footer={
            <Button
              variant="text"
              icon="plus"
              label={t('home.createOrJoin')}
              onPress={onCreateOrJoin}
            />
          }
        />
      )}
    </QueryState>
  );
}
