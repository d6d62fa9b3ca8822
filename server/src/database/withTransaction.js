/** Runs `action(transaction)` and commits, or rolls back if it throws. Returns its result. */
export async function withTransaction(pool, action) {
  const transaction = await pool.connect();
  let rollbackError;
  try {
    await transaction.query('BEGIN');
    const result = await action(transaction);
    await transaction.query('COMMIT');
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
