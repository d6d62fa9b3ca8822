import { useTranslation } from 'react-i18next';

import { FileStep } from '../components/import/FileStep';
import { PeopleStep } from '../components/import/PeopleStep';
import { PreviewStep } from '../components/import/PreviewStep';
import { ResultStep } from '../components/import/ResultStep';
import { DetailSkeleton } from '../components/skeletons';
import { EmptyState, QueryState, Screen } from '../components/ui';
import { useHousehold } from '../hooks/useHousehold';
import { useImportFlow } from '../hooks/useImportFlow';

const STEP_COMPONENTS = {
  file: FileStep,
  people: PeopleStep,
  preview: PreviewStep,
  result: ResultStep,
};

function ImportSteps({ household }) {
  const flow = useImportFlow(household.space);
  const Step = STEP_COMPONENTS[flow.step];
  return <Step household={household} flow={flow} />;
}

export function ImportScreen({ route }) {
  const { t } = useTranslation();
  const query = useHousehold(route.params.spaceId);
  if (query.data?.ownMember.isManager) return <ImportSteps household={query.data} />;

  return (
    <Screen title={t('import.title')} isScrollable>
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {({ space }) => (
          <EmptyState
            illustration="expenses"
            title={t('import.managerOnlyTitle')}
            message={t('import.managerOnlyMessage', { spaceName: space.name })}
          />
        )}
      </QueryState>
    </Screen>
  );
}
