import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import { createFriendGroup, createProperty } from '../support/builders.js';
import {
  createChargedProperty,
  listCharges,
  postReceipt,
  putTenancy,
  runRentJobs,
  verifyReceipt,
} from '../support/rentBuilders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const TERMS = { monthlyRentMinor: 1, depositAgreedMinor: 1, startDate: '2027-01-01' };

/** Each entry is [method, path below the space, body]. */
const READ_ROUTES = [
  ['get', '/members/:memberId/tenancy'],
  ['get', '/rent-charges/:chargeId'],
  ['get', '/receipts/:receiptId/file'],
];
const MANAGER_ROUTES = [
  ['put', '/members/:memberId/tenancy', TERMS],
  ['patch', '/rent-charges/:chargeId', { amountMinor: 1, dueDate: '2027-01-31' }],
  ['put', '/rent-charges/:chargeId/payment'],
  ['delete', '/rent-charges/:chargeId/payment'],
  ['put', '/rent-charges/:chargeId/void'],
  ['delete', '/rent-charges/:chargeId/void'],
  ['post', '/receipts/:receiptId/decision', { decision: 'verified' }],
];

/** A property whose first tenant has a charge with a receipt. `ids` fills the paths above. */
async function createPrivacyFixture() {
  const property = await createChargedProperty(server, { tenantCount: 2 });
  const receipt = await getBody(postReceipt(property));
  const { tenant, tenants, charge } = property;
  const ids = { memberId: tenant.memberId, chargeId: charge.id, receiptId: receipt.id };
  return { ...property, housemate: tenants[1], receipt, ids };
}

function sendRequest(user, [method, routePath, body], { path, ids }) {
  return user[method](path + routePath.replace(/:(\w+)/, (match, name) => ids[name]), body);
}

describe('another tenant', () => {
  for (const route of [...READ_ROUTES, ['get', '/rent-charges?memberId=:memberId']]) {
    test(`gets 403 from ${route[0]} ${route[1]}`, async () => {
      const fixture = await createPrivacyFixture();

      assertError(await sendRequest(fixture.housemate, route, fixture), 403, 'forbidden');
    });
  }

  test('lists none of the charges', async () => {
    const fixture = await createPrivacyFixture();

    assert.deepEqual(await listCharges(fixture, fixture.housemate, '?period=2027-01'), []);
  });

  test('lists only their own tenancy', async () => {
    const { path, housemate } = await createPrivacyFixture();

    const { items } = await getBody(housemate.get(`${path}/tenancies`));

    assert.deepEqual(
      items.map((tenancy) => tenancy.memberId),
      [housemate.memberId],
    );
  });

  test('cannot upload a receipt for the charge', async () => {
    const fixture = await createPrivacyFixture();

    assertError(await postReceipt(fixture, { user: fixture.housemate }), 403, 'forbidden');
  });
});

describe('the charged tenant', () => {
  for (const route of READ_ROUTES) {
    test(`gets 200 from ${route[0]} ${route[1]}`, async () => {
      const fixture = await createPrivacyFixture();

      assert.equal((await sendRequest(fixture.tenant, route, fixture)).status, 200);
    });
  }

  for (const route of [...MANAGER_ROUTES, ['post', '/rent-charges', { id: randomUUID() }]]) {
    test(`gets 403 from ${route[0]} ${route[1]}`, async () => {
      const fixture = await createPrivacyFixture();

      assertError(await sendRequest(fixture.tenant, route, fixture), 403, 'forbidden');
    });
  }
});

describe("another property's manager, using this one's ids", () => {
  for (const route of [...READ_ROUTES, ...MANAGER_ROUTES]) {
    test(`gets 404 from ${route[0]} ${route[1]}`, async () => {
      const { ids } = await createPrivacyFixture();
      const { path, landlord } = await createProperty(server, { tenantCount: 0 });

      assert.equal((await sendRequest(landlord, route, { path, ids })).status, 404);
    });
  }
});

test("the manager cannot upload a receipt for a tenant's charge", async () => {
  const fixture = await createPrivacyFixture();

  assertError(await postReceipt(fixture, { user: fixture.landlord }), 403, 'receipt_upload_denied');
});

test('a friend group has no rent', async () => {
  const { path, members } = await createFriendGroup(server, { memberCount: 1 });

  assertError(await members[0].get(`${path}/rent-charges`), 403, 'property_only');
});

describe('rent events', () => {
  const ACTIONS = {
    'saving the tenancy': (fixture) => getBody(putTenancy(fixture, fixture.tenant, TERMS)),
    'uploading a receipt': (fixture) => getBody(postReceipt(fixture)),
    'verifying a receipt': (fixture) => getBody(verifyReceipt(fixture, fixture.receipt)),
    'voiding a charge': (fixture) => getBody(fixture.landlord.put(`${fixture.chargePath}/void`)),
    'generating a charge': () => runRentJobs(server, '2027-02-01'),
  };

  async function hasRentEvent(socket) {
    const events = await socket.listEvents();
    return events.some(({ type }) => ['charge.changed', 'tenancy.changed'].includes(type));
  }

  for (const [actionName, runAction] of Object.entries(ACTIONS)) {
    test(`from ${actionName} reach the tenant and the manager only`, async () => {
      const fixture = await createPrivacyFixture();
      const users = [fixture.tenant, fixture.landlord, fixture.housemate];
      const sockets = await Promise.all(
        users.map((user) => connectSocket(server, user, fixture.space.id)),
      );

      await runAction(fixture);

      assert.deepEqual(await Promise.all(sockets.map(hasRentEvent)), [true, true, false]);
    });
  }
});
