import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getNotificationType } from '../../src/components/notifications/notificationTypes';
import { expectText } from '../support/assertions';
import { buildList, buildSpace } from '../support/builders';
import { PENDING_SPACE_ROUTES } from '../support/defaultRoutes';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { waitForRequest } from '../support/requests';
import { createReply } from '../support/startApiStub';

describe('the inbox', () => {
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
        ...PENDING_SPACE_ROUTES,
        'GET /notifications': buildList(notifications),
        [COUNT_ROUTE]: { unreadCount: notifications.filter(({ isRead }) => !isRead).length },
        [READ_ROUTE]: createReply(204),
        [READ_ALL_ROUTE]: createReply(204),
      },
    });
  }

  test('the notifications button announces a notification that arrives while Home is open', async () => {
    const { api } = await renderApp({ routes: { [COUNT_ROUTE]: { unreadCount: 0 } } });
    await screen.findByRole('button', { name: 'Notifications' });

    api.setRoutes({ [COUNT_ROUTE]: { unreadCount: 1 } });
    await api.emitEvent({ type: 'notification.created', spaceId: randomUUID() });

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen(),
    );
  });

  test('an empty inbox shows what will appear in it', async () => {
    await renderInbox([]);

    await expectText('You’re all caught up');
  });

  test.each([
    ['an edited', [buildNotification({ body: 'Water is off on Friday' })]],
    ['a deleted', []],
  ])(
    'the old text of %s announcement leaves an open inbox',
    async (_description, notifications) => {
      const notification = buildNotification({ body: 'Water is off on Monday' });
      const { api } = await renderInbox([notification]);
      await api.emitEvent({ type: 'chat.message', spaceId: notification.spaceId });
      await screen.findByText(notification.body);

      api.setRoutes({ 'GET /notifications': buildList(notifications) });
      await api.emitEvent({ type: 'announcement.changed', spaceId: notification.spaceId });

      await waitFor(() => expect(screen.queryByText(notification.body)).not.toBeOnTheScreen());
    },
  );

  test('pressing an unread row marks it read', async () => {
    const notification = buildNotification();
    const { api } = await renderInbox([notification]);

    await pressButton(/^Unread: Rent is due/);

    const request = await waitForRequest(api, READ_ROUTE);
    expect(request.params).toEqual({ notificationId: notification.id });
  });

  test('pressing a row opens its screen', async () => {
    const notification = buildNotification();
    const { getCurrentRoute } = await renderInbox([notification]);

    await pressButton(/^Unread: Rent is due/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'ChargeDetail',
      params: { spaceId: notification.spaceId, chargeId: notification.params.chargeId },
    });
  });

  test('"Mark all as read" covers the notifications up to the newest one shown', async () => {
    const { api } = await renderInbox(
      [9, 4].map((sequenceNumber) => buildNotification({ sequenceNumber })),
    );

    await pressButton('Mark all as read');

    const request = await waitForRequest(api, READ_ALL_ROUTE);
    expect(request.body).toEqual({ lastSequenceNumber: 9 });
  });

  describe('after a tap on a push', () => {
    const { title, body } = buildNotification();

    function launchFromPush(notifications) {
      function subscribeToTaps(listener) {
        listener({ title, body });
        return () => {};
      }
      return renderApp({
        adapters: { push: { subscribeToTaps } },
        routes: {
          ...PENDING_SPACE_ROUTES,
          'GET /notifications': buildList(notifications),
          [READ_ROUTE]: createReply(204),
        },
      });
    }

    test('opens the subject of the unread notification with its text', async () => {
      const notification = buildNotification();
      const { getCurrentRoute } = await launchFromPush([
        buildNotification({ title: 'Rent is overdue' }),
        notification,
        buildNotification({ isRead: true }),
      ]);

      await waitFor(() =>
        expect(getCurrentRoute()).toMatchObject({
          name: 'ChargeDetail',
          params: { chargeId: notification.params.chargeId },
        }),
      );
    });

    test('marks its notification read', async () => {
      const notification = buildNotification();
      const { api } = await launchFromPush([notification]);

      const request = await waitForRequest(api, READ_ROUTE);

      expect(request.params).toEqual({ notificationId: notification.id });
    });

    test('stays open if two unread notifications have its text', async () => {
      const { getCurrentRoute } = await launchFromPush([buildNotification(), buildNotification()]);

      await screen.findAllByText(title);

      expect(getCurrentRoute().name).toBe('Inbox');
    });
  });

  test.each([
    ['expense_added', 'ExpenseDetail', { expenseId: 'e' }],
    ['settlement_recorded', 'Space', { screen: 'Balances' }],
    ['balance_reminder', 'Space', { screen: 'Balances' }],
    ['rent_reminder', 'ChargeDetail', { chargeId: 'c' }],
    ['rent_payment_recorded', 'Space', { screen: 'Rent' }],
    ['rent_payment_undone', 'ChargeDetail', { chargeId: 'c' }],
    ['deposit_entry_deleted', 'Deposits', {}],
    ['lease_ending', 'MoveOut', { memberId: 'm' }],
    ['chat_message', 'Space', { screen: 'Chat' }],
    ['announcement_posted', 'Space', { screen: 'Feed' }],
    ['maintenance_updated', 'MaintenanceDetail', { requestId: 'r' }],
    ['bill_paused', 'BillDetail', { billId: 'b' }],
    ['bill_amount_requested', 'BillAmount', { billId: 'b', period: '2027-03' }],
    ['member_joined', 'Members', {}],
    ['type_of_a_newer_server', 'Space', { screen: 'Balances' }],
  ])('%s opens %s', (type, expectedName, expectedParams) => {
    const params = {
      chargeId: 'c',
      memberId: 'm',
      expenseId: 'e',
      requestId: 'r',
      billId: 'b',
      period: '2027-03',
    };

    const route = getNotificationType(type).getRoute({ spaceId: 's', params });

    expect(route).toEqual([expectedName, { spaceId: 's', ...expectedParams }]);
  });
});

describe('push registration', () => {
  const TOKEN_ROUTE = 'PUT /device-tokens';
  const PROMPT_TITLE = 'Never miss a due date';

  function renderWithPermission(permission, { spaces = [buildSpace()], route } = {}) {
    return renderApp({
      route,
      adapters: { push: { getPermission: async () => permission } },
      routes: {
        'GET /spaces': buildList(spaces),
        'GET /notifications': buildList([]),
        [TOKEN_ROUTE]: createReply(204),
      },
    });
  }

  async function waitForTokenRequest(api) {
    await waitFor(() => expect(api.getRequests(TOKEN_ROUTE)).not.toHaveLength(0));
    return api.getRequests(TOKEN_ROUTE)[0];
  }

  /** Opens the inbox, whose banner shows that the permission has been read, and goes back to Home. */
  async function visitInbox(navigate) {
    await navigate('Inbox');
    await screen.findByText('Notifications are off');
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    await screen.findByRole('button', { name: 'Notifications' });
  }

  test('registers the token of a device that allows pushes', async () => {
    const { api } = await renderWithPermission('granted');

    const { body } = await waitForTokenRequest(api);

    expect(body).toEqual({ platform: 'ios', token: 'device-token' });
  });

  test('names the Android channel before it registers the token', async () => {
    const { api, adapters } = await renderWithPermission('granted');

    await waitForTokenRequest(api);

    expect(adapters.push.configureChannel).toHaveBeenCalledWith('Rent, bills and announcements');
  });

  test('explains the permission before the system asks for it', async () => {
    const { adapters } = await renderWithPermission('requestable');

    await screen.findByText(PROMPT_TITLE);

    expect(adapters.push.requestPermission).not.toHaveBeenCalled();
  });

  test('requests the permission once the user accepts the explanation', async () => {
    const { api, adapters } = await renderWithPermission('requestable');

    await pressButton('Turn on notifications');

    await waitForTokenRequest(api);
    expect(adapters.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('does not ask a user who has no property or group', async () => {
    const { navigate } = await renderWithPermission('requestable', { spaces: [] });

    await visitInbox(navigate);

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test('does not ask again after "Not now" and a restart', async () => {
    const { navigate, restart } = await renderWithPermission('requestable');
    await pressButton('Not now');

    await restart();
    await visitInbox(navigate);

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test('the inbox links to system settings when pushes are blocked', async () => {
    await renderWithPermission('blocked', { route: { name: 'Inbox' } });

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
