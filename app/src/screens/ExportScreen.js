import { useTranslation } from 'react-i18next';

import { ExpensesExport } from '../components/imports/ExpensesExport';
import { RentLedgerExport } from '../components/imports/RentLedgerExport';
import { EmptyState, Screen } from '../components/ui';
import { useCurrentSpace } from '../hooks/useCurrentSpace';

export function ExportScreen() {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();

  return (
    <Screen title={t('export.title')} subtitle={space.name} isScrollable>
      <EmptyState illustration="expenses" message={t('export.intro')} isCompact />
      <ExpensesExport space={space} />
      {space.kind === 'property' && ownMember.isManager && <RentLedgerExport space={space} />}
    </Screen>
  );
}
