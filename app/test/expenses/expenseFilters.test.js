import { matchesExpenseFilter } from '../../src/utils/expenseFilters';

const NAMES = { kim: 'Kim', lee: 'Lee' };
const currentSpace = { space: { currency: 'KRW' }, getMemberName: (memberId) => NAMES[memberId] };
const expense = {
  title: 'Café Müller',
  note: '장보기'.normalize('NFD'),
  amountMinor: 12_345,
  category: 'dining',
  expenseDate: '2027-01-18',
  payerMemberId: 'kim',
  shares: [{ memberId: 'lee', shareMinor: 12_345 }],
};

test.each([
  { search: 'cafe' },
  { search: 'muller' },
  { search: '12345' },
  { search: '12,345' },
  { search: 'kim' },
  { search: '장보기' },
  { period: '2027-01' },
  { fromDate: '2027-01-18', toDate: '2027-01-18' },
  { category: 'dining' },
  { memberId: 'kim' },
  { memberId: 'lee' },
])('a pending expense matches %j', (filter) => {
  expect(matchesExpenseFilter(expense, filter, currentSpace)).toBe(true);
});

test.each([
  { search: 'lee' },
  { search: '1234' },
  { period: '2027-02' },
  { fromDate: '2027-01-19' },
  { toDate: '2027-01-17' },
  { category: 'other' },
  { memberId: 'park' },
])('a pending expense does not match %j', (filter) => {
  expect(matchesExpenseFilter(expense, filter, currentSpace)).toBe(false);
});
