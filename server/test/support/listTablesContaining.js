/** Lists the tables, the job queue's included, in which any row contains `text`. */
export async function listTablesContaining(server, text) {
  const { rows } = await server.pool.query(
    `SELECT tablename FROM pg_tables
     WHERE schemaname IN ('public', 'pgboss') AND strpos(
       query_to_xml(format('TABLE %I.%I', schemaname, tablename), false, false, '')::text, $1
     ) > 0`,
    [text],
  );
  return rows.map(({ tablename }) => tablename);
}
