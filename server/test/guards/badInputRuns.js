import assert from 'node:assert/strict';
import { once } from 'node:events';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { WebSocket } from 'ws';
import { queryRows } from '../../src/database/queries.js';
import { CLOSE_CODES } from '../../src/realtime/closeCodes.js';
import { assertStatus } from '../support/assertions.js';
import {
  createFrameArbitrary,
  createMessageArbitrary,
  createRequestArbitrary,
  listFields,
} from './badInputArbitraries.js';
import { buildRequest, encodeRequest, sendMessage } from './routeRequests.js';
import { ROUTES } from './routeTable.js';

/** Keeps the rate limits from answering in place of the services. */
export const BAD_INPUT_LIMITS = {
  signInCodesPerEmailPerHour: 1_000_000,
  failedInvitesPerAccountPerHour: 1_000_000,
  socketFramesPerMinute: 1_000_000,
};

// The errors of the checks that run before a route calls its service.
const EARLY_ERROR_CODES = [
  'file_required',
  'malformed_request',
  'multipart_invalid',
  'not_found',
  'payload_too_large',
  'space_not_found',
  'too_many_files',
  'unauthenticated',
  'validation_failed',
];
const MIN_SERVICE_REQUEST_RATIO = 0.25;
const READ_PATHS = ['/home', '/notifications'];

function listKnownIds({ space, foreignSpace }) {
  const { spaceId, memberId, expenseId } = foreignSpace.ids;
  return [...Object.values(space.ids), spaceId, memberId, expenseId];
}

/** Returns `countPerField` messages for each field of the route, and as many with broken encoding. */
async function generateMessages(fixture, route, { seed, countPerField }) {
  const request = buildRequest(route, { ...fixture.space.ids, ...fixture.codes });
  const generateValues = (arbitrary, numRuns) =>
    arbitrary ? fc.sample(arbitrary, { seed, numRuns }) : [];
  const inputCount = listFields(request).length + (request.files ? 5 : 0);
  const requestArbitrary = createRequestArbitrary(request, listKnownIds(fixture));
  const requests = generateValues(requestArbitrary, countPerField * inputCount);
  const messages = generateValues(
    createMessageArbitrary(await encodeRequest(request)),
    countPerField,
  );
  return [...(await Promise.all(requests.map(encodeRequest))), ...messages];
}

/** A changed request can still be valid. What it stored must add up, and must be readable. */
async function assertStateUsable({ server, actors }, context) {
  const unbalancedSpaces = await queryRows(
    server.pool,
    'SELECT space_id FROM member_balances GROUP BY space_id HAVING sum(net_minor) <> 0',
  );
  assert.deepEqual(unbalancedSpaces, [], context);
  for (const path of READ_PATHS) {
    const { status } = await sendMessage(server, actors.tenant, { method: 'GET', path });
    assert.ok(status < 500, `GET ${path} received ${status} after ${context}`);
  }
}

async function checkMessage(fixture, user, message) {
  const { server, state } = fixture;
  const response = await sendMessage(server, user, message);
  const sentText = inspect({ ...message, payload: message.payload?.toString() });
  const context = `${sentText} received ${response.status} ${response.text}`;
  assert.ok(response.status < 500, `${context}\n${server.logLines.at(-1)}`);
  if (!(await state.isUnchanged())) {
    assert.equal(response.errorCode, undefined, `A refused request wrote: ${context}`);
    await assertStateUsable(fixture, context);
    await state.restore();
  }
  return response.errorCode;
}

/**
 * Sends generated requests to every route, as an actor whom it permits. Asserts that none gets a
 * 5xx, that no refused one writes, and that enough of them reach a service.
 */
export async function sendBadRequests(fixture, { seed, countPerField }) {
  const errorCodes = [];
  for (const [index, route] of ROUTES.entries()) {
    const user = fixture.actors[route.permittedActors[0]];
    const options = { seed: seed + index, countPerField };
    for (const message of await generateMessages(fixture, route, options)) {
      errorCodes.push(await checkMessage(fixture, user, message));
    }
  }
  const counts = {
    sentCount: errorCodes.length,
    refusedCount: errorCodes.filter(Boolean).length,
    serviceRequestCount: errorCodes.filter((code) => !EARLY_ERROR_CODES.includes(code)).length,
    errorCodeCount: new Set(errorCodes.filter(Boolean)).size,
  };
  assert.ok(counts.serviceRequestCount >= counts.sentCount * MIN_SERVICE_REQUEST_RATIO);
  return counts;
}

/** Sends `frames` and then one that the server always refuses. Returns the close code. */
async function sendFrames(server, frames) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/realtime`);
  await once(socket, 'open');
  for (const { data, isBinary } of [...frames, { data: '' }]) {
    socket.send(data, { binary: isBinary });
  }
  const [closeCode] = await once(socket, 'close');
  return closeCode;
}

/** Sends each generated frame on a socket of its own; every second socket is authenticated. */
export async function sendBadFrames(fixture, { seed, frameCount }) {
  const { server, space, actors, state } = fixture;
  const authenticateFrame = { type: 'authenticate', token: actors.tenant.token };
  const validFrames = [authenticateFrame, { type: 'join', spaceId: space.ids.spaceId }];
  const arbitrary = createFrameArbitrary(validFrames, listKnownIds(fixture));
  for (const [index, frame] of fc.sample(arbitrary, { seed, numRuns: frameCount }).entries()) {
    const openingFrames = index % 2 === 0 ? [] : [{ data: JSON.stringify(authenticateFrame) }];
    const closeCode = await sendFrames(server, [...openingFrames, frame]);
    assert.notEqual(closeCode, CLOSE_CODES.serverError, inspect(frame));
  }
  assert.ok(await state.isUnchanged());
  assertStatus(await actors.tenant.get('/profile'), 200);
}
