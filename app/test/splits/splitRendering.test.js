import { screen } from '@testing-library/react-native';

import { MemberAvatar } from '../../src/components/members/MemberAvatar';
import { buildMember } from '../support/builders';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { sita } from '../support/members';
import { openExpensesTab } from '../expenses/expenseFixtures';

// Each render of a split row renders its avatar, so the calls count those rows.
jest.mock('../../src/components/members/MemberAvatar', () => ({
  ...jest.requireActual('../../src/components/members/MemberAvatar'),
  MemberAvatar: jest.fn(() => null),
}));

test('a keystroke that changes all 30 shares renders only the row that is typed in', async () => {
  const guests = Array.from({ length: 29 }, (_, index) => buildMember({ name: `Guest ${index}` }));
  await openExpensesTab({ members: [sita, ...guests] });
  await pressButton('Add expense');
  await enterText('Amount', '300000');
  await pressControl('tab', 'Percentage');
  MemberAvatar.mockClear();

  await enterText('Percentage for Guest 7', '42');

  expect(screen.getAllByText('₩6,000')).toHaveLength(29);
  const renderedNames = new Set(MemberAvatar.mock.calls.map(([{ member }]) => member.name));
  expect([...renderedNames]).toEqual(['Guest 7']);
});
