import { createFormatters } from '@hanjip/domain/formatting';

import { useLanguage } from './useLanguage';

export function useFormatters() {
  return createFormatters(useLanguage());
}
