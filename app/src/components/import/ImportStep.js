import { useTranslation } from 'react-i18next';

import { Screen } from '../ui';

const STEP_COUNT = 3;

/** The frame of the import's numbered steps. */
export function ImportStep({ number, ...screenProps }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('import.title')}
      subtitle={t('import.step', { step: number, stepCount: STEP_COUNT })}
      {...screenProps}
    />
  );
}
