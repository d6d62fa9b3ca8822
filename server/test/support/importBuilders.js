import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { listItems } from './apiClient.js';
import { assertStatus } from './assertions.js';
import { createFriendGroup } from './builders.js';
import { listNets } from './ledgerBuilders.js';

function readFixture(fileName) {
  return readFileSync(new URL(`../imports/fixtures/${fileName}`, import.meta.url), 'utf8');
}

export const ENGLISH_CSV = readFixture('english.csv');
export const SPANISH_CSV = readFixture('spanish.csv');

/** ENGLISH_CSV after its power bill was changed from 90.00 to 120.00. */
export const CHANGED_ENGLISH_CSV = ENGLISH_CSV.replace(
  '90.00,USD,60.00,-30.00,-30.00',
  '120.00,USD,80.00,-40.00,-40.00',
).replace('62.54,-3.07,-59.47', '82.54,-13.07,-69.47');

/** Returns an export with these rows, whose first row is on line 2. */
export function buildCsv(rows, people = 'Asha,Bora,Chandra') {
  return [`Date,Description,Category,Cost,Currency,${people}`, ...rows].join('\n');
}

/** Returns functions that import into and read the space at `path` as `user`. */
export function createImporter(user, path) {
  function postImport(csv, { id = randomUUID(), ...fields } = {}) {
    const request = user.post(`${path}/imports`).field('id', id);
    for (const [name, value] of Object.entries(fields)) {
      request.field(name, typeof value === 'string' ? value : JSON.stringify(value));
    }
    return request.attach('file', Buffer.from(csv), 'export.csv');
  }

  return {
    postImport,
    listItems: (resource) => listItems(user, `${path}/${resource}`),
    importCsv: async (csv, options) => assertStatus(await postImport(csv, options), 201),
    previewCsv: async (csv, options) =>
      assertStatus(await postImport(csv, { ...options, isDryRun: true }), 200),
    deleteImport: (importId) => user.delete(`${path}/imports/${importId}`),
    previewUndo: async (importId) =>
      assertStatus(await user.get(`${path}/imports/${importId}/undo`), 200),
    getNets: () => listNets(user, path),
    exportCsv: async () => (await user.get(`${path}/expenses.csv`).expect(200)).text,
  };
}

/** Creates a friend group, in USD by default, with the importer of its manager. */
export async function createImportGroup(server, options) {
  const group = await createFriendGroup(server, { memberCount: 1, currency: 'USD', ...options });
  return { ...group, ...createImporter(group.members[0], group.path) };
}
