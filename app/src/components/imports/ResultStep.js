import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { Banner, Button, DetailRow, EmptyState, RowGroup, Screen } from '../ui';

export function ResultStep({ flow: { summary, importMutation } }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const counts = [
    [t('import.result.expenses'), summary.expenseCount],
    [t('import.result.settlements'), summary.settlementCount],
    [t('import.result.guests'), summary.guestCount],
    [t('import.result.duplicates'), summary.duplicateCount],
    [t('import.result.skipped'), summary.skippedRows.length],
  ].filter(([, count]) => count > 0);

  return (
    <Screen
      title={t('import.title')}
      subtitle={space.name}
      isScrollable
      footer={
        <Button
          label={t('import.result.seeBalances')}
          onPress={() => navigation.popTo('Space', { spaceId: space.id, screen: 'Balances' })}
        />
      }
    >
      {importMutation.error?.code === 'id_reused' && (
        <Banner
          tone="warning"
          title={t('form.alreadySavedTitle')}
          message={t('form.alreadySavedMessage')}
        />
      )}
      <EmptyState
        illustration="balances"
        title={t('import.result.title')}
        message={t('import.result.message', { spaceName: space.name })}
      />
      <RowGroup>
        {counts.map(([label, count]) => (
          <DetailRow key={label} label={label} value={formatNumber(count)} />
        ))}
      </RowGroup>
    </Screen>
  );
}
