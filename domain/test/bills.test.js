import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateDueDateAfter, calculateNextDueDate, planBillSave } from '../src/bills.js';

test('a new bill is first due this month when its due day is still ahead', () => {
  assert.equal(calculateNextDueDate({ dueDay: 25 }, { today: '2027-06-17' }), '2027-06-25');
});

test('a new bill is first due today when today is its due day', () => {
  assert.equal(calculateNextDueDate({ dueDay: 17 }, { today: '2027-06-17' }), '2027-06-17');
});

test('a new bill is first due next month when its due day has passed', () => {
  assert.equal(calculateNextDueDate({ dueDay: 1 }, { today: '2027-12-17' }), '2028-01-01');
});

test('an edited bill is not due again in a month that was billed', () => {
  const history = { today: '2027-06-17', storedBill: { lastPeriod: '2027-06' } };
  assert.equal(calculateNextDueDate({ dueDay: 25 }, history), '2027-07-25');
});

test('an edited bill does not go back to the months since it was last billed', () => {
  const history = { today: '2027-06-17', storedBill: { lastPeriod: '2027-01' } };
  assert.equal(calculateNextDueDate({ dueDay: 25 }, history), '2027-06-25');
});

const FEBRUARY_BILL = { dueDay: 25, lastPeriod: '2027-01', nextDueDate: '2027-02-25' };

test('an unbilled month is due today when the due day moves to one that has passed', () => {
  const history = { today: '2027-02-10', storedBill: FEBRUARY_BILL };
  assert.equal(calculateNextDueDate({ dueDay: 5 }, history), '2027-02-10');
});

test('a month that fell due before the edit is not due again, even if the job has not run', () => {
  const history = { today: '2027-02-25', storedBill: FEBRUARY_BILL };
  assert.equal(calculateNextDueDate({ dueDay: 28 }, history), '2027-03-28');
});

test('an edit does not bill the month of creation if its due day has passed', () => {
  const storedBill = { dueDay: 5, lastPeriod: null, nextDueDate: '2027-03-05' };
  const history = { today: '2027-02-10', storedBill };
  assert.equal(calculateNextDueDate({ dueDay: 7 }, history), '2027-03-07');
});

test('an unbilled month after the new end month is not due', () => {
  const history = { today: '2027-02-10', storedBill: FEBRUARY_BILL };
  assert.equal(calculateNextDueDate({ dueDay: 5, endPeriod: '2027-01' }, history), null);
});

test('due day 31 falls on the last day of February', () => {
  assert.equal(calculateDueDateAfter('2028-01', { dueDay: 31 }), '2028-02-29');
});

test('a bill is due in its end month and not after it', () => {
  const bill = { dueDay: 5, endPeriod: '2027-07' };
  assert.equal(calculateDueDateAfter('2027-06', bill), '2027-07-05');
  assert.equal(calculateDueDateAfter('2027-07', bill), null);
});

test('moving the end month of an ended bill reopens the months up to the new one', () => {
  const storedBill = { dueDay: 5, endPeriod: '2027-01', lastPeriod: '2027-01', nextDueDate: null };
  const plan = planBillSave(
    { dueDay: 5, endPeriod: '2027-03' },
    { today: '2027-06-17', storedBill },
  );
  assert.deepEqual(plan.reopenedPeriods, ['2027-02', '2027-03']);
});

test('an edit that leaves a bill ended reopens no month', () => {
  const storedBill = { dueDay: 5, endPeriod: '2027-01', lastPeriod: '2027-01', nextDueDate: null };
  const plan = planBillSave(storedBill, { today: '2027-06-17', storedBill });
  assert.deepEqual(plan.reopenedPeriods, []);
});
