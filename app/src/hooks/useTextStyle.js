import { useTranslation } from 'react-i18next';

import { TYPEFACES_BY_LANGUAGE } from '../config/fonts';
import { textVariants } from '../config/theme';

/** Returns the font of a text variant for `language`, which defaults to the app's language. */
export function useTextStyle(variant, language) {
  const { i18n } = useTranslation();
  const { families, lineHeightRatio } = TYPEFACES_BY_LANGUAGE[language ?? i18n.language];
  const { fontSize, weight } = textVariants[variant];
  return {
    fontFamily: families[weight],
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
  };
}
