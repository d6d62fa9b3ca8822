import { getSplitMode } from '@hanjip/domain/splits';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useEarlierStatementQuery } from '../../queries/statements';
import { getErrorMessage } from '../../services/apiErrors';
import { OutboxBadge } from '../outbox/OutboxBadge';
import { getSettlementLabel } from '../settlements/settlementLabels';
import { Amount, Banner, Button, Divider, ListRow, SectionHeader, Text } from '../ui';
import { ListSkeleton } from '../ui/skeletons';

// More rows would push the sheet's buttons below a small phone's screen.
const COLLAPSED_LINE_COUNT = 5;

function describeExpenseLine(t, line, formatAmount) {
  if (line.isRefund) return t('statement.refund', { amount: formatAmount(line.amountMinor) });
  if (line.paidMinor > 0) return t('statement.paid', { amount: formatAmount(line.paidMinor) });
  if (getSplitMode(line.splitMode)?.hasPeriod) {
    return t('statement.days', { dayCount: line.weight, totalDayCount: line.totalWeight });
  }
  return t('statement.share', { amount: formatAmount(line.amountMinor) });
}

function StatementRow({ line, onPress }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const { formatMoney } = useFormatters();
  const { currency } = currentSpace.space;
  const isExpense = line.type === 'expense';

  function getSubtitle() {
    if (line.outboxEntry) return <OutboxBadge entry={line.outboxEntry} />;
    if (!isExpense) return line.note;
    return describeExpenseLine(t, line, (amountMinor) => formatMoney(amountMinor, currency));
  }

  const amountProps = { currency, align: 'end', isSigned: true };
  return (
    <ListRow
      isDense
      date={line.date}
      title={isExpense ? line.title : getSettlementLabel(t, currentSpace, line)}
      titleLines={isExpense ? 2 : undefined}
      subtitle={getSubtitle()}
      trailing={
        <>
          <Amount {...amountProps} amountMinor={line.changeMinor} isColoredBySign />
          <Amount
            {...amountProps}
            amountMinor={line.netMinor}
            variant="small"
            color="textSecondary"
            aria-label={t('statement.runningNet', {
              amount: formatMoney(line.netMinor, currency, { isSigned: true }),
            })}
          />
        </>
      }
      onPress={() => onPress(line)}
    />
  );
}

function StatementRows({ lines, onOpenLine }) {
  return (
    <View>
      {lines.map((line, index) => (
        // A pending edit has the id of the stored line that it changes.
        <Fragment key={`${line.id}:${Boolean(line.outboxEntry)}`}>
          {index > 0 && <Divider />}
          <StatementRow line={line} onPress={onOpenLine} />
        </Fragment>
      ))}
    </View>
  );
}

/** The offline, error or loading state of a `query` that has no data. */
function UnloadedLines({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title={t('common.needsConnection')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.isError) {
    return (
      <Banner
        tone="danger"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        actionLabel={t('common.retry')}
        onAction={query.refetch}
      />
    );
  }
  return <ListSkeleton rowCount={3} />;
}

function MoreButton(props) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('statement.showMore')}
      icon="chevron-down"
      variant="text"
      size="small"
      {...props}
    />
  );
}

// By default fetchNextPage cancels a refetch in progress, which would lose its new lines.
function fetchNextPage(query) {
  return query.fetchNextPage({ cancelRefetch: false });
}

function EarlierLines({ memberId, lastSettledDate, onOpenLine }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const query = useEarlierStatementQuery(space.id, memberId, { isEnabled: isOpen });

  if (!isOpen) {
    return (
      <MoreButton
        label={t('statement.showEarlier')}
        icon="history"
        onPress={() => setIsOpen(true)}
      />
    );
  }
  if (!query.data) return <UnloadedLines query={query} />;
  return (
    <>
      <SectionHeader title={t('statement.earlierHeading', { date: formatDate(lastSettledDate) })} />
      <StatementRows lines={query.data.items} onOpenLine={onOpenLine} />
      {query.hasNextPage && <MoreButton onPress={() => fetchNextPage(query)} />}
    </>
  );
}

/** The lines of the statement `query`, newest first. `netMinor` is the member's figure on Balances. */
export function StatementLines({ query, memberId, netMinor, onOpenLine }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!query.data) return <UnloadedLines query={query} />;

  const { items, earlierEntryCount, lastSettledDate } = query.data;
  const visibleLines = isExpanded ? items : items.slice(0, COLLAPSED_LINE_COUNT);

  function renderContinuation() {
    if (visibleLines.length < items.length)
      return <MoreButton onPress={() => setIsExpanded(true)} />;
    if (query.hasNextPage) return <MoreButton onPress={() => fetchNextPage(query)} />;
    if (earlierEntryCount === 0) return null;
    return (
      <EarlierLines memberId={memberId} lastSettledDate={lastSettledDate} onOpenLine={onOpenLine} />
    );
  }

  return (
    <>
      {query.data.netMinor !== netMinor && !query.isFetching && (
        <Banner tone="warning" icon="update" message={t('statement.outdated')} />
      )}
      {items.length > 0 && <StatementRows lines={visibleLines} onOpenLine={onOpenLine} />}
      {items.length === 0 && earlierEntryCount === 0 && (
        <Text color="textSecondary">{t('statement.empty')}</Text>
      )}
      {renderContinuation()}
    </>
  );
}
