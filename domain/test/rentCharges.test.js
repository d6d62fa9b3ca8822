import assert from 'node:assert/strict';
import { test } from 'node:test';
import { markOverdue } from '../src/rentCharges.js';

for (const [status, today, expectedIsOverdue] of [
  ['pending', '2027-01-25', false],
  ['pending', '2027-01-26', true],
  ['rejected', '2027-01-26', true],
  ['submitted', '2027-01-26', false],
  ['paid', '2027-01-26', false],
]) {
  test(`a ${status} charge due on 2027-01-25 has isOverdue=${expectedIsOverdue} on ${today}`, () => {
    const charge = { status, dueDate: '2027-01-25', isOverdue: false };

    assert.equal(markOverdue(charge, today).isOverdue, expectedIsOverdue);
  });
}
