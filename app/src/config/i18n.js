import './intlPolyfills';

import { initializeTranslations } from '@hanjip/domain/translation';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { TRANSLATIONS } from '../locales';

export const i18n = initializeTranslations(createInstance().use(initReactI18next), TRANSLATIONS);
