import { useTranslation } from 'react-i18next';

import { useAttentionItems } from '../../hooks/useAttentionItems';
import { useProfile } from '../../hooks/useProfile';
import { useSpaceEntryActions } from '../../hooks/useSpaceEntryActions';
import { EmptyState, IconTile, ListRow, RowGroup } from '../ui';
import { AttentionList } from './AttentionList';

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
