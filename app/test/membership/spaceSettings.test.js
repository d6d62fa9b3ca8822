import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildSpace } from '../support/builders';
import { createReply } from '../support/startApiStub';
import {
  fillField,
  guest,
  landlord,
  listRequestBodies,
  openSpaceScreen,
  pressButton,
  tenant,
} from './membershipFixtures';

const UPDATE_ROUTE = 'PATCH /spaces/:spaceId';
const TRANSFER_ROUTE = 'PUT /spaces/:spaceId/manager';
const UPDATE_ROUTES = { [UPDATE_ROUTE]: ({ body }) => buildSpace({ member: landlord, ...body }) };

async function saveChanges(api) {
  await pressButton('Save');
  await waitFor(() => expect(api.getRequests(UPDATE_ROUTE)).toHaveLength(1));
  return listRequestBodies(api, UPDATE_ROUTE)[0];
}

test('shows the settings to a tenant without controls', async () => {
  await openSpaceScreen('SpaceSettings', { ownMember: tenant });

  expect(await screen.findByText('Day 25 of each month')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Transfer|Delete/ })).toBeNull();
});

test('saves a new rent day', async () => {
  const { api } = await openSpaceScreen('EditSpace', { routes: UPDATE_ROUTES });

  await fillField('Rent day', '5');

  expect(await saveChanges(api)).toMatchObject({ name: 'Mapo House', rentDay: 5 });
});

test('sends no rent settings for a friend group', async () => {
  const spaceFields = { kind: 'friend_group', rentDay: null };
  const { api } = await openSpaceScreen('EditSpace', { spaceFields, routes: UPDATE_ROUTES });

  await fillField('Group name', 'Jeju');

  expect(await saveChanges(api)).toEqual({ name: 'Jeju', currency: 'KRW', timeZone: 'Asia/Seoul' });
});

test('disables the currency once it is fixed', async () => {
  await openSpaceScreen('EditSpace', { spaceFields: { isCurrencyLocked: true } });

  expect(await screen.findByRole('button', { name: /^Currency/ })).toBeDisabled();
});

test('saves the account for rent', async () => {
  const { api } = await openSpaceScreen('RentAccount', { routes: UPDATE_ROUTES });

  await fillField('Bank', 'Shinhan');
  await fillField('Account number', '110-123');

  const bankDetails = { bankName: 'Shinhan', accountNumber: '110-123', accountHolder: 'Sita' };
  expect(await saveChanges(api)).toEqual({ bankDetails });
});

test('transfers management after confirmation', async () => {
  const { api } = await openSpaceScreen('SpaceSettings', { routes: { [TRANSFER_ROUTE]: tenant } });
  await pressButton(/Transfer management/);
  await userEvent.press(screen.getByRole('radio', { name: /Sita/ }));

  await pressButton('Transfer management');

  await screen.findByText('Sita is now the manager');
  expect(listRequestBodies(api, TRANSFER_ROUTE)).toEqual([{ memberId: tenant.id }]);
});

test('tells the manager to transfer management before leaving', async () => {
  await openSpaceScreen('SpaceSettings');

  await pressButton('Leave property');

  expect(await screen.findByText(/hand that to another member/)).toBeOnTheScreen();
});

test('offers no deletion while another member has an account', async () => {
  await openSpaceScreen('SpaceSettings');

  await screen.findByText('Possible once no other member has an account here');

  expect(screen.queryByRole('button', { name: /Delete property/ })).toBeNull();
});

test('deletes a property that has only guests, and returns to Home', async () => {
  const { getCurrentRoute } = await openSpaceScreen('SpaceSettings', {
    members: [landlord, guest],
    routes: { 'DELETE /spaces/:spaceId': createReply(204) },
  });
  await pressButton('Delete property');

  await pressButton('Delete');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
});
