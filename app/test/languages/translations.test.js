import '../../src/config/intlPolyfills';

import { ERROR_CATALOGUE } from '@hanjip/domain/errorCatalogue';
import { LANGUAGES } from '@hanjip/domain/languages';

import {
  expandPluralKey,
  listPlaceholders,
  readSourceText,
  readTranslations,
  removePluralSuffix,
} from './translationFiles';

describe.each(['app', 'server'])('%s translations', (workspace) => {
  const english = readTranslations(workspace, 'en');

  test.each(LANGUAGES)('%s has every key and plural form, and no other', (language) => {
    const expectedKeys = [...english.keys()].flatMap((key) => expandPluralKey(key, language));

    expect([...readTranslations(workspace, language).keys()].sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  test.each(LANGUAGES)('%s has the placeholders of the English text', (language) => {
    const mismatchedKeys = [...readTranslations(workspace, language)]
      .filter(([key, text]) => {
        const englishText = english.get(key) ?? english.get(key.replace(/_[a-z]+$/, '_other'));
        return String(listPlaceholders(text)) !== String(listPlaceholders(englishText ?? ''));
      })
      .map(([key]) => key);

    expect(mismatchedKeys).toEqual([]);
  });
});

describe('app keys', () => {
  const keys = new Set([...readTranslations('app', 'en').keys()].map(removePluralSuffix));
  const appSource = readSourceText('app');

  test('every key that the source names exists', () => {
    const namedKeys = [...appSource.matchAll(/\b(?:t\(\s*'|i18nKey=")([\w.-]+)['"]/g)].map(
      ([, key]) => key,
    );

    expect(namedKeys.filter((key) => !keys.has(key))).toEqual([]);
  });

  test('every key is used', () => {
    const allSource = readSourceText('app', 'domain', 'server');
    // A template such as `categories.${category}` uses every key below its prefix.
    const templatePrefixes = [...readSourceText('app', 'domain').matchAll(/`([\w.]+\.)\$\{/g)].map(
      ([, prefix]) => prefix,
    );
    function isUsed(key) {
      if (appSource.includes(`'${key}'`) || appSource.includes(`"${key}"`)) return true;
      if (key.startsWith('errors.')) return allSource.includes(`'${key.slice('errors.'.length)}'`);
      return templatePrefixes.some((prefix) => key.startsWith(prefix));
    }

    expect([...keys].filter((key) => !isUsed(key))).toEqual([]);
  });

  test('every API error code has a translation', () => {
    expect(Object.keys(ERROR_CATALOGUE).filter((code) => !keys.has(`errors.${code}`))).toEqual([]);
  });
});
