import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertError } from '../support/assertions.js';
import { createFriendGroup, signUp } from '../support/builders.js';
import { createLedger } from '../support/ledgerBuilders.js';
import { addRentPayment, createTenantAccount } from '../support/rentAccountBuilders.js';
import { createChargedProperty, runRentJobs } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function getLines(user, path) {
  const response = await user.get(path).expect(200);
  return response.text.trim().split('\r\n');
}

function getExpenseLines({ members, path }) {
  return getLines(members.at(-1), `${path}/expenses.csv`);
}

function getRentLines({ landlord, path }, year = 2027) {
  return getLines(landlord, `${path}/rent-ledger.csv?year=${year}`);
}

test('any member exports expenses, settlements and totals in the Splitwise format', async () => {
  const ledger = await createLedger(server, { memberCount: 2 });
  const [first, second] = ledger.members;
  await ledger.addExpense(first, [first, second], { title: '쌀, 달걀' });
  await ledger.addSettlement(second, first, 2000);

  assert.deepEqual(await getExpenseLines(ledger), [
    '"Date","Description","Category","Cost","Currency","Member 1","Member 2"',
    '',
    '2027-03-08,"쌀, 달걀","Groceries",9000,"KRW",4500,-4500',
    '2027-03-10,"Member 2 paid Member 1","Payment",2000,"KRW",-2000,2000',
    '',
    '2027-03-10,"Total balance"," "," ","KRW",2500,-2500',
  ]);
});

test('a refund is exported with a negative cost and reversed nets', async () => {
  const ledger = await createLedger(server, { memberCount: 2 });
  await ledger.addExpense(ledger.members[0], ledger.members, { isRefund: true });

  const [, , row] = await getExpenseLines(ledger);

  assert.equal(row, '2027-03-08,"Groceries","Groceries",-9000,"KRW",-4500,4500');
});

test('an expense with two payers is exported as one row', async () => {
  const ledger = await createLedger(server);
  const { members } = ledger;
  const payers = members.slice(0, 2).map(({ memberId }) => ({ memberId, paidMinor: 4500 }));
  await ledger.addExpense(members[0], members, { payers });

  const [, , row] = await getExpenseLines(ledger);

  assert.equal(row, '2027-03-08,"Groceries","Groceries",9000,"KRW",1500,1500,-3000');
});

test('an export declares UTF-8 in its header and with a byte order mark', async () => {
  const { members, path } = await createLedger(server, { memberCount: 1 });

  const response = await members[0].get(`${path}/expenses.csv`);

  assert.equal(response.headers['content-type'], 'text/csv; charset=utf-8');
  assert.equal(response.text[0], '\ufeff');
});

test('a title or a name that is a formula is written as text', async () => {
  const ledger = await createLedger(server, { memberCount: 1 });
  const guest = await ledger.addNamedGuest('@Sam');
  await ledger.addExpense(ledger.members[0], [guest], { title: '=SUM(A1)' });

  const [header, , row] = await getExpenseLines(ledger);

  assert.equal(header, `"Date","Description","Category","Cost","Currency","Member 1","'@Sam"`);
  assert.equal(row, `2027-03-08,"'=SUM(A1)","Groceries",9000,"KRW",9000,-9000`);
});

test('a title with a semicolon is quoted', async () => {
  const ledger = await createLedger(server, { memberCount: 2 });
  await ledger.addExpense(ledger.members[0], ledger.members, { title: 'a;=1+1' });

  const [, , row] = await getExpenseLines(ledger);

  assert.equal(row, '2027-03-08,"a;=1+1","Groceries",9000,"KRW",4500,-4500');
});

test('an expense only for its payer has +0 in the cell of the payer', async () => {
  const ledger = await createLedger(server, { memberCount: 2 });
  const [, payer] = ledger.members;
  await ledger.addExpense(payer, [payer]);

  const [, , row] = await getExpenseLines(ledger);

  assert.equal(row, '2027-03-08,"Groceries","Groceries",9000,"KRW",0,+0');
});

test('deleted expenses and undone settlements are left out', async () => {
  const ledger = await createLedger(server, { memberCount: 2 });
  const [first, second] = ledger.members;
  const expense = await ledger.addExpense(first, [second]);
  const settlement = await ledger.addSettlement(second, first, 2000);
  await first.delete(`${ledger.path}/expenses/${expense.id}`).expect(204);
  await first.delete(`${ledger.path}/settlements/${settlement.id}`).expect(204);

  const [, ...rows] = await getExpenseLines(ledger);

  assert.deepEqual(rows.filter(Boolean), ['2027-03-10,"Total balance"," "," ","KRW",0,0']);
});

test('a non-member cannot export', async () => {
  const { path } = await createLedger(server, { memberCount: 1 });
  const nonMember = await signUp(server);

  assertError(await nonMember.get(`${path}/expenses.csv`), 404, 'space_not_found');
});

test("the rent ledger lists a year's charges with their status and total", async () => {
  const property = await createChargedProperty(server);
  await property.landlord.put(`${property.chargePath}/payment`).expect(200);
  await runRentJobs(server, '2027-03-01');

  assert.deepEqual(await getRentLines(property), [
    '"Month","Tenant","Due date","Status","Currency","Charged","Paid","Unpaid","Payment confirmed on","Paid on"',
    '2027-01,"Tenant 1",2027-01-25,"Paid","KRW",500000,500000,0,2027-01-10,2027-01-10',
    '2027-02,"Tenant 1",2027-02-25,"Overdue","KRW",500000,0,500000,,',
    '2027-03,"Tenant 1",2027-03-25,"Pending","KRW",500000,0,500000,,',
    '"Total",,,,"KRW",1500000,500000,1000000,,',
  ]);
});

test('the rent ledger has the real dates and the sum of part payments', async () => {
  const property = await createTenantAccount(server);
  await addRentPayment(property, { amountMinor: 100_000, paidDate: '2027-01-03' });
  await addRentPayment(property, { amountMinor: 150_000, paidDate: '2027-01-07' });

  const [, row] = await getRentLines(property);

  const expected =
    '2027-01,"Tenant 1",2027-01-05,"Overdue","KRW",500000,250000,250000,,"2027-01-03 + 2027-01-07"';
  assert.equal(row, expected);
});

test('the rent ledger leaves out other years', async () => {
  const [, ...rows] = await getRentLines(await createChargedProperty(server), 2026);

  assert.deepEqual(rows, ['"Total",,,,"KRW",0,0,0,,']);
});

test('the rent ledger leaves out voided charges', async () => {
  const property = await createChargedProperty(server);
  await property.landlord.put(`${property.chargePath}/void`).expect(200);

  const [, ...rows] = await getRentLines(property);

  assert.deepEqual(rows, ['"Total",,,,"KRW",0,0,0,,']);
});

test('a tenant cannot export the rent ledger', async () => {
  const { tenant, path } = await createChargedProperty(server);

  assertError(await tenant.get(`${path}/rent-ledger.csv?year=2027`), 403, 'forbidden');
});

test('a friend group has no rent ledger', async () => {
  const { members, path } = await createFriendGroup(server, { memberCount: 1 });

  assertError(await members[0].get(`${path}/rent-ledger.csv?year=2027`), 403, 'property_only');
});

test('the rent ledger needs a four-digit year', async () => {
  const { landlord, path } = await createChargedProperty(server);

  assertError(await landlord.get(`${path}/rent-ledger.csv?year=27`), 400, 'validation_failed');
});
