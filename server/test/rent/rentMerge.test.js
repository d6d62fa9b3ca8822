import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBody, listItems } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import { createProperty } from '../support/builders.js';
import { setSeoulTime } from '../support/clock.js';
import { addDepositEntry, getDepositPath } from '../support/depositBuilders.js';
import { addTenantByName, getMergePreview, postMerge } from '../support/memberBuilders.js';
import {
  addRentPayment,
  getAccount,
  postRentCost,
  selectTenant,
} from '../support/rentAccountBuilders.js';
import { listCharges, postReceipt, putTenancy, runRentJobs } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const TARGET_TERMS = { startDate: '2027-02-01' };

const server = setUpTestServer();

/** Creates a tenant by name, `source`, charged 400,000 for January, and a `target` without a rent. */
async function createMergeFixture() {
  await setSeoulTime(server, '2027-01-10');
  const property = await createProperty(server);
  const {
    path,
    landlord,
    tenants: [target],
  } = property;
  const source = await addTenantByName(property);
  await getBody(putTenancy(property, source, { monthlyRentMinor: 400_000 }));
  const [sourceCharge] = await listCharges(property, landlord);
  return {
    ...property,
    source,
    target,
    sourceCharge,
    merge: (keptTerms) => postMerge(landlord, path, { source, target, keptTerms }),
    markPaid: ({ id }) => getBody(landlord.put(`${path}/rent-charges/${id}/payment`)),
  };
}

/** Like createMergeFixture, with the target charged 500,000 for the same month. */
async function createDoubleCharge() {
  const fixture = await createMergeFixture();
  await getBody(putTenancy(fixture, fixture.target));
  const [targetCharge] = await listCharges(fixture, fixture.target);
  return { ...fixture, targetCharge };
}

function getTargetAccount(fixture) {
  return getAccount(selectTenant(fixture, fixture.target));
}

async function describeCharges(fixture) {
  const charges = await listCharges(fixture, fixture.target);
  return charges
    .map(({ period, amountMinor, status }) => `${period} ${amountMinor} ${status}`)
    .sort();
}

test("a target without a rent continues on the source's terms", async () => {
  const fixture = await createMergeFixture();

  await getBody(fixture.merge());
  await runRentJobs(server, '2027-02-10');

  assert.deepEqual(await describeCharges(fixture), [
    '2027-01 400000 pending',
    '2027-02 400000 pending',
  ]);
});

test('adds the two deposits', async () => {
  const fixture = await createMergeFixture();
  const { source, target } = fixture;
  await addDepositEntry(fixture, source, { amountMinor: 1000, date: '2027-01-05' });
  await addDepositEntry(fixture, target, { amountMinor: 2000, date: '2027-01-05' });

  await getBody(fixture.merge());

  assert.equal((await getBody(target.get(getDepositPath(fixture, target)))).heldMinor, 3000);
});

test('asks which terms stay when both were charged for a month', async () => {
  const { merge } = await createDoubleCharge();

  assertError(await merge(), 409, 'merge_terms_required');
});

test('previews the charge that each choice voids', async () => {
  const { path, landlord, source, target, sourceCharge, targetCharge } = await createDoubleCharge();

  const { rent } = await getBody(getMergePreview(landlord, path, { source, target }));

  assert.deepEqual(rent.voidedCharges, {
    source: [{ id: targetCharge.id, period: '2027-01', amountMinor: 500_000 }],
    target: [{ id: sourceCharge.id, period: '2027-01', amountMinor: 400_000 }],
  });
});

for (const [keptTerms, expectedCharges] of [
  ['source', ['2027-01 400000 pending', '2027-01 500000 voided', '2027-02 400000 pending']],
  ['target', ['2027-01 400000 voided', '2027-01 500000 pending', '2027-02 500000 pending']],
]) {
  test(`keeping the ${keptTerms}'s terms voids the other charge`, async () => {
    const fixture = await createDoubleCharge();

    await getBody(fixture.merge(keptTerms));
    await runRentJobs(server, '2027-02-10');

    assert.deepEqual(await describeCharges(fixture), expectedCharges);
  });
}

test('a charge that the merge voided cannot be restored', async () => {
  const { path, landlord, sourceCharge, merge } = await createDoubleCharge();
  await getBody(merge('target'));

  const response = await landlord.delete(`${path}/rent-charges/${sourceCharge.id}/void`);

  assertError(response, 409, 'charge_exists');
});

test('a receipt moves to the charge that stays', async () => {
  const { path, target, sourceCharge, targetCharge, merge } = await createDoubleCharge();
  const chargePath = `${path}/rent-charges/${targetCharge.id}`;
  const receipt = await getBody(postReceipt({ tenant: target, chargePath }));

  await getBody(merge('source'));

  const { status, latestReceipt } = await getBody(
    target.get(`${path}/rent-charges/${sourceCharge.id}`),
  );
  assert.deepEqual([status, latestReceipt.id], ['submitted', receipt.id]);
});

test('the payment of the voided charge pays the one that stays', async () => {
  const fixture = await createDoubleCharge();
  await fixture.markPaid(fixture.sourceCharge);

  await getBody(fixture.merge('target'));

  assert.equal((await getTargetAccount(fixture)).outstandingMinor, 100_000);
});

test('a month that both paid leaves credit', async () => {
  const fixture = await createDoubleCharge();
  await fixture.markPaid(fixture.sourceCharge);
  await fixture.markPaid(fixture.targetCharge);

  await getBody(fixture.merge('target'));

  assert.equal((await getTargetAccount(fixture)).creditMinor, 400_000);
});

test('a cost on the voided charge moves to the one that stays', async () => {
  const fixture = await createDoubleCharge();
  await getBody(postRentCost(fixture, { tenants: [fixture.source], amountMinor: 30_000 }));

  await getBody(fixture.merge('target'));

  assert.equal((await getTargetAccount(fixture)).outstandingMinor, 530_000);
});

test('a cost that was billed to both lists one share with their sum', async () => {
  const fixture = await createDoubleCharge();
  const { path, landlord, source, target } = fixture;
  await getBody(postRentCost(fixture, { tenants: [source, target], amountMinor: 60_000 }));

  await getBody(fixture.merge('target'));

  const [{ shares }] = await listItems(landlord, `${path}/rent-costs`);
  assert.deepEqual(
    shares.map(({ memberId, shareMinor }) => [memberId, shareMinor]),
    [[target.memberId, 60_000]],
  );
});

test("previews the charge that a guest's earlier tenancy voids", async () => {
  const { path, landlord, source, target, sourceCharge, targetCharge, markPaid } =
    await createDoubleCharge();
  await markPaid(sourceCharge);
  await getBody(landlord.patch(`${path}/members/${source.memberId}`, { role: 'guest' }));

  const { rent } = await getBody(getMergePreview(landlord, path, { source, target }));

  assert.deepEqual(rent.voidedCharges[rent.defaultKeptTerms], [
    { id: targetCharge.id, period: '2027-01', amountMinor: 500_000 },
  ]);
});

test("the source's credit pays the target's later charges", async () => {
  const fixture = await createMergeFixture();
  await addRentPayment(selectTenant(fixture, fixture.source), { amountMinor: 900_000 });

  await getBody(fixture.merge());
  await runRentJobs(server, '2027-02-10');

  const { outstandingMinor, creditMinor } = await getTargetAccount(fixture);
  assert.deepEqual([outstandingMinor, creditMinor], [0, 100_000]);
});

/** Gives the source `sourceTerms`, and merges it on the terms of a target charged from February. */
async function mergeOnTargetTerms(sourceTerms) {
  const fixture = await createMergeFixture();
  await getBody(putTenancy(fixture, fixture.source, { monthlyRentMinor: 400_000, ...sourceTerms }));
  const targetTenancy = await getBody(putTenancy(fixture, fixture.target, TARGET_TERMS));
  await getBody(fixture.merge('target'));
  return { ...fixture, targetTenancy };
}

test("a later change of terms keeps the source's part of a month", async () => {
  const startDate = '2027-01-18';
  const fixture = await mergeOnTargetTerms({
    startDate,
    moveInPart: { startDate, amountMinor: 90_000 },
  });

  await getBody(putTenancy(fixture, fixture.target, { ...TARGET_TERMS, room: '201' }));

  assert.equal((await getTargetAccount(fixture)).outstandingMinor, 490_000);
});

test('does not charge the months that the source had paid in advance', async () => {
  const fixture = await mergeOnTargetTerms({ paidThroughPeriod: '2027-02' });

  await runRentJobs(server, '2027-03-10');

  assert.deepEqual(await describeCharges(fixture), [
    '2027-01 400000 voided',
    '2027-03 500000 pending',
  ]);
});

test("a target without a room gets the source's", async () => {
  const fixture = await mergeOnTargetTerms({ room: '201' });

  assert.equal((await getTargetAccount(fixture)).tenancy.room, '201');
});

test('an edit of the terms that began before the merge is a conflict', async () => {
  const fixture = await mergeOnTargetTerms({ room: '201' });
  const { version } = fixture.targetTenancy;

  const response = await putTenancy(fixture, fixture.target, { version, room: null });

  assertError(response, 409, 'tenancy_version_conflict');
});

test('refuses to merge a tenant into a landlord', async () => {
  const { path, landlord, source } = await createMergeFixture();

  assertError(
    await postMerge(landlord, path, { source, target: landlord }),
    409,
    'merge_not_allowed',
  );
});
