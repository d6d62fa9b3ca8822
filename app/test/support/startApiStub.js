import { once } from 'node:events';
import { createServer, globalAgent } from 'node:http';
import { text } from 'node:stream/consumers';
import { URL } from 'node:url';
import { API_RESPONSE_HEADERS, WRITE_ID_HEADER } from '@hanjip/domain/apiHeaders';
import { waitFor } from '@testing-library/react-native';
import { WebSocketServer } from 'ws';

class Reply {
  constructor(status, contentType, text, headers = API_RESPONSE_HEADERS) {
    this.status = status;
    this.headers = { ...headers, 'Content-Type': contentType };
    this.text = text;
  }
}

export function createReply(status, body) {
  return new Reply(status, 'application/json', JSON.stringify(body));
}

export function createTextReply(contentType, text) {
  return new Reply(200, contentType, text);
}

/** A JSON reply without the API's marker header. */
export function createProxyReply(status, body) {
  return new Reply(status, 'application/json', JSON.stringify(body), {});
}

/** The response of a captive portal or a misconfigured proxy. */
export const HTML_PAGE_REPLY = createTextReply('text/html', '<html>Sign in to Wi-Fi</html>');

export function createErrorReply(status, code, details = {}) {
  return createReply(status, { error: { code, message: `Stubbed error: code=${code}`, details } });
}

/** A route's value that never responds, for a test of a loading or sending state. */
export const PENDING_REPLY = new Promise(() => {});

/** Returns the path parameters if `request` matches a route such as 'GET /spaces/:spaceId'. */
function matchRoute(route, { method, path }) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
}

async function readRequest(incomingMessage) {
  const { method, headers } = incomingMessage;
  const url = new URL(incomingMessage.url, 'http://localhost');
  const bodyText = await text(incomingMessage);
  const isJson = bodyText && headers['content-type']?.includes('json');
  return {
    method,
    headers,
    path: url.pathname.replace(/^\/api/, ''),
    query: Object.fromEntries(url.searchParams),
    body: isJson ? JSON.parse(bodyText) : bodyText,
  };
}

/**
 * Starts an HTTP and WebSocket server on loopback that responds from a route table.
 *
 * A request without a route is logged as an error, which fails the test.
 *
 * @param initialRoutes Maps 'METHOD /path/:param' to a JSON body, a Reply, a promise of either, or
 *   a function from `{ body, params, query, headers }` to one. The last matching route responds.
 */
export async function startApiStub(initialRoutes) {
  const routes = { ...initialRoutes };
  const requests = [];
  const heldResponses = new Set();
  let isReachable = true;
  let subscriptionCount = 0;

  async function resolveReply(request) {
    const route = Object.keys(routes).findLast((candidate) => matchRoute(candidate, request));
    if (!route) throw new Error(`The API stub has no route for ${request.method} ${request.path}`);
    const handler = routes[route];
    const params = matchRoute(route, request);
    const result = await (typeof handler === 'function'
      ? handler({ ...request, params })
      : handler);
    return result instanceof Reply ? result : createReply(200, result);
  }

  async function handleRequest(incomingMessage, response) {
    const request = await readRequest(incomingMessage);
    requests.push(request);
    heldResponses.add(response);
    response.on('close', () => heldResponses.delete(response));
    const reply = await resolveReply(request);
    heldResponses.delete(response);
    response.writeHead(reply.status, reply.headers);
    response.end(reply.text);
  }

  const httpServer = createServer((incomingMessage, response) =>
    handleRequest(incomingMessage, response).catch((error) => {
      // ECONNRESET means that the connection closed while the request's body was being read.
      if (error.code !== 'ECONNRESET') console.error(error);
      response.destroy();
    }),
  );
  const socketServer = new WebSocketServer({ server: httpServer });
  socketServer.on('connection', (socket) => {
    let unconfirmedCount = 0;
    socket.on('message', (frame) => {
      const { type, spaceId } = JSON.parse(frame);
      socket.send(JSON.stringify({ type: type === 'join' ? 'joined' : 'authenticated', spaceId }));
      // The pong shows that the app has handled the answer.
      socket.ping();
      unconfirmedCount += 1;
    });
    socket.on('pong', () => {
      unconfirmedCount -= 1;
      if (unconfirmedCount === 0) subscriptionCount += 1;
    });
  });
  httpServer.on('connection', (connection) => isReachable || connection.destroy());
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  function closeConnections() {
    httpServer.closeAllConnections();
    for (const socket of socketServer.clients) socket.terminate();
  }

  const { address, port } = httpServer.address();

  return {
    url: `http://${address}:${port}`,

    /** Whether the app awaits no response, apart from those that a route's pending promise holds. */
    isIdle() {
      const activeSockets = globalAgent.sockets[globalAgent.getName({ host: address, port })] ?? [];
      return activeSockets.length === heldResponses.size;
    },

    setRoutes(changedRoutes) {
      Object.assign(routes, changedRoutes);
    },

    getRequests: (route = '.*') =>
      requests
        .map((request) => ({ ...request, params: matchRoute(route, request) }))
        .filter(({ params }) => params),

    /** @param request The write that causes `event`, if that comes from the app under test. */
    async emitEvent(event, request) {
      await waitFor(() => expect(socketServer.clients.size).toBeGreaterThan(0));
      const frame = JSON.stringify({ ...event, writeId: request?.headers[WRITE_ID_HEADER] });
      for (const socket of socketServer.clients) socket.send(frame);
    },

    /** How often the app has received the answers to all of its socket frames. */
    getSubscriptionCount: () => subscriptionCount,

    setReachable(shouldBeReachable) {
      isReachable = shouldBeReachable;
      if (!isReachable) closeConnections();
    },

    async close() {
      httpServer.close();
      closeConnections();
      await once(httpServer, 'close');
    },
  };
}
