import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { assertError } from '../support/assertions.js';
import { createFriendGroup, createProperty } from '../support/builders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createChargedProperty,
  getBody,
  listCharges,
  postReceipt,
  putTenancy,
  runRentJobs,
  verifyReceipt,
} from './rentBuilders.js';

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
async function createSharedHouse() {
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
      const house = await createSharedHouse();

      assertError(await sendRequest(house.housemate, route, house), 403, 'forbidden');
    });
  }

  test('lists none of the charges', async () => {
    const house = await createSharedHouse();

    assert.deepEqual(await listCharges(house, house.housemate, '?period=2027-01'), []);
  });

  test('lists only their own tenancy', async () => {
    const { path, housemate } = await createSharedHouse();

    const { items } = await getBody(housemate.get(`${path}/tenancies`));

    assert.deepEqual(
      items.map((tenancy) => tenancy.memberId),
      [housemate.memberId],
    );
  });

  test('cannot upload a receipt for the charge', async () => {
    const house = await createSharedHouse();

    assertError(await postReceipt(house, { user: house.housemate }), 403, 'forbidden');
  });
});

describe('the charged tenant', () => {
  for (const route of READ_ROUTES) {
    test(`gets 200 from ${route[0]} ${route[1]}`, async () => {
      const house = await createSharedHouse();

      assert.equal((await sendRequest(house.tenant, route, house)).status, 200);
    });
  }

  for (const route of [...MANAGER_ROUTES, ['post', '/rent-charges', { id: randomUUID() }]]) {
    test(`gets 403 from ${route[0]} ${route[1]}`, async () => {
      const house = await createSharedHouse();

      assertError(await sendRequest(house.tenant, route, house), 403, 'forbidden');
    });
  }
});

describe("another property's manager, using this one's ids", () => {
  for (const route of [...READ_ROUTES, ...MANAGER_ROUTES]) {
    test(`gets 404 from ${route[0]} ${route[1]}`, async () => {
      const { ids } = await createSharedHouse();
      const { path, landlord } = await createProperty(server, { tenantCount: 0 });

      assert.equal((await sendRequest(landlord, route, { path, ids })).status, 404);
    });
  }
});

test("the manager cannot upload a receipt for a tenant's charge", async () => {
  const house = await createSharedHouse();

  assertError(await postReceipt(house, { user: house.landlord }), 403, 'receipt_upload_denied');
});

test('a friend group has no rent', async () => {
  const { path, members } = await createFriendGroup(server, { memberCount: 1 });

  assertError(await members[0].get(`${path}/rent-charges`), 403, 'property_only');
});

describe('rent events', () => {
  const ACTIONS = {
    'saving the tenancy': (house) => getBody(putTenancy(house, house.tenant, TERMS)),
    'uploading a receipt': (house) => getBody(postReceipt(house)),
    'verifying a receipt': (house) => getBody(verifyReceipt(house, house.receipt)),
    'voiding a charge': (house) => getBody(house.landlord.put(`${house.chargePath}/void`)),
    'generating a charge': () => runRentJobs(server, '2027-02-01'),
  };

  async function hasRentEvent(socket) {
    const events = await socket.listEvents();
    return events.some(({ type }) => ['charge.changed', 'tenancy.changed'].includes(type));
  }

  for (const [actionName, runAction] of Object.entries(ACTIONS)) {
    test(`from ${actionName} reach the tenant and the manager only`, async () => {
      const house = await createSharedHouse();
      const users = [house.tenant, house.landlord, house.housemate];
      const sockets = await Promise.all(
        users.map((user) => connectSocket(server, user, house.space.id)),
      );

      await runAction(house);

      assert.deepEqual(await Promise.all(sockets.map(hasRentEvent)), [true, true, false]);
    });
  }
});
