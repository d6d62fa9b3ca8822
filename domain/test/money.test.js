import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import {
  CURRENCY_CODES,
  getCurrencyDecimals,
  MAX_AMOUNT_MINOR,
  parseAmountInput,
  parsePercentInput,
  toDecimalString,
} from '../src/money.js';

describe('currencies', () => {
  test('takes decimal counts from ISO 4217', () => {
    assert.deepEqual(['KRW', 'PKR', 'USD', 'KWD'].map(getCurrencyDecimals), [0, 2, 2, 3]);
  });

  test('excludes metals, funds and test codes', () => {
    const codes = ['XAU', 'XXX', 'CLF', 'XOF'];

    assert.deepEqual(
      codes.filter((code) => CURRENCY_CODES.includes(code)),
      ['XOF'],
    );
  });
});

describe('parseAmountInput', () => {
  const acceptedCases = [
    ['EUR', '15,38', 1538],
    ['EUR', '1.234,5 €', 123450],
    ['KRW', '15,380', 15380],
    ['INR', '1,50,000.50', 15000050],
    ['KRW', '४५००००', 450000],
    ['KRW', '৪৫০০০০', 450000],
    ['KRW', '۴۵۰۰۰۰', 450000],
    ['KRW', '₩450,000', 450000],
    ['KRW', '450 000원', 450000],
    ['KRW', '\u2066KRW 450,000\u2069', 450000],
    ['KRW', '3,000,000,000', 3000000000],
    ['PKR', 'Rs. ۱٬۲۰۰٫۵۰', 120050],
    ['USD', 'US$1.15', 115],
    ['USD', '1,234', 123400],
    ['USD', '.5', 50],
    ['USD', '12.', 1200],
    ['KWD', '1.234', 1234],
    ['KRW', '0', 0],
    ['KRW', '05,000', 5000],
    ['KRW', '0,500', 500],
    ['PKR', '۱۲۵۰۔۵۰', 125050],
    ['KRW', '12000+3500', 15500],
    ['KRW', '4500×3−1000', 12500],
    ['KRW', '4,500원 x 3', 13500],
    ['KRW', '12,000+', 12000],
    ['USD', '0.1 + 0.2', 30],
    ['USD', '3 * $12.50', 3750],
    ['KRW', '45만', 450000],
    ['KRW', '45만원', 450000],
    ['KRW', '4만5천', 45000],
    ['KRW', '1.5만', 15000],
    ['KRW', '만 원', 10000],
    ['KRW', '1억 2천만 500', 120000500],
    ['CNY', '¥20', 2000],
    ['AUD', '$20', 2000],
    ['NPR', 'रु ५००', 50000],
    ['MYR', 'RM 20', 2000],
  ];
  for (const [currency, text, amountMinor] of acceptedCases) {
    test(`reads ${currency} "${text}" as ${amountMinor}`, () => {
      assert.deepEqual(parseAmountInput(text, currency), { amountMinor });
    });
  }

  const rejectedCases = [
    ['KRW', ' ', 'amount_required'],
    ['KRW', '100.5', 'amount_no_decimals'],
    ['USD', '1.005', 'amount_too_many_decimals'],
    ['KRW', '15,38', 'amount_invalid'],
    ['EUR', '0,125', 'amount_invalid'],
    ['KRW', '-500', 'amount_invalid'],
    ['KRW', '5만만', 'amount_invalid'],
    ['KRW', '1000++5', 'amount_invalid'],
    ['KRW', '500 abc', 'amount_invalid'],
    ['KRW', '1000−2000', 'amount_not_positive'],
    ['USD', '0.15×0.15', 'amount_too_many_decimals'],
    ['KRW', '1000000×1000000−5', 'amount_too_large'],
    ['USD', '1e3', 'amount_invalid'],
    ['USD', '1$5', 'amount_invalid'],
    ['USD', '.', 'amount_invalid'],
    ['KRW', '100,000,000,001', 'amount_too_large'],
  ];
  for (const [currency, text, errorCode] of rejectedCases) {
    test(`rejects ${currency} "${text}" with ${errorCode}`, () => {
      assert.deepEqual(parseAmountInput(text, currency), { errorCode });
    });
  }

  const otherCurrencyCases = [
    ['KRW', '¥12,800', 'JPY'],
    ['KRW', '12,800엔', 'JPY'],
    ['KRW', '$20', 'USD'],
    ['KRW', '20.50 eur', 'EUR'],
    ['KRW', '5000+$20', 'USD'],
    ['USD', '₩450,000', 'KRW'],
    ['USD', 'A$20', 'AUD'],
    ['NPR', '₹500', 'INR'],
  ];
  for (const [currency, text, typedCurrency] of otherCurrencyCases) {
    test(`rejects ${currency} "${text}" as an amount in ${typedCurrency}`, () => {
      const expectedResult = { errorCode: 'amount_other_currency', typedCurrency };
      assert.deepEqual(parseAmountInput(text, currency), expectedResult);
    });
  }

  test('inverts toDecimalString for every currency', () => {
    const amounts = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR });
    const property = fc.property(
      amounts,
      fc.constantFrom(...CURRENCY_CODES),
      (amountMinor, currency) => {
        const text = toDecimalString(amountMinor, currency);
        assert.deepEqual(parseAmountInput(text, currency), { amountMinor });
      },
    );

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('parsePercentInput', () => {
  const cases = [
    ['1.13', { basisPoints: 113 }],
    ['33,33 %', { basisPoints: 3333 }],
    ['१००', { basisPoints: 10000 }],
    ['', { errorCode: 'percent_required' }],
    ['half', { errorCode: 'percent_invalid' }],
    ['33.333', { errorCode: 'percent_too_many_decimals' }],
    ['100.01', { errorCode: 'percent_too_large' }],
  ];
  for (const [text, expectedResult] of cases) {
    test(`returns ${JSON.stringify(expectedResult)} for "${text}"`, () => {
      assert.deepEqual(parsePercentInput(text), expectedResult);
    });
  }
});

describe('toDecimalString', () => {
  test('keeps the sign of an amount below one major unit', () => {
    assert.equal(toDecimalString(-5, 'USD'), '-0.05');
  });

  test('writes no separator for a currency without decimals', () => {
    assert.equal(toDecimalString(3_000_000_000, 'KRW'), '3000000000');
  });
});
