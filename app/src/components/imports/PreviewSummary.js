import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { Banner, EmptyState, SummaryCard, Text } from '../ui';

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
export function PreviewSummary({ space, summary, hasNewEntries }) {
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
