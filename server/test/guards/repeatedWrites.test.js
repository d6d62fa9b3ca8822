import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { assertStatus } from '../support/assertions.js';
import { LEDGER_CSV, setUpRouteFixture } from './routeFixture.js';
import { buildRequest, sendRequest } from './routeRequests.js';
import { ROUTES } from './routeTable.js';

const OTHER_JPEG = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();

// The POST routes that take no client-generated id.
const ACTION_ROUTE_NAMES = [
  'POST /auth/codes',
  'POST /auth/sessions',
  'POST /profile/email-codes',
  'POST /invites/preview',
  'POST /invites/accept',
  'POST /spaces/:spaceId/invite-code',
  'POST /spaces/:spaceId/members/:memberId/merge',
  'POST /spaces/:spaceId/expenses/:expenseId/restore',
  'POST /spaces/:spaceId/settlement-plan',
  'POST /spaces/:spaceId/receipts/:receiptId/decision',
];

/** The corrections of each create, by its `creates` option: body fields, or a file's `contents`. */
const CORRECTIONS = {
  spaceId: [{ name: 'Mapo Flat' }, { currency: 'USD' }],
  guestMemberId: [{ name: 'Tim' }],
  memberId: [{ name: 'Lee' }],
  inviteId: [{ monthlyRentMinor: 45_000 }],
  expenseId: [{ amountMinor: 17_000 }, { currency: 'USD' }],
  photoId: [{ contents: OTHER_JPEG }],
  settlementId: [{ amountMinor: 2 }, { settlementDate: '2027-03-01' }, { note: 'Transfer' }],
  reminderId: [{ kind: 'rent' }],
  importId: [{ memberMapping: {} }, { contents: LEDGER_CSV.toString().replace('Rice', 'Flour') }],
  billId: [{ amountMinor: 17_000 }],
  chargeId: [{ amountMinor: 45_000 }, { period: '2026-11' }],
  receiptId: [{ contents: OTHER_JPEG }, { amountMinor: 500 }],
  paymentId: [{ amountMinor: 500 }, { paidDate: '2027-03-01' }],
  costId: [{ amountMinor: 500 }],
  moveOutId: [{ refundMinor: 500 }],
  entryId: [{ amountMinor: 500 }],
  announcementId: [{ body: 'No water tomorrow' }],
  messageId: [{ body: 'Lunch?' }],
  requestId: [{ title: 'Radiator' }, { contents: OTHER_JPEG }],
  updateId: [{ note: 'Replaced the pipe' }],
};

const fixture = setUpRouteFixture();

/** Returns a function that sends the route's request, with the same id, plus `changes`. */
function createSender(route) {
  const request = buildRequest(route, fixture.space.ids);
  return ({ contents, ...fields } = {}) =>
    sendRequest(fixture.server, fixture.actors[route.permittedActors[0]], {
      ...request,
      body: { ...request.body, ...fields },
      files: contents ? [{ ...request.files[0], contents }] : request.files,
    });
}

function getErrorDetails(response) {
  return JSON.parse(response.text).error.details;
}

function carriesAmount(route) {
  const anyIds = new Proxy({}, { get: () => 'id' });
  const { body = {} } = buildRequest(route, anyIds);
  return route.creates === 'importId' || JSON.stringify(body).includes('Minor"');
}

test('every POST route is a create with a correction, or a listed action', () => {
  const uncoveredNames = ROUTES.filter(({ creates }) => !CORRECTIONS[creates])
    .map(({ name }) => name)
    .filter((name) => name.startsWith('POST '));

  assert.deepEqual(new Set(uncoveredNames), new Set(ACTION_ROUTE_NAMES));
});

for (const route of ROUTES.filter(({ creates }) => creates)) {
  test(`${route.name} answers a repeat with the stored resource`, async () => {
    const sendCreate = createSender(route);
    const firstResponse = await sendCreate();

    const repeatResponse = await sendCreate();

    assertStatus(repeatResponse, 200);
    assert.deepEqual(JSON.parse(repeatResponse.text), JSON.parse(firstResponse.text));
  });

  for (const correction of CORRECTIONS[route.creates]) {
    test(`${route.name} refuses a repeat with other ${Object.keys(correction)}`, async () => {
      const sendCreate = createSender(route);
      const stored = JSON.parse((await sendCreate()).text);

      const response = await sendCreate(correction);

      assertStatus(response, 409);
      assert.equal(response.errorCode, 'id_reused');
      assert.deepEqual(getErrorDetails(response), { stored, isEdited: false });
    });
  }

  test(`${route.name} accepts any repeat of a row that has no create record`, async () => {
    const sendCreate = createSender(route);
    await sendCreate();
    await fixture.server.pool.query('DELETE FROM create_records');

    assertStatus(await sendCreate(CORRECTIONS[route.creates][0]), 200);
  });
}

for (const route of ROUTES.filter(carriesAmount)) {
  test(`${route.name} refuses a currency other than the space's`, async () => {
    const response = await createSender(route)({ currency: 'USD' });

    assertStatus(response, 409);
    assert.equal(response.errorCode, 'currency_changed');
    assert.deepEqual(getErrorDetails(response), { requestCurrency: 'USD', spaceCurrency: 'KRW' });
    assert.ok(await fixture.state.isUnchanged());
  });

  test(`${route.name} accepts the space's currency, and a retry without it`, async () => {
    const sendCreate = createSender(route);

    assertStatus(await sendCreate({ currency: 'KRW' }), route.status);
    assertStatus(await sendCreate(), 200);
  });
}
