const WHITESPACE_OR_CONTROL = /[\s\u0001-\u001f\u007f-\u009f]+/g;
// Direction marks, overrides and isolates, the soft hyphen, and the zero-width space and word joiners.
const FORMATTING_CHARACTERS = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;
// These draw nothing alone, but shape their neighbours: ZWJ, ZWNJ, fillers, variation selectors, tags.
const ONLY_INVISIBLE_CHARACTERS =
  /^(?:[ \u115f\u1160\u180e\u2800\u3164\uffa0]|\u034f|\u200c|\u200d|[\u17b4\u17b5]|[\u180b-\u180d]|[\ufe00-\ufe0f]|[\u{e0000}-\u{e01ef}])*$/u;

/** Returns `text` on one line and without direction controls, or '' if nothing in it is visible. */
export function normalizeName(text) {
  const name = text.replace(FORMATTING_CHARACTERS, '').replace(WHITESPACE_OR_CONTROL, ' ').trim();
  return ONLY_INVISIBLE_CHARACTERS.test(name) ? '' : name;
}
