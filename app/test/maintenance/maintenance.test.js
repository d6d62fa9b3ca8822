import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { expectText } from '../support/assertions';
import { buildList } from '../support/builders';
import { buildProperty } from '../support/buildProperty';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createErrorReply, createReply } from '../support/startApiStub';

const LIST_ROUTE = 'GET /spaces/:spaceId/maintenance-requests';
const CREATE_ROUTE = 'POST /spaces/:spaceId/maintenance-requests';
const DETAIL_ROUTE = 'GET /spaces/:spaceId/maintenance-requests/:requestId';
const UPDATE_ROUTE = 'POST /spaces/:spaceId/maintenance-requests/:requestId/updates';

async function renderScreen(name, ownRole, overrides) {
  const { space, tenant, routes } = buildProperty(ownRole);
  const request = {
    id: randomUUID(),
    reporterMemberId: tenant.id,
    title: 'Leaking tap',
    description: 'It drips all night',
    status: 'open',
    photoCount: 0,
    createdAt: new Date().toISOString(),
    updates: [],
    ...overrides,
  };
  return renderApp({
    route: { name, params: { spaceId: space.id, requestId: request.id } },
    routes: {
      ...routes,
      [LIST_ROUTE]: ({ query }) => buildList(query.status === 'resolved' ? [] : [request]),
      [DETAIL_ROUTE]: request,
      [UPDATE_ROUTE]: createReply(201, {}),
    },
  });
}

async function addPhoto(position) {
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: `Remove photo ${position}` });
}

describe('list', () => {
  test('filters by the chosen status', async () => {
    await renderScreen('Maintenance', 'landlord');
    await screen.findByText('Leaking tap');

    fireEvent.press(screen.getByRole('radio', { name: 'Resolved' }));

    await expectText('No requests with this status');
  });
});

describe('form', () => {
  test('shows an error beside each empty field', async () => {
    await renderScreen('MaintenanceForm', 'tenant');

    await pressButton('Send request');

    await waitFor(() => expect(screen.getAllByText('Fill this in to continue.')).toHaveLength(2));
  });

  test('offers no picker after the third photo', async () => {
    await renderScreen('MaintenanceForm', 'tenant');

    for (const position of [1, 2, 3]) await addPhoto(position);

    expect(screen.queryByRole('button', { name: 'Choose from library' })).toBeNull();
  });

  test('removes a picked photo', async () => {
    await renderScreen('MaintenanceForm', 'tenant');
    await addPhoto(1);

    await pressButton('Remove photo 1');

    expect(screen.queryByRole('button', { name: 'Photo 1' })).toBeNull();
  });

  test('keeps the text and the photo when sending fails', async () => {
    const { api } = await renderScreen('MaintenanceForm', 'tenant');
    api.setRoutes({ [CREATE_ROUTE]: createErrorReply(500, 'unexpected_code') });
    await enterText('What needs fixing?', 'Broken window');
    fireEvent.changeText(screen.getByLabelText('Details'), 'In the kitchen');
    await addPhoto(1);

    await pressButton('Send request');

    await screen.findByText('Something went wrong. Please try again.');
    expect(screen.getByDisplayValue('Broken window')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('shows the history newest first', async () => {
    const createdAt = new Date().toISOString();
    const updates = [
      { id: randomUUID(), status: null, note: 'Parts ordered', createdAt },
      { id: randomUUID(), status: 'in_progress', note: null, createdAt },
    ];
    await renderScreen('MaintenanceDetail', 'tenant', { updates });

    await screen.findAllByText(/Parts ordered|Work started|Problem reported/);
    const entries = screen.getAllByText(/Parts ordered|Work started|Problem reported/);

    expect(entries.map(({ props }) => props.children)).toEqual([
      'Parts ordered',
      'Work started',
      'Problem reported',
    ]);
  });

  test('offers the reporter no update', async () => {
    await renderScreen('MaintenanceDetail', 'tenant');

    await screen.findByText('It drips all night');

    expect(screen.queryByRole('button', { name: 'Update request' })).toBeNull();
  });

  test('asks for a status or a note when neither changed', async () => {
    await renderScreen('MaintenanceDetail', 'landlord');
    await pressButton('Update request');

    await pressButton('Save update');

    await expectText('Choose a new status or write a note.');
  });

  test('sends a note without a status', async () => {
    const { api } = await renderScreen('MaintenanceDetail', 'landlord');
    await pressButton('Update request');
    await enterText('Note for the tenant', 'Parts ordered');

    await pressButton('Save update');

    await waitFor(() =>
      expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([
        { body: { status: null, note: 'Parts ordered' } },
      ]),
    );
  });
});
