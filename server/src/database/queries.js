import { memoize } from '@hanjip/domain/memoize';

// In each function `database` is the pool or a transaction. `sql` is prepared once per connection,
// so it must come from a fixed set of texts, with every value passed in `values`.

const statementNames = new Map();

function getStatementName(sql) {
  if (!statementNames.has(sql)) {
    statementNames.set(sql, `statement_${statementNames.size}`);
  }
  return statementNames.get(sql);
}

const toCamelCase = memoize((columnName) =>
  columnName.replace(/_([a-z])/g, (match, letter) => letter.toUpperCase()),
);

function runStatement(database, sql, values) {
  return database.query({ name: getStatementName(sql), text: sql, values, rowMode: 'array' });
}

/** Returns all rows, with camelCase keys. */
export async function queryRows(database, sql, values) {
  const { fields, rows } = await runStatement(database, sql, values);
  const keys = fields.map(({ name }) => toCamelCase(name));
  return rows.map((cells) => {
    const row = {};
    keys.forEach((key, index) => {
      row[key] = cells[index];
    });
    return row;
  });
}

/** Returns the first row, or undefined. */
export async function queryRow(database, sql, values) {
  const [row] = await queryRows(database, sql, values);
  return row;
}

/** Returns the number of affected rows. */
export async function executeStatement(database, sql, values) {
  const { rowCount } = await runStatement(database, sql, values);
  return rowCount;
}
