import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFormatters } from '../src/formatting.js';
import { LANGUAGES } from '../src/languages.js';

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

const EXPECTED_DATE_TIMES = {
  en: 'Mar 5, 3:07 PM',
  ko: '3월 5일 오후 3:07',
  hi: '5 मार्च, दोपहर 3:07',
  ne: 'मार्च ५, १५:०७',
  bn: '৫ মার্চ, দুপুর ৩:০৭',
  ur: '5 مارچ، دوپہر 3:07',
};

for (const [language, expected] of Object.entries(EXPECTED_DATE_TIMES)) {
  test(`formats an afternoon in ${language}`, () => {
    assert.equal(createFormatters(language).formatDateTime(new Date(2026, 2, 5, 15, 7)), expected);
  });
}

for (const language of LANGUAGES.filter((other) => other !== 'en')) {
  test(`uses no Latin letter in any hour in ${language}`, () => {
    const { formatTime } = createFormatters(language);

    const times = Array.from({ length: 24 }, (_, hour) => formatTime(new Date(2026, 2, 5, hour)));

    assert.doesNotMatch(times.join(), /[a-z]/i);
  });
}

test('shows the hour after midnight as 12 on a 12-hour clock', () => {
  assert.equal(english.formatTime(new Date(2026, 2, 5, 0, 5)), '12:05 AM');
});

test('shows the hour after midnight as 00 on a 24-hour clock', () => {
  assert.equal(createFormatters('ne').formatTime(new Date(2026, 2, 5, 0, 5)), '००:०५');
});
