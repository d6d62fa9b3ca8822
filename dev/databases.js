import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** The PostgreSQL server on which development, tests and benchmarks create their databases. */
export const POSTGRES_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/';

const CONNECTION_TIMEOUT_MS = 10_000;

async function runAdminQuery(sql, values) {
  const client = new pg.Client({
    connectionString: POSTGRES_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export function getDatabaseUrl(databaseName) {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function hasDatabase(databaseName) {
  const result = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  return result.rowCount > 0;
}

export async function createDatabase(databaseName) {
  await runAdminQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseName) {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}

export async function renameDatabase(databaseName, newName) {
  await runAdminQuery(
    `ALTER DATABASE ${pg.escapeIdentifier(databaseName)} RENAME TO ${pg.escapeIdentifier(newName)}`,
  );
}

/** Creates an empty database with a unique name, and returns `{ databaseUrl, drop }`. */
export async function createTemporaryDatabase() {
  const databaseName = `hanjip_temporary_${randomBytes(8).toString('hex')}`;
  await createDatabase(databaseName);
  return { databaseUrl: getDatabaseUrl(databaseName), drop: () => dropDatabase(databaseName) };
}
