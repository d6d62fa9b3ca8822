import { getTextDirection } from '@hanjip/domain/languages';
import { useSyncExternalStore } from 'react';

import { i18n } from '../config/i18n';

function subscribe(onChange) {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

/** Returns the current language. Every text and icon reads it, and useTranslation costs far more. */
export function useLanguage() {
  return useSyncExternalStore(subscribe, () => i18n.language);
}

/** Returns 'ltr' or 'rtl' for the current language. */
export function useDirection() {
  return getTextDirection(useLanguage());
}
