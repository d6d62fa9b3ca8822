export const LANGUAGES = ['en', 'ko', 'hi', 'ne', 'bn', 'ur'];

export const DEFAULT_LANGUAGE = 'en';

/** Each language's name in that language, so that its speakers find it under any current language. */
export const NATIVE_LANGUAGE_NAMES = {
  en: 'English',
  ko: '한국어',
  hi: 'हिन्दी',
  ne: 'नेपाली',
  bn: 'বাংলা',
  ur: 'اردو',
};

export function getTextDirection(language) {
  return language === 'ur' ? 'rtl' : 'ltr';
}
