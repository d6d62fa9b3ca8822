import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getNotificationType } from '../../src/config/notificationTypes';
import { buildList } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { createReply } from '../support/startApiStub';

const COUNT_ROUTE = 'GET /notifications/unread-count';
const READ_ROUTE = 'PUT /notifications/:notificationId/read';
const READ_ALL_ROUTE = 'PUT /notifications/read';

function buildNotification(overrides) {
  return {
    id: randomUUID(),
    sequenceNumber: 1,
    spaceId: randomUUID(),
    type: 'rent_due_soon',
    params: { chargeId: randomUUID(), amountMinor: 450_000 },
    title: 'Rent is due on Jan 25',
    body: 'Your rent is ₩450,000.',
    createdAt: new Date().toISOString(),
    isRead: false,
    ...overrides,
  };
}

function renderInbox(notifications) {
  return renderApp({
    route: { name: 'Inbox' },
    routes: {
      'GET /notifications': buildList(notifications),
      [COUNT_ROUTE]: { unreadCount: notifications.filter(({ isRead }) => !isRead).length },
      [READ_ROUTE]: createReply(204),
      [READ_ALL_ROUTE]: createReply(204),
    },
  });
}

test('the bell announces a notification that arrives while Home is open', async () => {
  const { api } = await renderApp({ routes: { [COUNT_ROUTE]: { unreadCount: 0 } } });
  await screen.findByRole('button', { name: 'Notifications' });

  api.setRoutes({ [COUNT_ROUTE]: { unreadCount: 1 } });
  await api.emitEvent({ type: 'notification.created', spaceId: randomUUID() });

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

test('an empty inbox says what will appear in it', async () => {
  await renderInbox([]);

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

test('pressing an unread row opens its screen and marks it read', async () => {
  const notification = buildNotification();
  const { api, getCurrentRoute } = await renderInbox([notification]);

  fireEvent.press(await screen.findByRole('button', { name: /^Unread: Rent is due/ }));

  await waitFor(() => expect(api.getRequests(READ_ROUTE)).toHaveLength(1));
  expect(api.getRequests(READ_ROUTE)[0].params).toEqual({ notificationId: notification.id });
  expect(getCurrentRoute()).toMatchObject({
    name: 'ChargeDetail',
    params: { spaceId: notification.spaceId, chargeId: notification.params.chargeId },
  });
});

test('"Mark all as read" covers the notifications up to the newest one shown', async () => {
  const { api } = await renderInbox(
    [9, 4].map((sequenceNumber) => buildNotification({ sequenceNumber })),
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await waitFor(() => expect(api.getRequests(READ_ALL_ROUTE)).toHaveLength(1));
  expect(api.getRequests(READ_ALL_ROUTE)[0].body).toEqual({ lastSequenceNumber: 9 });
});

test.each([
  ['expense_added', 'ExpenseDetail', { expenseId: 'e' }],
  ['settlement_recorded', 'Space', { screen: 'Balances' }],
  ['announcement_posted', 'Space', { screen: 'Feed' }],
  ['maintenance_updated', 'MaintenanceDetail', { requestId: 'r' }],
  ['bill_paused', 'BillDetail', { billId: 'b' }],
  ['bill_amount_requested', 'BillAmount', { billId: 'b', period: '2027-03' }],
  ['member_joined', 'Members', {}],
  ['type_of_a_newer_server', 'Space', { screen: 'Balances' }],
])('%s opens %s', (type, expectedName, expectedParams) => {
  const params = { expenseId: 'e', requestId: 'r', billId: 'b', period: '2027-03' };

  const route = getNotificationType(type).getRoute({ spaceId: 's', params });

  expect(route).toEqual([expectedName, { spaceId: 's', ...expectedParams }]);
});
