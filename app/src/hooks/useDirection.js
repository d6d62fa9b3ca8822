import { getTextDirection } from '@hanjip/domain/languages';
import { useTranslation } from 'react-i18next';

/** Returns 'ltr' or 'rtl' for the current language. */
export function useDirection() {
  return getTextDirection(useTranslation().i18n.language);
}
