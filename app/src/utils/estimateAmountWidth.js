// Advance widths of Montserrat Bold with tabular figures, in em.
const WON_SIGN_WIDTH = 1.2;
const SEPARATOR_WIDTH = 0.34;
const DIGIT_WIDTH = 0.7;

function getCharacterWidth(character) {
  if (character === '₩') return WON_SIGN_WIDTH;
  if (/[,.\s]/.test(character)) return SEPARATOR_WIDTH;
  const isDirectionalControl = /[\u200e\u200f\u2066-\u2069]/.test(character);
  return isDirectionalControl ? 0 : DIGIT_WIDTH;
}

/** Returns the width of an amount's `text` in em, so that it can be sized before layout. */
export function estimateAmountWidth(text) {
  return [...text].reduce((width, character) => width + getCharacterWidth(character), 0);
}
