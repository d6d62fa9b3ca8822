import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startHeapLimitedServer } from '../guards/heapLimitedServer.js';
import { addGuest } from '../support/builders.js';
import { createImporter } from '../support/importBuilders.js';
import { setUpTestServer } from '../support/testServer.js';
import { buildLargeCsv, createRemoteGroup } from './largeLedgers.js';

const IMPORT_HEAP = { heapLimitMegabytes: 512 };
const EXPORT_HEAP = { heapLimitMegabytes: 64 };
const REMOVED_GUEST_COUNT = 1500;

const server = setUpTestServer();

async function reportPeakMemory(context, instance) {
  context.diagnostic(`Peak RSS: ${await instance.measurePeakMegabytes()} MB`);
}

test('queues four parallel dry runs of a 6.7 MB file within a 512 MB heap', async (context) => {
  const instance = await startHeapLimitedServer(context, server, IMPORT_HEAP);
  const csv = buildLargeCsv({ rowCount: 41_000, personCount: 20, sharerCount: 19 });
  const groups = await Promise.all(
    Array.from({ length: 4 }, () => createRemoteGroup(server, instance)),
  );

  const previews = await Promise.all(groups.map((group) => group.previewCsv(csv)));

  assert.deepEqual(
    previews.map(({ expenseCount }) => expenseCount),
    Array(4).fill(41_000),
  );
  await reportPeakMemory(context, instance);
});

test('exports 20,000 rows after 1,500 removed guests within a 64 MB heap, and imports them', async (context) => {
  const importInstance = await startHeapLimitedServer(context, server, IMPORT_HEAP);
  const source = await createRemoteGroup(server, importInstance);
  await source.importCsv(buildLargeCsv({ rowCount: 20_000, personCount: 6, sharerCount: 5 }));
  for (let index = 0; index < REMOVED_GUEST_COUNT; index += 1) {
    const { id } = await addGuest(source.manager, source.space, `Guest ${index}`);
    await source.manager.delete(`${source.path}/members/${id}`).expect(204);
  }
  const exportInstance = await startHeapLimitedServer(context, server, EXPORT_HEAP);
  const exporter = createImporter(exportInstance.createClient(source.manager), source.path);

  const csv = await exporter.exportCsv();

  await reportPeakMemory(context, exportInstance);
  const destination = await createRemoteGroup(server, importInstance);
  assert.equal((await destination.importCsv(csv)).expenseCount, 20_000);
  assert.deepEqual(await destination.getNets(), await source.getNets());
});

test('exports 50,000 rows that 100 members share as a file that imports again', async (context) => {
  const instance = await startHeapLimitedServer(context, server, IMPORT_HEAP);
  const group = await createRemoteGroup(server, instance);
  await group.importCsv(buildLargeCsv({ rowCount: 50_000, personCount: 99, sharerCount: 98 }));

  const preview = await group.previewCsv(await group.exportCsv());

  assert.equal(preview.duplicateCount, 50_000);
  await reportPeakMemory(context, instance);
});
