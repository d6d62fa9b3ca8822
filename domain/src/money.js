import { data as isoCurrencies } from 'currency-codes';

export const MAX_AMOUNT_MINOR = 100_000_000_000;

/** 100.00 % in basis points. */
export const TOTAL_BASIS_POINTS = 10_000;

const PERCENT_DECIMALS = 2;

// ISO 4217 also lists funds, precious metals and test codes, in which nobody pays a bill.
const NON_CURRENCY_CODE = /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(?!AF|CD|OF|PF)..)$/;

// Intl is not used for decimal counts: it disagrees with ISO 4217, giving PKR 0 instead of 2.
const DECIMALS_BY_CURRENCY = new Map(
  isoCurrencies
    .filter(({ code }) => !NON_CURRENCY_CODE.test(code))
    .map(({ code, digits }) => [code, digits]),
);

export const CURRENCY_CODES = [...DECIMALS_BY_CURRENCY.keys()];

// Code point of zero in Arabic-Indic, Urdu, Devanagari, Bengali and full-width digits.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];
const NON_ASCII_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\uff10-\uff19]/g;

// White space, and the direction marks that right-to-left text carries when it is pasted.
const INVISIBLE_CHARACTER = /[\s\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const CURRENCY_SYMBOL = /[a-z]{0,2}\$|[£¥৳￦\u20a0-\u20c0]|원|(rs|tk|रु|रू)\.?|روپے/i;

// 450,000 and 4,50,000, with one separator throughout.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([,.])(\d{2,3}\1)*\d{3}$/;

export function getCurrencyDecimals(currency) {
  return DECIMALS_BY_CURRENCY.get(currency);
}

/** Replaces the digits and separators of every supported script with their ASCII equivalents. */
export function normalizeDigits(text) {
  return text
    .replace(NON_ASCII_DIGIT, (digit) => {
      const codePoint = digit.codePointAt(0);
      return codePoint - ZERO_CODE_POINTS.find((zero) => codePoint <= zero + 9);
    })
    .replace(/[٫．]/g, '.')
    .replace(/[٬،，]/g, ',');
}

/** Returns the `integer` and `fraction` digits of `text`, or null if it is not an unsigned number. */
function splitNumber(text, { allowsDecimalComma }) {
  const decimalCommaMatch = allowsDecimalComma ? text.match(/^([\d.]*),(\d{0,2})$/) : null;
  const decimalPointMatch = text.match(/^([\d,]*)\.(\d*)$/);
  const [, integer, fraction] = decimalCommaMatch ?? decimalPointMatch ?? [text, text, ''];

  const isValidInteger = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  if (!isValidInteger || integer + fraction === '') return null;
  return { integer: integer.replace(/\D/g, ''), fraction };
}

/** Concatenates digits instead of multiplying, which would introduce floating-point error. */
function toScaledInteger({ integer, fraction }, decimals) {
  return Number(integer + fraction.padEnd(decimals, '0'));
}

/**
 * Parses a typed or pasted amount into `{ amountMinor }` (0 included) or `{ errorCode }`.
 * More decimals than `currency` has is an error, never rounded.
 */
export function parseAmountInput(text, currency) {
  const decimals = getCurrencyDecimals(currency);
  const numberText = normalizeDigits(text)
    .replace(INVISIBLE_CHARACTER, '')
    .replace(new RegExp(`^${currency}|${currency}$`, 'i'), '')
    .replace(new RegExp(`^(${CURRENCY_SYMBOL.source})|(${CURRENCY_SYMBOL.source})$`, 'i'), '');
  if (numberText === '') return { errorCode: 'amount_required' };

  const number = splitNumber(numberText, { allowsDecimalComma: decimals > 0 });
  if (!number) return { errorCode: 'amount_invalid' };
  if (number.fraction.length > decimals) {
    return { errorCode: decimals === 0 ? 'amount_no_decimals' : 'amount_too_many_decimals' };
  }

  const amountMinor = toScaledInteger(number, decimals);
  return amountMinor > MAX_AMOUNT_MINOR ? { errorCode: 'amount_too_large' } : { amountMinor };
}

/** Parses a percentage from 0 to 100 into `{ basisPoints }` or `{ errorCode }`. */
export function parsePercentInput(text) {
  const numberText = normalizeDigits(text)
    .replace(INVISIBLE_CHARACTER, '')
    .replace(/^[%٪]|[%٪]$/, '');
  if (numberText === '') return { errorCode: 'percent_required' };

  const number = splitNumber(numberText, { allowsDecimalComma: true });
  if (!number) return { errorCode: 'percent_invalid' };
  if (number.fraction.length > PERCENT_DECIMALS) return { errorCode: 'percent_too_many_decimals' };

  const basisPoints = toScaledInteger(number, PERCENT_DECIMALS);
  return basisPoints > TOTAL_BASIS_POINTS ? { errorCode: 'percent_too_large' } : { basisPoints };
}

/** Returns the exact amount in major units, without grouping: -5 US cents is '-0.05'. */
export function toDecimalString(amountMinor, currency) {
  const decimals = getCurrencyDecimals(currency);
  if (decimals === 0) return String(amountMinor);

  const sign = amountMinor < 0 ? '-' : '';
  const digits = String(Math.abs(amountMinor)).padStart(decimals + 1, '0');
  return `${sign}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}
