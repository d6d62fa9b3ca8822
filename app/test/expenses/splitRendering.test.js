import { MemberAvatar } from '../../src/components/members/MemberAvatar';
import { buildMember } from '../support/builders';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { sita } from '../support/members';
import { openExpensesTab } from './expenseFixtures';

// Every split row renders one avatar, so the avatar's calls count row renders.
jest.mock('../../src/components/members/MemberAvatar', () => ({
  MemberAvatar: jest.fn(() => null),
}));

test.each([
  ['Percentage', 'Percentage for Guest 7'],
  ['Custom', 'Share for Guest 7'],
])('a keystroke in a 30-member %s split re-renders one row', async (splitMode, inputLabel) => {
  const guests = Array.from({ length: 29 }, (_, index) => buildMember({ name: `Guest ${index}` }));
  await openExpensesTab({ members: [sita, ...guests] });
  await pressButton('Add expense');
  await enterText('Amount', '300000');
  await pressControl('tab', splitMode);
  MemberAvatar.mockClear();

  await enterText(inputLabel, '5');

  const renderedNames = new Set(MemberAvatar.mock.calls.map(([{ member }]) => member.name));
  expect([...renderedNames]).toEqual(['Guest 7']);
});
