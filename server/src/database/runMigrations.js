import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pino from 'pino';
import { installJobQueue } from '../jobs/jobQueue.js';
import { queryRow, queryRows } from './queries.js';

export const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending SQL migrations in one transaction, then installs the job queue's schema. */
export async function runMigrations(databaseUrl, logger = pino({ enabled: false })) {
  await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger,
  });
  await installJobQueue(databaseUrl);
}

async function listAppliedMigrations(pool) {
  const { tableName } = await queryRow(pool, `SELECT to_regclass('migrations') AS table_name`);
  const rows = tableName ? await queryRows(pool, 'SELECT name FROM migrations') : [];
  return rows.map(({ name }) => name);
}

export async function assertMigrated(pool) {
  const appliedNames = await listAppliedMigrations(pool);
  const fileNames = await readdir(MIGRATION_DIRECTORY);
  const pendingFileName = fileNames.find((name) => !appliedNames.includes(basename(name, '.sql')));
  if (pendingFileName) {
    throw new Error(`migration ${pendingFileName} is pending; run "npm run migrate"`);
  }
}
