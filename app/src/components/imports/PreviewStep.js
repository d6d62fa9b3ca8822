import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { Badge, Button, List, ListRow } from '../ui';
import { ImportStep } from './ImportStep';
import { PreviewBalances } from './PreviewBalances';
import { PreviewSummary } from './PreviewSummary';
import { UploadButton } from './UploadButton';

function SkippedRow({ row: { lineNumber, code, title, currency } }) {
  const { t } = useTranslation();
  const lineLabel = t('import.preview.line', { lineNumber });
  return (
    <ListRow
      title={title || lineLabel}
      titleLines={1}
      titleAccessory={title !== '' && <Badge label={lineLabel} />}
      subtitle={t(`import.skipReasons.${code}`, { currency })}
    />
  );
}

export function PreviewStep({ flow }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  const { summary } = flow;
  const entryCount = summary.expenseCount + summary.settlementCount;
  const hasNewEntries = entryCount > 0;
  const skippedTitle = t('import.preview.skippedCount', { count: summary.skippedRows.length });

  const footer = hasNewEntries ? (
    <UploadButton
      mutation={flow.importMutation}
      processingLabel={t('import.progress.saving')}
      label={t('import.preview.confirm', { count: entryCount })}
      icon="tray-arrow-down"
      onPress={flow.confirmImport}
    />
  ) : (
    <Button
      label={t('common.done')}
      onPress={() => navigation.popTo('Space', { spaceId: space.id })}
    />
  );

  return (
    <ImportStep stepNumber={3} footer={footer}>
      <List
        header={
          <>
            <PreviewSummary space={space} summary={summary} hasNewEntries={hasNewEntries} />
            {hasNewEntries && <PreviewBalances people={summary.people} />}
          </>
        }
        items={summary.skippedRows}
        getKey={({ lineNumber }) => String(lineNumber)}
        getSectionTitle={() => skippedTitle}
        renderItem={(row) => <SkippedRow row={row} />}
      />
    </ImportStep>
  );
}
