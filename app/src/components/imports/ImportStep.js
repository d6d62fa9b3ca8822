import { useTranslation } from 'react-i18next';

import { Screen } from '../ui';

const STEP_COUNT = 3;

/** The frame of the import's numbered steps. */
export function ImportStep({ stepNumber, ...screenProps }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('import.title')}
      subtitle={t('import.step', { step: stepNumber, stepCount: STEP_COUNT })}
      {...screenProps}
    />
  );
}
