import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { queryRow, queryRows } from '../../src/database/queries.js';

// A refused request may still be counted as an attempt.
const ATTEMPT_COUNTER_TABLES = ['rate_limits', 'verification_codes', 'code_requests'];
// Each restore leaves a dead copy of every row, and autovacuum runs only once a minute.
const RESTORES_PER_VACUUM = 25;

/** Lists the tables so that each one follows those that it references. */
async function listTables(pool) {
  const tables = await queryRows(
    pool,
    `SELECT relname AS name, string_agg(quote_ident(attname), ', ') AS columns,
       ARRAY(
         SELECT confrelid::regclass::text FROM pg_constraint
         WHERE conrelid = pg_class.oid AND contype = 'f' AND confrelid <> conrelid
       ) AS referenced_names
     FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
     WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
       AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
     GROUP BY pg_class.oid ORDER BY pg_class.oid`,
  );
  const listWithReferenced = (table) => [
    ...tables
      .filter(({ name }) => table.referencedNames.includes(name))
      .flatMap(listWithReferenced),
    table,
  ];
  return [...new Set(tables.flatMap(listWithReferenced))];
}

function buildDigestSql(tables) {
  const selectStatements = tables
    .filter(({ name }) => !ATTEMPT_COUNTER_TABLES.includes(name))
    .map(({ name }) => `SELECT stored::text AS row_text FROM ${name} AS stored`);
  return `SELECT md5(string_agg(row_text, '' ORDER BY row_text COLLATE "C")) AS digest
    FROM (${selectStatements.join(' UNION ALL ')}) AS all_rows`;
}

function buildRestoreSql(tables) {
  const deleteStatements = tables.toReversed().map(({ name }) => `DELETE FROM ${name}`);
  const insertStatements = tables.map(
    ({ name, columns }) =>
      `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
       SELECT ${columns} FROM snapshot.${name}`,
  );
  // The deletes above fire the triggers that record released photos.
  return [...deleteStatements, 'DELETE FROM unreferenced_photos', ...insertStatements].join(';');
}

async function readFiles(directory) {
  const contentsByName = new Map();
  for (const fileName of await readdir(directory)) {
    contentsByName.set(fileName, await readFile(join(directory, fileName)));
  }
  return contentsByName;
}

async function replaceFiles(directory, contentsByName) {
  for (const fileName of await readdir(directory)) {
    await rm(join(directory, fileName));
  }
  for (const [fileName, contents] of contentsByName) {
    await writeFile(join(directory, fileName), contents);
  }
}

/** Copies every row and uploaded file of `server`. Returns `{ isUnchanged(), restore() }`. */
export async function createStateSnapshot({ pool, uploadDirectory }) {
  const tables = await listTables(pool);
  const copies = tables.map(({ name }) => `CREATE TABLE snapshot.${name} AS TABLE ${name}`);
  await pool.query(['CREATE SCHEMA snapshot', ...copies].join(';'));
  const files = await readFiles(uploadDirectory);
  const digestSql = buildDigestSql(tables);

  async function calculateDigest() {
    const { digest } = await queryRow(pool, digestSql);
    return [digest, ...(await readdir(uploadDirectory)).sort()].join();
  }

  const snapshotDigest = await calculateDigest();
  let restoreCount = 0;
  return {
    isUnchanged: async () => (await calculateDigest()) === snapshotDigest,
    async restore() {
      await pool.query(buildRestoreSql(tables));
      await replaceFiles(uploadDirectory, files);
      restoreCount += 1;
      if (restoreCount % RESTORES_PER_VACUUM === 0) {
        await pool.query(`VACUUM ${tables.map(({ name }) => name)}`);
      }
    },
  };
}
