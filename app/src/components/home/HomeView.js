import { useTranslation } from 'react-i18next';

import { List, SectionHeader } from '../ui';
import { AttentionList } from './AttentionList';
import { OverallBalanceSummary } from './OverallBalanceSummary';
import { SpaceCard } from './SpaceCard';
import { useAttentionItems } from './useAttentionItems';

export function HomeView({ home, onRefresh }) {
  const { t } = useTranslation();
  const attentionItems = useAttentionItems(home);
  const properties = home.spaces.filter((space) => space.kind === 'property');
  const friendGroups = home.spaces.filter((space) => space.kind === 'friend_group');

  return (
    <List
      items={[...properties, ...friendGroups]}
      renderItem={(space) => <SpaceCard space={space} />}
      getSectionTitle={(space) =>
        space.kind === 'property' ? t('home.properties') : t('home.friendGroups')
      }
      isJoined={false}
      onRefresh={onRefresh}
      header={
        <>
          <OverallBalanceSummary spaces={home.spaces} />
          {attentionItems.length > 0 && <SectionHeader title={t('home.attention.title')} />}
          <AttentionList items={attentionItems} />
        </>
      }
    />
  );
}
