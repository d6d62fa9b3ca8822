import { execFileSync } from 'node:child_process';

import { buildBalances, buildSettlement, defaultPlan } from '../balances/balanceFixtures';
import { buildBill, buildWaitingPeriod } from '../bills/billFixtures';
import { DEPOSIT } from '../deposits/depositFixtures';
import { buildExpense } from '../expenses/expenseFixtures';
import {
  buildDashboard,
  buildHome,
  buildHomeSpace,
  buildPropertySummary,
} from '../home/homeFixtures';
import {
  buildRentAccount,
  buildRentPayment,
  buildSubmittedCharge,
  buildTenancy,
} from '../rent/rentFixtures';
import { buildExpensePage, buildList, buildMemberList, buildProfile, buildSpace } from './builders';
import { createDefaultRoutes } from './defaultRoutes';
import { minjun, sita } from './members';

const SAMPLE_SCRIPT_PATH = require.resolve('../../../server/test/support/printSampleResponses');

const builtResponses = {
  profile: buildProfile(),
  space: buildSpace(),
  members: buildMemberList(buildSpace().id, [sita]),
  home: buildHome({ spaces: [buildHomeSpace()] }),
  expense: buildExpense(),
  expensePage: buildExpensePage([buildExpense()]),
  balances: buildBalances([0]),
  settlements: buildList([buildSettlement(sita, minjun)]),
  plan: defaultPlan,
  bill: buildBill({ waitingPeriods: [buildWaitingPeriod('2027-03')] }),
  dashboard: buildDashboard({ items: [buildPropertySummary()] }),
  charge: buildSubmittedCharge(sita),
  rentAccount: buildRentAccount(sita, { charges: [buildSubmittedCharge(sita)] }),
  rentPayment: buildRentPayment(sita),
  tenancies: buildList([buildTenancy(sita)]),
  deposit: DEPOSIT,
};

// A route that is a function returns one of builtResponses.
const defaultResponses = Object.entries(createDefaultRoutes(buildProfile())).filter(
  ([, response]) => typeof response !== 'function',
);

/** Objects whose keys are ids, not field names. */
const DICTIONARY_PATHS = ['.memberNames'];

function isObject(value) {
  return typeof value === 'object' && value !== null;
}

/** Compares keys recursively, and arrays by their first items. A null or an empty array has none. */
function listKeyDifferences(built, real, path = '') {
  if (!isObject(built) || !isObject(real) || DICTIONARY_PATHS.includes(path)) return [];
  if (Array.isArray(real)) return listKeyDifferences(built[0], real[0], `${path}[0]`);

  return Object.keys({ ...built, ...real }).flatMap((key) => {
    if (!(key in built)) return `missing ${path}.${key}`;
    if (!(key in real)) return `invented ${path}.${key}`;
    return listKeyDifferences(built[key], real[key], `${path}.${key}`);
  });
}

let realResponses;

beforeAll(() => {
  const routes = defaultResponses.map(([route]) => route);
  realResponses = JSON.parse(
    execFileSync(process.execPath, [SAMPLE_SCRIPT_PATH, ...routes], { env: process.env }),
  );
});

test('listKeyDifferences names missing and invented keys inside arrays', () => {
  const differences = listKeyDifferences({ items: [{ a: 1 }] }, { items: [{ b: 1 }] });

  expect(differences).toEqual(['invented .items[0].a', 'missing .items[0].b']);
});

test.each([...Object.entries(builtResponses), ...defaultResponses])(
  "%s has the keys of the server's response",
  (name, builtResponse) => {
    expect(realResponses[name]).toBeDefined();
    expect(listKeyDifferences(builtResponse, realResponses[name])).toEqual([]);
  },
);
