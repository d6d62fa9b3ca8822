import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { setSeoulTime } from '../support/clock.js';
import { listInbox } from '../support/notificationBuilders.js';
import {
  addRentPayment,
  changeTerms,
  createTenantAccount,
  getAccount,
  getPeriodCharge,
} from '../support/rentAccountBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('an end date', () => {
  test('before rent that was paid early leaves that rent as credit', async () => {
    const options = { date: '2027-02-01', today: '2027-02-03', rentDay: 25 };
    const property = await createTenantAccount(server, options);
    await addRentPayment(property, { amountMinor: 500_000 });

    await changeTerms(property, { endDate: '2027-02-10' });

    assert.equal((await getAccount(property)).creditMinor, 500_000);
  });

  test('of 24 February that is extended on the 27th charges February', async () => {
    const options = { rentDay: 25, terms: { endDate: '2027-02-24' }, today: '2027-02-27' };
    const property = await createTenantAccount(server, options);

    await changeTerms(property, { endDate: '2028-02-24' });

    assert.equal((await getPeriodCharge(property, '2027-02')).dueDate, '2027-02-25');
  });

  test('that is set and removed again leaves a month that was voided by hand voided', async () => {
    const property = await createTenantAccount(server, { today: '2027-02-01' });
    const february = await getPeriodCharge(property, '2027-02');
    await getBody(property.landlord.put(`${february.path}/void`));

    await changeTerms(property, { endDate: '2027-02-02' });
    await changeTerms(property, { endDate: null });

    assert.equal((await getPeriodCharge(property, '2027-02')).status, 'voided');
  });
});

describe('the end of a lease on 30 June', () => {
  async function listReminderDates(user) {
    const notifications = await listInbox(user);
    return notifications
      .filter(({ type }) => type === 'lease_ending')
      .map(({ createdAt }) => createdAt.slice(0, 10));
  }

  async function runJobsOn(dates) {
    for (const date of dates) {
      await setSeoulTime(server, date);
      await server.runDueJobs();
    }
  }

  test('is announced to both sides 90 and 14 days before', async () => {
    const { landlord, tenant } = await createTenantAccount(server, {
      terms: { endDate: '2027-06-30' },
    });

    await runJobsOn([
      '2027-03-31',
      '2027-04-01',
      '2027-04-02',
      '2027-06-15',
      '2027-06-16',
      '2027-06-17',
    ]);

    const expectedDates = ['2027-06-16', '2027-04-01'];
    assert.deepEqual(await listReminderDates(landlord), expectedDates);
    assert.deepEqual(await listReminderDates(tenant), expectedDates);
  });

  test('is not announced once the lease is extended', async () => {
    const property = await createTenantAccount(server, { terms: { endDate: '2027-06-30' } });
    await changeTerms(property, { endDate: '2028-06-30' });

    await runJobsOn(['2027-04-01']);

    assert.deepEqual(await listReminderDates(property.tenant), []);
  });
});
