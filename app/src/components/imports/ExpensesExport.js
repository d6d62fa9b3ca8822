import { useTranslation } from 'react-i18next';

import { useShareExportMutation } from '../../queries/exports';
import { Button } from '../ui';
import { ExportCard } from './ExportCard';

export function ExpensesExport({ space }) {
  const { t } = useTranslation();
  const mutation = useShareExportMutation(space, 'expenses');

  return (
    <ExportCard
      icon="receipt-text-outline"
      tone="teal"
      title={t('export.expenses.title')}
      description={t('export.expenses.description')}
    >
      <Button
        label={t('export.expenses.share')}
        icon="share-variant-outline"
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate({})}
      />
    </ExportCard>
  );
}
