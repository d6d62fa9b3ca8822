import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { Badge, Banner, Button, EmptyState, List, ListRow, SummaryCard, Text } from '../ui';
import { ImportChoice } from './ImportChoice';
import { PreviewBalances } from './PreviewBalances';
import { RemovalDetails, ReturningMembers } from './RemovalDetails';
import { ImportStep, UploadButton } from './stepParts';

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
            {t('import.preview.settlementCount', { count: summary.settlementCount })}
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
function PreviewSummary({ summary, hasNewEntries }) {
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
    ? t('import.preview.needsRate')
    : undefined;
  return (
    <>
      <EmptyState
        illustration="search"
        title={t('import.preview.nothingNew')}
        message={duplicateMessage ?? currencyMessage}
        isCompact
      />
      {duplicateMessage && <Banner icon="undo" message={t('import.preview.undoHint')} />}
    </>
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

function countEntries({ expenseCount, settlementCount }) {
  return expenseCount + settlementCount;
}

function PreviewFooter({ flow }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const { summary, previewMutation, importMutation } = flow;
  const { removal, isChoiceRequired } = summary;
  const entryCount = countEntries(summary);

  if (entryCount === 0 && !removal && !isChoiceRequired) {
    const openSpace = () => navigation.popTo('Space', { spaceId: space.id });
    return <Button label={t('common.done')} onPress={openSpace} />;
  }

  function getLabel() {
    if (isChoiceRequired) return t('import.choice.required');
    return removal
      ? t('import.choice.replace')
      : t('import.preview.confirm', { count: entryCount });
  }

  function confirmReplacement() {
    setIsConfirmationOpen(false);
    flow.confirmImport();
  }

  return (
    <>
      <UploadButton
        mutation={previewMutation.isPending ? previewMutation : importMutation}
        processingLabel={
          previewMutation.isPending ? t('import.progress.reading') : t('import.progress.saving')
        }
        label={getLabel()}
        icon={isChoiceRequired ? undefined : 'tray-arrow-down'}
        isDisabled={isChoiceRequired}
        onPress={removal ? () => setIsConfirmationOpen(true) : flow.confirmImport}
      />
      {removal && (
        <ConfirmSheet
          isOpen={isConfirmationOpen}
          onClose={() => setIsConfirmationOpen(false)}
          icon="swap-horizontal"
          title={t('import.choice.confirmTitle')}
          message={t('import.choice.confirmMessage')}
          confirmLabel={t('import.choice.confirm')}
          onConfirm={confirmReplacement}
        >
          <RemovalDetails removal={removal} />
        </ConfirmSheet>
      )}
    </>
  );
}

function PreviewHeader({ flow }) {
  const { t } = useTranslation();
  const { summary } = flow;
  const hasNewEntries = countEntries(summary) > 0;

  return (
    <>
      <ImportChoice flow={flow} hasNewEntries={hasNewEntries} />
      {summary.mismatchedTotals.map(({ lineNumber }) => (
        <Banner
          key={lineNumber}
          tone="warning"
          icon="alert-outline"
          message={t('import.preview.totalMismatch', { lineNumber })}
        />
      ))}
      {!summary.isChoiceRequired && (
        <>
          <PreviewSummary summary={summary} hasNewEntries={hasNewEntries} />
          <ReturningMembers memberIds={summary.returningMemberIds} />
          {hasNewEntries && <PreviewBalances people={summary.people} />}
        </>
      )}
    </>
  );
}

export function PreviewStep({ flow }) {
  const { t } = useTranslation();
  const { skippedRows } = flow.summary;

  return (
    <ImportStep stepNumber={3} footer={<PreviewFooter flow={flow} />}>
      <List
        header={<PreviewHeader flow={flow} />}
        items={skippedRows}
        getKey={({ lineNumber }) => String(lineNumber)}
        getSectionTitle={() => t('import.preview.skippedCount', { count: skippedRows.length })}
        renderItem={(row) => <SkippedRow row={row} />}
      />
    </ImportStep>
  );
}
