import './intlPolyfills';

import { DEFAULT_LANGUAGE, LANGUAGES } from '@hanjip/domain/languages';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { TRANSLATIONS } from '../locales';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([language, translation]) => [language, { translation }]),
  ),
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  supportedLngs: LANGUAGES,
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});
