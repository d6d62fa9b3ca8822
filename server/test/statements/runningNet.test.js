import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addCalendarDays } from '@hanjip/domain/dates';
import fc from 'fast-check';

import { createResource, getBody } from '../support/apiClient.js';
import { buildEdit, buildSettlement, createLedger } from '../support/ledgerBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

// Few distinct amounts and dates, so that nets return to 0 and entries share a day.
const amountArbitrary = fc.constantFrom(600, 1200, 1001);
const dateArbitrary = fc.nat(4).map((dayCount) => addCalendarDays('2027-03-01', dayCount));
const entryArbitrary = fc.record({
  type: fc.constantFrom('expense', 'refund', 'twoPayers', 'settlement'),
  memberIndexes: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
  participantCount: fc.integer({ min: 1, max: 3 }),
  amountMinor: amountArbitrary,
  date: dateArbitrary,
  edit: fc.option(fc.record({ amountMinor: amountArbitrary, expenseDate: dateArbitrary }), {
    freq: 2,
  }),
  isDeleted: fc.constantFrom(false, false, false, true),
});

/** Stores `entry`, and returns its path. */
async function addEntry({ path, members, addExpense }, entry) {
  const [manager] = members;
  const { type, amountMinor, date, edit } = entry;
  const orderedMembers = entry.memberIndexes.map((index) => members[index]);
  const [payer, other] = orderedMembers;
  if (type === 'settlement') {
    const request = { ...buildSettlement(payer, other, amountMinor), settlementDate: date };
    const { id } = await createResource(manager, `${path}/settlements`, request);
    return `${path}/settlements/${id}`;
  }

  const payers = [
    { memberId: payer.memberId, paidMinor: amountMinor - 100 },
    { memberId: other.memberId, paidMinor: 100 },
  ];
  const expense = await addExpense(payer, orderedMembers.slice(-entry.participantCount), {
    amountMinor,
    expenseDate: date,
    isRefund: type === 'refund',
    payers: type === 'twoPayers' ? payers : null,
  });
  const expensePath = `${path}/expenses/${expense.id}`;
  if (edit) await getBody(manager.put(expensePath, buildEdit(expense, { ...edit, payers: null })));
  return expensePath;
}

async function assertStatementAddsUp(path, member, expectedNetMinor) {
  const statementPath = `${path}/members/${member.memberId}/statement`;
  const current = await getBody(member.get(statementPath));
  const earlier = await getBody(member.get(`${statementPath}?isEarlier=true`));

  let runningNetMinor = 0;
  for (const item of [...current.items, ...earlier.items].reverse()) {
    runningNetMinor += item.changeMinor;
    assert.equal(item.netMinor, runningNetMinor);
  }
  assert.equal(runningNetMinor, expectedNetMinor);
  assert.equal(current.netMinor, expectedNetMinor);
  assert.ok(current.items.every(({ netMinor }) => netMinor !== 0));
  assert.equal(earlier.items[0]?.netMinor ?? 0, 0);
}

test("every statement runs from its last 0 to the member's net", () =>
  fc.assert(
    fc.asyncProperty(fc.array(entryArbitrary, { minLength: 4, maxLength: 12 }), async (entries) => {
      const ledger = await createLedger(server);
      const { path, members } = ledger;
      for (const entry of entries) {
        const entryPath = await addEntry(ledger, entry);
        if (entry.isDeleted) await getBody(members[0].delete(entryPath));
      }

      const nets = await ledger.getNets();

      for (const [index, member] of members.entries()) {
        await assertStatementAddsUp(path, member, nets[index]);
      }
    }),
    { seed: 20270310, numRuns: 15 },
  ));
