import { screen } from '@testing-library/react-native';

import { getCarriedValues } from '../../src/components/home/SpaceSwitcher';
import { expectText } from '../support/assertions';
import { buildPlan, buildSpace } from '../support/builders';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { minjun, sita } from '../support/members';
import { renderApp } from '../support/renderApp';
import { buildHome, buildHomeSpace } from './homeFixtures';

const house = buildHomeSpace();
const trip = buildHomeSpace({ kind: 'friend_group', name: 'Busan trip' });

function renderHome(spaces) {
  const spacesWithMembers = spaces.map(({ id, kind, name }) => ({
    space: buildSpace({ id, kind, name, member: sita }),
    members: [sita, minjun].map((member, index) => ({ ...member, memberOrder: index + 1 })),
  }));
  return renderApp({
    routes: {
      'GET /home': buildHome({ spaces, spacesWithMembers }),
      'GET /spaces/:spaceId': ({ params }) =>
        spacesWithMembers.find(({ space }) => space.id === params.spaceId).space,
      'POST /spaces/:spaceId/settlement-plan': buildPlan(),
    },
  });
}

async function switchToTrip() {
  await pressButton('Add expense');
  await enterText('Amount', '12000');
  await pressButton(/^Add the expense to/);
  await pressControl('radio', 'Busan trip');
  await screen.findByRole('button', { name: 'Add the expense to, Busan trip' });
}

describe('a card', () => {
  test.each([
    [3, '3 new'],
    [100, '99+ new'],
  ])('shows %i unread messages as "%s"', async (unreadMessageCount, expectedText) => {
    await renderHome([{ ...house, unreadMessageCount }]);

    await expectText(expectedText);
  });

  test('of an archived group appears only on request', async () => {
    await renderHome([house, { ...trip, isArchived: true }]);
    await screen.findByText('Mapo House');
    expect(screen.queryByText('Busan trip')).not.toBeOnTheScreen();

    await pressButton('Archived (1)');

    expect(screen.getByText('Busan trip')).toBeOnTheScreen();
  });
});

describe('Add expense on Home', () => {
  test('opens the space that was opened last', async () => {
    const { navigate, getCurrentRoute } = await renderHome([house, trip]);
    await screen.findByText('Busan trip');
    await navigate('Space', { spaceId: trip.id });
    await pressButton('Back');

    await pressButton('Add expense');

    expect(getCurrentRoute()).toMatchObject({ name: 'AddExpense', params: { spaceId: trip.id } });
  });

  test('keeps the typed amount when the space is switched', async () => {
    await renderHome([house, trip]);

    await switchToTrip();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(/12,?000/);
  });

  test('asks before discarding what was typed before a switch', async () => {
    await renderHome([house, trip]);
    await switchToTrip();

    await pressButton('Close');

    await expectText('Keep editing');
  });

  test.each([
    ['12,000', 'KRW'],
    ['', null],
  ])('passes the amount "%s" to a dollar space in currency %s', (amountMinor, expected) => {
    const values = { amountMinor, typedCurrency: null };

    const { typedCurrency } = getCarriedValues(values, house, { ...trip, currency: 'USD' });

    expect(typedCurrency).toBe(expected);
  });
});
