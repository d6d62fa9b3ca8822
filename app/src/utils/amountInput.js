import { getCurrencyDecimals, normalizeDigits, toDecimalString } from '@hanjip/domain/money';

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
  if (getCurrencyDecimals(currency) > 0 || !/^[\d,+−×]*$/.test(expression)) return text;
  const isKeystroke = Math.abs(text.length - previousText.length) === 1;
  if (!isKeystroke && expression.includes(',')) return text;
  return groupThousands(expression.replaceAll(',', ''));
}

export function getAmountInputMode(currency) {
  return getCurrencyDecimals(currency) > 0 ? 'decimal' : 'numeric';
}
