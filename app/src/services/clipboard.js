import { setStringAsync } from 'expo-clipboard';

import { i18n } from '../config/i18n';
import { showSuccess } from './feedback';

export async function copyToClipboard(text) {
  await setStringAsync(text);
  showSuccess(i18n.t('common.copied'));
}
