import { randomUUID } from 'node:crypto';

import { screen, waitFor, within } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { getTimeZoneLabel } from '../../src/components/spaces/timeZones';
import { navigationRef } from '../../src/services/navigationRef';
import { expectText } from '../support/assertions';
import { buildList, buildSpace } from '../support/builders';
import { PENDING_SPACE_ROUTES } from '../support/defaultRoutes';
import { enterText, pressButton, pressControl, pressElement } from '../support/interactions';
import { guest, landlord, sita } from '../support/members';
import { renderApp } from '../support/renderApp';
import { listRequestBodies, waitForRequest } from '../support/requests';
import { createErrorReply, createReply } from '../support/startApiStub';
import { openSpaceScreen } from '../members/memberFixtures';

describe('creating a space', () => {
  const CREATE_ROUTE = 'POST /spaces';

  function createSpaceReply({ body }) {
    return buildSpace({ member: landlord, ...body });
  }

  function openForm(name, reply = createSpaceReply) {
    return renderApp({
      route: { name },
      routes: { ...PENDING_SPACE_ROUTES, [CREATE_ROUTE]: reply },
    });
  }

  async function submitForm(api, label) {
    await pressButton(label);
    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Space'));
    return listRequestBodies(api, CREATE_ROUTE).at(-1);
  }

  async function selectOption({ fieldName, searchText, optionName }) {
    await pressButton(fieldName);
    await enterText('Search', searchText);
    await pressControl('radio', optionName);
  }

  beforeEach(() => getCalendars.mockReturnValue([{ timeZone: 'Asia/Seoul' }]));

  test('sends every field of a property', async () => {
    const { api } = await openForm('CreateProperty');
    await enterText('Property name', 'Mapo House');
    await pressControl('checkbox', 'I live here');
    await enterText('Rent day', '२५');
    await selectOption({ fieldName: /^Currency/, searchText: 'nepal', optionName: /NPR/ });
    await selectOption({ fieldName: /^Time zone/, searchText: 'bangladesh', optionName: /Dhaka/ });

    expect(await submitForm(api, 'Create property')).toEqual({
      icon: 'home',
      color: 'green',
      id: expect.any(String),
      kind: 'property',
      name: 'Mapo House',
      isResident: true,
      currency: 'NPR',
      rentDay: 25,
      reminderLeadDays: 3,
      timeZone: 'Asia/Dhaka',
    });
  });

  test.each([
    ['Asia/Katmandu', 'Kathmandu'],
    ['GMT+05:45', 'Seoul'],
    [null, 'Seoul'],
  ])('offers the device time zone %s as %s', async (timeZone, expectedCity) => {
    getCalendars.mockReturnValue([{ timeZone }]);

    await openForm('CreateProperty');

    expect(screen.getByRole('button', { name: `Time zone, ${expectedCity}` })).toBeOnTheScreen();
  });

  test('names a time zone in the chosen language', () => {
    expect(getTimeZoneLabel('Asia/Seoul', 'ko')).toBe('대한민국 시간');
  });

  test('shows field errors and sends nothing', async () => {
    const { api } = await openForm('CreateProperty');
    await enterText('Rent day', '32');

    await pressButton('Create property');

    await expectText('Fill this in to continue.');
    expect(screen.getByText('Enter 31 or less.')).toBeOnTheScreen();
    expect(api.getRequests(CREATE_ROUTE)).toHaveLength(0);
  });

  test('retries a failed create with the same request', async () => {
    const { api } = await openForm('CreateGroup', createErrorReply(503, 'service_unavailable'));
    await enterText('Group name', 'Busan trip');
    await pressButton('Create group');
    await screen.findByText(/briefly unavailable/);
    api.setRoutes({ [CREATE_ROUTE]: createSpaceReply });

    const request = await submitForm(api, 'Create group');

    expect(listRequestBodies(api, CREATE_ROUTE)).toEqual([request, request]);
  });

  test('sends the typed guests without the empty row', async () => {
    const { api } = await openForm('CreateGroup');
    await enterText('Group name', 'Busan trip');
    await enterText('Guest 1', 'Tom');
    await enterText('Guest 2', ' Hana ');

    const { guestNames } = await submitForm(api, 'Create group');

    expect(guestNames).toEqual(['Tom', 'Hana']);
  });

  test('asks before creating two guests of the same name', async () => {
    await openForm('CreateGroup');
    await enterText('Group name', 'Busan trip');
    await enterText('Guest 1', 'Tom');
    await enterText('Guest 2', 'Tom');

    await pressButton('Create group');

    await expectText('Tom is already here');
  });

  test("opens a landlord's new property on Rent", async () => {
    const { api, getCurrentRoute } = await openForm('CreateProperty');
    await enterText('Property name', 'Mapo House');

    const { id } = await submitForm(api, 'Create property');

    const expectedRoute = { name: 'Space', params: { spaceId: id, screen: 'Rent' } };
    await waitFor(() => expect(getCurrentRoute()).toMatchObject(expectedRoute));
  });
});

describe('the settings of a space', () => {
  const UPDATE_ROUTE = 'PATCH /spaces/:spaceId';
  const TRANSFER_ROUTE = 'PUT /spaces/:spaceId/manager';
  const UPDATE_ROUTES = { [UPDATE_ROUTE]: ({ body }) => buildSpace({ member: landlord, ...body }) };

  async function saveChanges(api) {
    await pressButton('Save');
    return (await waitForRequest(api, UPDATE_ROUTE)).body;
  }

  test('shows the settings to a tenant without controls', async () => {
    await openSpaceScreen('SpaceSettings', { ownMember: sita });

    await expectText('Day 25 of each month');
    expect(screen.queryByRole('button', { name: /Edit|Transfer|Delete/ })).toBeNull();
  });

  test('saves a new rent day once its effect is confirmed', async () => {
    const routes = { ...UPDATE_ROUTES, 'GET /spaces/:spaceId/rent-day-preview': { items: [] } };
    const { api } = await openSpaceScreen('EditSpace', { routes });
    await enterText('Rent day', '5');
    await pressButton('Save');

    await pressButton('Save these changes');

    const { body } = await waitForRequest(api, UPDATE_ROUTE);
    expect(body).toMatchObject({ name: 'Mapo House', rentDay: 5 });
  });

  test('sends no rent settings for a friend group', async () => {
    const spaceFields = { kind: 'friend_group', rentDay: null };
    const { api } = await openSpaceScreen('EditSpace', { spaceFields, routes: UPDATE_ROUTES });

    await enterText('Group name', 'Jeju');

    expect(await saveChanges(api)).toEqual({
      icon: 'people',
      color: 'purple',
      name: 'Jeju',
      currency: 'KRW',
      timeZone: 'Asia/Seoul',
    });
  });

  test('disables the currency once it is fixed', async () => {
    await openSpaceScreen('EditSpace', { spaceFields: { isCurrencyLocked: true } });

    await waitFor(() => expect(screen.getByRole('button', { name: /^Currency/ })).toBeDisabled());
  });

  test('saves the account for rent', async () => {
    const { api } = await openSpaceScreen('RentBankDetails', { routes: UPDATE_ROUTES });

    await enterText('Bank', 'Shinhan');
    await enterText('Account number', '110-123');

    const bankDetails = { bankName: 'Shinhan', accountNumber: '110-123', accountHolder: 'Sita' };
    expect(await saveChanges(api)).toEqual({ bankDetails });
  });

  test("fills the account for rent from the landlord's other property", async () => {
    const bankDetails = { bankName: 'Hana', accountNumber: '110-123', accountHolder: 'Jiyoung' };
    const otherSpace = buildSpace({ id: randomUUID(), member: landlord, bankDetails });

    await openSpaceScreen('RentBankDetails', {
      routes: { 'GET /spaces': buildList([otherSpace]) },
    });

    await waitFor(() => expect(screen.getByDisplayValue('110-123')).toBeOnTheScreen());
  });

  test('transfers management after confirmation', async () => {
    const { api } = await openSpaceScreen('SpaceSettings', { routes: { [TRANSFER_ROUTE]: sita } });
    await pressButton(/Transfer management/);
    await pressControl('radio', /Sita/);

    await pressElement(() =>
      within(screen.getByLabelText('Make Sita the manager?')).findByRole('button', {
        name: 'Transfer management',
      }),
    );

    await screen.findByText('Sita is now the manager');
    expect(listRequestBodies(api, TRANSFER_ROUTE)).toEqual([{ memberId: sita.id }]);
  });

  test('prompts the manager to transfer management before leaving', async () => {
    await openSpaceScreen('SpaceSettings');

    await pressButton('Leave property');

    await expectText(/hand that to another member/);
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
});
