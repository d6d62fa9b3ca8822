import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  DISCARDED_MEMBER_COLUMNS,
  REASSIGNED_MEMBER_COLUMNS,
} from '../../src/features/members/mergeQueries.js';
import { TENANCY_RECORD_TABLES } from '../../src/features/rent/rentMergeQueries.js';
import { setUpTestServer } from '../support/testServer.js';

// A merge deletes a member and a tenancy, so a row that it overlooks is lost by cascade.

const server = setUpTestServer();

/** Lists the columns, as `table.column`, that have a foreign key to the id of `table`. */
async function listReferencingColumns(table) {
  const { rows } = await server.pool.query(
    `SELECT conrelid::regclass || '.' || referencing.attname AS name
     FROM pg_constraint
     CROSS JOIN unnest(conkey, confkey) AS key (referencing_number, referenced_number)
     JOIN pg_attribute referencing
       ON (referencing.attrelid, referencing.attnum) = (conrelid, referencing_number)
     JOIN pg_attribute referenced
       ON (referenced.attrelid, referenced.attnum) = (confrelid, referenced_number)
     WHERE confrelid = $1::regclass AND referenced.attname = 'id'`,
    [table],
  );
  return new Set(rows.map(({ name }) => name));
}

test('a merge handles every foreign key to members', async () => {
  const handledColumns = [...REASSIGNED_MEMBER_COLUMNS, ...DISCARDED_MEMBER_COLUMNS];

  assert.deepEqual(await listReferencingColumns('members'), new Set(handledColumns));
});

test('a merge handles every foreign key to tenancies', async () => {
  const handledColumns = TENANCY_RECORD_TABLES.map((table) => `${table}.tenancy_id`);

  assert.deepEqual(await listReferencingColumns('tenancies'), new Set(handledColumns));
});
