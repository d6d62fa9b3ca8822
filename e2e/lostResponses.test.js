import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBillProperty } from '../server/test/support/billBuilders.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

/** Saves the bill form with `amountText`. The server handles the request, but its response is lost. */
async function saveBillAndDropResponse(page, method, amountText) {
  const urlPattern = /\/bills(\/[\w-]+)?$/;
  await page.route(urlPattern, async (route) => {
    if (route.request().method() !== method) return route.fallback();
    await route.fetch();
    return route.abort();
  });
  const failure = page.waitForEvent('requestfailed', (request) => request.method() === method);
  await saveBill(page, amountText);
  await failure;
  await page.unroute(urlPattern);
}

async function saveBill(page, amountText) {
  await page.getByRole('textbox', { name: 'Amount' }).fill(amountText);
  await page.getByRole('button', { name: 'Save bill' }).click();
}

async function listBillAmounts({ listBills }) {
  return (await listBills()).map(({ amountMinor }) => amountMinor);
}

async function openAddBill({ space, payer }) {
  const route = { name: 'AddBill', params: { spaceId: space.id } };
  const { page } = await openApp({ account: payer, route });
  await page.getByRole('textbox', { name: 'Bill name' }).fill('Internet');
  return page;
}

test('a new bill that is corrected after a lost response stores the correction', async () => {
  const property = await createBillProperty(server);
  const page = await openAddBill(property);
  await saveBillAndDropResponse(page, 'POST', '170000');
  assert.deepEqual(await listBillAmounts(property), [170_000]);

  await saveBill(page, '17000');

  await page.getByText('Bill saved').waitFor();
  assert.deepEqual(await listBillAmounts(property), [17_000]);
});

test("a correction does not overwrite another member's edit of the new bill", async () => {
  const property = await createBillProperty(server);
  const page = await openAddBill(property);
  await saveBillAndDropResponse(page, 'POST', '170000');
  const [bill] = await property.listBills();
  await property.updateBill(bill, { amountMinor: 99_000 }, property.landlord);

  await saveBill(page, '17000');

  await page.getByRole('dialog', { name: 'Already saved' }).getByText('₩99,000').waitFor();
  assert.deepEqual(await listBillAmounts(property), [99_000]);
});

test('an edit that is corrected after a lost response is not a conflict', async () => {
  const property = await createBillProperty(server);
  const bill = await property.createBill();
  const route = { name: 'EditBill', params: { spaceId: property.space.id, billId: bill.id } };
  const { page } = await openApp({ account: property.payer, route });
  await saveBillAndDropResponse(page, 'PUT', '170000');

  await saveBill(page, '17000');

  await page.getByText('Bill saved').waitFor();
  assert.deepEqual(await listBillAmounts(property), [17_000]);
});
