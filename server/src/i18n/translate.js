import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { DEFAULT_LANGUAGE } from '@hanjip/domain/languages';
import i18next from 'i18next';

const LOCALE_DIRECTORY = new URL('../locales/', import.meta.url);

function loadResources() {
  return Object.fromEntries(
    readdirSync(LOCALE_DIRECTORY).map((fileName) => [
      basename(fileName, '.json'),
      { translation: JSON.parse(readFileSync(new URL(fileName, LOCALE_DIRECTORY), 'utf8')) },
    ]),
  );
}

const i18n = i18next.createInstance();
await i18n.init({
  resources: loadResources(),
  fallbackLng: DEFAULT_LANGUAGE,
  // Email, push and inbox texts are plain text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});

/** Returns the text of `key` in `language`. `values` holds placeholders and i18next's `context`. */
export function translate(language, key, values) {
  return i18n.t(key, { ...values, lng: language });
}
