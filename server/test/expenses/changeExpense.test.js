import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { assertError } from '../support/assertions.js';
import { buildEdit, buildPercentSplit, createLedger } from '../support/ledgerBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Three members share ₩9,000 that `creator`, who is not the manager, paid. */
async function createSharedExpense() {
  const ledger = await createLedger(server);
  const [manager, creator, otherMember] = ledger.members;
  const expense = await ledger.addExpense(creator, ledger.members);
  const expensePath = `${ledger.path}/expenses/${expense.id}`;
  return { ...ledger, manager, creator, otherMember, expense, expensePath };
}

/** The guest Rafi shared an expense, settled it and was removed. */
async function createDepartedGuestExpense() {
  const ledger = await createLedger(server, { memberCount: 1 });
  const [manager] = ledger.members;
  const guest = await ledger.addNamedGuest('Rafi');
  const expense = await ledger.addExpense(manager, [manager, guest]);
  await ledger.addSettlement(guest, manager, 4500);
  await ledger.removeMember(guest);
  return {
    ...ledger,
    manager,
    guest,
    expense,
    expensePath: `${ledger.path}/expenses/${expense.id}`,
  };
}

describe('editing', () => {
  test('keeps the date and the shares when only the title changes', async () => {
    const { creator, expense, expensePath } = await createSharedExpense();

    await creator.put(expensePath, buildEdit(expense, { title: 'Rice' }));

    const { body } = await creator.get(expensePath);
    assert.deepEqual(body, { ...expense, title: 'Rice', version: 2 });
  });

  test('recalculates the nets from a new amount', async () => {
    const { manager, expense, expensePath, getNets } = await createSharedExpense();

    await manager.put(expensePath, buildEdit(expense, { amountMinor: 3000 }));

    assert.deepEqual(await getNets(), [-1000, 2000, -1000]);
  });

  test('stores retyped percentages', async () => {
    const { creator, members, expense, expensePath } = await createSharedExpense();
    const buildPercentEdit = (version, values) =>
      buildEdit(expense, { version, ...buildPercentSplit(members, values) });
    await creator.put(expensePath, buildPercentEdit(1, [5000, 2500, 2500]));

    await creator.put(expensePath, buildPercentEdit(2, [5000, 3000, 2000]));

    const { body } = await creator.get(expensePath);
    assert.deepEqual(
      body.shares.map(({ basisPoints }) => basisPoints),
      [5000, 3000, 2000],
    );
  });

  test('does not add a member who joined after the expense', async () => {
    const { creator, expense, expensePath, addNamedGuest, getNets } = await createSharedExpense();
    await addNamedGuest('Tom');

    await creator.put(expensePath, buildEdit(expense, { title: 'Rice' }));

    assert.deepEqual(await getNets(), [-3000, 6000, -3000, 0]);
  });

  test('keeps the version when nothing changes', async () => {
    const { creator, expense, expensePath } = await createSharedExpense();

    const { body } = await creator.put(expensePath, buildEdit(expense));

    assert.equal(body.version, 1);
  });

  test('refuses a member who is neither the creator nor the manager', async () => {
    const { otherMember, expense, expensePath } = await createSharedExpense();

    const response = await otherMember.put(expensePath, buildEdit(expense, { title: 'Rice' }));

    assertError(response, 403, 'forbidden');
  });

  test('refuses a deleted expense', async () => {
    const { creator, expense, expensePath } = await createSharedExpense();
    await creator.delete(expensePath);

    const response = await creator.put(expensePath, buildEdit(expense, { title: 'Rice' }));

    assertError(response, 409, 'expense_deleted');
  });

  test('does not find an expense through another space', async () => {
    const { expense } = await createSharedExpense();
    const { path, members } = await createLedger(server, { memberCount: 1 });

    const response = await members[0].put(`${path}/expenses/${expense.id}`, buildEdit(expense));

    assertError(response, 404, 'expense_not_found');
  });
});

describe('deleting and restoring', () => {
  test('removes a deleted expense from the nets', async () => {
    const { manager, expensePath, getNets } = await createSharedExpense();

    await manager.delete(`${expensePath}?version=1`);

    assert.deepEqual(await getNets(), [0, 0, 0]);
  });

  test('accepts a repeated deletion', async () => {
    const { creator, expensePath } = await createSharedExpense();
    await creator.delete(expensePath);

    assert.equal((await creator.delete(expensePath)).status, 204);
  });

  test('refuses to delete an outdated version', async () => {
    const { creator, expense, expensePath } = await createSharedExpense();
    await creator.put(expensePath, buildEdit(expense, { title: 'Rice' }));

    const response = await creator.delete(expensePath).send({ version: 1 });

    assertError(response, 409, 'expense_version_conflict');
  });

  test('refuses a member who is neither the creator nor the manager', async () => {
    const { otherMember, expensePath } = await createSharedExpense();

    assertError(await otherMember.delete(expensePath), 403, 'forbidden');
    assertError(await otherMember.post(`${expensePath}/restore`), 403, 'forbidden');
  });

  test('returns a restored expense to the nets', async () => {
    const { creator, expensePath, getNets } = await createSharedExpense();
    await creator.delete(expensePath);

    await creator.post(`${expensePath}/restore`);

    assert.deepEqual(await getNets(), [-3000, 6000, -3000]);
  });
});

describe('with a departed participant', () => {
  test('keeps their share and their name', async () => {
    const { manager, guest, path, expensePath } = await createDepartedGuestExpense();

    const { body: expense } = await manager.get(expensePath);
    const { body: members } = await manager.get(`${path}/members`);

    assert.equal(expense.shares[1].memberId, guest.memberId);
    assert.equal(members.items[1].name, 'Rafi');
  });

  test('accepts an edit that leaves their net at 0', async () => {
    const { manager, expense, expensePath } = await createDepartedGuestExpense();

    const response = await manager.put(expensePath, buildEdit(expense, { title: 'Rice' }));

    assert.equal(response.status, 200);
  });

  test('refuses a new amount, naming them', async () => {
    const { manager, expense, expensePath } = await createDepartedGuestExpense();

    const response = await manager.put(expensePath, buildEdit(expense, { amountMinor: 10_000 }));

    assertError(response, 409, 'member_departed');
    assert.equal(response.body.error.details.name, 'Rafi');
  });

  test('refuses a deletion', async () => {
    const { manager, expensePath } = await createDepartedGuestExpense();

    assertError(await manager.delete(expensePath), 409, 'member_departed');
  });

  test('refuses to restore an expense deleted before they left', async () => {
    const { creator, otherMember, expensePath, removeMember } = await createSharedExpense();
    await creator.delete(expensePath);
    await removeMember(otherMember);

    assertError(await creator.post(`${expensePath}/restore`), 409, 'member_departed');
  });

  test('uses a code without a name once their account is deleted', async () => {
    const { creator, otherMember, expensePath, addSettlement } = await createSharedExpense();
    await addSettlement(otherMember, creator, 3000);
    await otherMember.delete('/profile').expect(204);

    assertError(await creator.delete(expensePath), 409, 'member_account_deleted');
  });
});
