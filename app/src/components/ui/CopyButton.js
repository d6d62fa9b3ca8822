import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { IconButton } from './IconButton';

export function CopyButton({ text, label, ...buttonProps }) {
  const { t } = useTranslation();

  async function copyText() {
    await setStringAsync(text);
    Toast.show({ type: 'success', text1: t('common.copied') });
  }

  return (
    <IconButton
      icon="content-copy"
      variant="muted"
      label={label ?? t('common.copy')}
      onPress={copyText}
      {...buttonProps}
    />
  );
}
