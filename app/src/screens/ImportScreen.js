import { useTranslation } from 'react-i18next';

import { FileStep } from '../components/imports/FileStep';
import { PeopleStep } from '../components/imports/PeopleStep';
import { PreviewStep } from '../components/imports/PreviewStep';
import { ResultStep } from '../components/imports/ResultStep';
import { useImportFlow } from '../components/imports/useImportFlow';
import { EmptyState, Screen } from '../components/ui';
import { useCurrentSpace } from '../hooks/useCurrentSpace';

const STEP_COMPONENTS = {
  file: FileStep,
  people: PeopleStep,
  preview: PreviewStep,
  result: ResultStep,
};

function ImportSteps() {
  const flow = useImportFlow();
  const Step = STEP_COMPONENTS[flow.step];
  return <Step flow={flow} />;
}

export function ImportScreen() {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  if (ownMember.isManager) return <ImportSteps />;

  return (
    <Screen title={t('import.title')} isScrollable>
      <EmptyState
        illustration="expenses"
        title={t('import.managerOnlyTitle')}
        message={t('import.managerOnlyMessage', { spaceName: space.name })}
      />
    </Screen>
  );
}
