import { getCurrencyDecimals, toDecimalString } from '@hanjip/domain/money';

function groupThousands(digits) {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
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
  if (getCurrencyDecimals(currency) > 0 || !/^[\d,]*$/.test(text)) return text;
  const isKeystroke = Math.abs(text.length - previousText.length) === 1;
  if (!isKeystroke && text.includes(',')) return text;
  return groupThousands(text.replaceAll(',', ''));
}

export function getAmountInputMode(currency) {
  return getCurrencyDecimals(currency) > 0 ? 'decimal' : 'numeric';
}
