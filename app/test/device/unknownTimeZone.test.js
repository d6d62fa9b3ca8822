import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { getDeviceTimeZone } from '../../src/components/spaces/timeZones';
import { getDeviceDate, getTimeZoneDate } from '../../src/utils/deviceDate';
import { openSpaceScreen } from '../members/memberFixtures';
import { enterText, pressButton } from '../support/interactions';
import { waitForRequest } from '../support/requests';
import { createErrorReply } from '../support/startApiStub';

const UNKNOWN_TIME_ZONES = ['Asia/Kathmandu', 'America/Ciudad_Juarez'];
const UPDATE_ROUTE = 'PATCH /spaces/:spaceId';

const NodeDateTimeFormat = Intl.DateTimeFormat;

// Hermes accepts only the names that the phone's system lists.
beforeAll(() => {
  Intl.DateTimeFormat = function DateTimeFormat(locale, options) {
    if (UNKNOWN_TIME_ZONES.includes(options?.timeZone))
      throw new RangeError('Invalid timezone name!');
    return new NodeDateTimeFormat(locale, options);
  };
});

afterAll(() => {
  Intl.DateTimeFormat = NodeDateTimeFormat;
});

test.each([
  ['2026-03-05T18:14:00Z', '2026-03-05'],
  ['2026-03-05T18:15:00Z', '2026-03-06'],
])('dates %s by the former name of a renamed zone', (instant, expectedDate) => {
  expect(getTimeZoneDate(instant, 'Asia/Kathmandu')).toBe(expectedDate);
});

test('uses the date of the device for a zone without an equivalent', () => {
  const instant = '2026-03-05T18:15:00Z';

  expect(getTimeZoneDate(instant, 'America/Ciudad_Juarez')).toBe(getDeviceDate(instant));
});

test('offers the current name of the zone of a phone that knows only the former one', () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'Asia/Katmandu' }]);

  expect(getDeviceTimeZone()).toBe('Asia/Kathmandu');
});

test('sends the settings of a space whose zone the phone does not know', async () => {
  const { api } = await openSpaceScreen('EditSpace', {
    spaceFields: { timeZone: 'America/Ciudad_Juarez' },
    routes: { [UPDATE_ROUTE]: createErrorReply(503, 'service_unavailable') },
  });
  await enterText('Property name', 'Casa Azul');

  await pressButton('Save');

  await screen.findByText(/briefly unavailable/);
  const { body } = await waitForRequest(api, UPDATE_ROUTE);
  expect(body.timeZone).toBe('America/Ciudad_Juarez');
});
