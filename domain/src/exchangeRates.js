import { getCurrencyDecimals, normalizeDigits } from './money.js';

// A rate is a decimal string: the price of one major unit of the original currency in major units
// of the space's currency. ¥1 = ₩9.15 is '9.15'. All arithmetic is on integers.

const MAX_RATE_DECIMALS = 12;
const RATE = new RegExp(`^\\d{1,9}(\\.\\d{1,${MAX_RATE_DECIMALS}})?$`);
const GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

export function isValidRate(text) {
  return RATE.test(text) && Number(text) > 0;
}

function getPowerOfTen(exponent) {
  return BigInt(`1${'0'.repeat(exponent)}`);
}

function divideRoundingHalfUp(dividend, divisor) {
  return (2n * dividend + divisor) / (2n * divisor);
}

/** Returns `original.amountMinor` at `original.rate` in minor units of `currency`, rounded half up. */
export function convertAmount(original, currency) {
  const [integer, fraction = ''] = original.rate.split('.');
  const dividend =
    BigInt(original.amountMinor) *
    BigInt(integer + fraction) *
    getPowerOfTen(getCurrencyDecimals(currency));
  const divisor = getPowerOfTen(fraction.length + getCurrencyDecimals(original.currency));
  return Number(divideRoundingHalfUp(dividend, divisor));
}

/**
 * Returns the rate of an expense that has `original`: the one that was entered, or else the shortest
 * one that converts to `amountMinor`.
 */
export function getExchangeRate({ original, amountMinor }, currency) {
  if (original.rate) return original.rate;

  const dividend = BigInt(amountMinor) * getPowerOfTen(getCurrencyDecimals(original.currency));
  const divisor = BigInt(original.amountMinor) * getPowerOfTen(getCurrencyDecimals(currency));
  const rates = Array.from({ length: MAX_RATE_DECIMALS + 1 }, (_, decimals) => {
    const scaledRate = divideRoundingHalfUp(dividend * getPowerOfTen(decimals), divisor);
    const digits = String(scaledRate).padStart(decimals + 1, '0');
    return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
  });
  const isExact = (rate) => convertAmount({ ...original, rate }, currency) === amountMinor;
  return rates.find(isExact) ?? rates[MAX_RATE_DECIMALS];
}

/** Parses a typed rate into `{ rate }` or `{ errorCode }`. A comma that groups nothing is decimal. */
export function parseRateInput(text) {
  const numberText = normalizeDigits(text).replace(/\s/g, '');
  if (numberText === '') return { errorCode: 'rate_required' };

  const rate = numberText
    .replace(/,/g, GROUPED_NUMBER.test(numberText) ? '' : '.')
    .replace(/^\./, '0.')
    .replace(/\.$/, '');
  return isValidRate(rate) ? { rate } : { errorCode: 'rate_invalid' };
}
