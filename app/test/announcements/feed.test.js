import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { expectText } from '../support/assertions';
import { buildList } from '../support/builders';
import { buildProperty } from '../support/buildProperty';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createErrorReply, createReply } from '../support/startApiStub';

const LIST_ROUTE = 'GET /spaces/:spaceId/announcements';
const CREATE_ROUTE = 'POST /spaces/:spaceId/announcements';
const UPDATE_ROUTE = 'PUT /spaces/:spaceId/announcements/:announcementId';
const DELETE_ROUTE = 'DELETE /spaces/:spaceId/announcements/:announcementId';

async function renderFeed(ownRole, overrides) {
  const { space, landlord, routes } = buildProperty(ownRole);
  const announcement = {
    id: randomUUID(),
    authorMemberId: landlord.id,
    body: 'No water on Friday',
    createdAt: new Date().toISOString(),
    editedAt: null,
    ...overrides,
  };
  const app = await renderApp({
    route: { name: 'Space', params: { spaceId: space.id, screen: 'Feed' } },
    routes: { ...routes, [LIST_ROUTE]: buildList([announcement]) },
  });
  await screen.findByText(announcement.body);
  return { ...app, space, announcement };
}

async function composeAnnouncement(text) {
  await pressButton('New announcement');
  await screen.findByPlaceholderText(/What should everyone/);
  fireEvent.changeText(screen.getByPlaceholderText(/What should everyone/), text);
}

test('offers a tenant no post, edit or delete action', async () => {
  await renderFeed('tenant');

  expect(screen.queryByRole('button', { name: 'New announcement' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Announcement options' })).toBeNull();
});

test('opens Maintenance', async () => {
  const { getCurrentRoute } = await renderFeed('tenant');

  await pressButton('Maintenance');

  expect(getCurrentRoute().name).toBe('Maintenance');
});

test('marks an edited post', async () => {
  await renderFeed('tenant', { editedAt: new Date().toISOString() });

  expect(screen.getByText(/^Today · .+ · Edited$/)).toBeOnTheScreen();
});

test('shows a new post when its event arrives', async () => {
  const { api, space, announcement } = await renderFeed('tenant');
  const newAnnouncement = { ...announcement, id: randomUUID(), body: 'The water is back' };
  api.setRoutes({ [LIST_ROUTE]: buildList([newAnnouncement, announcement]) });

  await api.emitEvent({ type: 'announcement.created', spaceId: space.id });

  await expectText('The water is back');
});

test('counts the characters of the draft', async () => {
  await renderFeed('landlord');

  await composeAnnouncement('Hello');

  await expectText(/^5\D+2,000$/);
});

test('shows a field error for a blank post', async () => {
  const { api } = await renderFeed('landlord');
  await composeAnnouncement('  ');

  await pressButton('Post announcement');

  await expectText('Fill this in to continue.');
  expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('keeps the draft when posting fails', async () => {
  const { api } = await renderFeed('landlord');
  api.setRoutes({ [CREATE_ROUTE]: createErrorReply(500, 'unexpected_code') });
  await composeAnnouncement('Gas check on Monday');

  await pressButton('Post announcement');

  await screen.findByText('Something went wrong. Please try again.');
  expect(screen.getByDisplayValue('Gas check on Monday')).toBeOnTheScreen();
});

test('saves an edit to the same post', async () => {
  const { api, announcement } = await renderFeed('landlord');
  api.setRoutes({ [UPDATE_ROUTE]: announcement });
  await pressButton('Announcement options');
  await pressButton('Edit');
  await screen.findByDisplayValue(announcement.body);
  fireEvent.changeText(screen.getByDisplayValue(announcement.body), 'No water on Saturday');

  await pressButton('Save');

  await waitFor(() =>
    expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([
      { params: { announcementId: announcement.id }, body: { body: 'No water on Saturday' } },
    ]),
  );
});

test('deletes a post after confirmation', async () => {
  const { api, announcement } = await renderFeed('landlord');
  api.setRoutes({ [DELETE_ROUTE]: createReply(204), [LIST_ROUTE]: buildList([]) });
  await pressButton('Announcement options');
  await pressButton('Delete');

  await pressButton('Delete announcement');

  await expectText('No announcements yet');
  expect(api.getRequests(DELETE_ROUTE)).toMatchObject([
    { params: { announcementId: announcement.id } },
  ]);
});
