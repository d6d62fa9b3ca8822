import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { buildRentHistory } from '@hanjip/domain/rentHistory';
import { getBody, listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { raceForSpaceLock } from '../support/locks.js';
import { listInbox } from '../support/notificationBuilders.js';
import {
  addRentPayment,
  createTenantAccount,
  deleteRentPayment,
  getAccount,
  getOutstandingByPeriod,
  getPeriodCharge,
  postRentPayment,
  postRentRefund,
  putRentPayment,
} from '../support/rentAccountBuilders.js';
import { listRentNotifications, runRentJobs } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('half of January', () => {
  test('leaves it pending and overdue, with 250,000 left', async () => {
    const property = await createTenantAccount(server);

    await addRentPayment(property, { amountMinor: 250_000, paidDate: '2027-01-07' });

    const { status, isOverdue, outstandingMinor } = await getPeriodCharge(property, '2027-01');
    assert.deepEqual([status, isOverdue, outstandingMinor], ['pending', true, 250_000]);
  });

  test('counts as collected', async () => {
    const property = await createTenantAccount(server);

    await addRentPayment(property, { amountMinor: 250_000 });

    const [summary] = await listItems(property.landlord, '/dashboard');
    assert.equal(summary.collectedMinor, 250_000);
  });

  test('lowers the amount of its reminder', async () => {
    const property = await createTenantAccount(server, { today: '2027-01-01' });
    await addRentPayment(property, { amountMinor: 200_000, paidDate: '2027-01-01' });

    await runRentJobs(server, '2027-01-06');

    const [reminder] = await listRentNotifications(server, property.tenant);
    assert.deepEqual([reminder.type, reminder.params.amountMinor], ['rent_overdue', 300_000]);
  });

  test("lowers the amount of the manager's reminder", async () => {
    const property = await createTenantAccount(server);
    await addRentPayment(property, { amountMinor: 200_000 });
    const fields = { id: randomUUID(), debtorMemberId: property.tenant.memberId, kind: 'rent' };

    const reminder = await getBody(property.landlord.post(`${property.path}/reminders`, fields));

    assert.equal(reminder.amountMinor, 300_000);
  });

  test("lowers what is left on the tenant's Home", async () => {
    const property = await createTenantAccount(server);

    await addRentPayment(property, { amountMinor: 200_000 });

    const { spaces } = await getBody(property.tenant.get('/home'));
    assert.equal(spaces[0].nextCharge.outstandingMinor, 300_000);
  });
});

describe('a payment', () => {
  test('that names no charge pays December before January', async () => {
    const property = await createTenantAccount(server, { date: '2026-12-01' });

    await addRentPayment(property, { amountMinor: 700_000 });

    assert.deepEqual(await getOutstandingByPeriod(property), { '2026-12': 0, '2027-01': 300_000 });
  });

  test('pays the charge that it names first', async () => {
    const property = await createTenantAccount(server, { date: '2026-12-01' });
    const { id: chargeId } = await getPeriodCharge(property, '2027-01');

    await addRentPayment(property, { amountMinor: 700_000, chargeId });

    assert.deepEqual(await getOutstandingByPeriod(property), { '2026-12': 300_000, '2027-01': 0 });
  });

  test("cannot name another tenant's charge", async () => {
    const { id: chargeId } = await getPeriodCharge(await createTenantAccount(server), '2027-01');
    const property = await createTenantAccount(server);

    assertError(await postRentPayment(property, { chargeId }), 404, 'charge_not_found');
  });

  test('cannot be dated ahead', async () => {
    const property = await createTenantAccount(server);

    assertError(await postRentPayment(property, { paidDate: '2027-01-12' }), 400, 'date_in_future');
  });

  test('notifies the tenant', async () => {
    const property = await createTenantAccount(server);

    await addRentPayment(property);

    const [{ body }] = await listInbox(property.tenant);
    assert.equal(body, 'Landlord recorded ₩250,000 from you at Mapo House.');
  });

  test('and another at the same moment are both counted', async () => {
    const property = await createTenantAccount(server);
    const pay = () => addRentPayment(property, { amountMinor: 300_000 });

    await raceForSpaceLock(server, property.space.id, [pay, pay]);

    const { outstandingMinor, creditMinor } = await getAccount(property);
    assert.deepEqual([outstandingMinor, creditMinor], [0, 100_000]);
  });
});

describe('three months paid in January', () => {
  async function createPrepaidAccount() {
    const property = await createTenantAccount(server);
    return { property, payment: await addRentPayment(property, { amountMinor: 1_500_000 }) };
  }

  test('leave a credit of 1,000,000', async () => {
    const { property } = await createPrepaidAccount();

    const { outstandingMinor, creditMinor } = await getAccount(property);

    assert.deepEqual([outstandingMinor, creditMinor], [0, 1_000_000]);
  });

  test('pay February and March as they arise, and leave April pending', async () => {
    const { property } = await createPrepaidAccount();

    for (const date of ['2027-02-01', '2027-03-01', '2027-04-01']) await runRentJobs(server, date);

    const { charges } = await getAccount(property);
    assert.deepEqual(
      charges.map(({ status }) => status),
      ['paid', 'paid', 'paid', 'pending'],
    );
  });

  test('bring no reminder for February and March', async () => {
    const { property } = await createPrepaidAccount();

    for (const date of ['2027-02-03', '2027-02-06', '2027-03-03']) await runRentJobs(server, date);

    const reminders = await listRentNotifications(server, property.tenant);
    assert.deepEqual(
      reminders.map(({ params }) => params.period),
      ['2027-01'],
    );
  });

  test('and undone in March leave January to March unpaid', async () => {
    const { property, payment } = await createPrepaidAccount();
    await runRentJobs(server, '2027-03-10');

    assertStatus(await deleteRentPayment(property, payment), 204);

    const expected = { '2027-01': 500_000, '2027-02': 500_000, '2027-03': 500_000 };
    assert.deepEqual(await getOutstandingByPeriod(property), expected);
  });

  test('and undone show the undo in the history, with who did it', async () => {
    const { property, payment } = await createPrepaidAccount();
    await runRentJobs(server, '2027-03-10');

    await getBody(deleteRentPayment(property, payment));

    const account = await getAccount(property);
    const [entry] = buildRentHistory(account);
    const actorName = account.memberNames[entry.payment.undoneByMemberId];
    assert.deepEqual([entry.type, actorName], ['payment_undone', 'Landlord']);
  });

  test('and refunded no longer pay February', async () => {
    const { property } = await createPrepaidAccount();

    await getBody(postRentRefund(property, { amountMinor: 1_000_000 }));
    await runRentJobs(server, '2027-02-01');

    assert.deepEqual(await getOutstandingByPeriod(property), { '2027-01': 0, '2027-02': 500_000 });
  });

  test('cannot be refunded beyond the credit', async () => {
    const { property } = await createPrepaidAccount();

    const response = await postRentRefund(property, { amountMinor: 1_000_001 });

    assertError(response, 409, 'refund_exceeds_credit');
  });

  test('cannot be undone while a refund of them stands', async () => {
    const { property, payment } = await createPrepaidAccount();
    await getBody(postRentRefund(property, { amountMinor: 1 }));

    assertError(await deleteRentPayment(property, payment), 409, 'rent_payment_refunded');
  });

  test('are credit again once their refund is undone', async () => {
    const { property } = await createPrepaidAccount();
    const refund = await getBody(postRentRefund(property, { amountMinor: 400_000 }));

    await getBody(deleteRentPayment(property, refund));

    assert.equal((await getAccount(property)).creditMinor, 1_000_000);
  });
});

describe('correcting a payment', () => {
  test('works out what is left again', async () => {
    const property = await createTenantAccount(server);
    const payment = await addRentPayment(property);

    await getBody(putRentPayment(property, payment, { amountMinor: 400_000 }));

    assert.deepEqual(await getOutstandingByPeriod(property), { '2027-01': 100_000 });
  });

  test('twice alike keeps the previous values once, with who changed them', async () => {
    const property = await createTenantAccount(server);
    const payment = await addRentPayment(property);
    await getBody(putRentPayment(property, payment, { amountMinor: 400_000 }));

    const { corrections } = await getBody(
      putRentPayment(property, payment, { amountMinor: 400_000 }),
    );

    assert.deepEqual(
      corrections.map((entry) => [entry.previous.amountMinor, entry.correctedByMemberId]),
      [[250_000, property.landlord.memberId]],
    );
  });

  test('is refused after its undo', async () => {
    const property = await createTenantAccount(server);
    const payment = await addRentPayment(property);
    await getBody(deleteRentPayment(property, payment));

    assertError(await putRentPayment(property, payment), 409, 'rent_payment_undone');
  });
});
