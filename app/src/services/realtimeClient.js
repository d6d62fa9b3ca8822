import { calculateBackoffDelay } from '../utils/backoff';

const CONNECT_TIMEOUT_MS = 15_000;
/** A socket that lasted this long resets the backoff. */
const STABLE_CONNECTION_MS = 10_000;

/** Returns null for a frame that is not one of the API's events. */
function parseEvent(frame) {
  try {
    const event = JSON.parse(frame);
    return typeof event?.type === 'string' ? event : null;
  } catch {
    return null;
  }
}

/** Keeps one authenticated socket open, joined to the spaces last given to setSpaceIds. */
export function createRealtimeClient({
  apiUrl,
  WebSocket,
  token,
  onOpen,
  onEvent,
  onForeignFrame,
}) {
  let socket = null;
  let spaceIds = [];
  let failureCount = 0;
  let openedAt = null;
  let timer;

  function send(message) {
    socket.send(JSON.stringify(message));
  }

  function joinSpaces(ids) {
    for (const spaceId of ids) send({ type: 'join', spaceId });
  }

  function close() {
    clearTimeout(timer);
    openedAt = null;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function reconnectWithBackoff() {
    if (openedAt !== null && Date.now() - openedAt >= STABLE_CONNECTION_MS) failureCount = 0;
    close();
    timer = setTimeout(connect, calculateBackoffDelay(failureCount));
    failureCount += 1;
  }

  function connect() {
    close();
    timer = setTimeout(reconnectWithBackoff, CONNECT_TIMEOUT_MS);
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/api/realtime`);
    socket.onopen = () => {
      clearTimeout(timer);
      openedAt = Date.now();
      send({ type: 'authenticate', token });
      joinSpaces(spaceIds);
      onOpen();
    };
    socket.onmessage = (message) => {
      const event = parseEvent(message.data);
      if (event) onEvent(event);
      else onForeignFrame();
    };
    socket.onclose = reconnectWithBackoff;
    // Every error is followed by a close event, which reconnects.
    socket.onerror = () => {};
  }

  function setSpaceIds(nextSpaceIds) {
    if (openedAt !== null) joinSpaces(nextSpaceIds.filter((id) => !spaceIds.includes(id)));
    spaceIds = nextSpaceIds;
  }

  return { connect, reconnectWithBackoff, close, setSpaceIds };
}
