import { MemberAvatar } from '../../src/components/members/MemberAvatar';
import { buildMember } from '../support/builders';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { sita } from '../support/members';
import { openExpensesTab } from '../expenses/expenseFixtures';

// A split row renders its avatar whenever its name or share changes, so the calls count those rows.
jest.mock('../../src/components/members/MemberAvatar', () => ({
  ...jest.requireActual('../../src/components/members/MemberAvatar'),
  MemberAvatar: jest.fn(() => null),
}));

test('a keystroke in a 30-member split renders only the rows whose share changes', async () => {
  const guests = Array.from({ length: 29 }, (_, index) => buildMember({ name: `Guest ${index}` }));
  await openExpensesTab({ members: [sita, ...guests] });
  await pressButton('Add expense');
  await enterText('Amount', '300000');
  await pressControl('tab', 'Percentage');
  await enterText('Percentage for You', '100');
  MemberAvatar.mockClear();

  await enterText('Percentage for Guest 7', '5');

  const renderedNames = new Set(MemberAvatar.mock.calls.map(([{ member }]) => member.name));
  expect([...renderedNames]).toEqual(['Guest 7']);
});
