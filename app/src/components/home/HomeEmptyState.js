import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/useProfile';
import { useSpaceEntryActions } from '../../hooks/useSpaceEntryActions';
import { EmptyState, IconTile, ListRow, RowGroup } from '../ui';

export function HomeEmptyState() {
  const { t } = useTranslation();
  const name = useProfile()?.displayName;
  const actions = useSpaceEntryActions();

  return (
    <>
      <EmptyState
        illustration="home"
        title={t('home.empty.title', { name })}
        message={t('home.empty.message')}
      />
      <RowGroup>
        {actions.map(({ label, description, icon, tone, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={onPress}
            hasChevron
          />
        ))}
      </RowGroup>
    </>
  );
}
