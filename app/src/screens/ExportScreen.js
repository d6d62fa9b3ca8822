import { useTranslation } from 'react-i18next';

import { ExportCard } from '../components/imports/ExportCard';
import { RentLedgerExport } from '../components/imports/RentLedgerExport';
import { Button, EmptyState, Screen } from '../components/ui';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useShareExportMutation } from '../queries/exports';

function ExpensesExport() {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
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

export function ExportScreen() {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();

  return (
    <Screen title={t('export.title')} subtitle={space.name} isScrollable>
      <EmptyState illustration="expenses" message={t('export.intro')} isCompact />
      <ExpensesExport />
      {space.kind === 'property' && ownMember.isManager && <RentLedgerExport space={space} />}
    </Screen>
  );
}
