import { getLocalDate } from '@hanjip/domain/dates';
import { screen } from '@testing-library/react-native';

import { expectText } from '../support/assertions';
import { buildList, createSpaceRoutes } from '../support/builders';
import { pressButton, pressControl } from '../support/interactions';
import { ayesha, guest, minjun, sita } from '../support/members';
import { listRequestBodies } from '../support/requests';
import { createErrorReply } from '../support/startApiStub';
import {
  BANK_DETAILS_ROUTE,
  bankDetails,
  defaultPlan,
  PLAN_ROUTE,
  renderBalancesTab,
  space,
} from './balanceFixtures';

const LIST_ROUTE = 'GET /spaces/:spaceId/reminders';
const SEND_ROUTE = 'POST /spaces/:spaceId/reminders';

const today = getLocalDate(new Date(), space.timeZone);

function renderWithDebtor(routes) {
  return renderBalancesTab({
    [PLAN_ROUTE]: defaultPlan,
    [BANK_DETAILS_ROUTE]: buildList([{ spaceId: space.id, spaceName: space.name, bankDetails }]),
    [SEND_ROUTE]: ({ body }) => ({ ...body, reminderDate: today }),
    ...routes,
  });
}

async function openReminder(routes) {
  const app = await renderWithDebtor(routes);
  await pressButton('Remind Ayesha');
  return app;
}

async function shareMessage({ sharing }) {
  await screen.findByText(/1002-345/);
  await pressButton('Share as a message');
  return sharing.shareText.mock.calls[0][0];
}

test('repeats a failed reminder with the same id', async () => {
  const { api } = await openReminder({ [SEND_ROUTE]: createErrorReply(500, 'internal_error') });
  await pressButton('Send a notification');
  await screen.findByText(/went wrong/);
  api.setRoutes({ [SEND_ROUTE]: ({ body }) => ({ ...body, reminderDate: today }) });

  await pressButton('Send a notification');

  await screen.findByText('Ayesha has been reminded');
  const [firstBody, secondBody] = listRequestBodies(api, SEND_ROUTE);
  expect(secondBody).toEqual({ id: firstBody.id, debtorMemberId: ayesha.id, kind: 'balance' });
});

test.each([
  ['today', today, 'Reminded'],
  ['an earlier day', '2020-01-01', 'Remind'],
])('after a reminder on %s (%s) the button reads "%s"', async (_, reminderDate, expectedLabel) => {
  await renderWithDebtor({
    [LIST_ROUTE]: buildList([{ debtorMemberId: ayesha.id, reminderDate }]),
  });

  await expectText(expectedLabel);
});

test("shares each of the debtor's transfers, with the user's account only", async () => {
  const { adapters } = await openReminder();

  const message = await shareMessage(adapters);

  expect(message.split('\n')).toEqual([
    'Hi Ayesha, a friendly reminder: you have ₩40,000 to settle in Mapo House.',
    'Please send ₩10,000 to Minjun.',
    'Please send ₩30,000 to Sita.',
    'Woori · Sita',
    '1002-345',
  ]);
});

test('shares the message in the chosen language', async () => {
  const { adapters } = await openReminder();

  await pressControl('radio', '한국어');

  expect(await shareMessage(adapters)).toContain('Sita님에게 ₩30,000 보내 주세요.');
});

test('offers only a message for someone without an account', async () => {
  const members = [sita, minjun, { ...guest, id: ayesha.id, name: 'Ayesha' }];
  await openReminder({ ...createSpaceRoutes({ space, members }), [PLAN_ROUTE]: defaultPlan });

  await screen.findByText('Share as a message');
  expect(screen.queryByText('Send a notification')).not.toBeOnTheScreen();
});
