import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import {
  acceptExpense,
  addExpense,
  buildExpense,
  CREATE_ROUTE,
  LIST_ROUTE,
  openExpensesTab,
  space,
  UPDATE_ROUTE,
} from '../expenses/expenseFixtures';
import { expectText } from '../support/assertions';
import { enterText, pressButton } from '../support/interactions';
import { sita } from '../support/members';
import { enqueueExpense } from '../support/outbox';
import { waitForRequest } from '../support/requests';
import {
  createErrorReply,
  createReply,
  HTML_PAGE_REPLY,
  PENDING_REPLY,
} from '../support/startApiStub';
import {
  failFirstCreate,
  getSentTitles,
  queueExpensesOffline,
  waitForSentTitles,
} from './outboxFixtures';

const DEPARTED_REPLY = createErrorReply(409, 'member_departed', { name: 'Minjun' });

test('sends queued expenses in order on reconnect', async () => {
  const { api, setOnline } = await queueExpensesOffline(['Rice', 'Eggs']);
  await setOnline(true);

  await waitForSentTitles(api, ['Rice', 'Eggs']);
});

test('sends the next expense while the lists are still being refetched', async () => {
  const { api } = await openExpensesTab();
  api.setRoutes({ [LIST_ROUTE]: PENDING_REPLY });
  await addExpense({ title: 'Rice' });
  await addExpense({ title: 'Eggs' });

  await waitForSentTitles(api, ['Rice', 'Eggs']);
});

describe('while the request of one expense hangs', () => {
  async function addHangingExpense() {
    let releaseRequest;
    const reply = new Promise((resolve) => (releaseRequest = resolve));
    const { api } = await openExpensesTab(failFirstCreate(reply));
    api.setRoutes({ [UPDATE_ROUTE]: ({ body }) => buildExpense({ id: body.id }) });
    await addExpense({ title: 'Rice' });
    await waitForSentTitles(api, ['Rice']);
    return { api, releaseRequest };
  }

  test('stores the next expense', async () => {
    const { api } = await addHangingExpense();
    await addExpense({ title: 'Eggs' });

    await screen.findByText('Expense added');
    expect(getSentTitles(api)).toEqual(['Rice', 'Eggs']);
  });

  test('sends its correction only after its response', async () => {
    const { api, releaseRequest } = await addHangingExpense();
    await pressButton(/Rice/);
    await pressButton('Edit expense');
    await enterText('Title', 'Brown rice');
    await pressButton('Save expense');
    await enqueueExpense(space.id, { title: 'Eggs' });
    await waitForSentTitles(api, ['Rice', 'Eggs']);

    releaseRequest(createErrorReply(500, 'internal_error'));

    await waitForSentTitles(api, ['Rice', 'Eggs', 'Brown rice']);
  });
});

test('sends the outbox after the app is killed and restarted', async () => {
  const { api, restart, setOnline } = await queueExpensesOffline(['Rice']);
  await restart();
  await setOnline(true);

  await waitForSentTitles(api, ['Rice']);
});

test('retries with the same id when no API response arrives', async () => {
  const { api } = await openExpensesTab(failFirstCreate(createReply(504, 'Gateway Timeout')));
  await addExpense({ title: 'Rice' });

  await waitForSentTitles(api, ['Rice', 'Rice']);
  const [firstRequest, secondRequest] = api.getRequests(CREATE_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('syncs once a server that was unreachable on a working network returns', async () => {
  const { api } = await openExpensesTab();
  api.setReachable(false);
  await addExpense({ title: 'Rice' });
  await screen.findByText('Pending sync');
  api.setReachable(true);

  await waitForSentTitles(api, ['Rice']);
});

test('sends the rest of the outbox after a refused expense', async () => {
  const { api, setOnline } = await queueExpensesOffline(
    ['Rice', 'Eggs'],
    failFirstCreate(DEPARTED_REPLY),
  );

  await setOnline(true);

  await waitForSentTitles(api, ['Rice', 'Eggs']);
});

test('keeps a refused expense with its reason', async () => {
  await openExpensesTab(failFirstCreate(DEPARTED_REPLY));
  await addExpense({ title: 'Rice' });

  await pressButton(/Needs attention/);

  await screen.findByRole('alert', { name: 'This expense couldn’t be saved' });
  const banner = screen.getByRole('alert', { name: 'This expense couldn’t be saved' });
  expect(banner).toHaveTextContent(/Minjun has left/);
});

test('sends a refused expense again after it is edited', async () => {
  const { api } = await openExpensesTab(failFirstCreate(DEPARTED_REPLY));
  await addExpense({ title: 'Rice' });
  await pressButton(/Needs attention/);
  await pressButton('Edit expense');
  await enterText('Title', 'Brown rice');
  await pressButton('Save expense');

  await waitForSentTitles(api, ['Rice', 'Brown rice']);
});

test('never sends an expense that was discarded offline', async () => {
  const { api, setOnline } = await queueExpensesOffline(['Rice', 'Eggs']);
  await pressButton(/Rice/);
  await pressButton('Discard expense');
  await pressButton('Discard');
  await setOnline(true);

  await waitForSentTitles(api, ['Eggs']);
});

test('states that an expense was added only once the server has stored it', async () => {
  let acceptRequest;
  const acceptance = new Promise((resolve) => (acceptRequest = resolve));
  const { api } = await openExpensesTab({
    routes: { [CREATE_ROUTE]: (request) => acceptance.then(() => acceptExpense(request)) },
  });
  await addExpense();
  await waitForRequest(api, CREATE_ROUTE);
  expect(screen.queryByText('Expense added')).toBeNull();

  acceptRequest();

  await expectText('Expense added');
});

test('an HTML page with status 200 acknowledges nothing', async () => {
  const { api, restart } = await openExpensesTab({ routes: { [CREATE_ROUTE]: HTML_PAGE_REPLY } });
  await addExpense({ title: 'Rice' });
  await screen.findByText('Saved on this phone. Not synced yet.');
  const storeExpense = jest.fn(acceptExpense);
  api.setRoutes({ [CREATE_ROUTE]: storeExpense });
  await restart();

  await waitFor(() => expect(storeExpense).toHaveBeenCalled());
});

describe('when the server responds with 500 to one expense', () => {
  async function addFailingExpense() {
    const app = await openExpensesTab({
      routes: {
        [CREATE_ROUTE]: (request) =>
          request.body.title === 'Rice'
            ? createErrorReply(500, 'internal_error')
            : acceptExpense(request),
        [UPDATE_ROUTE]: ({ body }) => buildExpense({ id: body.id, title: body.title }),
      },
    });
    await addExpense({ title: 'Rice' });
    await screen.findByText('Saved on this phone. Not synced yet.');
    return app;
  }

  test('shows the error', async () => {
    await addFailingExpense();
    await pressButton(/Rice/);

    await expectText(/went wrong on our side. It’s safe on this phone/);
  });

  test('sends the next expense', async () => {
    await addFailingExpense();
    await addExpense({ title: 'Eggs' });

    await expectText('Expense added');
  });

  test('sends its correction', async () => {
    const { api } = await addFailingExpense();
    await pressButton(/Rice/);
    await pressButton('Edit expense');
    await enterText('Title', 'Brown rice');
    await pressButton('Save expense');

    await screen.findByText('Expense updated');
    expect(getSentTitles(api).at(-1)).toBe('Brown rice');
  });
});

test('a version 1 entry takes its currency from the cached space', async () => {
  const { api, profile, restart, setOnline } = await openExpensesTab();
  await waitFor(async () =>
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain(
      'KRW',
    ),
  );
  await setOnline(false);
  const { shares, ...fields } = buildExpense();
  const request = { ...fields, participants: [{ memberId: sita.id }] };
  const entries = [{ spaceId: space.id, request, isSent: false, rejection: null }];
  await AsyncStorage.setItem(
    `hanjip.expenseQueue.${profile.id}`,
    JSON.stringify({ version: 1, entries }),
  );
  await restart();
  await setOnline(true);

  expect((await waitForRequest(api, CREATE_ROUTE)).body).toEqual({ ...request, currency: 'KRW' });
});

test('keeps the form open when the outbox cannot be stored', async () => {
  const { getCurrentRoute } = await openExpensesTab();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk is full'));
  await addExpense({ title: 'Rice' });

  await expectText('Something went wrong. Please try again.');
  expect(getCurrentRoute().name).toBe('AddExpense');
});

test('offers on Home to discard an expense of a property that the user can no longer access', async () => {
  const { api, restart, setOnline } = await queueExpensesOffline(['Rice']);
  const notFoundReply = createErrorReply(404, 'space_not_found');
  api.setRoutes({
    'GET /home': { spaces: [], attentionItems: [] },
    'GET /spaces/:spaceId': notFoundReply,
    'GET /spaces/:spaceId/members': notFoundReply,
    [CREATE_ROUTE]: notFoundReply,
  });
  await restart();
  await setOnline(true);
  // The refetch replaces the cached Home, and with it the row to press.
  await screen.findByText(/^Welcome, /);
  await pressButton(/Rice wasn’t saved/);

  // One synchronous step: the refusal of a cached space remounts the button.
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Discard expense' })).toBeOnTheScreen(),
  );
});
