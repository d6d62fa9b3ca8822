import pg from 'pg';
import { REALTIME_CHANNEL } from './events.js';

const RECONNECT_DELAY_MS = 500;

/**
 * Holds a LISTEN connection outside the pool, and reopens it whenever it is lost.
 *
 * @param onMessage Called with each published message.
 * @param onReconnect Called when listening has resumed; messages of the gap are lost.
 */
export async function startListener({ pool, logger, limits }, { onMessage, onReconnect }) {
  let client;
  let reconnectTimer;
  let isClosed = false;

  async function connectClient() {
    client = new pg.Client({
      ...pool.connectionOptions,
      application_name: 'hanjip-listener',
    });
    client.on('notification', ({ payload }) => onMessage(JSON.parse(payload)));
    client.on('error', (error) => logger.warn({ err: error }, 'LISTEN connection lost'));
    client.on('end', scheduleReconnect);
    await client.connect();
    await client.query(`LISTEN ${REALTIME_CHANNEL}`);
  }

  /** Ending the client emits 'end', which schedules the next attempt. */
  function discardClient(error) {
    logger.warn({ err: error }, 'LISTEN connection failed');
    return client.end();
  }

  function scheduleReconnect() {
    if (!isClosed) {
      reconnectTimer = setTimeout(
        () => connectClient().then(onReconnect, discardClient),
        RECONNECT_DELAY_MS,
      );
    }
  }

  await connectClient();
  // A connection that a network fault interrupted emits nothing until a query times out on it.
  const heartbeatTimer = setInterval(
    () => client.query('SELECT 1').catch(discardClient),
    limits.heartbeatIntervalMs,
  );

  return {
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      clearInterval(heartbeatTimer);
      await client.end();
    },
  };
}
