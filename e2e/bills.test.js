import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBillProperty, runJobsAt } from '../server/test/support/billBuilders.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

test('a bill that is added in the app becomes an expense on its due date', async () => {
  const { space, payer } = await createBillProperty(server);
  const route = { name: 'Bills', params: { spaceId: space.id } };
  const { page, navigate } = await openApp({ account: payer, route });

  await page.getByRole('button', { name: 'Add bill' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('33000');
  await page.getByRole('textbox', { name: 'Bill name' }).fill('Internet');
  await page.getByRole('button', { name: /^Due day/ }).click();
  await page.getByRole('radio', { name: '5', exact: true }).click();
  await page.getByText('Next due on Apr 5, 2027.').waitFor();
  await page.getByRole('button', { name: 'Save bill' }).click();
  await page.getByText('Due Apr 5', { exact: true }).waitFor();
  await runJobsAt(server, '2027-04-05T00:05');

  await page.getByText('Due May 5').waitFor();
  await navigate('Inbox');
  await page.getByRole('button', { name: /New expense: Internet/ }).click();
  await page.getByText('From a recurring bill').waitFor();
});

test('moving the due day to one that has passed bills this month, as the form says', async () => {
  const { space, payer, createBill, listExpenseDates } = await createBillProperty(server);
  const bill = await createBill({ dueDay: 25 });
  const route = { name: 'EditBill', params: { spaceId: space.id, billId: bill.id } };
  const { page } = await openApp({ account: payer, route });

  await page.getByRole('button', { name: /^Due day/ }).click();
  await page.getByRole('radio', { name: '5', exact: true }).click();
  await page.getByText(/this month’s bill is created when you save/).waitFor();
  await page.getByRole('button', { name: 'Save bill' }).click();

  await page.getByText('Bill saved').waitFor();
  assert.deepEqual(await listExpenseDates(), ['2027-03-10']);
});

test('the payer of a variable bill enters its amount from the inbox', async () => {
  const { payer, createBill, listExpenses } = await createBillProperty(server);
  await createBill({ title: 'Gas', amountMinor: null });
  const { page } = await openApp({ account: payer });
  await page.getByRole('button', { name: 'Notifications', exact: true }).waitFor();
  await runJobsAt(server, '2027-03-25T09:05');

  await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();
  await page.getByRole('button', { name: /How much is Gas\?/ }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('52000');
  await page.getByRole('button', { name: 'Save expense' }).click();

  await page.getByText('Expense added').waitFor();
  await page.getByText('1 unread').waitFor();
  const [{ expenseDate, shares }] = await listExpenses();
  assert.equal(expenseDate, '2027-03-25');
  assert.deepEqual(
    shares.map(({ shareMinor }) => shareMinor),
    [26_000, 26_000],
  );
});

test('a bill by days bills a tenant who moves out for the days that the form showed', async () => {
  const { space, payer, nonParticipant, setMoveDates, listShares } =
    await createBillProperty(server);
  await setMoveDates(nonParticipant, { endDate: '2027-03-10' });
  const { page } = await openApp({
    account: payer,
    route: { name: 'AddBill', params: { spaceId: space.id } },
  });
  await page.getByRole('textbox', { name: 'Amount' }).fill('72000');
  await page.getByRole('textbox', { name: 'Bill name' }).fill('Gas');
  await page.getByRole('switch', { name: 'Everyone living here' }).click();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('radio', { name: /^Days/ }).click();
  await page.getByText('10 of 72 days').waitFor();

  await page.getByRole('button', { name: 'Save bill' }).click();
  await page.getByText('Bill saved').waitFor();
  await runJobsAt(server, '2027-04-01T00:05');

  assert.deepEqual(await listShares(), [[31_000, 31_000, 10_000]]);
});
