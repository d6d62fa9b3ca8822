import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertError, assertStatus } from '../support/assertions.js';
import { createImportGroup, ENGLISH_CSV } from '../support/importBuilders.js';
import { holdSpaceLock, waitForLockWaiters } from '../support/locks.js';
import { setUpTestServer } from '../support/testServer.js';

// The importer ignores a note above the header.
const LARGE_CSV = `${'x'.repeat(300 * 1024)}\n${ENGLISH_CSV}`;

const server = setUpTestServer({ limits: { waitingLargeImports: 1 } });

/** Starts a large import that keeps running until the returned function is called. */
async function startLargeImport() {
  const group = await createImportGroup(server);
  const releaseLock = await holdSpaceLock(server, group.space.id);
  const result = group.importCsv(LARGE_CSV);
  await waitForLockWaiters(server, 1);
  return () => releaseLock().then(() => result);
}

test('queues large imports up to the limit, and refuses the next at once', async () => {
  const group = await createImportGroup(server);
  const finishLargeImport = await startLargeImport();
  const responses = [0, 1].map(() =>
    Promise.resolve(group.postImport(LARGE_CSV, { isDryRun: true })),
  );

  const refusal = await Promise.race(responses).finally(finishLargeImport);

  assertError(refusal, 429, 'import_busy');
  assertStatus(
    (await Promise.all(responses)).find((response) => response !== refusal),
    200,
  );
});

test('runs a small import while a large one is running', async () => {
  const group = await createImportGroup(server);
  const finishLargeImport = await startLargeImport();

  const result = await group.importCsv(ENGLISH_CSV).finally(finishLargeImport);

  assert.ok(result.expenseCount > 0);
});
