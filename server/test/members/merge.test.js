import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createResource, getBody, listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { createPersonalInvite, joinSpace, signUp } from '../support/builders.js';
import {
  buildEdit,
  buildExpense,
  buildPercentSplit,
  buildSettlement,
  createLedger,
} from '../support/ledgerBuilders.js';
import { findNotification, getMergePreview, postMerge } from '../support/memberBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Creates a group of `manager`, the guest `source`, `friend` and `target`, in that member order. */
async function createMergeFixture() {
  const ledger = await createLedger(server, { memberCount: 1 });
  const {
    space,
    path,
    members: [manager],
  } = ledger;
  const source = await ledger.addNamedGuest('Rafi');
  const friend = await joinSpace(await signUp(server), space.inviteCode);
  const target = await joinSpace(await signUp(server), space.inviteCode);
  return {
    ...ledger,
    manager,
    source,
    friend,
    target,
    merge: () => getBody(postMerge(manager, path, { source, target })),
    getExpense: ({ id }) => getBody(manager.get(`${path}/expenses/${id}`)),
    saveExpense: (edit) => getBody(manager.put(`${path}/expenses/${edit.id}`, edit)),
  };
}

function listShareAmounts({ shares }) {
  return shares.map(({ shareMinor }) => shareMinor);
}

test('lists the source only as a merged id of the target', async () => {
  const { path, manager, source, merge } = await createMergeFixture();

  await merge();

  const members = await listItems(manager, `${path}/members`);
  assert.deepEqual(
    members.map(({ mergedMemberIds }) => mergedMemberIds),
    [[], [], [source.memberId]],
  );
});

test('adds the two shares of an equal split as a split by shares', async () => {
  const { manager, source, target, addExpense, merge, getExpense } = await createMergeFixture();
  const expense = await addExpense(manager, [manager, source, target]);

  await merge();

  const mergedExpense = await getExpense(expense);
  assert.deepEqual(
    [mergedExpense.splitMode, listShareAmounts(mergedExpense)],
    ['shares', [3000, 6000]],
  );
});

test('an edit of the title keeps shares that would now round differently', async () => {
  const { manager, source, friend, addExpense, merge, getExpense, saveExpense } =
    await createMergeFixture();
  const expense = await addExpense(manager, [source, friend], { amountMinor: 1001 });
  await merge();

  const editedExpense = await saveExpense(buildEdit(await getExpense(expense), { title: 'Rice' }));

  assert.deepEqual(listShareAmounts(editedExpense), [500, 501]);
});

test('an edit of the amount divides it again', async () => {
  const { manager, source, friend, addExpense, merge, getExpense, saveExpense } =
    await createMergeFixture();
  const expense = await addExpense(manager, [source, friend], { amountMinor: 1001 });
  await merge();

  const editedExpense = await saveExpense(
    buildEdit(await getExpense(expense), { amountMinor: 2000 }),
  );

  assert.deepEqual(listShareAmounts(editedExpense), [1000, 1000]);
});

test('a deleted expense is restored with the added shares', async () => {
  const { path, manager, source, target, addExpense, merge, getNets } = await createMergeFixture();
  const { id } = await addExpense(manager, [manager, source, target]);
  await getBody(manager.delete(`${path}/expenses/${id}`));
  await merge();

  await getBody(manager.post(`${path}/expenses/${id}/restore`));

  assert.deepEqual(await getNets(), [6000, 0, -6000]);
});

test('removes a payment between the two from the payments and the activity', async () => {
  const { path, manager, source, target, addSettlement, merge } = await createMergeFixture();
  await addSettlement(source, target, 700);

  await merge();

  assert.deepEqual(await listItems(manager, `${path}/settlements`), []);
  assert.deepEqual(await listItems(manager, `${path}/activity`), []);
});

test("the activity names the target for the source's payments", async () => {
  const { path, manager, source, target, addSettlement, merge } = await createMergeFixture();
  await addSettlement(source, manager, 700);

  await merge();

  const [{ details }] = await listItems(manager, `${path}/activity`);
  assert.equal(details.fromMemberId, target.memberId);
});

test('adds the percentages of a bill', async () => {
  const { path, manager, source, target, merge } = await createMergeFixture();
  const split = buildPercentSplit([manager, source, target], [5000, 3000, 2000]);
  await createResource(
    manager,
    `${path}/bills`,
    buildExpense(source, [], { ...split, dueDay: 28 }),
  );

  await merge();

  const [{ payerMemberId, participants }] = await listItems(manager, `${path}/bills`);
  assert.equal(payerMemberId, target.memberId);
  assert.deepEqual(
    participants.map(({ memberId, basisPoints }) => [memberId, basisPoints]),
    [
      [manager.memberId, 5000],
      [target.memberId, 5000],
    ],
  );
});

test('adds the percentages of the default split', async () => {
  const { path, manager, source, target, merge } = await createMergeFixture();
  const split = buildPercentSplit([manager, source, target], [5000, 3000, 2000]);
  await getBody(manager.put(`${path}/default-split`, split));

  await merge();

  const { defaultSplit } = await getBody(manager.get(`${path}/default-split`));
  const expectedSplit = buildPercentSplit([manager, target], [5000, 5000]);
  assert.deepEqual(defaultSplit, { ...expectedSplit, newMemberIds: [], isOutdated: false });
});

test("revokes the source's invite", async () => {
  const { path, manager, source, merge } = await createMergeFixture();
  await createPersonalInvite(manager, path, { guestMemberId: source.memberId });

  await merge();

  assert.deepEqual(await listItems(manager, `${path}/invites`), []);
});

test('two concurrent requests merge once', async () => {
  const { manager, source, addExpense, merge, getNets } = await createMergeFixture();
  await addExpense(manager, [source]);

  const [firstMember, secondMember] = await Promise.all([merge(), merge()]);

  assert.deepEqual(secondMember, firstMember);
  assert.deepEqual(await getNets(), [9000, 0, -9000]);
});

test('refuses a source who has an account', async () => {
  const { path, manager, friend, target } = await createMergeFixture();

  assertError(await postMerge(manager, path, { source: friend, target }), 409, 'merge_not_allowed');
});

test('previews the nets and what changes', async () => {
  const { path, manager, source, target, addExpense, addSettlement } = await createMergeFixture();
  await addExpense(manager, [manager, source, target]);
  await addExpense(manager, [source]);
  await addSettlement(source, target, 700);

  assert.deepEqual(await getBody(getMergePreview(manager, path, { source, target })), {
    sourceNetMinor: -11_300,
    targetNetMinor: -3700,
    netMinor: -15_000,
    expenseCount: 2,
    sharedExpenseCount: 1,
    customSplitCount: 0,
    removedSettlementCount: 1,
    sharedBills: [],
    rent: null,
  });
});

test('previews the splits that become custom', async () => {
  const { path, manager, source, target, addExpense } = await createMergeFixture();
  await addExpense(manager, [], {
    splitMode: 'days',
    periodStartDate: '2027-01-01',
    periodEndDate: '2027-01-30',
    participants: [source, target].map(({ memberId }) => ({ memberId, weight: 30 })),
  });

  const preview = await getBody(getMergePreview(manager, path, { source, target }));

  assert.equal(preview.customSplitCount, 1);
});

test('the notification of a join offers the merge until it is done', async () => {
  const { manager, merge } = await createMergeFixture();
  assert.equal((await findNotification(manager, 'member_joined')).params.canMerge, true);

  await merge();

  assert.equal((await findNotification(manager, 'member_joined')).params.canMerge, false);
});

test('a queued expense that names both members is split as it was entered', async () => {
  const { manager, source, target, addExpense, merge, getNets } = await createMergeFixture();
  await merge();

  await addExpense(source, [manager, source, target]);

  assert.deepEqual(await getNets(), [-3000, 0, 3000]);
});

test('a queued edit that names the source applies without a conflict', async () => {
  const { manager, source, target, addExpense, merge, saveExpense } = await createMergeFixture();
  const expense = await addExpense(manager, [manager, source, target]);
  await merge();

  const editedExpense = await saveExpense(buildEdit(expense, { amountMinor: 12_000 }));

  assert.deepEqual(listShareAmounts(editedExpense), [4000, 8000]);
});

test("a queued transfer from the source settles the target's", async () => {
  const { path, manager, source, addExpense, merge, getNets } = await createMergeFixture();
  await addExpense(manager, [source]);
  const { transfers } = await getBody(manager.post(`${path}/settlement-plan`));
  await merge();

  const request = { ...buildSettlement(source, manager, 9000), transferId: transfers[0].id };
  assertStatus(await manager.post(`${path}/settlements`, request), 201);

  assert.deepEqual(await getNets(), [0, 0, 0]);
});

test('refuses a queued payment between the two', async () => {
  const { path, manager, source, target, merge } = await createMergeFixture();
  await merge();

  const response = await manager.post(`${path}/settlements`, buildSettlement(source, target, 700));

  assertError(response, 409, 'settlement_within_member');
});
