import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateRentCharges } from '../../src/features/rent/chargeGeneration.js';
import { SPACE_BATCH_SIZE } from '../../src/jobs/spaceBatches.js';
import { setSeoulTime } from '../support/clock.js';
import { copyProperty, createRentedProperty } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('a failing space is reported, and stops neither its batch nor later ones', async () => {
  const spaceCount = SPACE_BATCH_SIZE + 1;
  await copyProperty(server, await createRentedProperty(server), spaceCount - 1);
  const [firstSpace] = (await server.pool.query('SELECT id FROM spaces ORDER BY id')).rows;
  await server.pool.query(
    `ALTER TABLE rent_charges ADD CHECK (space_id <> '${firstSpace.id}') NOT VALID`,
  );
  await setSeoulTime(server, '2027-02-01');

  await assert.rejects(generateRentCharges(server.context), new RegExp(firstSpace.id));

  const { rowCount } = await server.pool.query("SELECT FROM rent_charges WHERE period = '2027-02'");
  assert.equal(rowCount, spaceCount - 1);
});
