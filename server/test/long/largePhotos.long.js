import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { postPhoto, startHeapLimitedServer } from '../guards/heapLimitedServer.js';
import { setUpTestServer } from '../support/testServer.js';

// Decoding one such image takes about 400 MB.
const MAX_PEAK_MEGABYTES = 900;

const server = setUpTestServer();

test('decodes parallel uploads of the largest permitted image one at a time', async (context) => {
  const target = await startHeapLimitedServer(context, server);
  const create = { width: 7000, height: 7000, channels: 4, background: 'red' };
  const photo = await sharp({ create })
    .toColourspace('rgb16')
    .png({ progressive: true })
    .toBuffer();

  const responses = await Promise.all(Array.from({ length: 4 }, () => postPhoto(target, photo)));

  assert.deepEqual(
    responses.map(({ status }) => status),
    [201, 201, 201, 201],
  );
  const peakMegabytes = await target.measurePeakMegabytes();
  context.diagnostic(`Peak RSS: ${peakMegabytes} MB`);
  assert.ok(peakMegabytes < MAX_PEAK_MEGABYTES);
});
