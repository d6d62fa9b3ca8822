import { useTranslation } from 'react-i18next';

import { ExpensesExport } from '../components/export/ExpensesExport';
import { RentLedgerExport } from '../components/export/RentLedgerExport';
import { SkeletonCard, SkeletonGroup } from '../components/skeletons';
import { EmptyState, QueryState, Screen } from '../components/ui';
import { useSpaceQuery } from '../queries/spaces';

export function ExportScreen({ route }) {
  const { t } = useTranslation();
  const query = useSpaceQuery(route.params.spaceId);
  const skeleton = (
    <SkeletonGroup>
      <SkeletonCard />
      <SkeletonCard />
    </SkeletonGroup>
  );

  return (
    <Screen title={t('export.title')} subtitle={query.data?.name} isScrollable>
      <QueryState query={query} skeleton={skeleton}>
        {(space) => (
          <>
            <EmptyState illustration="expenses" message={t('export.intro')} isCompact />
            <ExpensesExport space={space} />
            {space.kind === 'property' && space.member.isManager && (
              <RentLedgerExport space={space} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
