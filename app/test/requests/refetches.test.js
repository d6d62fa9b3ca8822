import { WRITE_ID_HEADER } from '@hanjip/domain/apiHeaders';
import { useQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Pressable, Text } from 'react-native';

import { createQueryFn } from '../../src/queries/queryFunctions';
import { useApiMutation } from '../../src/queries/useApiMutation';
import { apiClient } from '../../src/services/apiClient';
import { refetchQueries } from '../../src/services/invalidation';
import { startOutboxSync } from '../../src/services/outboxSync';
import { getSpaceQueryKey } from '../../src/services/queryKeys';
import { handleEvent, handleUnavailableSocket } from '../../src/services/realtimeHandlers';
import { useConnectionStore } from '../../src/stores/connectionStore';
import { useOutboxStore } from '../../src/stores/outboxStore';
import { getQueryClient } from '../../src/stores/sessionStore';
import * as backoff from '../../src/utils/backoff';
import { addCleanup } from '../support/cleanups';
import { pressButton } from '../support/interactions';
import { enqueueExpense } from '../support/outbox';
import { renderComponent } from '../support/renderComponent';
import { waitForRequest } from '../support/requests';
import { createErrorReply, HTML_PAGE_REPLY, PENDING_REPLY } from '../support/startApiStub';

const SPACE_ID = 'mapo';
const QUERY_KEY = getSpaceQueryKey(SPACE_ID, 'balances');
const EVENT = { type: 'settlement.changed', spaceId: SPACE_ID };
const READ_ROUTE = 'GET /counter';
const WRITE_ROUTE = 'PUT /counter';
const CREATE_ROUTE = 'POST /spaces/:spaceId/expenses';

function Counter({ eventType }) {
  const { data } = useQuery({ queryKey: QUERY_KEY, queryFn: createQueryFn('/counter') });
  const mutation = useApiMutation({
    spaceId: SPACE_ID,
    eventType,
    mutationFn: () => apiClient.put('/counter'),
  });
  return (
    <Pressable role="button" aria-label="Write" onPress={() => mutation.mutate()}>
      <Text>Read {data?.readCount}</Text>
      <Text>{mutation.status}</Text>
    </Pressable>
  );
}

/** Shows how often the server has been read. */
async function renderCounter({ eventType = EVENT.type, routes } = {}) {
  let readCount = 0;
  const device = await renderComponent(<Counter eventType={eventType} />, {
    routes: { [READ_ROUTE]: () => ({ readCount: ++readCount }), [WRITE_ROUTE]: {}, ...routes },
  });
  await screen.findByText('Read 1');
  return device;
}

async function countReads(api) {
  await waitFor(() => expect(getQueryClient().isFetching()).toBe(0));
  return api.getRequests(READ_ROUTE).length;
}

/** Resolves with the write's event once the write has `status` and its refetch has ended. */
async function sendWrite(api, status = 'success') {
  await pressButton('Write');
  await screen.findByText(status);
  await countReads(api);
  return { ...EVENT, writeId: api.getRequests(WRITE_ROUTE)[0].headers[WRITE_ID_HEADER] };
}

function receiveEvent(event) {
  return act(() => handleEvent(event));
}

describe("the user's own write", () => {
  test('refetches once when its event follows the response', async () => {
    const { api } = await renderCounter();

    await receiveEvent(await sendWrite(api));

    expect(await countReads(api)).toBe(2);
  });

  test('refetches once when its event precedes the response', async () => {
    function emitEventFirst({ headers }) {
      handleEvent({ ...EVENT, writeId: headers[WRITE_ID_HEADER] });
      return {};
    }
    const { api } = await renderCounter({ routes: { [WRITE_ROUTE]: emitEventFirst } });

    await sendWrite(api);

    expect(await countReads(api)).toBe(2);
  });

  test('refetches what only its event outdates', async () => {
    const { api } = await renderCounter({ eventType: 'invite.changed' });

    await receiveEvent(await sendWrite(api));

    expect(await countReads(api)).toBe(2);
  });

  test('refetches when it commits after its failure and an unrelated refetch', async () => {
    const { api } = await renderCounter({ routes: { [WRITE_ROUTE]: HTML_PAGE_REPLY } });
    const event = await sendWrite(api, 'error');
    await act(() => refetchQueries());

    await receiveEvent(event);

    expect(await countReads(api)).toBe(3);
  });

  test.each([
    ['another member', undefined],
    ['a second phone of the account', 'another-write-id'],
  ])('does not hide a change by %s', async (_author, writeId) => {
    const { api } = await renderCounter();
    await sendWrite(api);

    await receiveEvent({ ...EVENT, writeId });

    expect(await countReads(api)).toBe(3);
  });
});

test('a burst of events lets the request in flight finish, and repeats it once', async () => {
  const { api } = await renderCounter();

  await act(async () => {
    const refetch = getQueryClient().refetchQueries({ queryKey: QUERY_KEY });
    await Promise.all([refetch, ...Array.from({ length: 20 }, () => handleEvent(EVENT))]);
  });

  expect(await countReads(api)).toBe(3);
});

test('a socket that cannot connect is replaced by a refetch', async () => {
  const { api } = await renderCounter();

  await act(handleUnavailableSocket);

  expect(await countReads(api)).toBe(2);
});

describe('a cancelled read', () => {
  async function cancelRead() {
    const { api } = await renderCounter();
    const request = jest.spyOn(apiClient, 'request');
    addCleanup(() => request.mockRestore());
    api.setRoutes({ [READ_ROUTE]: PENDING_REPLY });
    refetchQueries();
    await waitFor(() => expect(api.getRequests(READ_ROUTE)).toHaveLength(2));
    await act(() => getQueryClient().cancelQueries());
    return request.mock.results[0].value.catch((error) => error);
  }

  test('aborts its request', async () => {
    expect(await cancelRead()).toMatchObject({ code: 'ERR_CANCELED' });
  });

  test('neither fails its query nor marks the app offline', async () => {
    await cancelRead();

    expect(getQueryClient().getQueryState(QUERY_KEY).error).toBeNull();
    expect(useConnectionStore.getState().isServerReachable).toBe(true);
  });
});

test('a successful read retries an entry whose response was lost before its backoff ends', async () => {
  const calculateDelay = jest.spyOn(backoff, 'calculateBackoffDelay').mockReturnValue(3_600_000);
  addCleanup(() => calculateDelay.mockRestore());
  const { api } = await renderCounter({ routes: { [CREATE_ROUTE]: HTML_PAGE_REPLY } });
  addCleanup(startOutboxSync());
  await enqueueExpense(SPACE_ID);
  await waitFor(() => expect(calculateDelay).toHaveBeenCalled());
  api.setRoutes({ [CREATE_ROUTE]: ({ body }) => body });

  await act(() => refetchQueries());

  await waitFor(() => expect(useOutboxStore.getState().entries).toEqual([]));
});

describe('an acknowledged entry', () => {
  async function sendExpense(readReply) {
    const routes = { [CREATE_ROUTE]: ({ body }) => body };
    const { api } = await renderCounter({ routes });
    api.setRoutes({ [READ_ROUTE]: readReply });
    addCleanup(startOutboxSync());
    await enqueueExpense(SPACE_ID);
    await waitForRequest(api, CREATE_ROUTE);
    await waitFor(() => expect(getQueryClient().getQueryState(QUERY_KEY).status).toBe('error'));
  }

  test('stays in the outbox while the server cannot be read', async () => {
    await sendExpense(HTML_PAGE_REPLY);

    expect(useOutboxStore.getState().entries).toMatchObject([{ status: 'acknowledged' }]);
  });

  test('leaves the outbox when the server refuses the read', async () => {
    await sendExpense(createErrorReply(404, 'space_not_found'));

    await waitFor(() => expect(useOutboxStore.getState().entries).toEqual([]));
  });
});
