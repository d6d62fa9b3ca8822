import { DIRECTION_MARKS } from '@hanjip/domain/textDirection';

const ARABIC_LETTER_PATTERN = /[\u0620-\u064a\u066e-\u06d3]/;
// Latin, Devanagari, Bengali or Hangul before the first Arabic-script letter.
const LEADING_LEFT_TO_RIGHT_PATTERN =
  /^[^\u0620-\u064a\u066e-\u06d3]*[A-Za-z\u0900-\u09ff\uac00-\ud7a3]/;

/**
 * Returns the base direction of `text`. Stored text is not translated, so a Latin name in an Urdu
 * layout is still written left to right, and an Urdu message in an English layout right to left.
 * A translated sentence that contains a name in another script starts with its direction's mark.
 */
export function getWritingDirection(text, layoutDirection) {
  if (typeof text !== 'string' || text === '') return layoutDirection;
  if (text.startsWith(DIRECTION_MARKS.rtl)) return 'rtl';
  if (text.startsWith(DIRECTION_MARKS.ltr) || !ARABIC_LETTER_PATTERN.test(text)) return 'ltr';
  return LEADING_LEFT_TO_RIGHT_PATTERN.test(text) ? layoutDirection : 'rtl';
}

/**
 * Android ignores the `writingDirection` style and follows the first letter, which would reverse
 * an Urdu sentence that starts with a Latin name. A leading mark sets its direction.
 */
export function markWritingDirection(text, writingDirection) {
  const needsMark =
    writingDirection === 'rtl' &&
    typeof text === 'string' &&
    !text.startsWith(DIRECTION_MARKS.rtl) &&
    LEADING_LEFT_TO_RIGHT_PATTERN.test(text);
  return needsMark ? `${DIRECTION_MARKS.rtl}${text}` : text;
}
