import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { publishEvent } from '../../src/realtime/events.js';
import { waitUntil } from './waitUntil.js';

const NON_EVENT_TYPES = ['authenticated', 'joined', 'error', 'test.barrier'];

/** Opens a socket without authenticating. `options` go to ws. The server closes it when it stops. */
export async function openSocket(server, options) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/realtime`, options);
  const frames = [];
  let closeCode;
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  socket.on('close', (code) => {
    closeCode = code;
  });
  await once(socket, 'open');
  return {
    frames,
    send: (frame) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame)),
    waitForEvent: (type) => waitUntil(() => frames.find((frame) => frame.type === type)),
    getCloseCode: () => closeCode,
    waitForClose: () => waitUntil(() => closeCode),
    close: () => socket.close(),
  };
}

/** Opens a socket as `user`, joined to `spaceId` if that is given. */
export async function connectSocket(server, user, spaceId) {
  const client = await openSocket(server);
  client.send({ type: 'authenticate', token: user.token });
  await client.waitForEvent('authenticated');
  if (spaceId) {
    client.send({ type: 'join', spaceId });
    await client.waitForEvent('joined');
  }

  /** Returns the events of all committed writes: they arrive in order, ahead of a new barrier. */
  async function listEvents() {
    const barrier = { type: 'test.barrier', id: randomUUID(), profileId: user.profile.id };
    await publishEvent(server.pool, barrier);
    await waitUntil(() => client.frames.some(({ id }) => id === barrier.id));
    return client.frames.filter(({ type }) => !NON_EVENT_TYPES.includes(type));
  }

  return { ...client, listEvents };
}
