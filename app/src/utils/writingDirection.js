import { DIRECTION_MARKS, isolateText } from '@hanjip/domain/textDirection';

import { i18n } from '../config/i18n';

const PHYSICAL_ALIGNMENTS = {
  ltr: { start: 'left', center: 'center', end: 'right' },
  rtl: { start: 'right', center: 'center', end: 'left' },
};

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

/**
 * Returns the style that aligns text to the logical `align` side of a `layoutDirection` layout.
 * `align` 'natural' is the start of `writingDirection`, for a paragraph that a user wrote.
 *
 * React Native has no `textAlign: 'end'`, and it swaps 'left' and 'right' for a Text whose node is
 * laid out right to left, but not for a TextInput. Setting the node's own `direction` to 'ltr'
 * disables the swap, so the physical alignment means the same for both components.
 */
export function getTextAlignmentStyle(align, layoutDirection, writingDirection) {
  return {
    direction: 'ltr',
    writingDirection,
    textAlign:
      align === 'natural'
        ? PHYSICAL_ALIGNMENTS[writingDirection].start
        : PHYSICAL_ALIGNMENTS[layoutDirection][align],
  };
}

/** Joins the parts of a subtitle, each in its own direction. Falsy parts are skipped. */
export function joinParts(...parts) {
  return parts
    .filter(Boolean)
    .map((part) => isolateText(part, i18n.language))
    .join(' · ');
}
