import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  amountMinorSchema,
  bankDetailsSchema,
  calendarDateSchema,
  createTextSchema,
  idSchema,
  periodSchema,
} from '../src/schemas/commonSchemas.js';

const textSchema = createTextSchema({ max: 10 });

describe('common schemas', () => {
  const rejectedCases = [
    ['amount', amountMinorSchema, [0, -1, 1.5, '5', 100_000_000_001]],
    ['date', calendarDateSchema, ['2027-02-29', '0000-01-01', '2027-03-01T00:00:00Z']],
    ['period', periodSchema, ['2027-13', '2027-1', '0000-01']],
    ['text', textSchema, ['  ', 'a\0b', 'a\ud83d', 'eleven long']],
  ];
  for (const [name, schema, values] of rejectedCases) {
    for (const value of values) {
      test(`rejects the ${name} ${JSON.stringify(value)}`, () => {
        assert.equal(schema.safeParse(value).success, false);
      });
    }
  }

  test('accepts a leap day', () => {
    assert.equal(calendarDateSchema.parse('2028-02-29'), '2028-02-29');
  });

  test('trims text and keeps its surrogate pairs', () => {
    assert.equal(textSchema.parse(' 라면 🍜 '), '라면 🍜');
  });

  test('lower-cases an id', () => {
    const id = '0b9f6c1e-5a0c-4d6b-9a39-1f2d3c4b5a69';

    assert.equal(idSchema.parse(id.toUpperCase()), id);
  });

  test('stores an account number in ASCII digits', () => {
    const bankDetails = { bankName: 'Woori', accountNumber: '१००२-३४५', accountHolder: 'Sita' };

    assert.equal(bankDetailsSchema.parse(bankDetails).accountNumber, '1002-345');
  });
});
