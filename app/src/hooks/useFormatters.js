import { createFormatters } from '@hanjip/domain/formatting';
import { useTranslation } from 'react-i18next';

import { useLanguage } from './useLanguage';

export function useFormatters() {
  return createFormatters(useLanguage());
}

/** Returns the `wording` that label functions take: `t` and the formatters of the app's language. */
export function useWording() {
  const { t } = useTranslation();
  return { t, ...useFormatters() };
}
