import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { createExpenseSchema } from '../src/schemas/expenseSchemas.js';

function buildParticipants(field, values) {
  return values.map((value) => ({ memberId: randomUUID(), [field]: value }));
}

/** Returns the `params` of each issue of a ₩10,000 expense with the given split. */
function listIssues(splitMode, participants) {
  const { error } = createExpenseSchema.safeParse({
    id: randomUUID(),
    title: 'Gas',
    amountMinor: 10_000,
    category: 'utilities',
    expenseDate: '2027-01-18',
    payerMemberId: randomUUID(),
    splitMode,
    participants,
  });
  return error?.issues.map(({ params }) => params) ?? [];
}

describe('createExpenseSchema', () => {
  test('accepts 33.33 / 33.33 / 33.34 %', () => {
    assert.deepEqual(
      listIssues('percent', buildParticipants('basisPoints', [3333, 3333, 3334])),
      [],
    );
  });

  test('reports the 5 % that 50 / 30 / 15 leaves', () => {
    const issues = listIssues('percent', buildParticipants('basisPoints', [5000, 3000, 1500]));

    assert.deepEqual(issues, [{ code: 'percent_total_mismatch', remainingBasisPoints: 500 }]);
  });

  test('reports that three custom shares of ₩3,334 are ₩2 over', () => {
    const issues = listIssues('custom', buildParticipants('shareMinor', [3334, 3334, 3334]));

    assert.deepEqual(issues, [{ code: 'custom_total_mismatch', remainingMinor: -2 }]);
  });

  test('requires a percentage from every participant', () => {
    const issues = listIssues('percent', buildParticipants('basisPoints', [10_000, null]));

    assert.deepEqual(issues, [{ code: 'percent_required' }]);
  });

  test('requires a custom share from every participant', () => {
    const issues = listIssues('custom', buildParticipants('shareMinor', [10_000, undefined]));

    assert.deepEqual(issues, [{ code: 'amount_required' }]);
  });

  test('requires a participant', () => {
    assert.deepEqual(listIssues('equal', []), [{ code: 'participants_required' }]);
  });

  test('rejects a participant repeated in another letter case', () => {
    const memberId = randomUUID();

    const issues = listIssues('equal', [{ memberId }, { memberId: memberId.toUpperCase() }]);

    assert.deepEqual(issues, [{ code: 'participants_duplicated' }]);
  });
});
