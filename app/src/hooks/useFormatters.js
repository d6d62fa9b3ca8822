import { createFormatters } from '@hanjip/domain/formatting';
import { useTranslation } from 'react-i18next';

export function useFormatters() {
  return createFormatters(useTranslation().i18n.language);
}
