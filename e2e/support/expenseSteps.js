export async function openExpensesTab(openApp, account, space, pageOptions) {
  const route = { name: 'Space', params: { spaceId: space.id, screen: 'Expenses' } };
  const app = await openApp({ account, route, ...pageOptions });
  await app.page.getByText('Your share').waitFor();
  return app;
}

export async function fillExpenseForm(page, { amount, title }) {
  await page.getByRole('button', { name: 'Add expense' }).click();
  await page.getByLabel('Amount', { exact: true }).fill(amount);
  await page.getByLabel('Title', { exact: true }).fill(title);
}

export async function saveExpense(page) {
  const saveButton = page.getByRole('button', { name: 'Save expense' });
  await saveButton.click();
  await saveButton.waitFor({ state: 'detached' });
}
