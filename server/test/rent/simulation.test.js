import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumIntegers } from '@hanjip/domain/allocation';
import { addCalendarDays, addPeriods, getPeriod, listPeriods } from '@hanjip/domain/dates';
import { isVoided, isVoidedByHand, sumAmounts } from '@hanjip/domain/rentCharges';
import { generateCharges } from '@hanjip/domain/rentGeneration';
import { listEffective } from '@hanjip/domain/rentPayments';
import { planTermsChange, toTenancyRequest } from '@hanjip/domain/rentTerms';
import fc from 'fast-check';
import { getBody, listItems } from '../support/apiClient.js';
import { createPersonalInvite, joinSpace } from '../support/builders.js';
import { setSeoulTime } from '../support/clock.js';
import {
  addRentPayment,
  changeTerms,
  createTenantAccount,
  deleteRentPayment,
  getAccount,
  getMoveOut,
  postMoveOut,
  postRentCost,
  postRentRefund,
} from '../support/rentAccountBuilders.js';
import { runRentJobs } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const STEP_COUNT = 120;

// A `run` is the property with `today`, and the simulation's own totals of what the server accepted:
// `receivedMinor` (payments minus refunds) and `billedCostMinor`. A `step` holds random values.

function pickItem(items, { index }) {
  return items[index % items.length];
}

function summarizeCharges(charges) {
  return charges
    .filter((charge) => !isVoided(charge))
    .map(({ period, amountMinor, dueDate }) => `${period} ${amountMinor} ${dueDate}`);
}

/** Saves `changes`, and asserts that the form's preview was the result. */
async function saveTerms(run, account, changes) {
  const { tenancy } = generateCharges(account, run.today);
  const request = { ...toTenancyRequest(tenancy), ...changes, version: undefined };
  const plan = planTermsChange(account, request, run.today);
  await changeTerms(run, request);
  const { charges } = await getAccount(run);
  assert.deepEqual(summarizeCharges(charges), summarizeCharges(plan.account.charges));
}

async function pay(run, fields) {
  await addRentPayment(run, { paidDate: run.today, ...fields });
  run.receivedMinor += fields.amountMinor;
}

async function leaveAndReturn(run, account) {
  await saveTerms(run, account, { endDate: run.today });
  const { refundMinor, canSettle } = await getMoveOut(run);
  if (canSettle) await getBody(postMoveOut(run, { refundMinor }));
  if (refundMinor < 0) await pay(run, { amountMinor: -refundMinor });
  run.receivedMinor -= Math.max(refundMinor, 0);
  await getBody(run.tenant.delete(run.memberPath));

  const invite = await createPersonalInvite(run.landlord, run.path, { monthlyRentMinor: 480_000 });
  await joinSpace(run.tenant, invite.inviteCode);
}

const ACTIONS = {
  pay: (run, account, { amountMinor }) => pay(run, { amountMinor }),
  payCharge: (run, { charges }, step) => {
    const charge = pickItem(
      charges.filter((candidate) => !isVoided(candidate)),
      step,
    );
    return pay(run, { amountMinor: step.amountMinor, chargeId: charge?.id });
  },
  undo: async (run, { payments, refunds }, step) => {
    const record = pickItem(listEffective([...payments, ...refunds]), step);
    if (!record) return;
    const response = await deleteRentPayment(run, record);
    if (response.ok)
      run.receivedMinor += record.isRefund ? record.amountMinor : -record.amountMinor;
    else assert.equal(response.body.error.code, 'rent_payment_refunded');
  },
  refund: async (run, account, { amountMinor }) => {
    const response = await postRentRefund(run, { amountMinor, paidDate: run.today });
    if (response.ok) run.receivedMinor -= amountMinor;
    else assert.equal(response.body.error.code, 'refund_exceeds_credit');
  },
  billCost: async (run) => {
    const { amountMinor } = await getBody(postRentCost(run));
    run.billedCostMinor += amountMinor;
  },
  voidCharge: async (run, { charges }, step) => {
    const charge = pickItem(charges, step);
    if (charge) await getBody(run.landlord.put(`${run.path}/rent-charges/${charge.id}/void`));
  },
  changeRent: (run, account, { amountMinor }) =>
    saveTerms(run, account, { monthlyRentMinor: amountMinor, maintenanceFeeMinor: 30_000 }),
  planRentChange: (run, account, { amountMinor, index }) => {
    const period = addPeriods(getPeriod(run.today), 1 + (index % 3));
    const rentChange = { period, monthlyRentMinor: amountMinor, maintenanceFeeMinor: 0 };
    return saveTerms(run, account, { rentChange });
  },
  changeRentDay: (run, account, { index }) =>
    saveTerms(run, account, { rentDay: 1 + (index % 31) }),
  changePropertyRentDay: (run, account, { index }) =>
    getBody(run.landlord.patch(run.path, { rentDay: 1 + (index % 31) })),
  setEndDate: (run, account, { index }) =>
    saveTerms(run, account, { endDate: addCalendarDays(run.today, index % 60) }),
  removeEndDate: (run, account) => saveTerms(run, account, { endDate: null }),
  acceptPartMonth: async (run, account) => {
    const { moveOutOffer } = await getMoveOut(run);
    if (moveOutOffer) await saveTerms(run, account, { moveOutPart: moveOutOffer });
  },
};

const stepArbitrary = fc.noBias(
  fc.record({
    runAction: fc.oneof(
      { weight: 24, arbitrary: fc.constantFrom(ACTIONS.pay, ...Object.values(ACTIONS)) },
      { weight: 1, arbitrary: fc.constant(leaveAndReturn) },
    ),
    elapsedDayCount: fc.constantFrom(0, 1, 3, 5, 8, 13, 40),
    isJobDown: fc.boolean(),
    amountMinor: fc.integer({ min: 1, max: 1_500_000 }),
    index: fc.nat(1000),
  }),
);

async function listAccounts(run) {
  const pastHomes = await listItems(run.tenant, '/past-homes');
  const pastAccounts = await Promise.all(
    pastHomes.map(({ tenancyId }) => getBody(run.tenant.get(`/past-homes/${tenancyId}`))),
  );
  return [...pastAccounts, await getAccount(run)];
}

function getBalance({ outstandingMinor, creditMinor }) {
  return outstandingMinor - creditMinor;
}

function getChargedMinor({ charges }) {
  return sumAmounts(charges.filter((charge) => !isVoided(charge)));
}

function assertBalanceAddsUp(account, receivedMinor) {
  assert.equal(getBalance(account), getChargedMinor(account) - receivedMinor);
  assert.ok(account.outstandingMinor === 0 || account.creditMinor === 0);
}

/** Every whole month of a tenancy has its rent, unless it was voided by hand, and none has two. */
function assertEachMonthChargedOnce(accounts, today) {
  const charges = accounts.flatMap((account) => account.charges);
  const periods = charges.map(({ period }) => period);
  assert.equal(new Set(periods).size, periods.length);

  for (const { tenancy } of accounts) {
    const lastDate = [tenancy.endDate ?? today, today].sort()[0];
    for (const period of listPeriods(getPeriod(tenancy.joinDate), getPeriod(lastDate)).slice(
      1,
      -1,
    )) {
      const charge = charges.find((candidate) => candidate.period === period);
      const hasRent = charge?.lines.some(({ type }) => type === 'rent' || type === 'move_out');
      assert.ok(charge && (isVoidedByHand(charge) || (hasRent && !isVoided(charge))), period);
    }
  }
}

function sumCostLines({ tenancy, charges }) {
  const lines = charges
    .filter((charge) => !isVoided(charge) || isVoidedByHand(charge))
    .flatMap((charge) => charge.lines);
  return sumAmounts([...lines, ...tenancy.waitingLines].filter(({ type }) => type === 'extra'));
}

for (const seed of [2027, 2028]) {
  test(`an account adds up through years of random changes, with seed ${seed}`, async () => {
    const property = await createTenantAccount(server);
    const run = { ...property, today: '2027-01-10', receivedMinor: 0, billedCostMinor: 0 };
    let account = await getAccount(run);
    let closedChargedMinor = 0;

    for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT })) {
      run.today = addCalendarDays(run.today, step.elapsedDayCount);
      await (step.isJobDown ? setSeoulTime : runRentJobs)(server, run.today);
      await step.runAction(run, await getAccount(run), step);

      const previousTenancyId = account.tenancy.id;
      account = await getAccount(run);
      if (account.tenancy.id !== previousTenancyId) {
        closedChargedMinor = sumIntegers(
          (await listAccounts(run)).slice(0, -1).map(getChargedMinor),
        );
      }
      assertBalanceAddsUp(account, run.receivedMinor - closedChargedMinor);
    }

    await runRentJobs(server, run.today);
    const accounts = await listAccounts(run);
    assertEachMonthChargedOnce(accounts, run.today);
    assert.equal(sumIntegers(accounts.map(sumCostLines)), run.billedCostMinor);
  });
}
