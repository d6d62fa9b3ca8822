import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createFakePushSender } from '../../../dev/fakes/createFakePushSender.js';
import { lockSpace } from '../../src/database/spaceLocks.js';
import { withTransaction } from '../../src/database/withTransaction.js';
import { createApiClient } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { addGuest, createFriendGroup } from '../support/builders.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { buildExpense, createLedger } from '../support/ledgerBuilders.js';
import { holdLock, holdSpaceLock, waitForLockWaiters } from '../support/locks.js';
import { listPushes, registerDevice, sendNotification } from '../support/notificationBuilders.js';
import { createChargedProperty, postReceipt } from '../support/rentBuilders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const SHORT_TIMEOUTS = { databaseTimeoutMs: 1000, limits: { heartbeatIntervalMs: 1000 } };
const COMMIT_LOCK_KEY = 1;

// Without a sender this instance consumes no push, which leaves them to the proxied one.
const server = setUpTestServer({ pushSender: undefined });

/** Starts a second instance, which reaches the database through `proxy`. */
async function startProxiedInstance(testContext, options) {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const instance = await server.startInstance({ ...options, databaseUrl: proxy.databaseUrl });
  testContext.after(() => {
    proxy.close();
    return instance.close();
  });
  return { proxy, instance, createClient: (user) => createApiClient(instance.url, user.token) };
}

/** Destroys the connections while the COMMIT of the request's insert into `tableName` is in progress. */
async function disconnectDuringCommit({ proxy, tableName }, sendRequest) {
  await server.pool.query(
    `CREATE FUNCTION delay_commit() RETURNS trigger LANGUAGE plpgsql
       AS 'BEGIN PERFORM pg_advisory_xact_lock(${COMMIT_LOCK_KEY}); RETURN NULL; END';
     CREATE CONSTRAINT TRIGGER delay_commit AFTER INSERT ON ${tableName}
       INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION delay_commit()`,
  );
  const releaseLock = await holdLock(server, (transaction) =>
    transaction.query('SELECT pg_advisory_xact_lock($1)', [COMMIT_LOCK_KEY]),
  );
  const [response] = await Promise.all([
    sendRequest(),
    waitForLockWaiters(server, 1).then(proxy.destroyConnections),
  ]).finally(releaseLock);
  await server.pool.query('DROP FUNCTION delay_commit CASCADE');
  return response;
}

test('answers 503 during a database outage and serves again after it', async (context) => {
  const { proxy, instance } = await startProxiedInstance(context);

  proxy.startOutage();
  assertError(await instance.anonymous.get('/health'), 503, 'service_unavailable');
  proxy.endOutage();

  assertStatus(await instance.anonymous.get('/health'), 200);
});

test('makes clients refetch after an outage that outlasts a reconnect attempt', async (context) => {
  const { space, members } = await createFriendGroup(server, { memberCount: 1 });
  const { proxy, instance } = await startProxiedInstance(context);
  const socket = await connectSocket(instance, members[0], space.id);

  proxy.startOutage();
  await waitUntil(() => server.logLines.some((line) => line.includes('LISTEN connection failed')));
  proxy.endOutage();

  assert.equal(await socket.waitForClose(), 1012);
});

test('replaces a LISTEN connection that stalls', async (context) => {
  const { space, members } = await createFriendGroup(server, { memberCount: 1 });
  const { proxy, instance } = await startProxiedInstance(context, SHORT_TIMEOUTS);
  const socket = await connectSocket(instance, members[0], space.id);

  proxy.stallConnections();

  assert.equal(await socket.waitForClose(), 1012);
});

test('replaces a pool connection that stalls', async (context) => {
  const { proxy, instance } = await startProxiedInstance(context, SHORT_TIMEOUTS);
  assertStatus(await instance.anonymous.get('/health'), 200);

  proxy.stallConnections();

  assertError(await instance.anonymous.get('/health'), 503, 'service_unavailable');
  assertStatus(await instance.anonymous.get('/health'), 200);
});

test('answers 503 to a write that waits too long for a lock', async (context) => {
  const { space, path, members } = await createFriendGroup(server, { memberCount: 1 });
  const { createClient } = await startProxiedInstance(context, SHORT_TIMEOUTS);
  context.after(await holdSpaceLock(server, space.id));

  const request = buildExpense(members[0], members);
  const response = await createClient(members[0]).post(`${path}/expenses`, request);

  assertError(response, 503, 'service_unavailable');
  await waitForLockWaiters(server, 0);
});

test('frees a space that an unreachable instance has locked', async (context) => {
  const { space, members } = await createFriendGroup(server, { memberCount: 1 });
  const { proxy, instance } = await startProxiedInstance(context, SHORT_TIMEOUTS);

  const abandonedWrite = withTransaction(instance.pool, async (transaction) => {
    await lockSpace(transaction, space.id);
    proxy.stallConnections();
    assert.equal((await addGuest(members[0], space, 'Rafi')).name, 'Rafi');
    proxy.destroyConnections();
  });

  await assert.rejects(abandonedWrite, /Connection terminated|not queryable|ECONNRESET|EPIPE/);
});

test('stores an expense once when its commit succeeds unacknowledged', async (context) => {
  const { path, members, getNets } = await createLedger(server, { memberCount: 2 });
  const { proxy, createClient } = await startProxiedInstance(context);
  const request = buildExpense(members[0], members);
  const postExpense = () => createClient(members[0]).post(`${path}/expenses`, request);

  const response = await disconnectDuringCommit({ proxy, tableName: 'expenses' }, postExpense);

  assertError(response, 503, 'service_unavailable');
  assertStatus(await postExpense(), 200);
  assert.deepEqual(await getNets(), [4500, -4500]);
});

test('keeps the photo of a receipt whose commit succeeds unacknowledged', async (context) => {
  const property = await createChargedProperty(server);
  const { proxy, createClient } = await startProxiedInstance(context);
  const id = randomUUID();
  const uploadReceipt = () => postReceipt(property, { id, user: createClient(property.tenant) });

  await disconnectDuringCommit({ proxy, tableName: 'receipts' }, uploadReceipt);

  assertStatus(await uploadReceipt(), 200);
  assertStatus(await property.landlord.get(`${property.path}/receipts/${id}/file`), 200);
});

test('rejects a transaction that PostgreSQL rolled back on COMMIT', async () => {
  const write = withTransaction(server.pool, (transaction) =>
    transaction.query('SELECT 1 / 0').catch(() => 'ignored'),
  );

  await assert.rejects(write, /rolled back/);
});

test('resumes sending pushes after the job queue connections stall', async (context) => {
  const { space, members } = await createFriendGroup(server, { memberCount: 1 });
  const deviceToken = await registerDevice(members[0]);
  const pushSender = createFakePushSender();
  const { proxy, instance } = await startProxiedInstance(context, {
    ...SHORT_TIMEOUTS,
    pushSender,
  });

  proxy.stallConnections();
  await sendNotification({ pool: server.pool, context: instance.context }, space);

  const pushes = await listPushes({ context: server.context, pushSender }, deviceToken);
  assert.equal(pushes.length, 1);
});
