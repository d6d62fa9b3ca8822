import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRows } from '../../src/database/queries.js';
import { BANK_DETAILS, setUpRouteFixture } from './routeFixture.js';
import { buildRequest, sendRequest } from './routeRequests.js';
import { ROUTES } from './routeTable.js';

const fixture = setUpRouteFixture();

/** Makes every write fail with an error whose message quotes the whole row, until the test ends. */
async function failWrites(testContext, { pool }) {
  const tables = await queryRows(
    pool,
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits'`,
  );
  const triggers = tables.map(
    ({ tablename }) =>
      `CREATE TRIGGER fail_write BEFORE INSERT OR UPDATE OR DELETE ON ${tablename}
       FOR EACH ROW EXECUTE FUNCTION cast_row_to_integer()`,
  );
  await pool.query(
    `CREATE FUNCTION cast_row_to_integer() RETURNS trigger LANGUAGE plpgsql
     AS 'BEGIN PERFORM concat(OLD, NEW)::integer; END'; ${triggers.join(';')}`,
  );
  testContext.after(() => pool.query('DROP FUNCTION cast_row_to_integer CASCADE'));
}

function listLoggedSecrets({ server, space, actors, codes }) {
  const secrets = [
    ...space.managerSecrets,
    ...Object.values(actors).flatMap(({ token, email }) => (token ? [token, email] : [])),
    ...Object.values(codes),
    BANK_DETAILS.accountNumber,
  ];
  const log = server.logLines.join('');
  return secrets.filter((secret) => new RegExp(`(?<!\\w)${secret}(?!\\w)`).test(log));
}

test('logs no code, token, email or bank number when every write fails', async (context) => {
  const { server, space, actors, codes } = fixture;
  await failWrites(context, server);

  for (const route of ROUTES) {
    const request = buildRequest(route, { ...space.ids, ...codes });
    await sendRequest(server, actors[route.permittedActors[0]], request);
  }

  assert.match(server.logLines.join(''), /invalid input syntax for type integer/);
  assert.deepEqual(listLoggedSecrets(fixture), []);
});
