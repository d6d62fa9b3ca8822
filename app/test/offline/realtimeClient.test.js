import { createRealtimeClient } from '../../src/services/realtimeClient';

const ABNORMAL_CLOSE_CODE = 1006;

function connectClient() {
  const sockets = [];
  class FakeWebSocket {
    sentMessages = [];
    constructor(url) {
      this.url = url;
      sockets.push(this);
    }
    send(text) {
      this.sentMessages.push(JSON.parse(text));
    }
    close() {}
  }
  const handlers = { onSubscribed: jest.fn(), onUnavailable: jest.fn() };
  const client = createRealtimeClient({
    apiUrl: 'https://hanjip.test',
    WebSocket: FakeWebSocket,
    token: 'secret',
    onOpen() {},
    onEvent() {},
    ...handlers,
  });
  client.connect();
  return { client, sockets, ...handlers };
}

function receiveFrames(socket, types) {
  for (const type of types) socket.onmessage({ data: JSON.stringify({ type }) });
}

function measureReconnectDelay(sockets) {
  const closedAt = Date.now();
  sockets.at(-1).onclose({ code: ABNORMAL_CLOSE_CODE });
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  Math.random.mockRestore();
  jest.useRealTimers();
});

test('sends the token in the first message, not in the URL', () => {
  const { sockets } = connectClient();
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://hanjip.test/api/realtime');
  expect(sockets[0].sentMessages).toEqual([{ type: 'authenticate', token: 'secret' }]);
});

test('joins its spaces again after a reconnect', () => {
  const { client, sockets } = connectClient();
  sockets[0].onopen();
  client.setSpaceIds(['mapo']);
  measureReconnectDelay(sockets);
  sockets[1].onopen();

  expect(sockets[1].sentMessages).toContainEqual({ type: 'join', spaceId: 'mapo' });
});

test('reports one subscription once every join is answered', () => {
  const { client, sockets, onSubscribed } = connectClient();
  client.setSpaceIds(['mapo', 'closed']);
  sockets[0].onopen();

  receiveFrames(sockets[0], ['authenticated', 'joined', 'error']);

  expect(onSubscribed.mock.calls).toEqual([[{ spaceIds: ['mapo', 'closed'], isNewSocket: true }]]);
});

test('reports a later join as a subscription to that space only', () => {
  const { client, sockets, onSubscribed } = connectClient();
  client.setSpaceIds(['mapo']);
  sockets[0].onopen();
  receiveFrames(sockets[0], ['authenticated', 'joined']);

  client.setSpaceIds(['mapo', 'jeju']);
  receiveFrames(sockets[0], ['joined']);

  expect(onSubscribed).toHaveBeenLastCalledWith({ spaceIds: ['jeju'], isNewSocket: false });
});

test('reports an unavailable socket for the first failed attempt only', () => {
  const { sockets, onUnavailable } = connectClient();

  measureReconnectDelay(sockets);
  measureReconnectDelay(sockets);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('doubles the reconnect delay up to 30 seconds', () => {
  const { sockets } = connectClient();
  const delays = Array.from({ length: 7 }, () => measureReconnectDelay(sockets));

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('resets the delay after a stable connection', () => {
  const { sockets } = connectClient();
  measureReconnectDelay(sockets);
  sockets[1].onopen();
  jest.advanceTimersByTime(10_000);

  expect(measureReconnectDelay(sockets)).toBe(1000);
});

test('replaces a socket that does not open within the timeout', () => {
  const { sockets } = connectClient();
  jest.advanceTimersByTime(16_000);

  expect(sockets).toHaveLength(2);
});

test('reports a socket that opens and is never answered as unavailable', () => {
  const { sockets, onUnavailable } = connectClient();
  sockets[0].onopen();
  jest.advanceTimersByTime(16_000);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('keeps a subscribed socket past the timeout', () => {
  const { sockets } = connectClient();
  sockets[0].onopen();
  receiveFrames(sockets[0], ['authenticated']);
  jest.advanceTimersByTime(16_000);

  expect(sockets).toHaveLength(1);
});

test('does not reconnect after close', () => {
  const { client, sockets } = connectClient();
  sockets[0].onclose({ code: ABNORMAL_CLOSE_CODE });
  client.close();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
