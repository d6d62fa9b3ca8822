import { getCurrencyDecimals, normalizeDigits, toDecimalString } from '@hanjip/domain/money';

const OPERATOR = /[+−×*-]/;
const GROUPABLE_EXPRESSION = /^[\d,+−×]*$/;

function groupThousands(text) {
  return text.replace(/\B(?=(\d{3})+\b)/g, ',');
}

/**
 * Returns the editable text of an amount, or '' for null. Only currencies without decimals are
 * grouped, because in the others a typed comma can be the decimal separator.
 */
export function toAmountInput(amountMinor, currency) {
  if (amountMinor === null || amountMinor === undefined) return '';
  const text = toDecimalString(amountMinor, currency);
  return getCurrencyDecimals(currency) === 0 ? groupThousands(text) : text;
}

/**
 * Keeps the grouping of toAmountInput while the user types. Pasted text that has its own commas is
 * left for the parser, so that `100,5` is refused instead of becoming `1,005`.
 */
export function regroupAmountInput(text, previousText, currency) {
  // Text that is wholly in another script stays in it.
  const expression = /[\d,]/.test(text) ? normalizeDigits(text) : text;
  if (getCurrencyDecimals(currency) > 0 || !GROUPABLE_EXPRESSION.test(expression)) return text;
  const isKeystroke = Math.abs(text.length - previousText.length) === 1;
  if (!isKeystroke && expression.includes(',')) return text;
  return groupThousands(expression.replaceAll(',', ''));
}

export function hasOperator(text) {
  return OPERATOR.test(text);
}

/** Returns the index in `text` that follows its first `characterCount` characters other than commas. */
function findIndexAfter(text, characterCount) {
  return text.match(new RegExp(`^(,?[^,]){${characterCount}}`))[0].length;
}

/**
 * Replaces the `selection` of `text` with `key`, an operator or digits, and returns `nextText` and
 * `cursorIndex`. An operator replaces the one before it, and no key starts an amount.
 */
export function insertAmountKey(key, { text, selection, currency }) {
  const start = text.slice(0, selection.start);
  if (start === '') return { nextText: text, cursorIndex: 0 };

  const replacesOperator = hasOperator(key) && hasOperator(start.slice(-1));
  const head = (replacesOperator ? start.slice(0, -1) : start) + key;
  const expression = head + text.slice(selection.end);
  if (getCurrencyDecimals(currency) > 0 || !GROUPABLE_EXPRESSION.test(expression)) {
    return { nextText: expression, cursorIndex: head.length };
  }
  const nextText = groupThousands(expression.replaceAll(',', ''));
  return { nextText, cursorIndex: findIndexAfter(nextText, head.replaceAll(',', '').length) };
}

/** Returns the props of an input that holds the amount `text` in `currency`. */
export function getAmountInputProps(text, currency, onChange) {
  return {
    value: text,
    inputMode: getCurrencyDecimals(currency) > 0 ? 'decimal' : 'numeric',
    onChangeText: (nextText) => onChange(regroupAmountInput(nextText, text, currency)),
  };
}
