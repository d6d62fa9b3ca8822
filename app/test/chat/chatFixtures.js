import { screen, waitFor } from '@testing-library/react-native';

import { buildProperty } from '../support/buildProperty';
import { renderApp } from '../support/renderApp';
import { createReply } from '../support/startApiStub';

export const PAGE_ROUTE = 'GET /spaces/:spaceId/messages';
export const CHANGES_ROUTE = 'GET /spaces/:spaceId/messages/changes';
export const READ_ROUTE = 'PUT /spaces/:spaceId/messages/read-position';

const property = buildProperty('tenant');
export const { space, tenant } = property;
export const CHAT_EVENT = { type: 'chat.message', spaceId: space.id };

export async function renderChat(routes) {
  const app = await renderApp({
    route: { name: 'Space', params: { spaceId: space.id, screen: 'Chat' } },
    routes: { ...property.routes, [READ_ROUTE]: createReply(204), ...routes },
  });
  await screen.findByLabelText('Message');
  return app;
}

/** Compares a count, because printing an element in each failed attempt blocks the event loop. */
export function waitUntilAbsent(text) {
  return waitFor(() => expect(screen.queryAllByText(text, { hidden: true }).length).toBe(0));
}
