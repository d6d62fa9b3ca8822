// Prints real responses as JSON for app/test/support/builders.test.js, since Jest cannot load the
// server. The arguments are routes, such as 'GET /spaces/:spaceId/bills', to request without data.
import { getBody } from './apiClient.js';
import { createBillProperty, runJobsAt } from './billBuilders.js';
import { createProperty, signUp } from './builders.js';
import { addDepositEntry } from './depositBuilders.js';
import { createLedger } from './ledgerBuilders.js';
import { addRentPayment, getAccount, selectTenant } from './rentAccountBuilders.js';
import { createChargedProperty, getCharge, postReceipt } from './rentBuilders.js';
import { startTestServer } from './testServer.js';

async function fetchEmptyResponses(server, routes) {
  const userWithoutSpaces = await signUp(server);
  const { space, landlord } = await createProperty(server, { tenantCount: 0 });
  const responses = {};
  for (const route of routes) {
    const [method, path] = route.replace(':spaceId', space.id).split(' ');
    const user = path.includes(space.id) ? landlord : userWithoutSpaces;
    // rent-grid requires a period.
    responses[route] = await getBody(user[method.toLowerCase()](path).query({ period: '2027-03' }));
  }
  return responses;
}

async function fetchLedgerResponses(server) {
  const { path, members, addExpense, addSettlement } = await createLedger(server);
  const [payer, participant] = members;
  const expense = await addExpense(payer, members);
  await addSettlement(participant, payer, 1000);
  return {
    profile: await getBody(payer.get('/profile')),
    space: await getBody(payer.get(path)),
    members: await getBody(payer.get(`${path}/members`)),
    home: await getBody(payer.get('/home')),
    expense,
    expensePage: await getBody(payer.get(`${path}/expenses`)),
    balances: await getBody(payer.get(`${path}/balances`)),
    settlements: await getBody(payer.get(`${path}/settlements`)),
    plan: await getBody(payer.post(`${path}/settlement-plan`)),
  };
}

/** The variable bill has one period that awaits its amount. */
async function fetchBillResponses(server) {
  const { createBill, listBills } = await createBillProperty(server);
  await createBill({ amountMinor: null });
  await runJobsAt(server, '2027-03-26T12:00');
  const [bill] = await listBills();
  return { bill };
}

async function fetchRentResponses(server) {
  const property = await createChargedProperty(server);
  const { path, landlord, tenant } = property;
  const tenantProperty = selectTenant(property, tenant);
  const dashboard = await getBody(landlord.get('/dashboard'));
  await getBody(postReceipt(property));
  const charge = await getCharge(property);
  const rentAccount = await getAccount(tenantProperty);
  await addDepositEntry(property, tenant);
  return {
    dashboard,
    charge,
    rentAccount,
    rentPayment: await addRentPayment(tenantProperty),
    tenancies: await getBody(landlord.get(`${path}/tenancies`)),
    deposit: await getBody(landlord.get(`${tenantProperty.memberPath}/deposit`)),
  };
}

const server = await startTestServer();
try {
  const responses = {
    ...(await fetchEmptyResponses(server, process.argv.slice(2))),
    ...(await fetchLedgerResponses(server)),
    ...(await fetchBillResponses(server)),
    ...(await fetchRentResponses(server)),
  };
  process.stdout.write(JSON.stringify(responses));
} finally {
  await server.stop();
}
