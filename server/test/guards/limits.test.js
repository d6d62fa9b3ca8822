import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { afterEach, beforeEach, test } from 'node:test';
import { MAX_MEMBER_COUNT } from '@hanjip/domain/schemas/memberSchemas';
import sharp from 'sharp';
import { DEFAULT_LIMITS } from '../../src/limits.js';
import { openSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { postPhoto, startHeapLimitedServer } from './heapLimitedServer.js';

const MEGABYTE = Buffer.alloc(1024 * 1024, ' ');
// Together, the parallel bodies of one test are larger than MAX_PEAK_MEGABYTES.
const PARALLEL_COUNT = 4;
const BODY_MEGABYTES = 100;
const MAX_PEAK_MEGABYTES = 350;
const REQUESTS_PER_MINUTE = 200;
const MESSAGE_TOO_BIG = 1009;

const server = setUpTestServer();
let target;

beforeEach(async (context) => {
  target = await startHeapLimitedServer(context, server, { REQUESTS_PER_MINUTE });
});

// Each refusal must also keep the process running and its memory bounded.
afterEach(async () => {
  const peakMegabytes = await target.measurePeakMegabytes();
  assert.ok(peakMegabytes < MAX_PEAK_MEGABYTES, `Peak RSS is ${peakMegabytes} MB`);
});

function runInParallel(count, action) {
  return Promise.all(Array.from({ length: count }, action));
}

/** Opens a POST whose body the caller writes. */
function openRequest(headers) {
  const { url, path, token } = target;
  return http.request(`${url}/api${path}/maintenance-requests`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, ...headers },
  });
}

async function readErrorCode(request) {
  const [response] = await once(request, 'response');
  const { error } = await json(response);
  request.destroy();
  return error.code;
}

/** Sends `prefix` and BODY_MEGABYTES of spaces in chunks, so that no header declares the size. */
function streamBody(contentType, prefix) {
  const request = openRequest({ 'Content-Type': contentType });
  Readable.from([prefix, ...Array(BODY_MEGABYTES).fill(MEGABYTE)]).pipe(request);
  return readErrorCode(request);
}

function listErrorCodes(responses) {
  return responses.flatMap(({ body }) => body.error?.code ?? []);
}

test('refuses a declared size above the limit before any body arrives', async () => {
  const request = openRequest({
    'Content-Length': DEFAULT_LIMITS.requestBodyBytes + 1,
  });

  request.flushHeaders();

  assert.equal(await readErrorCode(request), 'payload_too_large');
});

test('refuses streamed JSON bodies above the limit', async () => {
  const sendBody = () => streamBody('application/json', '{');

  const errorCodes = await runInParallel(PARALLEL_COUNT, sendBody);

  assert.deepEqual(errorCodes, Array(PARALLEL_COUNT).fill('payload_too_large'));
});

test('refuses streamed files above the limit', async () => {
  const partHeader = '--b\r\nContent-Disposition: form-data; name=photos; filename=a\r\n\r\n';
  const sendBody = () => streamBody('multipart/form-data; boundary=b', partHeader);

  const errorCodes = await runInParallel(PARALLEL_COUNT, sendBody);

  assert.deepEqual(errorCodes, Array(PARALLEL_COUNT).fill('file_too_large'));
});

test('refuses small files that decode to too many pixels', async () => {
  const create = { width: 7100, height: 7100, channels: 3, background: 'white' };
  const photo = await sharp({ create }).png({ progressive: true, compressionLevel: 1 }).toBuffer();

  const responses = await runInParallel(PARALLEL_COUNT, () => postPhoto(target, photo));

  assert.deepEqual(listErrorCodes(responses), Array(PARALLEL_COUNT).fill('photo_too_many_pixels'));
});

test('closes a socket whose frame is above the limit', async () => {
  const socket = await openSocket(target);

  socket.send(' '.repeat(10 * MEGABYTE.length));

  assert.equal(await socket.waitForClose(), MESSAGE_TOO_BIG);
});

test('refuses the member above the limit among parallel requests', async () => {
  const addGuest = () =>
    target.client.post(`${target.path}/guests`, { id: randomUUID(), name: 'Guest' });

  const responses = await runInParallel(MAX_MEMBER_COUNT, addGuest);

  assert.deepEqual(listErrorCodes(responses), ['member_limit_reached']);
});

test('refuses requests above the rate limit', async () => {
  // One rate window may end during the burst.
  const responses = await runInParallel(2 * REQUESTS_PER_MINUTE + 1, () =>
    target.client.get('/profile'),
  );

  assert.deepEqual(new Set(listErrorCodes(responses)), new Set(['rate_limited']));
});
