import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, Text } from '../components/ui';
import { spacing } from '../config/theme';
import { useIsLargeText } from '../hooks/useWindowSize';
import { Sheet } from './Sheet';

/** Stays open after `onConfirm`, so that the caller closes it when its request succeeds. */
export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = true,
  isBusy = false,
  icon,
  children,
}) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const iconTile = icon && !isLargeText && (
    <IconTile icon={icon} tone={isDestructive ? 'danger' : 'success'} />
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} headerAction={iconTile}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="neutral" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, paddingTop: spacing.sm },
});
