import { screen, waitFor } from '@testing-library/react-native';

import { buildList, buildSpace, createSpaceRoutes } from '../support/builders';
import { enterText, pressButton } from '../support/interactions';
import { guest, sita } from '../support/members';
import { enqueueExpense } from '../support/outbox';
import { renderApp } from '../support/renderApp';

const organiser = { ...sita, role: 'member', isManager: true };
const space = buildSpace({ kind: 'friend_group', member: organiser });

/** Creates a friend group with `members`, and waits for its checklist. */
async function createGroup(members) {
  const totals = { netMinor: 0, paidMinor: 0, shareMinor: 0, sentMinor: 0, receivedMinor: 0 };
  const app = await renderApp({
    route: { name: 'CreateGroup' },
    routes: {
      ...createSpaceRoutes({ space, members }),
      'POST /spaces': space,
      'GET /spaces/:spaceId/balances': buildList(
        members.map(({ id }) => ({ memberId: id, ...totals })),
      ),
    },
  });
  await enterText('Group name', 'Busan trip');
  await pressButton('Create group');
  await screen.findByText('Get started');
  return app;
}

test('leads to Members first', async () => {
  const { getCurrentRoute } = await createGroup([organiser]);

  await pressButton(/Invite or add people/);

  expect(getCurrentRoute().name).toBe('Members');
});

test('disappears after its last step', async () => {
  const { setOnline } = await createGroup([organiser, guest]);
  await setOnline(false);

  await enqueueExpense(space.id, { participants: [{ memberId: guest.id }] });

  await waitFor(() => expect(screen.queryByText('Get started')).toBeNull());
});

test('can be hidden', async () => {
  await createGroup([organiser]);

  await pressButton('Hide the checklist');

  await waitFor(() => expect(screen.queryByText('Get started')).toBeNull());
});
