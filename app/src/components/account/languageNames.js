/** Each language's name in that language, so that its speakers find it under any current language. */
export const NATIVE_LANGUAGE_NAMES = {
  en: 'English',
  ko: '한국어',
  hi: 'हिन्दी',
  ne: 'नेपाली',
  bn: 'বাংলা',
  ur: 'اردو',
};
