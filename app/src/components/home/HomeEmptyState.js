import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/useProfile';
import { EmptyState, IconTile, ListRow, RowGroup } from '../ui';
import { AttentionList } from './AttentionList';
import { useAttentionItems } from './useAttentionItems';
import { useSpaceEntryActions } from './useSpaceEntryActions';

export function HomeEmptyState() {
  const { t } = useTranslation();
  const name = useProfile().displayName;
  const actions = useSpaceEntryActions();
  const attentionItems = useAttentionItems({ spaces: [], attentionItems: [] });

  return (
    <>
      <AttentionList items={attentionItems} />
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
