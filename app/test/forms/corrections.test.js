import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { buildBill, buildWaitingPeriod, renderBillScreen } from '../bills/billFixtures';
import { DEDUCTION, DEPOSIT_PATH, renderDepositRoute } from '../deposits/depositFixtures';
import { buildCharge, buildTenancy, createRentRoutes } from '../rent/rentFixtures';
import { buildList, buildSpace } from '../support/builders';
import { buildProperty } from '../support/buildProperty';
import { enterText, pressButton, pressElement } from '../support/interactions';
import { landlord, sita } from '../support/members';
import { renderApp } from '../support/renderApp';
import { listRequestBodies, waitForRequest } from '../support/requests';
import { createErrorReply, createReply } from '../support/startApiStub';

/** The server's reply to a corrected create whose earlier attempt it stored. */
function createIdReusedReply(stored, { isEdited = false } = {}) {
  return createErrorReply(409, 'id_reused', { stored, isEdited });
}

/** Returns a route handler that responds with each of `replies` in turn. */
function createReplySequence(...replies) {
  return () => replies.shift();
}

function renderPropertyScreen(name, routes, params) {
  const property = buildProperty('landlord');
  return renderApp({
    route: { name, params: { spaceId: property.space.id, ...params } },
    routes: { ...property.routes, ...routes },
  });
}

async function expectAlreadySaved(storedText) {
  await screen.findByText(/your latest changes weren’t saved/);
  expect(screen.getByText(storedText)).toBeOnTheScreen();
}

describe('a bill', () => {
  const CREATE_ROUTE = 'POST /spaces/:spaceId/bills';
  const UPDATE_ROUTE = 'PUT /spaces/:spaceId/bills/:billId';
  const bill = buildBill({ amountMinor: 170_000 });

  function createConflictReply(hasOnlyOwnEdits) {
    const details = { bill: { ...bill, amountMinor: 99_000, version: 2 }, hasOnlyOwnEdits };
    return createErrorReply(409, 'bill_version_conflict', details);
  }

  async function saveCorrection(routes) {
    const app = await renderBillScreen('AddBill', { bills: [bill], routes });
    await enterText('Amount', '17,000');
    await enterText('Bill name', 'Internet');
    await pressButton('Save bill');
    return app;
  }

  test('is corrected with an edit', async () => {
    const routes = { [CREATE_ROUTE]: createIdReusedReply(bill), [UPDATE_ROUTE]: bill };

    const { api } = await saveCorrection(routes);

    await screen.findByText('Bill saved');
    expect(listRequestBodies(api, UPDATE_ROUTE)).toMatchObject([
      { amountMinor: 17_000, currency: 'KRW', version: 1 },
    ]);
  });

  test('is not created again after a failed correction', async () => {
    const { api } = await saveCorrection({
      [CREATE_ROUTE]: createIdReusedReply(bill),
      [UPDATE_ROUTE]: createReplySequence(createErrorReply(500, 'unexpected_code'), bill),
    });
    await screen.findByText(/^Something went wrong/);

    await pressButton('Save bill');

    await screen.findByText('Bill saved');
    expect(api.getRequests(CREATE_ROUTE)).toHaveLength(1);
  });

  test('that was edited since is shown as stored', async () => {
    await saveCorrection({ [CREATE_ROUTE]: createIdReusedReply(bill, { isEdited: true }) });

    await expectAlreadySaved('₩170,000');
  });

  test('that is edited during the correction is shown as stored', async () => {
    await saveCorrection({
      [CREATE_ROUTE]: createIdReusedReply(bill),
      [UPDATE_ROUTE]: createConflictReply(false),
    });

    await expectAlreadySaved('₩99,000');
  });

  test('that is shown as stored can be opened', async () => {
    const routes = { [CREATE_ROUTE]: createIdReusedReply(bill, { isEdited: true }) };
    const { getCurrentRoute } = await saveCorrection(routes);

    await pressButton('Open what was saved');

    expect(getCurrentRoute()).toMatchObject({ name: 'BillDetail', params: { billId: bill.id } });
  });

  test("edit that conflicts only with the form's own attempt is resent", async () => {
    const routes = { [UPDATE_ROUTE]: createReplySequence(createConflictReply(true), bill) };
    const { api } = await renderBillScreen('EditBill', { bills: [bill], routes });
    await enterText('Amount', '17,000');

    await pressButton('Save bill');

    await screen.findByText('Bill saved');
    const [firstRequest, secondRequest] = listRequestBodies(api, UPDATE_ROUTE);
    expect(secondRequest).toEqual({ ...firstRequest, editId: expect.any(String), version: 2 });
  });
});

test("a bill's amount is corrected with an edit of its expense", async () => {
  const updateRoute = 'PUT /spaces/:spaceId/expenses/:expenseId';
  const waitingPeriods = [buildWaitingPeriod('2027-03')];
  const expense = { id: randomUUID(), version: 1 };
  const { api } = await renderBillScreen('BillAmount', {
    bills: [buildBill({ amountMinor: null, waitingPeriods })],
    params: { period: '2027-03' },
    routes: {
      'POST /spaces/:spaceId/bills/:billId/periods/:period/expense': createIdReusedReply(expense),
      [updateRoute]: expense,
    },
  });
  await enterText('Amount', '17,000');

  await pressButton('Save expense');

  await screen.findByText('Expense added');
  expect(api.getRequests(updateRoute)).toMatchObject([
    { params: { expenseId: expense.id }, body: { amountMinor: 17_000, currency: 'KRW' } },
  ]);
});

test('a charge is corrected with an edit', async () => {
  const updateRoute = 'PATCH /spaces/:spaceId/rent-charges/:chargeId';
  const charge = buildCharge(sita);
  const routes = {
    ...createRentRoutes({ tenancies: [buildTenancy(sita)], charges: [charge] }),
    'POST /spaces/:spaceId/rent-charges': createIdReusedReply(charge),
    [updateRoute]: charge,
  };
  const { api } = await renderPropertyScreen('Space', routes, { screen: 'Rent' });
  await pressButton('Previous month');
  await pressButton('Add a charge for Sita');
  await enterText('Amount', '45,000');

  await pressElement(() => screen.findByLabelText('Add charge'));

  await screen.findByText('Charge added');
  expect(listRequestBodies(api, updateRoute)).toMatchObject([{ amountMinor: 45_000 }]);
});

describe('a space', () => {
  const UPDATE_ROUTE = 'PATCH /spaces/:spaceId';

  test('is corrected with an edit', async () => {
    const member = { ...landlord, role: 'member' };
    const group = buildSpace({ kind: 'friend_group', name: 'Busn trip', member });
    const { api } = await renderApp({
      route: { name: 'CreateGroup' },
      routes: {
        'POST /spaces': createIdReusedReply(group),
        [UPDATE_ROUTE]: ({ body }) => ({ ...group, ...body }),
      },
    });
    await enterText('Group name', 'Busan trip');

    await pressButton('Create group');

    await screen.findByRole('tab', { name: 'Balances' });
    expect(listRequestBodies(api, UPDATE_ROUTE)).toMatchObject([{ name: 'Busan trip' }]);
  });

  test('is shown as stored if the correction changes who lives there', async () => {
    const property = buildSpace({ member: { ...sita, isManager: true } });
    const routes = { 'POST /spaces': createIdReusedReply(property) };
    await renderApp({ route: { name: 'CreateProperty' }, routes });
    await enterText('Property name', 'Mapo House');

    await pressButton('Create property');

    await expectAlreadySaved('Organiser');
  });
});

test('a deposit entry is corrected with an edit', async () => {
  const updateRoute = `PUT ${DEPOSIT_PATH}/entries/:entryId`;
  const { api } = await renderDepositRoute('DepositEntryForm', {
    routes: {
      [`POST ${DEPOSIT_PATH}/entries`]: createIdReusedReply(DEDUCTION),
      [updateRoute]: DEDUCTION,
    },
  });
  await enterText('Amount', '5,000');

  await pressButton('Save entry');

  await screen.findByText('Entry saved');
  expect(listRequestBodies(api, updateRoute)).toMatchObject([{ amountMinor: 5000 }]);
});

test('an announcement is corrected with an edit', async () => {
  const updateRoute = 'PUT /spaces/:spaceId/announcements/:announcementId';
  const { api } = await renderPropertyScreen('AnnouncementForm', {
    'POST /spaces/:spaceId/announcements': createIdReusedReply({ body: 'No water on Friday' }),
    [updateRoute]: {},
  });
  await enterText('Announcement', 'No water on Saturday');

  await pressButton('Post announcement');

  expect((await waitForRequest(api, updateRoute)).body).toEqual({ body: 'No water on Saturday' });
});

test('a guest is shown as stored', async () => {
  await renderPropertyScreen('Members', {
    'GET /spaces/:spaceId/invites': buildList([]),
    'POST /spaces/:spaceId/guests': createIdReusedReply({ name: 'Hanna' }),
  });
  await pressButton('Add guest');
  await enterText('Guest’s name', 'Hana');

  await pressButton('Add');

  await expectAlreadySaved('Hanna');
});

test('a personal invite is shown as stored', async () => {
  const invite = { monthlyRentMinor: 4_500_000, depositAgreedMinor: null, startDate: null };
  await renderPropertyScreen('PersonalInvite', {
    'POST /spaces/:spaceId/invites': createIdReusedReply(invite),
  });
  await enterText('Monthly rent', '450,000');

  await pressButton('Create invite');

  await expectAlreadySaved('₩4,500,000');
});

describe('a maintenance', () => {
  const REQUESTS_PATH = '/spaces/:spaceId/maintenance-requests';
  const UPDATE_ROUTE = `POST ${REQUESTS_PATH}/:requestId/updates`;
  const request = {
    id: randomUUID(),
    reporterMemberId: sita.id,
    title: 'Leaking tap',
    description: 'It drips all night',
    status: 'open',
    photoCount: 0,
    createdAt: '2027-01-09T03:00:00.000Z',
    updates: [],
  };

  async function saveCorrectedUpdate() {
    const routes = {
      [`GET ${REQUESTS_PATH}/:requestId`]: request,
      [UPDATE_ROUTE]: createReplySequence(
        createIdReusedReply({ status: null, note: 'Plumber on Friday' }),
        createReply(201, {}),
      ),
    };
    const app = await renderPropertyScreen('MaintenanceDetail', routes, { requestId: request.id });
    await pressButton('Update request');
    await enterText('Note for the tenant', 'Plumber on Monday');
    await pressButton('Save update');
    return app;
  }

  test('request is shown as stored', async () => {
    const routes = { [`POST ${REQUESTS_PATH}`]: createIdReusedReply(request) };
    await renderPropertyScreen('MaintenanceForm', routes);
    await enterText('What needs fixing?', 'Leaking shower');
    await enterText('Details', 'It drips all night');

    await pressButton('Send request');

    await expectAlreadySaved('Leaking tap');
  });

  test('update is shown as stored', async () => {
    await saveCorrectedUpdate();

    await expectAlreadySaved('Plumber on Friday');
  });

  test("update's correction can be sent with a new id", async () => {
    const { api } = await saveCorrectedUpdate();

    await pressButton('Send my changes as a new update');

    await waitFor(() => expect(api.getRequests(UPDATE_ROUTE)).toHaveLength(2));
    const [refusedRequest, newRequest] = listRequestBodies(api, UPDATE_ROUTE);
    expect(newRequest.note).toBe('Plumber on Monday');
    expect(newRequest.id).not.toBe(refusedRequest.id);
  });
});

test('an import is shown as stored', async () => {
  const importRoute = 'POST /spaces/:spaceId/imports';
  const summary = {
    expenseCount: 2,
    settlementCount: 0,
    guestCount: 1,
    duplicateCount: 0,
    firstDate: '2026-11-02',
    lastDate: '2026-11-28',
    skippedRows: [],
    changedImports: [],
    missingMemberIds: [],
    returningMemberIds: [],
    otherCurrencies: [],
    mismatchedTotals: [],
    people: [
      { name: 'Bora', memberId: null, suggestedMemberId: null, netMinor: 0, fileTotalMinor: null },
    ],
  };
  const storedReply = createIdReusedReply({ ...summary, expenseCount: 77 });
  await renderPropertyScreen('Import', {
    'GET /spaces/:spaceId/imports': { items: [] },
    [importRoute]: createReplySequence(summary, summary, storedReply),
  });
  await pressButton('Choose file');
  await pressButton('Preview import');

  await pressButton(/^Import 2/);

  await expectAlreadySaved('77');
});
