import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryPage } from '../../src/database/queryPage.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('queryPage reads a page in index order from a table without statistics', async () => {
  await server.pool.query(`
    CREATE TABLE items (list_id integer, number integer, deleted_at date) WITH (autovacuum_enabled = false);
    CREATE INDEX ON items (list_id, number);
    INSERT INTO items SELECT 1, generate_series(1, 5000)`);

  const plan = await queryPage(
    server.pool,
    'EXPLAIN SELECT * FROM items WHERE list_id = 1 AND deleted_at IS NULL ORDER BY number DESC LIMIT 30',
  );

  assert.match(JSON.stringify(plan), /Index Scan Backward/);
});
