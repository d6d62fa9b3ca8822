import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { getBody, listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { setSeoulTime } from '../support/clock.js';
import { createLedger } from '../support/ledgerBuilders.js';
import { listInbox, listPushes, registerDevice } from '../support/notificationBuilders.js';
import { createChargedProperty, postReceipt, runRentJobs } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function postReminder(path, sender, debtor, fields) {
  const request = { id: randomUUID(), debtorMemberId: debtor.memberId, kind: 'balance', ...fields };
  return sender.post(`${path}/reminders`, request);
}

async function listReceivedReminders(user) {
  return (await listInbox(user)).filter(({ type }) => type.endsWith('_reminder'));
}

/** `debtor` owes `creditor` ₩5,000. The manager and `settledMember` have a net of 0. */
async function createDebt() {
  const ledger = await createLedger(server, { memberCount: 4 });
  const [manager, creditor, debtor, settledMember] = ledger.members;
  await ledger.addExpense(creditor, [debtor], { amountMinor: 5000 });
  return { ...ledger, manager, creditor, debtor, settledMember };
}

describe('a balance reminder', () => {
  test('notifies the debtor of their debt', async () => {
    const { path, creditor, debtor } = await createDebt();

    await postReminder(path, creditor, debtor).expect(201);

    assert.deepEqual(
      (await listReceivedReminders(debtor)).map(({ type, params }) => ({ type, params })),
      [{ type: 'balance_reminder', params: { amountMinor: 5000 } }],
    );
  });

  test("is pushed in the debtor's language", async () => {
    const { path, creditor, debtor } = await createDebt();
    await debtor.patch('/profile', { language: 'ko' }).expect(200);
    const deviceToken = await registerDevice(debtor);

    await postReminder(path, creditor, debtor).expect(201);

    const [push] = await listPushes(server, deviceToken);
    assert.equal(push.title, 'Member 2님이 정산을 요청했어요');
  });

  test('is permitted to a manager who is owed nothing', async () => {
    const { path, manager, debtor } = await createDebt();

    assertStatus(await postReminder(path, manager, debtor), 201);
  });

  test('is refused to another member who is owed nothing', async () => {
    const { path, settledMember, debtor } = await createDebt();

    assertError(await postReminder(path, settledMember, debtor), 403, 'forbidden');
  });

  test('is refused for a member who owes nothing', async () => {
    const { path, creditor, settledMember } = await createDebt();

    assertError(await postReminder(path, creditor, settledMember), 409, 'reminder_nothing_owed');
  });

  test('is refused for a debtor without an account', async () => {
    const { path, creditor, addExpense, addNamedGuest } = await createDebt();
    const guest = await addNamedGuest('Rafi');
    await addExpense(creditor, [guest]);

    assertError(await postReminder(path, creditor, guest), 409, 'reminder_account_required');
  });

  test('is refused for a departed member', async () => {
    const { path, creditor, settledMember, removeMember } = await createDebt();
    await removeMember(settledMember);

    assertError(await postReminder(path, creditor, settledMember), 409, 'member_departed');
  });
});

describe('the daily limit', () => {
  test('refuses a second reminder on one day', async () => {
    const { path, creditor, debtor } = await createDebt();
    await postReminder(path, creditor, debtor).expect(201);
    await setSeoulTime(server, '2027-03-10', '23:59');

    assertError(await postReminder(path, creditor, debtor), 409, 'reminder_already_sent');
  });

  test("resets at midnight in the space's time zone", async () => {
    const { path, creditor, debtor } = await createDebt();
    await postReminder(path, creditor, debtor).expect(201);
    await setSeoulTime(server, '2027-03-11', '00:00');

    assertStatus(await postReminder(path, creditor, debtor), 201);
  });

  test('applies to each sender separately', async () => {
    const { path, manager, creditor, debtor } = await createDebt();
    await postReminder(path, creditor, debtor).expect(201);

    assertStatus(await postReminder(path, manager, debtor), 201);
  });

  test('admits one of two concurrent reminders', async () => {
    const { path, creditor, debtor } = await createDebt();

    const responses = await Promise.all([1, 2].map(() => postReminder(path, creditor, debtor)));

    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
  });

  test('does not count a retry, also on the next day', async () => {
    const { path, creditor, debtor } = await createDebt();
    const { id } = await getBody(postReminder(path, creditor, debtor));
    server.clock.advance({ days: 1 });

    await postReminder(path, creditor, debtor, { id }).expect(200);

    assert.equal((await listReceivedReminders(debtor)).length, 1);
  });

  test("lists only the caller's reminders of today", async () => {
    const { path, manager, creditor, debtor } = await createDebt();
    await postReminder(path, creditor, debtor).expect(201);
    server.clock.advance({ days: 1 });
    await postReminder(path, manager, debtor).expect(201);
    const reminder = await getBody(postReminder(path, creditor, debtor));

    assert.deepEqual(await listItems(creditor, `${path}/reminders`), [reminder]);
  });
});

describe('a rent reminder', () => {
  function postRentReminder({ path, landlord, tenant }) {
    return postReminder(path, landlord, tenant, { kind: 'rent' });
  }

  test('names the next charge when none is overdue', async () => {
    const property = await createChargedProperty(server);

    await postRentReminder(property).expect(201);

    const [{ params }] = await listReceivedReminders(property.tenant);
    const chargeId = property.charge.id;
    assert.deepEqual(params, { amountMinor: 500_000, chargeId, dueDate: '2027-01-25' });
  });

  test('sums the overdue charges without the one that is not yet due', async () => {
    const property = await createChargedProperty(server);
    await runRentJobs(server, '2027-03-10');

    const { amountMinor } = await getBody(postRentReminder(property));

    assert.equal(amountMinor, 1_000_000);
  });

  test('is refused while the receipt awaits review', async () => {
    const property = await createChargedProperty(server);
    await getBody(postReceipt(property));

    assertError(await postRentReminder(property), 409, 'reminder_nothing_owed');
  });

  test('is refused to a creditor who is not the manager', async () => {
    const { path, creditor, debtor } = await createDebt();

    assertError(await postReminder(path, creditor, debtor, { kind: 'rent' }), 403, 'forbidden');
  });

  test('is refused in a friend group', async () => {
    const { path, manager, debtor } = await createDebt();

    assertError(await postReminder(path, manager, debtor, { kind: 'rent' }), 403, 'property_only');
  });
});
