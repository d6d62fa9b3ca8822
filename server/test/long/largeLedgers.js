import { toDecimalString } from '@hanjip/domain/money';
import { createApiClient } from '../support/apiClient.js';
import { buildCsv, createImporter } from '../support/importBuilders.js';
import { createFriendGroup } from '../support/builders.js';

/**
 * Returns a USD export in which each row's payer paid for the next `sharerCount` people. The cells of
 * the others are `zeroCell`.
 */
export function buildLargeCsv({ rowCount, personCount, sharerCount, zeroCell = '0.00' }) {
  const rows = Array.from({ length: rowCount }, (_, rowIndex) => {
    const shareMinor = 100 + (rowIndex % 800);
    const cost = toDecimalString(shareMinor * sharerCount, 'USD');
    const cells = Array(personCount).fill(zeroCell);
    cells[rowIndex % personCount] = cost;
    for (let offset = 1; offset <= sharerCount; offset += 1) {
      cells[(rowIndex + offset) % personCount] = toDecimalString(-shareMinor, 'USD');
    }
    return `2026-01-15,Item ${rowIndex},General,${cost},USD,${cells}`;
  });
  const people = Array.from({ length: personCount }, (_, index) => `Person ${index + 1}`);
  return buildCsv(rows, people.join());
}

/** Creates a USD group through `server`. Its `manager` and its importer call the process at `url`. */
export async function createRemoteGroup(server, { url }) {
  const { space, path, members } = await createFriendGroup(server, {
    memberCount: 1,
    currency: 'USD',
  });
  const manager = { ...members[0], ...createApiClient(url, members[0].token) };
  return { space, path, manager, ...createImporter(manager, path) };
}
