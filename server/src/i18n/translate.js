import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@hanjip/domain/languages';
import { initializeTranslations } from '@hanjip/domain/translation';
import i18next from 'i18next';

function readTranslations(language) {
  return JSON.parse(readFileSync(new URL(`../locales/${language}.json`, import.meta.url), 'utf8'));
}

const i18n = initializeTranslations(
  i18next.createInstance(),
  Object.fromEntries(LANGUAGES.map((language) => [language, readTranslations(language)])),
);

/** Returns the text of `key` in `language`. `values` holds placeholders and i18next's `context`. */
export function translate(language, key, values) {
  return i18n.t(key, { ...values, lng: language });
}
