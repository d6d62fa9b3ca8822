import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFormatters } from '../src/formatting.js';

const english = createFormatters('en');

test('shows a net of -5 US cents with its sign', () => {
  assert.equal(english.formatMoney(-5, 'USD'), '−$0.05');
});

test('shows a deposit of 3,000,000,000 won whole', () => {
  assert.equal(english.formatMoney(3_000_000_000, 'KRW'), '₩3,000,000,000');
});

test('uses the ISO 4217 decimal count where Intl has another', () => {
  assert.match(english.formatMoney(150, 'PKR'), /1\.50$/);
});

test('adds a plus sign only to a positive signed amount', () => {
  const texts = [1, 0].map((amount) => english.formatMoney(amount, 'KRW', { isSigned: true }));
  assert.deepEqual(texts, ['+₩1', '₩0']);
});

test('isolates sign, symbol and digits as left-to-right in Urdu', () => {
  assert.equal(createFormatters('ur').formatMoney(-25_000, 'KRW'), '\u2066−₩25,000\u2069');
});

test('uses the digits and grouping of the language', () => {
  assert.equal(createFormatters('bn').formatNumber(450_000), '৪,৫০,০০০');
});
