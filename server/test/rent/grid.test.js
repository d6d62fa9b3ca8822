import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { createProperty } from '../support/builders.js';
import { addRentPayment, addTenantByName } from '../support/rentAccountBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function createEmptyProperty() {
  return createProperty(server, { tenantCount: 0, rentDay: 5 });
}

async function listRows({ landlord, path }) {
  const { rows } = await getBody(landlord.get(`${path}/rent-grid?period=2027-02`));
  return rows.map(({ cells, ...row }) => ({ ...row, states: cells.map(({ state }) => state) }));
}

test('shows the state of each month from September to February', async () => {
  const terms = { room: '201', startDate: '2026-10-01', paidThroughPeriod: '2026-10' };
  const property = await addTenantByName(server, await createEmptyProperty(), terms);
  await addRentPayment(property, { amountMinor: 700_000 });

  const [{ states }] = await listRows(property);

  assert.deepEqual(states, [
    'vacant',
    'settled_before',
    'paid',
    'partly_paid_overdue',
    'overdue',
    'upcoming',
  ]);
});

test("an entry has its charge's due date", async () => {
  const terms = { startDate: '2026-12-01', paidThroughPeriod: '2026-12' };
  const { landlord, path } = await addTenantByName(server, await createEmptyProperty(), terms);

  const { rows } = await getBody(landlord.get(`${path}/rent-grid?period=2027-01`));

  assert.equal(rows[0].cells.at(-1).entries[0].dueDate, '2027-01-05');
});

test('keeps the room of a tenant who has left, as vacant', async () => {
  const dates = { startDate: '2026-01-01', endDate: '2026-10-31', paidThroughPeriod: '2026-10' };
  const property = await addTenantByName(server, await createEmptyProperty(), {
    room: '302',
    ...dates,
  });
  await getBody(property.landlord.delete(property.memberPath));

  const [{ room, isVacant, states }] = await listRows(property);

  assert.deepEqual([room, isVacant, states.indexOf('vacant')], ['302', true, 2]);
});

test('has one row per room in numeric order, and then the tenants without one', async () => {
  const property = await createEmptyProperty();
  for (const room of [null, '1001', '302', '302'])
    await addTenantByName(server, property, { room });

  const rows = await listRows(property);

  assert.deepEqual(
    rows.map(({ room }) => room),
    ['302', '1001', null],
  );
});
