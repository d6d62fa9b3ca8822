import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { getTimeZoneLabel } from '../../src/utils/timeZones';
import { renderApp } from '../support/renderApp';
import { createErrorReply } from '../support/startApiStub';
import { fillField, listRequestBodies, pressButton } from './membershipFixtures';

const CREATE_ROUTE = 'POST /spaces';

function openForm(name, reply = ({ body }) => body) {
  return renderApp({ route: { name }, routes: { [CREATE_ROUTE]: reply } });
}

async function submitForm(api, label) {
  await pressButton(label);
  await screen.findByText(/is ready/);
  return listRequestBodies(api, CREATE_ROUTE).at(-1);
}

async function selectOption({ fieldName, searchText, optionName }) {
  await pressButton(fieldName);
  await fillField('Search', searchText);
  await userEvent.press(await screen.findByRole('radio', { name: optionName }));
}

beforeEach(() => getCalendars.mockReturnValue([{ timeZone: 'Asia/Seoul' }]));

test('sends every field of a property', async () => {
  const { api } = await openForm('CreateProperty');
  await fillField('Property name', 'Mapo House');
  await userEvent.press(screen.getByRole('checkbox', { name: 'I live here' }));
  await fillField('Rent day', '२५');
  await selectOption({ fieldName: /^Currency/, searchText: 'nepal', optionName: /NPR/ });
  await selectOption({ fieldName: /^Time zone/, searchText: 'bangladesh', optionName: /Dhaka/ });

  expect(await submitForm(api, 'Create property')).toEqual({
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
  await fillField('Rent day', '32');

  await pressButton('Create property');

  expect(await screen.findByText('Fill this in to continue.')).toBeOnTheScreen();
  expect(screen.getByText('Enter 31 or less.')).toBeOnTheScreen();
  expect(api.getRequests(CREATE_ROUTE)).toHaveLength(0);
});

test('retries a failed create with the same request', async () => {
  const { api } = await openForm('CreateGroup', createErrorReply(503, 'service_unavailable'));
  await fillField('Group name', 'Busan trip');
  await pressButton('Create group');
  await screen.findByText(/briefly unavailable/);
  api.setRoutes({ [CREATE_ROUTE]: ({ body }) => body });

  const request = await submitForm(api, 'Create group');

  expect(listRequestBodies(api, CREATE_ROUTE)).toEqual([request, request]);
});

test("opens a new group's invite code", async () => {
  const { api, getCurrentRoute } = await openForm('CreateGroup');
  await fillField('Group name', 'Busan trip');

  const { id } = await submitForm(api, 'Create group');

  const expectedRoute = { name: 'Members', params: { spaceId: id, isInviteCodeOpen: true } };
  await waitFor(() => expect(getCurrentRoute()).toMatchObject(expectedRoute));
});
