/** Runs `action(transaction)` and commits, or rolls back if it throws. Returns its result. */
export async function withTransaction(pool, action) {
  const transaction = await pool.connect();
  let rollbackError;
  try {
    await transaction.query('BEGIN');
    const result = await action(transaction);
    const { command } = await transaction.query('COMMIT');
    if (command !== 'COMMIT') {
      throw new Error('The transaction was rolled back: action ignored a failed statement');
    }
    return result;
  } catch (error) {
    await transaction.query('ROLLBACK').catch((cause) => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // Given an error, the pool discards the connection instead of reusing it.
    transaction.release(rollbackError);
  }
}

/** Runs `read(snapshot)`, whose statements all see the database at one instant. */
export function withSnapshot(pool, read) {
  return withTransaction(pool, async (snapshot) => {
    await snapshot.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    return read(snapshot);
  });
}
