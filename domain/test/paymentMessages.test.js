import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parsePaymentMessage } from '../src/paymentMessages.js';

const today = '2027-01-10';

const paymentCases = [
  [
    '[Web발신]\n가온카드(1234)승인 김*수 23,400원(일시불)01/09 18:42 망원마트 누적412,300원',
    [23_400, '망원마트', '2027-01-09'],
  ],
  [
    '[Web발신]\n누리카드 승인\n이*진\n8,900원 일시불\n12/30 09:05\n새벽빵집\n누적1,020,000원',
    [8900, '새벽빵집', '2026-12-30'],
  ],
  [
    '[한빛은행] 01/08 12:10 출금 56,000원 도시가스 잔액 1,234,000원',
    [56_000, '도시가스', '2027-01-08'],
  ],
  [
    '[Web발신]\r\n[한빛]01/07 08:15\r\n123456**789\r\n동네 세탁소\r\n체크카드출금\r\n12,000\r\n잔액934,000',
    [12_000, '동네 세탁소', '2027-01-07'],
  ],
  [
    '잔액 80,000원\n가온1234승인 박*영님 4,500원 3개월 1월 5일 GS25 망원점',
    [4500, 'GS25 망원점', '2027-01-05'],
  ],
  ['2026.11.02 14:03 망원시장에서 31,000원 결제', [31_000, '망원시장', '2026-11-02']],
  ['가온카드 01.09 18:42 1,200원 (주)새벽', [1200, '새벽', '2027-01-09']],
  ['You spent KRW 15,000 at Corner Shop on 2027-01-03.', [15_000, 'Corner Shop', '2027-01-03']],
  ['23,400원', [23_400, '', today]],
];
for (const [text, [amountMinor, title, date]] of paymentCases) {
  test(`reads ${JSON.stringify(text)}`, () => {
    const expectedPayment = { amountMinor, title, date, isRefund: false };
    assert.deepEqual(parsePaymentMessage(text, { today }), expectedPayment);
  });
}

test('reads a cancelled approval as a refund', () => {
  const payment = parsePaymentMessage('가온카드 승인취소 23,400원 01/10 10:01 망원마트', { today });

  assert.deepEqual(payment, {
    amountMinor: 23_400,
    title: '망원마트',
    date: today,
    isRefund: true,
  });
});

test('names the currency of a foreign payment', () => {
  const payment = parsePaymentMessage('가온카드 해외승인 USD 20.50 01/09 03:12 BOOKS', { today });

  assert.deepEqual([payment.amountMinor, payment.typedCurrency], [2050, 'USD']);
});

test('reads a shared symbol as the given currency', () => {
  const text = 'Rs.450.00 debited from A/c XX1234 to Big Market on 09/01/27. Avl Bal Rs.9,000.00';

  assert.deepEqual(parsePaymentMessage(text, { today, currency: 'NPR' }), {
    amountMinor: 45_000,
    title: 'Big Market',
    date: today,
    isRefund: false,
  });
});

for (const text of [
  'See you at 7:30, room 301',
  'The bus 301 has 1,200 seats',
  '[한빛은행] 잔액 1,234,000원',
  '가온카드 승인거절 23,400원 01/10 10:01 망원마트',
  '',
]) {
  test(`finds no paid amount in ${JSON.stringify(text)}`, () => {
    assert.equal(parsePaymentMessage(text, { today }), null);
  });
}
