import { useTranslation } from 'react-i18next';

import { SpaceActions } from '../components/spaces/SpaceActions';
import { Screen } from '../components/ui';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { SpaceTabs } from '../navigation/SpaceTabs';

export function SpaceScreen() {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();

  return (
    <Screen
      title={space.name}
      subtitle={t('space.memberCount', { count: space.memberCount })}
      actions={<SpaceActions space={space} />}
      hasTabBar
    >
      <SpaceTabs space={space} />
    </Screen>
  );
}
