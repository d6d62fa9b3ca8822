import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createProperty } from '../support/builders.js';
import { startProductionServer } from '../support/productionServer.js';

const HEAP_LIMIT_MEGABYTES = 128;
const REPORTER_URL = new URL('reportPeakMemory.js', import.meta.url);

/** Starts the production entry with a heap limit, and returns it with a property's manager. */
export async function startHeapLimitedServer(testContext, server, options = {}) {
  const { heapLimitMegabytes = HEAP_LIMIT_MEGABYTES, ...variables } = options;
  server.clock.set(new Date());
  const { path, landlord } = await createProperty(server, { tenantCount: 0 });
  const { url, script, createClient } = await startProductionServer(testContext, server, {
    NODE_OPTIONS: `--max-old-space-size=${heapLimitMegabytes} --import=${REPORTER_URL}`,
    ...variables,
  });

  /** Stops the process, which must still be running, and returns its peak resident set size. */
  async function measurePeakMegabytes() {
    script.child.kill('SIGTERM');
    assert.equal(await script.exitCode, 0, script.output);
    return Math.round(script.output.match(/peakRssKilobytes=(\d+)/)[1] / 1024);
  }

  return {
    url,
    path,
    token: landlord.token,
    client: createClient(landlord),
    createClient,
    measurePeakMegabytes,
  };
}

export function postPhoto({ client, path }, photo) {
  return client
    .post(`${path}/maintenance-requests`)
    .field({ id: randomUUID(), title: 'Leak', description: 'Under the sink' })
    .attach('photos', photo, 'photo');
}
