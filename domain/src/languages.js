export const LANGUAGES = ['en', 'ko', 'hi', 'ne', 'bn', 'ur'];

export const DEFAULT_LANGUAGE = 'en';

export function getTextDirection(language) {
  return language === 'ur' ? 'rtl' : 'ltr';
}
