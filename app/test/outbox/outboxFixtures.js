import { screen, waitFor } from '@testing-library/react-native';

import {
  acceptExpense,
  addExpense,
  CREATE_ROUTE,
  openExpensesTab,
} from '../expenses/expenseFixtures';
import { enterText, pressButton } from '../support/interactions';

export async function queueExpensesOffline(titles, options) {
  const app = await openExpensesTab(options);
  await app.setOnline(false);
  for (const title of titles) await addExpense({ title });
  await screen.findAllByText('Pending sync');
  return app;
}

export function getSentTitles(api) {
  return api.getRequests(CREATE_ROUTE).map(({ body }) => body.title);
}

export function waitForSentTitles(api, expectedTitles) {
  return waitFor(() => expect(getSentTitles(api)).toEqual(expectedTitles));
}

/** Responds to the first create with `firstReply` and accepts the later ones. */
export function failFirstCreate(firstReply) {
  const replies = [firstReply];
  return { routes: { [CREATE_ROUTE]: (request) => replies.shift() ?? acceptExpense(request) } };
}

export async function openStoredExpense(expense, routes) {
  const app = await openExpensesTab({ expenses: [expense], routes });
  await pressButton(/Electricity/);
  await screen.findByText('Added by');
  return app;
}

export async function editExpense(label, text) {
  await pressButton('Edit expense');
  await enterText(label, text);
  await pressButton('Save expense');
}

export async function deleteExpense() {
  await pressButton('Delete expense');
  await pressButton('Delete');
}
