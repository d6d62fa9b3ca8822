import { createFormatters } from './formatting.js';
import { DEFAULT_LANGUAGE, LANGUAGES } from './languages.js';
import { isolateText, markSentenceDirection } from './textDirection.js';

/** Formats `{{value}}`, `{{value, number}}` and, for a link, `{{value, verbatim}}`. */
const placeholderFormatter = {
  type: 'formatter',
  format(value, format, language) {
    if (format === 'number') return createFormatters(language).formatNumber(value);
    if (format === 'verbatim' || typeof value !== 'string') return value;
    return isolateText(value, language);
  },
};

const directionPostProcessor = {
  type: 'postProcessor',
  name: 'direction',
  process: (sentence, _key, options, translator) =>
    markSentenceDirection(sentence, options.lng ?? translator.language),
};

/**
 * Initializes the i18next `instance` with `translations`, an object keyed by language. Each sentence
 * keeps the direction of its language, whatever the script of the names in it.
 */
export function initializeTranslations(instance, translations) {
  instance
    .use(placeholderFormatter)
    .use(directionPostProcessor)
    .init({
      resources: Object.fromEntries(
        Object.entries(translations).map(([language, translation]) => [language, { translation }]),
      ),
      lng: DEFAULT_LANGUAGE,
      fallbackLng: DEFAULT_LANGUAGE,
      supportedLngs: LANGUAGES,
      initAsync: false,
      postProcess: directionPostProcessor.name,
      // Screens, email and pushes show plain text, which HTML escaping would corrupt.
      interpolation: { escapeValue: false, alwaysFormat: true },
    });
  return instance;
}
