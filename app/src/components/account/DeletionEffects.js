import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup, SectionHeader } from '../ui';

function EffectRow({ icon, tone = 'neutral', ...rowProps }) {
  return <ListRow titleLines={0} leading={<IconTile icon={icon} tone={tone} />} {...rowProps} />;
}

export function DeletionEffects() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('deleteAccount.removedHeading')} />
      <RowGroup>
        <EffectRow
          icon="account-outline"
          title={t('deleteAccount.removedProfile')}
          subtitle={t('deleteAccount.removedProfileCaption')}
        />
        <EffectRow icon="bank-outline" title={t('deleteAccount.removedRecords')} />
        <EffectRow
          icon="home-outline"
          title={t('deleteAccount.removedSpaces')}
          subtitle={t('deleteAccount.removedSpacesCaption')}
        />
      </RowGroup>
      <SectionHeader title={t('deleteAccount.keptHeading')} />
      <RowGroup>
        <EffectRow
          icon="history"
          tone="success"
          title={t('deleteAccount.kept')}
          subtitle={t('deleteAccount.keptCaption')}
        />
      </RowGroup>
    </>
  );
}
