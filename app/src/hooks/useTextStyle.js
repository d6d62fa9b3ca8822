import { TYPEFACES_BY_LANGUAGE } from '../config/fonts';
import { textVariants } from '../config/theme';
import { useLanguage } from './useLanguage';

/** Returns the font of a text variant for `language`, which defaults to the app's language. */
export function useTextStyle(variant, language) {
  const appLanguage = useLanguage();
  const { families, lineHeightRatio } = TYPEFACES_BY_LANGUAGE[language ?? appLanguage];
  const { fontSize, weight } = textVariants[variant];
  return {
    fontFamily: families[weight],
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
  };
}
