import { getTextDirection } from '@hanjip/domain/languages';

import { useLanguage } from './useLanguage';

/** Returns 'ltr' or 'rtl' for the current language. */
export function useDirection() {
  return getTextDirection(useLanguage());
}
