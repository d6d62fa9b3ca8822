import { WebSocketServer } from 'ws';
import { CLOSE_CODES } from './closeCodes.js';
import { createHub } from './createHub.js';
import { handleConnection } from './handleConnection.js';
import { startListener } from './startListener.js';

const CLOSE_HANDSHAKE_TIMEOUT_MS = 2000;

/** Pings every socket each interval, and drops those that did not answer the previous ping. */
function startHeartbeat(socketServer, intervalMs) {
  const unansweredSockets = new WeakSet();
  socketServer.on('connection', (socket) => {
    socket.on('pong', () => unansweredSockets.delete(socket));
  });
  return setInterval(() => {
    for (const socket of socketServer.clients) {
      if (unansweredSockets.has(socket)) {
        socket.terminate();
      } else {
        unansweredSockets.add(socket);
        socket.ping();
      }
    }
  }, intervalMs);
}

/** Serves WebSockets at /api/realtime, and forwards the events that any instance publishes. */
export async function startRealtime(context) {
  const hub = createHub();
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/api/realtime',
    maxPayload: context.limits.socketFrameBytes,
    closeTimeout: CLOSE_HANDSHAKE_TIMEOUT_MS,
  });
  socketServer.on('connection', (socket) => handleConnection(context, hub, socket));

  function closeSockets(closeCode) {
    socketServer.clients.forEach((socket) => socket.close(closeCode));
  }

  const listener = await startListener(context, {
    onMessage: hub.dispatchMessage,
    // Reconnecting makes each client refetch, and checks its session and memberships again.
    onReconnect: () => closeSockets(CLOSE_CODES.eventsMissed),
  });
  const heartbeatTimer = startHeartbeat(socketServer, context.limits.heartbeatIntervalMs);

  return {
    handleUpgrade(request, stream, head) {
      socketServer.handleUpgrade(request, stream, head, (socket) => {
        socketServer.emit('connection', socket);
      });
    },

    async close() {
      clearInterval(heartbeatTimer);
      socketServer.close();
      closeSockets(CLOSE_CODES.shuttingDown);
      await listener.close();
    },
  };
}
