import { once } from 'node:events';
import net from 'node:net';

const HOST = '127.0.0.1';
const DEFAULT_POSTGRES_PORT = 5432;

/** Starts a TCP proxy that injects network faults. Connect to the returned `databaseUrl`. */
export async function startDatabaseProxy(targetDatabaseUrl) {
  const { hostname, port } = new URL(targetDatabaseUrl);
  const sockets = [];
  let isRefusing = false;

  const proxyServer = net.createServer((clientSocket) => {
    if (isRefusing) {
      clientSocket.resetAndDestroy();
      return;
    }
    const databaseSocket = net.connect(port || DEFAULT_POSTGRES_PORT, hostname);
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
    for (const socket of [clientSocket, databaseSocket]) {
      // A reset by either peer is an expected result of a fault.
      sockets.push(socket.setNoDelay().on('error', () => {}));
    }
  });
  await once(proxyServer.listen(0, HOST), 'listening');
  const proxyUrl = new URL(targetDatabaseUrl);
  proxyUrl.host = `${HOST}:${proxyServer.address().port}`;

  function destroyConnections() {
    sockets.splice(0).forEach((socket) => socket.destroy());
  }

  return {
    databaseUrl: proxyUrl.href,
    destroyConnections,

    /** Stops forwarding on the open connections without closing them, as when a host becomes unreachable. */
    stallConnections() {
      sockets.forEach((socket) => socket.unpipe());
    },

    /** Destroys the open connections and refuses new ones until endOutage(). */
    startOutage() {
      isRefusing = true;
      destroyConnections();
    },

    endOutage() {
      isRefusing = false;
    },

    close() {
      proxyServer.close();
      destroyConnections();
    },
  };
}
