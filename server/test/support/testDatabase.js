import { createHash, randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { dropDatabase, getDatabaseUrl, POSTGRES_URL } from '../../../dev/databases.js';
import { MIGRATION_DIRECTORY, runMigrations } from '../../src/database/runMigrations.js';

const TEMPLATE_PREFIX = 'hanjip_template_';

/** The name depends on the migrations' content, so editing one yields a new template. */
async function getTemplateName() {
  const hash = createHash('sha256');
  for (const fileName of await readdir(MIGRATION_DIRECTORY)) {
    hash.update(fileName).update(await readFile(join(MIGRATION_DIRECTORY, fileName)));
  }
  return TEMPLATE_PREFIX + hash.digest('hex').slice(0, 16);
}

/** Replaces any outdated template. The rename keeps an interrupted migration from being used. */
async function ensureTemplate(client, templateName) {
  const { rows } = await client.query(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [TEMPLATE_PREFIX],
  );
  if (rows.some(({ datname }) => datname === templateName)) return;
  await Promise.all(rows.map(({ datname }) => dropDatabase(datname)));
  const draftName = `${TEMPLATE_PREFIX}draft`;
  await client.query(`CREATE DATABASE ${draftName} TEMPLATE template0 ENCODING 'UTF8'`);
  await runMigrations(getDatabaseUrl(draftName));
  await client.query(`ALTER DATABASE ${draftName} RENAME TO ${templateName}`);
}

/** Clones a migrated template into a new database, and returns `{ databaseUrl, drop }`. */
export async function createTestDatabase() {
  const databaseName = `hanjip_test_${randomBytes(8).toString('hex')}`;
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  try {
    // Serializes concurrent test processes; ending the connection releases the lock.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [TEMPLATE_PREFIX]);
    const templateName = await getTemplateName();
    await ensureTemplate(client, templateName);
    await client.query(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
    await client.query(`ALTER DATABASE ${databaseName} SET synchronous_commit = off`);
  } finally {
    await client.end();
  }
  return { databaseUrl: getDatabaseUrl(databaseName), drop: () => dropDatabase(databaseName) };
}
