import { addCalendarDays, getLocalDate } from '@hanjip/domain/dates';
import { screen, waitFor } from '@testing-library/react-native';

import { advanceDateInBackground } from '../support/advanceDateInBackground';
import { expectText } from '../support/assertions';
import { PENDING_SPACE_ROUTES } from '../support/defaultRoutes';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { buildHome, buildHomeSpace } from './homeFixtures';

const TENANT_SPACE = buildHomeSpace();
const MANAGED_SPACE = buildHomeSpace({ role: 'landlord', isManager: true });

function renderHome({ spaces = [TENANT_SPACE], attentionItems = [] }) {
  return renderApp({
    routes: { ...PENDING_SPACE_ROUTES, 'GET /home': buildHome({ spaces, attentionItems }) },
  });
}

function buildRentItem(dayCount) {
  const dueDate = addCalendarDays(getLocalDate(new Date(), 'Asia/Seoul'), dayCount);
  const ids = { spaceId: TENANT_SPACE.id, chargeId: dueDate };
  return { type: 'rent_due', ...ids, period: '2027-01', amountMinor: 450_000, dueDate };
}

describe('Home', () => {
  test('offers the three create and join actions when the user has no space', async () => {
    await renderHome({ spaces: [] });

    for (const name of [/Create property/, /Join with code/, /New friend group/]) {
      await waitFor(() => expect(screen.getByRole('button', { name })).toBeOnTheScreen());
    }
  });

  const MIXED_CURRENCY_SPACES = [
    buildHomeSpace({ currency: 'USD', netMinor: -500 }),
    buildHomeSpace({ netMinor: 30_000 }),
    buildHomeSpace({ netMinor: -12_000 }),
  ];

  test('adds the nets of one currency', async () => {
    await renderHome({ spaces: MIXED_CURRENCY_SPACES });

    await expectText('₩18,000');
    expect(screen.getByText('Overall, you get back')).toBeOnTheScreen();
  });

  test('names the only space with an open balance', async () => {
    await renderHome({ spaces: [buildHomeSpace({ netMinor: 30_000 })] });

    await expectText('in Mapo House');
  });

  test('shows the net of another currency on its own line', async () => {
    await renderHome({ spaces: MIXED_CURRENCY_SPACES });

    await expectText('In USD, you owe');
  });

  test('does not label nets that sum to zero as settled', async () => {
    await renderHome({ spaces: [5000, -5000].map((netMinor) => buildHomeSpace({ netMinor })) });

    await expectText('Overall, you’re even');
  });

  test('adds up the rent that is due instead of saying that all is settled', async () => {
    await renderHome({ attentionItems: [buildRentItem(-28), buildRentItem(3)] });

    await expectText('₩900,000');
    expect(screen.queryByText('All settled up')).toBeNull();
  });

  test('does not label a home with rent to pay as settled', async () => {
    const nextCharge = { id: null, period: '2099-01', amountMinor: 450_000, dueDate: '2099-01-25' };
    await renderHome({ spaces: [buildHomeSpace({ nextCharge })] });

    await screen.findByText('Mapo House');
    expect(screen.queryByText('settled up')).toBeNull();
  });

  test('shows the next charge', async () => {
    const charge = { id: 'a', period: '2099-01', amountMinor: 450_000, dueDate: '2099-01-25' };
    const nextCharge = { ...charge, status: 'pending', isOverdue: false };
    await renderHome({ spaces: [buildHomeSpace({ nextCharge })] });

    await expectText('Next: ₩450,000 on Jan 25');
  });

  test('shows the next charge as overdue once its due date passes offline', async () => {
    const nextCharge = { ...buildRentItem(0), id: 'a', status: 'pending', isOverdue: false };
    const { setOnline } = await renderHome({ spaces: [buildHomeSpace({ nextCharge })] });
    await screen.findByText(/^Next: /);
    await setOnline(false);

    await advanceDateInBackground(1);

    await expectText('Overdue');
  });

  test('shows what is left of a partly paid next charge', async () => {
    const charge = { id: 'a', period: '2027-01', amountMinor: 450_000, dueDate: '2027-01-25' };
    const nextCharge = { ...charge, status: 'pending', outstandingMinor: 250_000 };
    await renderHome({ spaces: [buildHomeSpace({ nextCharge })] });

    await expectText('Next: ₩250,000 on Jan 25');
  });

  test('asks for what is left of partly paid rent', async () => {
    await renderHome({ attentionItems: [{ ...buildRentItem(3), outstandingMinor: 250_000 }] });

    await expectText('Mapo House · ₩250,000');
  });

  test('counts the days to a due date on the device', async () => {
    await renderHome({ attentionItems: [-1, 0, 3].map(buildRentItem) });

    await expectText('January rent is overdue');
    expect(screen.getByText('Rent is due today')).toBeOnTheScreen();
    expect(screen.getByText('Rent is due in 3 days')).toBeOnTheScreen();
  });

  test('counts the days again when the app returns to the foreground', async () => {
    await renderHome({ attentionItems: [buildRentItem(3)] });
    await screen.findByText('Rent is due in 3 days');

    await advanceDateInBackground(2);

    await expectText('Rent is due tomorrow');
  });

  test("opens a landlord's property on the Rent tab", async () => {
    const { getCurrentRoute } = await renderHome({ spaces: [MANAGED_SPACE] });

    await pressControl('tab', 'Home');
    await pressButton(/Mapo House/);

    expect(getCurrentRoute()).toMatchObject({ name: 'Space', params: { screen: 'Rent' } });
  });

  test('shows attention items beyond the third on request', async () => {
    await renderHome({ attentionItems: [2, 3, 4, 5].map(buildRentItem) });

    await pressButton('Show 1 more');

    expect(screen.getByText('Rent is due in 5 days')).toBeOnTheScreen();
  });

  test('opens the form of a bill that awaits its amount', async () => {
    const params = { spaceId: TENANT_SPACE.id, billId: 'bill', period: '2027-01' };
    const attentionItems = [{ type: 'bill_amount_needed', title: 'Gas', ...params }];
    const { getCurrentRoute } = await renderHome({ attentionItems });

    await pressButton(/Enter the amount for Gas/);

    expect(getCurrentRoute()).toMatchObject({ name: 'BillAmount', params });
  });

  test('opens a bill that is paused', async () => {
    const params = { spaceId: TENANT_SPACE.id, billId: 'bill' };
    const attentionItems = [{ type: 'bill_paused', title: 'Gas', ...params }];
    const { getCurrentRoute } = await renderHome({ attentionItems });

    await pressButton(/Gas is paused/);

    expect(getCurrentRoute()).toMatchObject({ name: 'BillDetail', params });
  });

  test('opens Join from the "Create or join" sheet', async () => {
    const { getCurrentRoute } = await renderHome({});

    await pressButton('Create or join');
    await pressButton(/Join with code/);

    expect(getCurrentRoute().name).toBe('Join');
  });

  test('has no view switch for someone who manages only a friend group', async () => {
    await renderHome({ spaces: [buildHomeSpace({ kind: 'friend_group', isManager: true })] });
    await screen.findByText('Your homes and groups');

    expect(screen.queryByRole('tab', { name: 'Dashboard' })).toBeNull();
  });

  test('opens on Home for a manager who also rents', async () => {
    await renderHome({ spaces: [MANAGED_SPACE, TENANT_SPACE] });

    await waitFor(() => expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected());
  });
});
