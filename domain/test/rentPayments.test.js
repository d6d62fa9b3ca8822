import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { getDepositStatus } from '../src/deposits.js';
import { sumAmounts } from '../src/rentCharges.js';
import { buildRentStatement } from '../src/rentHistory.js';
import {
  allocateRentPayments,
  listLinkablePayments,
  previewRentPayment,
} from '../src/rentPayments.js';

function buildCharge(period, fields) {
  return {
    id: period,
    period,
    dueDate: `${period}-05`,
    amountMinor: 500_000,
    status: 'pending',
    ...fields,
  };
}

function buildPayment(id, fields) {
  return { id, amountMinor: 500_000, paidDate: '2027-01-07', method: 'transfer', ...fields };
}

function buildAccount(fields) {
  const charges = [buildCharge('2026-12'), buildCharge('2027-01')];
  return { charges, payments: [], refunds: [], receipts: [], ...fields };
}

describe('allocateRentPayments', () => {
  test('leaves owed minus credit equal to charges minus payments', () => {
    const amount = fc.integer({ min: 1, max: 1_200_000 });
    const payment = fc.record({
      amountMinor: amount,
      chargeId: fc.constantFrom(null, '2026-12', '2027-01'),
    });
    const property = fc.property(fc.array(payment, { maxLength: 5 }), (values) => {
      const payments = values.map((fields, index) => buildPayment(String(index), fields));
      const { outstandingMinor, creditMinor } = allocateRentPayments(buildAccount({ payments }));
      assert.equal(outstandingMinor - creditMinor, 1_000_000 - sumAmounts(payments));
    });

    fc.assert(property, { seed: 16, numRuns: 300 });
  });

  test('passes on a payment whose charge is voided', () => {
    const charges = [buildCharge('2026-12', { status: 'voided' }), buildCharge('2027-01')];
    const payments = [buildPayment('first', { chargeId: '2026-12' })];

    assert.equal(
      allocateRentPayments(buildAccount({ charges, payments })).charges[1].status,
      'paid',
    );
  });

  test('dates a later month by its own payment, not by one that was refunded', () => {
    const payments = [
      buildPayment('first', { amountMinor: 1_000_000, paidDate: '2026-12-05' }),
      buildPayment('second', { paidDate: '2027-01-06' }),
    ];
    const refunds = [{ sources: [{ paymentId: 'first', amountMinor: 500_000 }] }];

    const { charges } = allocateRentPayments(buildAccount({ payments, refunds }));

    assert.equal(charges[1].paidDate, '2027-01-06');
  });
});

describe('previewRentPayment', () => {
  test('says what 700,000 pays of two months', () => {
    const { paidCharges } = previewRentPayment(
      buildAccount(),
      buildPayment('new', { amountMinor: 700_000 }),
    );

    assert.deepEqual(paidCharges, [
      { chargeId: '2026-12', period: '2026-12', amountMinor: 500_000, outstandingMinor: 0 },
      { chargeId: '2027-01', period: '2027-01', amountMinor: 200_000, outstandingMinor: 300_000 },
    ]);
  });

  test('counts a correction instead of the stored payment', () => {
    const account = buildAccount({ payments: [buildPayment('stored')] });

    const { creditMinor } = previewRentPayment(
      account,
      buildPayment('stored', { amountMinor: 1_100_000 }),
    );

    assert.equal(creditMinor, 100_000);
  });
});

test("listLinkablePayments puts first a payment of the receipt's amount", () => {
  const payments = [
    buildPayment('other', { amountMinor: 1 }),
    buildPayment('same', { paidDate: '2027-01-05' }),
  ];
  const receipt = { amountMinor: 500_000, paidDate: '2027-01-07' };

  const [{ id, isLikely }] = listLinkablePayments(buildAccount({ payments }), receipt);

  assert.deepEqual([id, isLikely], ['same', true]);
});

describe('buildRentStatement', () => {
  test("carries the previous year's balance through each row", () => {
    const account = buildAccount({ payments: [buildPayment('first', { amountMinor: 700_000 })] });

    const { openingBalanceMinor, rows } = buildRentStatement(account, 2027);

    const balances = [openingBalanceMinor, ...rows.map(({ balanceMinor }) => balanceMinor)];
    assert.deepEqual(balances, [500_000, 1_000_000, 300_000]);
  });

  test('leaves out an undone payment', () => {
    const account = buildAccount({
      payments: [buildPayment('first', { undoneAt: '2027-01-08T00:00:00Z' })],
    });

    assert.equal(buildRentStatement(account, 2027).paidMinor, 0);
  });
});

describe('getDepositStatus', () => {
  for (const [paidMinor, deductedMinor, refundedMinor, expectedStatus] of [
    [0, 0, 0, 'unpaid'],
    [60, 0, 0, 'partly_paid'],
    [100, 20, 0, 'paid'],
    [100, 0, 100, 'returned'],
    [100, 20, 80, 'partly_returned'],
    [100, 100, 0, 'deducted'],
  ]) {
    test(`is ${expectedStatus} with ${paidMinor} of 100 paid, ${deductedMinor} deducted and ${refundedMinor} refunded`, () => {
      const heldMinor = paidMinor - deductedMinor - refundedMinor;
      const deposit = { agreedMinor: 100, paidMinor, deductedMinor, refundedMinor, heldMinor };
      assert.equal(getDepositStatus(deposit), expectedStatus);
    });
  }
});
