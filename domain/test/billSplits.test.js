import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { sumIntegers } from '../src/allocation.js';
import {
  buildOccurrence,
  describeUnbilledShare,
  findBillSplit,
  listBillSplitModes,
} from '../src/billSplits.js';
import { addCalendarDays } from '../src/dates.js';
import { calculateShares } from '../src/splits.js';

const MARCH = buildOccurrence({ dueDay: 25 }, { dueDate: '2027-03-25' });

function buildMember(id, fields) {
  return { id, role: 'tenant', leftAt: null, moveInDate: null, moveOutDate: null, ...fields };
}

function buildPercentBill(firstBasisPoints, secondBasisPoints) {
  const participants = [
    { memberId: 'a', basisPoints: firstBasisPoints },
    { memberId: 'b', basisPoints: secondBasisPoints },
  ];
  return { amountMinor: 10_000, payerMemberId: 'a', splitMode: 'percent', participants };
}

test('a variable bill has no custom split', () => {
  const expectedModes = ['equal', 'percent', 'shares', 'days'];
  assert.deepEqual(listBillSplitModes({ amountMinor: null }), expectedModes);
});

test('a bill for everyone has no percentage or custom split', () => {
  const splitModes = listBillSplitModes({ amountMinor: 1000, isForEveryone: true });
  assert.deepEqual(splitModes, ['equal', 'shares', 'days']);
});

test('an occurrence after a gap starts on the due day of the month before', () => {
  const dueDates = { dueDate: '2027-03-31', previousDueDate: '2026-11-30' };
  assert.equal(buildOccurrence({ dueDay: 31 }, dueDates).periodStartDate, '2027-02-28');
});

test('a percentage bill can be split without someone who left at 0%', () => {
  const members = [buildMember('a'), buildMember('b', { leftAt: '2027-03-01T00:00:00Z' })];
  const { participants } = findBillSplit(buildPercentBill(10_000, 0), members, MARCH);
  assert.deepEqual(participants, [{ memberId: 'a', basisPoints: 10_000 }]);
});

test('a percentage is owed before the move-in date', () => {
  const members = [buildMember('a'), buildMember('b', { moveInDate: '2027-04-01' })];
  assert.equal(findBillSplit(buildPercentBill(5000, 5000), members, MARCH).participants.length, 2);
});

test("unbilled days stop at the last day that the bill's end month covers", () => {
  const bill = {
    splitMode: 'days',
    isForEveryone: true,
    participants: [],
    dueDay: 25,
    endPeriod: '2027-03',
    nextDueDate: '2027-03-25',
    waitingPeriods: [],
  };
  const member = buildMember('a', { moveOutDate: '2027-06-30' });
  assert.equal(describeUnbilledShare(bill, member).dayCount, 28);
});

test('a bill for everyone is billed in full to current residents, or not at all', () => {
  const dateArbitrary = fc.option(
    fc.integer({ min: -40, max: 10 }).map((dayCount) => addCalendarDays(MARCH.dueDate, dayCount)),
  );
  const memberArbitrary = fc.record({
    role: fc.constantFrom('tenant', 'guest', 'landlord'),
    leftAt: fc.constantFrom(null, null, '2027-03-20T00:00:00Z'),
    moveInDate: dateArbitrary,
    moveOutDate: dateArbitrary,
  });
  const billArbitrary = fc.record({
    amountMinor: fc.integer({ min: 1, max: 1_000_000 }),
    splitMode: fc.constantFrom('equal', 'shares', 'days'),
  });
  const invariant = fc.property(fc.array(memberArbitrary), billArbitrary, (entries, fields) => {
    const members = entries.map((entry, index) => buildMember(String(index), entry));
    const bill = { ...fields, isForEveryone: true, participants: [] };
    const split = findBillSplit(bill, members, MARCH);
    fc.pre(split !== null);

    const shares = calculateShares({ ...split, amountMinor: bill.amountMinor });
    assert.equal(sumIntegers(shares.map(({ shareMinor }) => shareMinor)), bill.amountMinor);
    for (const { role, leftAt } of shares.map(({ memberId }) => members[memberId])) {
      assert.ok(role !== 'landlord' && leftAt === null);
    }
  });
  fc.assert(invariant, { seed: 2027 });
});
