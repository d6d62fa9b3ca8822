import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { i18n } from '../config/i18n';
import { showErrorMessage } from './feedback';

/** Opens `url` in another app. A phone may have none for it, and then `address` is copied. */
export async function openExternalLink(url, address = url) {
  try {
    await Linking.openURL(url);
  } catch {
    await setStringAsync(address);
    showErrorMessage(i18n.t('about.linkCopied'));
  }
}
