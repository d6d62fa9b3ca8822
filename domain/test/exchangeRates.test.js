import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { convertAmount, getExchangeRate, parseRateInput } from '../src/exchangeRates.js';

describe('convertAmount', () => {
  test('converts ¥12,800 at 9.15 to ₩117,120', () => {
    const original = { currency: 'JPY', amountMinor: 12_800, rate: '9.15' };

    assert.equal(convertAmount(original, 'KRW'), 117_120);
  });

  test('rounds up the exact half that floating point puts below it', () => {
    assert.equal(convertAmount({ currency: 'JPY', amountMinor: 100, rate: '1.005' }, 'KRW'), 101);
  });

  test('converts from a currency with decimals', () => {
    const original = { currency: 'USD', amountMinor: 2050, rate: '1350.5' };

    assert.equal(convertAmount(original, 'KRW'), 27_685);
  });

  test('converts to a currency with decimals', () => {
    const original = { currency: 'KRW', amountMinor: 10_000, rate: '0.00074' };

    assert.equal(convertAmount(original, 'USD'), 740);
  });
});

describe('getExchangeRate', () => {
  const original = { currency: 'JPY', amountMinor: 12_800 };

  test('returns the entered rate', () => {
    const expense = { amountMinor: 117_120, original: { ...original, rate: '9.150' } };

    assert.equal(getExchangeRate(expense, 'KRW'), '9.150');
  });

  test('derives the shortest rate that gives the charged amount', () => {
    assert.equal(getExchangeRate({ amountMinor: 117_120, original }, 'KRW'), '9.15');
    assert.equal(getExchangeRate({ amountMinor: 8653, original }, 'USD'), '0.00676');
  });
});

describe('parseRateInput', () => {
  for (const [text, rate] of [
    ['9.15', '9.15'],
    ['9,15', '9.15'],
    ['0,007', '0.007'],
    ['1,350.5', '1350.5'],
    ['.5', '0.5'],
    ['9.', '9'],
    ['९.१५', '9.15'],
  ]) {
    test(`reads ${text} as ${rate}`, () => assert.deepEqual(parseRateInput(text), { rate }));
  }

  for (const text of ['0', '-1', '1e3', '1.2.3', '1234567890']) {
    test(`rejects ${text}`, () => {
      assert.deepEqual(parseRateInput(text), { errorCode: 'rate_invalid' });
    });
  }

  test('requires a rate', () => {
    assert.deepEqual(parseRateInput(' '), { errorCode: 'rate_required' });
  });
});
