import assert from 'node:assert/strict';
import { test } from 'node:test';
import { markGridOverdue } from '../src/rentGridStates.js';

for (const [states, today, expectedState] of [
  [['pending'], '2027-01-25', 'pending'],
  [['pending'], '2027-01-26', 'overdue'],
  [['partly_paid'], '2027-01-26', 'partly_paid_overdue'],
  [['submitted'], '2027-01-26', 'submitted'],
  [['submitted', 'pending'], '2027-01-26', 'overdue'],
  [[], '2027-01-26', 'vacant'],
]) {
  test(`a cell of [${states}] that is due on 2027-01-25 is ${expectedState} on ${today}`, () => {
    const entries = states.map((state) => ({ state, dueDate: '2027-01-25' }));

    const grid = markGridOverdue({ rows: [{ cells: [{ entries }] }] }, today);

    assert.equal(grid.rows[0].cells[0].state, expectedState);
  });
}
