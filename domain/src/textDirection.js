import { getTextDirection } from './languages.js';

export const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Per sentence direction, the letters and controls that run against it. */
const OPPOSING_CHARACTERS = {
  ltr: /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f\u202b\u202e\u2067]/,
  rtl: /[A-Za-z\u00c0-\u058f\u0900-\u1fff\u2c00-\ud7ff\u200e\u202a\u202d]/,
};

/** Keeps the characters of an amount, code or account number in order in right-to-left text. */
export function isolateLeftToRight(text, language) {
  if (getTextDirection(language) === 'ltr') return text;
  return `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Keeps `text`, such as a name, from reordering the sentence in `language` that contains it. */
export function isolateText(text, language) {
  if (!OPPOSING_CHARACTERS[getTextDirection(language)].test(text)) return text;
  return `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/**
 * Android, notification banners and messengers take a paragraph's direction from its first letter,
 * which can belong to an isolated name. A leading mark sets the direction of `language` instead.
 */
export function markSentenceDirection(sentence, language) {
  if (!sentence.includes(FIRST_STRONG_ISOLATE)) return sentence;
  return DIRECTION_MARKS[getTextDirection(language)] + sentence;
}
