import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup, Text } from '../components/ui';
import { spacing } from '../config/theme';
import { ConfirmSheet } from './ConfirmSheet';

function StoredField({ label, value }) {
  return (
    <View style={styles.field}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodyStrong" numberOfLines={4}>
        {value}
      </Text>
    </View>
  );
}

/**
 * Opens when `mutation`, from useCreateMutation, could not save a correction, and shows what is
 * stored instead.
 *
 * @param listFields Maps the stored resource to `[label, value]` pairs. Empty values are omitted.
 * @param onAction Receives the stored resource when the button `actionLabel` is pressed.
 */
export function AlreadySavedSheet({ mutation, listFields, actionLabel, onAction }) {
  const { t } = useTranslation();
  if (mutation.error?.code !== 'id_reused') return null;
  const { stored } = mutation.error.details;
  const fields = listFields(stored).filter(([, value]) => value);

  function runAction() {
    mutation.reset();
    onAction(stored);
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={mutation.reset}
      isDestructive={false}
      title={t('form.alreadySavedTitle')}
      message={t('form.alreadySavedMessage')}
      confirmLabel={actionLabel ?? t('form.openSaved')}
      cancelLabel={t('form.backToChanges')}
      onConfirm={runAction}
    >
      <RowGroup variant="outlined">
        {fields.map(([label, value]) => (
          <StoredField key={label} label={label} value={value} />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2, paddingVertical: spacing.md },
});
