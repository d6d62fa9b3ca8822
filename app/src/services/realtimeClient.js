import { calculateBackoffDelay } from '../utils/backoff';

/** Until the first subscription, because a proxy can open a socket that the server never answers. */
const CONNECT_TIMEOUT_MS = 15_000;
/** A socket that lasted this long resets the backoff. */
const STABLE_CONNECTION_MS = 10_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;
/** The server answers each frame with one of these. */
const ANSWER_TYPES = ['authenticated', 'joined', 'error'];

/** Returns null for a frame that is not one of the API's events. */
function parseEvent(frame) {
  try {
    const event = JSON.parse(frame);
    return typeof event?.type === 'string' ? event : null;
  } catch {
    return null;
  }
}

/**
 * Keeps one authenticated socket open, joined to the spaces last given to setSpaceIds.
 *
 * @param onSubscribed Called with `{ spaceIds, isNewSocket }` when the server has answered every
 *   frame sent so far, from when on no event of the account or of those spaces is missed.
 * @param onUnavailable Called when the socket that connect() opened fails before that.
 * @param onTokenRefused Called when the server refuses `token` on a new socket.
 */
export function createRealtimeClient({
  apiUrl,
  WebSocket,
  token,
  onOpen,
  onEvent,
  onSubscribed,
  onUnavailable,
  onTokenRefused,
  onForeignFrame,
}) {
  let socket = null;
  let spaceIds = [];
  let failureCount = 0;
  let openedAt = null;
  let timer;
  let isFirstAttempt = false;
  let unansweredFrameCount = 0;
  /** The next argument of onSubscribed. */
  let subscription;

  function send(message) {
    unansweredFrameCount += 1;
    socket.send(JSON.stringify(message));
  }

  function joinSpaces(ids) {
    for (const spaceId of ids) send({ type: 'join', spaceId });
    subscription.spaceIds.push(...ids);
  }

  function handleAnswer() {
    unansweredFrameCount -= 1;
    if (unansweredFrameCount > 0) return;
    clearTimeout(timer);
    isFirstAttempt = false;
    onSubscribed(subscription);
    subscription = { spaceIds: [], isNewSocket: false };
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
    timer = setTimeout(openSocket, calculateBackoffDelay(failureCount));
    failureCount += 1;
    if (isFirstAttempt) onUnavailable();
    isFirstAttempt = false;
  }

  function openSocket() {
    close();
    unansweredFrameCount = 0;
    subscription = { spaceIds: [], isNewSocket: true };
    timer = setTimeout(reconnectWithBackoff, CONNECT_TIMEOUT_MS);
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/api/realtime`);
    socket.onopen = () => {
      openedAt = Date.now();
      send({ type: 'authenticate', token });
      joinSpaces(spaceIds);
      onOpen();
    };
    socket.onmessage = (message) => {
      const event = parseEvent(message.data);
      if (!event) onForeignFrame();
      else if (ANSWER_TYPES.includes(event.type)) handleAnswer();
      else onEvent(event);
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHENTICATED_CLOSE_CODE && subscription.isNewSocket) onTokenRefused();
      reconnectWithBackoff();
    };
    // Every error is followed by a close event, which reconnects.
    socket.onerror = () => {};
  }

  function connect() {
    isFirstAttempt = true;
    openSocket();
  }

  function setSpaceIds(nextSpaceIds) {
    if (openedAt !== null) joinSpaces(nextSpaceIds.filter((id) => !spaceIds.includes(id)));
    spaceIds = nextSpaceIds;
  }

  return { connect, reconnectWithBackoff, close, setSpaceIds };
}
