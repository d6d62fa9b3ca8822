import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { showError } from '../../services/feedback';
import { discardAndReport, reportOutcome } from '../../services/outboxFeedback';
import { enqueueOperation } from '../../stores/outboxStore';
import { isConflict, isDiscardable } from '../../utils/outboxEntries';
import { Button } from '../ui';
import { useCloseScreen } from '../ui/form';

function getDiscardTexts(t, { resourceType, stored, operation }) {
  if (stored || operation.type === 'delete') {
    return {
      label: t('outbox.discardChange'),
      title: t('outbox.discardChangeTitle'),
      confirmation: t('outbox.changeDiscarded'),
    };
  }
  if (resourceType === 'settlement') {
    return {
      label: t('outbox.discardSettlement'),
      title: t('outbox.discardSettlementTitle'),
      confirmation: t('outbox.settlementDiscarded'),
    };
  }
  return {
    label: t('expenses.discard'),
    title: t('expenses.discardTitle', { title: operation.request.title }),
    confirmation: t('expenses.discarded'),
  };
}

/** The footer of an unsynced entry's screen: resolve its conflict, correct it or discard it. */
export function OutboxActions({ entry, editLabel, onEdit }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const [isConfirming, setIsConfirming] = useState(false);
  const discardTexts = getDiscardTexts(t, entry);
  const isDeletion = entry.operation.type === 'delete';

  async function resendOperation() {
    const queuedEntry = await enqueueOperation(entry, entry.operation);
    reportOutcome(queuedEntry, {
      storedMessage: isDeletion ? t('expenses.deleted') : t('expenses.updated'),
    });
  }

  function discardEntry() {
    setIsConfirming(false);
    if (!entry.stored) closeScreen();
    discardAndReport(entry.id, discardTexts.confirmation).catch(showError);
  }

  return (
    <View style={styles.actions}>
      {isConflict(entry) && (
        <Button
          label={isDeletion ? t('outbox.deleteAnyway') : t('outbox.keepOwnVersion')}
          onPress={() => resendOperation().catch(showError)}
        />
      )}
      {onEdit && !isConflict(entry) && !isDeletion && (
        <Button label={editLabel} icon="pencil-outline" onPress={onEdit} />
      )}
      {isDiscardable(entry) && (
        <Button
          label={discardTexts.label}
          variant="dangerSoft"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="trash-can-outline"
        title={discardTexts.title}
        message={t('expenses.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={discardEntry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
