import { screen, waitFor } from '@testing-library/react-native';

import { expectText } from '../support/assertions';
import { buildList } from '../support/builders';
import { enterText, pressButton } from '../support/interactions';
import { landlord, minjun } from '../support/members';
import { createReply } from '../support/startApiStub';
import { DEDUCTION, DEPOSIT, DEPOSIT_PATH, renderDepositRoute } from './depositFixtures';

const UPDATE_ROUTE = `PUT ${DEPOSIT_PATH}/entries/:entryId`;
const DELETE_ROUTE = `DELETE ${DEPOSIT_PATH}/entries/:entryId`;

async function saveAmount(text) {
  await enterText('Amount', text);
  await pressButton('Save entry');
}

function renderEntryForm(entry) {
  return renderDepositRoute('DepositEntryForm', {
    params: { entry },
    routes: { [UPDATE_ROUTE]: ({ body }) => body, [DELETE_ROUTE]: createReply(204) },
  });
}

describe('Deposits', () => {
  test('offers to add a tenant by name when there is none', async () => {
    await renderDepositRoute('Deposits', {
      routes: { 'GET /spaces/:spaceId/deposits': buildList([]) },
    });

    await pressButton('Add tenant');

    await waitFor(() => expect(screen.getByLabelText('Tenant’s name')).toBeOnTheScreen());
  });

  test('shows the manager what a tenant has still to pay', async () => {
    await renderDepositRoute('Deposits', {
      routes: { 'GET /spaces/:spaceId/deposits': buildList([DEPOSIT]) },
    });

    await expectText('₩1,000,000 still to pay');
  });

  test('shows a tenant their own entries read-only', async () => {
    await renderDepositRoute('Deposits', { member: minjun });

    await expectText('Broken window');
    expect(screen.queryByRole('button', { name: /Add entry|Broken window/ })).toBeNull();
  });

  test('keeps a deleted entry in the history with who deleted it', async () => {
    const deletion = { deletedByMemberId: landlord.id, deletedAt: '2027-01-09T09:00:00.000Z' };
    const deposit = { ...DEPOSIT, entries: [], deletedEntries: [{ ...DEDUCTION, ...deletion }] };
    await renderDepositRoute('Deposits', {
      member: minjun,
      routes: { [`GET ${DEPOSIT_PATH}`]: deposit },
    });

    await expectText(/^Deleted by Jiyoung, Jan 9/);
  });

  test('does not call a wholly deducted deposit returned', async () => {
    const deposit = { ...DEPOSIT, deductedMinor: DEPOSIT.paidMinor, heldMinor: 0 };
    await renderDepositRoute('DepositDetail', { routes: { [`GET ${DEPOSIT_PATH}`]: deposit } });

    await expectText('Fully deducted');
  });

  test("does not offer to change a departed tenant's deposit", async () => {
    await renderDepositRoute('DepositDetail', {
      routes: { [`GET ${DEPOSIT_PATH}`]: { ...DEPOSIT, hasLeft: true } },
    });
    await screen.findByText('Moved out');

    expect(screen.queryByRole('button', { name: 'Add entry' })).toBeNull();
  });
});

describe('deposit entry form', () => {
  test('is prefilled with the part of the deposit that is still to be paid', async () => {
    await renderDepositRoute('DepositDetail');

    await pressButton('Add entry');

    await waitFor(() => expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,000,000'));
  });

  test('asks what a deduction is for', async () => {
    await renderEntryForm({ type: 'deduction' });

    await saveAmount('1000');

    await expectText('Say what the deduction is for.');
  });

  test('shows the amount by which a refund exceeds the deposit', async () => {
    await renderEntryForm({ type: 'refund' });

    await saveAmount('2000000');

    await expectText(/₩50,000 more than the deposit paid/);
  });

  test('does not count the edited entry against its own new amount', async () => {
    const { api } = await renderEntryForm(DEDUCTION);

    await saveAmount('2000000');

    await screen.findByText('Entry saved');
    expect(api.getRequests(UPDATE_ROUTE)[0].body).toMatchObject({ amountMinor: 2_000_000 });
  });

  test('deletes an entry after confirmation', async () => {
    const { api } = await renderEntryForm(DEDUCTION);

    await pressButton('Delete entry');
    await pressButton('Delete');

    await screen.findByText('Entry deleted');
    expect(api.getRequests(DELETE_ROUTE)[0].params.entryId).toBe(DEDUCTION.id);
  });

  test('closes without asking about unsaved changes to a deleted entry', async () => {
    const { getCurrentRoute } = await renderEntryForm(DEDUCTION);
    await enterText('Amount', '1');

    await pressButton('Delete entry');
    await pressButton('Delete');

    await screen.findByText('Entry deleted');
    expect(getCurrentRoute().name).toBe('Home');
  });
});
