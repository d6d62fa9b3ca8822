import { fireEvent, screen } from '@testing-library/react-native';

import { expectText } from '../support/assertions';
import { buildList } from '../support/builders';
import { buildProperty } from '../support/buildProperty';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createErrorReply, createReply, PENDING_REPLY } from '../support/startApiStub';
import { CHANGES_ROUTE, renderChat, tenant, waitUntilAbsent } from './chatFixtures';
import { buildChanges, buildMessage } from './messageBuilders';

const DELETE_ROUTE = 'DELETE /spaces/:spaceId/messages/:messageId';
const REPORT_PATH = '/spaces/:spaceId/messages/:messageId/report';
const BLOCK_ROUTE = 'PUT /spaces/:spaceId/messages/:messageId/author-block';

const ownMessage = buildMessage(2, { authorMemberId: tenant.id, body: 'Mine' });
const otherMessage = buildMessage(1, { body: 'Theirs' });

/** Later refetches never respond, so every change on screen comes from the action itself. */
async function openMenu(message, routes) {
  const app = await renderChat({
    [CHANGES_ROUTE]: ({ query }) =>
      query.cursor ? PENDING_REPLY : buildChanges([ownMessage, otherMessage]),
    ...routes,
  });
  fireEvent(screen.getByText(message.body), 'longPress');
  await screen.findByRole('button', { name: 'Copy' });
  return app;
}

test("does not offer a tenant to delete someone else's message", async () => {
  await openMenu(otherMessage);

  expect(screen.queryByRole('button', { name: 'Delete for everyone' })).toBeNull();
});

test('removes an own message once the server has deleted it', async () => {
  const { api } = await openMenu(ownMessage, { [DELETE_ROUTE]: createReply(204) });

  await pressButton('Delete for everyone');
  await pressButton('Delete message');

  await screen.findByText('Message deleted');
  await waitUntilAbsent('Mine');
  expect(api.getRequests(DELETE_ROUTE)[0].params.messageId).toBe(ownMessage.id);
});

test("says that a report about the only manager goes to Hanjip's support alone", async () => {
  await openMenu(otherMessage);

  await pressButton('Report message');

  await expectText(/^Only Hanjip’s support gets/);
});

test('keeps the reason of a refused report for the next attempt', async () => {
  const route = `PUT ${REPORT_PATH}`;
  const { api } = await openMenu(otherMessage, { [route]: createErrorReply(429, 'rate_limited') });
  await pressButton('Report message');
  await pressControl('radio', 'Spam or a scam');
  await pressButton('Send report');
  await screen.findByText(/^Too many tries/);
  await screen.findByRole('button', { name: 'Send report', busy: false });
  api.setRoutes({ [route]: createReply(204) });

  await pressButton('Send report');

  await screen.findByText('Message reported');
  expect(api.getRequests(route)[1].body).toEqual({ reason: 'spam' });
});

test("hides a blocked person's messages", async () => {
  await openMenu(otherMessage, { [BLOCK_ROUTE]: createReply(204) });

  await pressButton('Block Jiyoung');
  await pressButton('Block');

  await waitUntilAbsent('Theirs');
  expect(screen.getByText('Mine', { hidden: true })).toBeOnTheScreen();
});

test('unblocks a person from the list', async () => {
  let blocks = [{ id: 'block-id', name: 'Rafi', createdAt: otherMessage.createdAt }];
  await renderApp({
    route: { name: 'BlockedPeople' },
    routes: {
      'GET /blocks': () => buildList(blocks),
      'DELETE /blocks/block-id'() {
        blocks = [];
        return createReply(204);
      },
    },
  });

  await pressButton('Unblock Rafi');

  await expectText('Nobody is blocked');
});

test('lets a manager remove a reported message', async () => {
  const { space, routes } = buildProperty('landlord');
  const report = { ...ownMessage, reasons: [{ reason: 'spam', reportCount: 1 }] };
  await renderApp({
    route: { name: 'MessageReport', params: { spaceId: space.id, messageId: report.id } },
    routes: {
      ...routes,
      [`GET ${REPORT_PATH}`]: report,
      [DELETE_ROUTE]() {
        report.body = null;
        return createReply(204);
      },
    },
  });

  await pressButton('Delete for everyone');
  await pressButton('Delete message');

  await expectText('This message has been deleted.');
});
