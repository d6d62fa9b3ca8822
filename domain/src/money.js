import { data as isoCurrencies } from 'currency-codes';

import { CURRENCY_MARK, resolveCurrencyMark } from './currencyMarks.js';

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

const MARKED_NUMBER = new RegExp(`^(${CURRENCY_MARK})?(.*?)(${CURRENCY_MARK})?$`);

// 450,000 and 4,50,000, with one separator throughout. Deleting the 1 of 105,000 leaves a leading 0.
const GROUPED_INTEGER = /^\d{1,3}([,.])(\d{2,3}\1)*\d{3}$/;
// In a currency with decimals, 0,125 is a fraction and not a grouped 125.
const ZERO_GROUP = /^0+[,.]/;

/** The power of ten of each Korean numeral, largest first. */
const KOREAN_EXPONENTS = { 억: 8, 만: 4, 천: 3, 백: 2 };

class AmountInputError extends Error {
  constructor(errorCode, details) {
    super(`The amount cannot be parsed: errorCode=${errorCode}`);
    this.result = { errorCode, ...details };
  }
}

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
    .replace(/[٫۔．]/g, '.')
    .replace(/[٬،，]/g, ',');
}

/** Returns the `integer` and `fraction` digits of `text`, or null if it is not an unsigned number. */
function splitNumber(text, { allowsDecimalComma }) {
  const decimalCommaMatch = allowsDecimalComma ? text.match(/^([\d.]*),(\d{0,2})$/) : null;
  const decimalPointMatch = text.match(/^([\d,]*)\.(\d*)$/);
  const [, integer, fraction] = decimalCommaMatch ?? decimalPointMatch ?? [text, text, ''];

  const isGrouped =
    GROUPED_INTEGER.test(integer) && !(allowsDecimalComma && ZERO_GROUP.test(integer));
  const isValidInteger = /^\d*$/.test(integer) || isGrouped;
  if (!isValidInteger || integer + fraction === '') return null;
  return { integer: integer.replace(/\D/g, ''), fraction };
}

/** Concatenates digits instead of multiplying, which would introduce floating-point error. */
function toScaledInteger({ integer, fraction }, decimals) {
  return Number(integer + fraction.padEnd(decimals, '0'));
}

function createDecimalsError(decimals) {
  return new AmountInputError(decimals === 0 ? 'amount_no_decimals' : 'amount_too_many_decimals');
}

/** Returns `text`, such as 45,000 or 4만5천, in minor units and multiplied by 10 ** `exponent`. */
function parseNumber(text, decimals, exponent = 0) {
  const numeral = Object.keys(KOREAN_EXPONENTS).find((candidate) => text.includes(candidate));
  if (numeral) {
    const [count, remainder, ...surplusParts] = text.split(numeral);
    if (surplusParts.length > 0) throw new AmountInputError('amount_invalid');
    return (
      parseNumber(count || '1', decimals, exponent + KOREAN_EXPONENTS[numeral]) +
      parseNumber(remainder || '0', decimals, exponent)
    );
  }

  const number = splitNumber(text, { allowsDecimalComma: decimals > 0 });
  if (!number) throw new AmountInputError('amount_invalid');
  if (number.fraction.length > decimals + exponent) throw createDecimalsError(decimals);
  return toScaledInteger(number, decimals + exponent);
}

function parseOperand(text, currency) {
  const [, prefix, numberText, suffix] = text.match(MARKED_NUMBER);
  for (const mark of [prefix, suffix].filter(Boolean)) {
    const typedCurrency = resolveCurrencyMark(mark, currency);
    if (!DECIMALS_BY_CURRENCY.has(typedCurrency)) throw new AmountInputError('amount_invalid');
    if (typedCurrency !== currency) {
      throw new AmountInputError('amount_other_currency', { typedCurrency });
    }
  }
  return parseNumber(numberText, getCurrencyDecimals(currency));
}

function parseProduct(text, currency) {
  const decimals = getCurrencyDecimals(currency);
  const factors = text.split('*').map((operand) => parseOperand(operand, currency));
  const productMinor = factors.reduce((product, factor) => {
    if ((product * factor) % 10 ** decimals > 0) throw createDecimalsError(decimals);
    return (product * factor) / 10 ** decimals;
  });
  if (!(productMinor <= MAX_AMOUNT_MINOR)) throw new AmountInputError('amount_too_large');
  return productMinor;
}

function parseSum(text, currency) {
  const [firstTerm, ...signedTerms] = text.split(/([+-][^+-]*)/).filter(Boolean);
  const sumMinor = signedTerms.reduce(
    (sum, term) => sum + (term[0] === '-' ? -1 : 1) * parseProduct(term.slice(1), currency),
    parseProduct(firstTerm, currency),
  );
  if (sumMinor < 0) throw new AmountInputError('amount_not_positive');
  if (sumMinor > MAX_AMOUNT_MINOR) throw new AmountInputError('amount_too_large');
  return sumMinor;
}

/**
 * Parses a typed or pasted amount, which can be a sum of products, into `{ amountMinor }` (0
 * included) or `{ errorCode }`. More decimals than `currency` has is an error, never rounded. So is
 * the symbol or code of another currency, which the result then names as `typedCurrency`.
 */
export function parseAmountInput(text, currency) {
  const expression = normalizeDigits(text)
    .replace(INVISIBLE_CHARACTER, '')
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/×/g, '*')
    .replace(/([^A-Z])X(?=\d)/g, '$1*')
    // An operator that still awaits its operand changes nothing yet.
    .replace(/[+*-]$/, '');
  if (expression === '') return { errorCode: 'amount_required' };

  try {
    return { amountMinor: parseSum(expression, currency) };
  } catch (error) {
    if (error instanceof AmountInputError) return error.result;
    throw error;
  }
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
