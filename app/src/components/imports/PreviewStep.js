import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge, Banner, Button, EmptyState, List, ListRow, SummaryCard, Text } from '../ui';
import { ImportStep } from './ImportStep';
import { PreviewBalances } from './PreviewBalances';
import { UploadButton } from './UploadButton';

function NewEntriesCard({ summary }) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const firstDate = formatFullDate(summary.firstDate);
  const lastDate = formatFullDate(summary.lastDate);

  return (
    <SummaryCard
      label={t('import.preview.ready')}
      title={t('import.preview.expenseCount', { count: summary.expenseCount })}
      caption={
        <>
          <Text variant="heading" color="onDark">
            {t('import.preview.paymentCount', { count: summary.settlementCount })}
          </Text>
          <Text color="onDarkSecondary">
            {firstDate === lastDate
              ? firstDate
              : t('import.preview.dateRange', { firstDate, lastDate })}
          </Text>
        </>
      }
    />
  );
}

/** What the import would add, or why it would add nothing. */
function PreviewSummary({ space, summary, hasNewEntries }) {
  const { t } = useTranslation();
  const { duplicateCount, skippedRows } = summary;
  const duplicateMessage =
    duplicateCount > 0 ? t('import.preview.duplicateCount', { count: duplicateCount }) : undefined;

  if (hasNewEntries) {
    return (
      <>
        <NewEntriesCard summary={summary} />
        {duplicateMessage && <Banner icon="check-all" message={duplicateMessage} />}
        {skippedRows.length > 0 && (
          <Banner
            tone="warning"
            icon="alert-outline"
            message={t('import.preview.skippedCount', { count: skippedRows.length })}
          />
        )}
      </>
    );
  }

  const currencyMessage = skippedRows.some(({ code }) => code === 'other_currency')
    ? t('import.preview.otherCurrency', { currency: space.currency, spaceName: space.name })
    : undefined;
  return (
    <EmptyState
      illustration="search"
      title={t('import.preview.nothingNew')}
      message={duplicateMessage ?? currencyMessage}
      isCompact
    />
  );
}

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
