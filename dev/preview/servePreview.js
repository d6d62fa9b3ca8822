import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { runExpoCli } from './expoCli.js';

async function startHttpServer(app) {
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    close: () => once(httpServer.close(), 'close'),
  };
}

async function serveExport() {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'hanjip-preview-'));
  // Metro's default is one worker on two cores.
  const workerOption = `--max-workers=${availableParallelism()}`;
  await runExpoCli(['export', '--platform', 'web', workerOption, '--output-dir', buildDirectory]);
  const server = await startHttpServer(
    express()
      .use(express.static(buildDirectory))
      .use((request, response) => response.sendFile('index.html', { root: buildDirectory })),
  );
  return {
    url: server.url,
    async close() {
      await server.close();
      await rm(buildDirectory, { recursive: true });
    },
  };
}

async function downloadFile(url) {
  const response = await fetch(url, { headers: { 'Accept-Encoding': 'identity' } });
  return {
    status: response.status,
    contentType: response.headers.get('Content-Type') ?? 'application/octet-stream',
    body: Buffer.from(await response.arrayBuffer()),
  };
}

/**
 * Downloads each file once. Metro takes seconds to serialise the bundle for every request, and a
 * source file that is saved during a run would otherwise change the app between two pages.
 */
function serveSnapshot(sourceUrl) {
  const downloads = new Map();
  return startHttpServer(
    express().get('/{*path}', async (request, response) => {
      if (!downloads.has(request.url)) {
        downloads.set(request.url, downloadFile(new URL(request.url, sourceUrl)));
      }
      const { status, contentType, body } = await downloads.get(request.url);
      response.status(status).type(contentType).end(body);
    }),
  );
}

/**
 * Serves the browser preview on loopback, from the running one at PREVIEW_URL or else from a new
 * export. Returns `{ url, close }`.
 */
export function servePreview() {
  return process.env.PREVIEW_URL ? serveSnapshot(process.env.PREVIEW_URL) : serveExport();
}
