import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { runExpoCli } from './expoCli.js';

/**
 * Returns `{ url, close }` of the browser preview: the running one at PREVIEW_URL, or else a new
 * export served on loopback.
 */
export async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, close: async () => {} };
  }

  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'hanjip-preview-'));
  await runExpoCli(['export', '--platform', 'web', '--output-dir', buildDirectory]);
  const httpServer = express()
    .use(express.static(buildDirectory))
    .use((request, response) => response.sendFile('index.html', { root: buildDirectory }))
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    async close() {
      httpServer.close();
      await rm(buildDirectory, { recursive: true });
    },
  };
}
