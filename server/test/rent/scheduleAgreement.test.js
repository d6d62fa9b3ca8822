import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCalendarDays, addPeriods, getPeriod } from '@hanjip/domain/dates';
import { calculateCharge, getRentTerms, previewTermsChange } from '@hanjip/domain/rentSchedule';
import fc from 'fast-check';
import { getBody } from '../support/apiClient.js';
import {
  createRentedProperty,
  listCharges,
  putTenancy,
  runRentJobs,
} from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const PROPERTY_RENT_DAY = 25;
const RUN_OPTIONS = { seed: 2028, numRuns: 40 };

// Spans the leap February of 2028.
const dateArbitrary = fc
  .integer({ min: 0, max: 70 })
  .map((dayCount) => addCalendarDays('2028-01-01', dayCount));

const termsArbitrary = fc
  .record({
    monthlyRentMinor: fc.constantFrom(500_000, 450_000, 300_000, 0),
    startDate: dateArbitrary,
    leaseDayCount: fc.option(fc.integer({ min: 0, max: 90 }), { freq: 2 }),
    rentDay: fc.option(fc.integer({ min: 1, max: 31 })),
  })
  .map(({ leaseDayCount, ...terms }) => ({
    ...terms,
    endDate: leaseDayCount === null ? null : addCalendarDays(terms.startDate, leaseDayCount),
  }));

function summarizeCharge({ period, amountMinor, dueDate, status }) {
  return { period, amountMinor, dueDate, status };
}

test('SQL generation creates exactly the charges that calculateCharge describes', async () => {
  const invariant = fc.asyncProperty(dateArbitrary, termsArbitrary, async (date, terms) => {
    const property = await createRentedProperty(server, { date, terms });
    await runRentJobs(server, '2028-06-01');

    const rentTerms = getRentTerms({ ...terms, joinDate: date }, PROPERTY_RENT_DAY);
    const expectedCharges = Array.from({ length: 6 }, (_, index) => addPeriods('2028-06', -index))
      .map((period) => calculateCharge(rentTerms, period))
      .filter(Boolean);
    const charges = await listCharges(property, property.tenant);
    assert.deepEqual(charges.map(summarizeCharge), expectedCharges);
  });
  await fc.assert(invariant, RUN_OPTIONS);
});

async function previewSave(property, { terms, today }) {
  const {
    items: [tenancy],
  } = await getBody(property.tenant.get(`${property.path}/tenancies`));
  return previewTermsChange({
    previousTerms: getRentTerms(tenancy, PROPERTY_RENT_DAY),
    terms: getRentTerms({ ...tenancy, ...terms }, PROPERTY_RENT_DAY),
    charges: await listCharges(property, property.tenant),
    nextChargePeriod: tenancy.nextChargePeriod,
    today,
  });
}

test("the form's preview names the next charge that saving goes on to produce", async () => {
  const scenarioArbitrary = fc.record({
    joinDate: dateArbitrary,
    elapsedDayCount: fc.integer({ min: 0, max: 30 }),
    previousTerms: fc.option(termsArbitrary, { nil: { monthlyRentMinor: null }, freq: 2 }),
    terms: termsArbitrary,
  });
  const invariant = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { joinDate, elapsedDayCount, previousTerms, terms } = scenario;
    const today = addCalendarDays(joinDate, elapsedDayCount);
    const property = await createRentedProperty(server, { date: joinDate, terms: previousTerms });
    await runRentJobs(server, today);
    const storedCharges = await listCharges(property, property.tenant);
    const dueChargeIds = storedCharges
      .filter(({ dueDate }) => dueDate <= today)
      .map(({ id }) => id);

    const { nextCharge } = await previewSave(property, { terms, today });
    await getBody(putTenancy(property, property.tenant, terms));
    await runRentJobs(server, `${addPeriods(getPeriod(today), 4)}-01`);

    const charges = await listCharges(property, property.tenant);
    const actualCharge = charges.findLast(
      ({ id, status }) => status === 'pending' && !dueChargeIds.includes(id),
    );
    assert.deepEqual(
      nextCharge && summarizeCharge(nextCharge),
      actualCharge ? summarizeCharge(actualCharge) : null,
    );
  });
  await fc.assert(invariant, RUN_OPTIONS);
});
