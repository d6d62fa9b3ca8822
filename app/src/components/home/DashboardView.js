import { useTranslation } from 'react-i18next';

import { useDashboardQuery } from '../../queries/home';
import { SkeletonCard, SkeletonGroup, SkeletonHeading, SkeletonSummary } from '../skeletons';
import { Button, List, QueryState } from '../ui';
import { AttentionList } from './AttentionList';
import { CollectionSummary } from './CollectionSummary';
import { PropertyCard } from './PropertyCard';
import { useAttentionItems } from './useAttentionItems';

function DashboardSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonSummary />
      <SkeletonHeading />
      <SkeletonCard lineCount={4} />
      <SkeletonCard lineCount={4} />
    </SkeletonGroup>
  );
}

export function DashboardView({ home, onRefresh, onCreateOrJoin }) {
  const { t } = useTranslation();
  const dashboardQuery = useDashboardQuery();
  const attentionItems = useAttentionItems({
    spaces: home.spaces,
    // Each property's card has its own line for this type.
    attentionItems: home.attentionItems.filter((item) => item.type !== 'rent_not_set'),
  });

  return (
    <QueryState query={dashboardQuery} skeleton={<DashboardSkeleton />}>
      {(properties) => (
        <List
          items={properties}
          getKey={(property) => property.spaceId}
          renderItem={(property) => <PropertyCard property={property} />}
          getSectionTitle={() => t('home.properties')}
          isJoined={false}
          onRefresh={() => Promise.all([dashboardQuery.refetch(), onRefresh()])}
          footer={
            <Button
              variant="text"
              icon="plus"
              label={t('home.createOrJoin')}
              onPress={onCreateOrJoin}
            />
          }
          header={
            <>
              {properties.length > 0 && <CollectionSummary properties={properties} />}
              <AttentionList items={attentionItems} />
            </>
          }
        />
      )}
    </QueryState>
  );
}
