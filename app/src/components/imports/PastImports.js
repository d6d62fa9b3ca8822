import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { Sheet } from '../../modals/Sheet';
import { useImportsQuery, useUndoImportMutation, useUndoPreviewQuery } from '../../queries/imports';
import { getErrorMessage } from '../../services/apiErrors';
import { showSuccess } from '../../services/feedback';
import { Banner, Button, IconTile, ListRow, RowGroup, SectionHeader, Text } from '../ui';
import { ListSkeleton } from '../ui/skeletons';
import { getTimeZoneDate } from '../../utils/deviceDate';
import { RemovalDetails, ReturningMembers } from './RemovalDetails';

/** Returns a function that formats an import's `createdAt` as a date in the space's time zone. */
export function useImportDateFormatter() {
  const { space } = useCurrentSpace();
  const { formatFullDate } = useFormatters();
  return (createdAt) => formatFullDate(getTimeZoneDate(new Date(createdAt), space.timeZone));
}

function UndoConfirmation({ importId, onClose }) {
  const { t } = useTranslation();
  const { space, getMemberName } = useCurrentSpace();
  const query = useUndoPreviewQuery(space.id, importId);
  const mutation = useUndoImportMutation(space.id);

  function undoImport() {
    mutation.mutate(importId, {
      onSuccess() {
        showSuccess(t('import.undo.done'));
        onClose();
      },
    });
  }

  if (query.isPaused) return <Banner tone="warning" message={t('common.needsConnection')} />;
  if (query.error) {
    return (
      <Banner
        tone="danger"
        message={getErrorMessage(query.error)}
        actionLabel={t('common.retry')}
        onAction={query.refetch}
      />
    );
  }
  // A cached answer may lack an edit that was made since.
  if (!query.isFetchedAfterMount) return <ListSkeleton rowCount={3} />;

  const { blockingMemberIds, returningMemberIds } = query.data;
  if (blockingMemberIds.length > 0) {
    const names = blockingMemberIds.map(getMemberName).join(', ');
    return <Banner tone="danger" message={t('import.undo.blocked', { names })} />;
  }
  return (
    <>
      <Text color="textSecondary">{t('import.undo.message')}</Text>
      <RemovalDetails removal={query.data} />
      <ReturningMembers memberIds={returningMemberIds} />
      <Button
        label={t('import.undo.confirm')}
        variant="danger"
        isBusy={mutation.isPending}
        onPress={undoImport}
      />
    </>
  );
}

function PastImportRow({ pastImport, onUndo }) {
  const { t } = useTranslation();
  const formatImportDate = useImportDateFormatter();
  const { createdAt, expenseCount, settlementCount, canUndo } = pastImport;
  const date = formatImportDate(createdAt);

  return (
    <ListRow
      title={date}
      subtitle={t('activity.importedCount', { count: expenseCount + settlementCount })}
      leading={<IconTile icon="tray-arrow-down" tone="teal" size={40} />}
      trailing={
        canUndo && (
          <Button
            label={t('common.undo')}
            aria-label={t('import.undo.label', { date })}
            variant="secondary"
            size="small"
            onPress={onUndo}
          />
        )
      }
    >
      {!canUndo && (
        <Text variant="caption" color="textSecondary">
          {t('errors.import_not_undoable')}
        </Text>
      )}
    </ListRow>
  );
}

export function PastImports() {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { data: pastImports = [], isLoadingError, refetch } = useImportsQuery(space.id);
  const [selectedId, setSelectedId] = useState(null);
  const closeSheet = () => setSelectedId(null);

  return (
    <>
      {isLoadingError && (
        <Banner
          tone="warning"
          message={t('import.past.loadFailed')}
          actionLabel={t('common.retry')}
          onAction={refetch}
        />
      )}
      {pastImports.length > 0 && (
        <>
          <SectionHeader title={t('import.past.title')} />
          <RowGroup>
            {pastImports.map((pastImport) => (
              <PastImportRow
                key={pastImport.id}
                pastImport={pastImport}
                onUndo={() => setSelectedId(pastImport.id)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {selectedId && (
        <Sheet
          isOpen
          onClose={closeSheet}
          title={t('import.undo.title')}
          headerAction={<IconTile icon="undo" tone="danger" />}
        >
          <UndoConfirmation importId={selectedId} onClose={closeSheet} />
          <Button label={t('common.cancel')} variant="neutral" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
