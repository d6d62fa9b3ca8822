import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { getBody } from '../support/apiClient.js';
import { createLedger } from '../support/ledgerBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const DECOMPOSED_TITLE = '장보기'.normalize('NFD');

describe('the expense list', () => {
  let getPage;
  let kim;

  before(async () => {
    const { path, members, addExpense, addNamedGuest } = await createLedger(server);
    const [user] = members;
    kim = await addNamedGuest('Kim');
    const payers = [user, kim].map(({ memberId }) => ({ memberId, paidMinor: 4500 }));
    await addExpense(kim, [user], { title: 'Café Müller', amountMinor: 12_345 });
    await addExpense(user, [user], { title: DECOMPOSED_TITLE, expenseDate: '2027-03-07' });
    await addExpense(user, [kim], {
      title: 'दाल',
      note: 'Crème fraîche',
      expenseDate: '2027-03-06',
    });
    await addExpense(user, [user], { title: 'Sofa', payers, expenseDate: '2027-02-05' });
    getPage = (query) => getBody(user.get(`${path}/expenses`).query(query));
  });

  async function listTitles(query) {
    const { items } = await getPage(query);
    return items.map(({ title }) => title.normalize());
  }

  for (const [search, expectedTitles] of [
    ['cafe', ['Café Müller']],
    ['muller', ['Café Müller']],
    ['MÜLLER', ['Café Müller']],
    ['12345', ['Café Müller']],
    ['12,345', ['Café Müller']],
    ['kim', ['Café Müller', 'Sofa']],
    ['장보기', ['장보기']],
    ['creme', ['दाल']],
    ['दाल', ['दाल']],
    ['दल', []],
    ['자', []],
  ]) {
    test(`finds ${JSON.stringify(expectedTitles)} by ${search}`, async () => {
      assert.deepEqual(await listTitles({ search }), expectedTitles);
    });
  }

  test('totals only what a search finds', async () => {
    const { totalMinor, ownShareMinor } = await getPage({ search: 'creme' });

    assert.deepEqual([totalMinor, ownShareMinor], [9000, 0]);
  });

  test('filters by a date range with both ends', async () => {
    const titles = await listTitles({ fromDate: '2027-02-05', toDate: '2027-03-06' });

    assert.deepEqual(titles, ['दाल', 'Sofa']);
  });

  test('applies a month and a date range together', async () => {
    const titles = await listTitles({
      period: '2027-03',
      fromDate: '2027-01-01',
      toDate: '2027-03-06',
    });

    assert.deepEqual(titles, ['दाल']);
  });

  test('filters by a member who paid or has a share', async () => {
    assert.deepEqual(await listTitles({ memberId: kim.memberId }), ['Café Müller', 'दाल', 'Sofa']);
  });

  test('filters by any of the payers', async () => {
    assert.deepEqual(await listTitles({ payerMemberId: kim.memberId }), ['Café Müller', 'Sofa']);
  });

  test('finds the same amount on the same day', async () => {
    const query = { amountMinor: 9000, fromDate: '2027-03-07', toDate: '2027-03-07' };

    assert.deepEqual(await listTitles(query), ['장보기']);
  });
});

test('a title of characters that expand when normalized is stored', async () => {
  const { members, addExpense } = await createLedger(server, { memberCount: 1 });
  const title = 'ﷺ'.repeat(100);

  assert.equal((await addExpense(members[0], members, { title })).title, title);
});
