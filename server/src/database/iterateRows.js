import { executeStatement, queryRows } from './queries.js';

const FETCH_BATCH = 'FETCH 200 FROM row_cursor';

/** Yields the rows of `sql` from a cursor, so that only one batch is in memory. Needs a transaction. */
export async function* iterateRows(transaction, sql, values) {
  await executeStatement(transaction, `DECLARE row_cursor NO SCROLL CURSOR FOR ${sql}`, values);
  let rows = await queryRows(transaction, FETCH_BATCH);
  while (rows.length > 0) {
    yield* rows;
    rows = await queryRows(transaction, FETCH_BATCH);
  }
  await executeStatement(transaction, 'CLOSE row_cursor');
}
