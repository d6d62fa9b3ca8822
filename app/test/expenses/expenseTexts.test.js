import { buildExpense, listExpenseChanges } from '@hanjip/domain/expenses';
import { createFormatters } from '@hanjip/domain/formatting';
import { normalizeSplit } from '@hanjip/domain/splits';

import { describeExpenseChanges } from '../../src/components/expenses/expenseChanges';
import { createExpenseTexts } from '../../src/components/expenses/useExpenseTexts';
import { i18n } from '../../src/config/i18n';

const t = i18n.getFixedT('en');
const formatters = createFormatters('en');

// Each member's id is also their name.
const INPUT = {
  title: 'Mart',
  amountMinor: 50_000,
  category: 'groceries',
  expenseDate: '2027-01-18',
  payerMemberId: 'Ana',
  splitMode: 'equal',
  participants: [{ memberId: 'Ana' }, { memberId: 'Ben' }, { memberId: 'Cho' }],
};
const BEER = { title: 'Beer', amountMinor: 12_000, memberIds: ['Ana'] };

function buildParticipants(field, values) {
  return values.map((value, index) => ({ ...INPUT.participants[index], [field]: value }));
}

function buildDaySplit(dayCounts) {
  return {
    splitMode: 'days',
    periodStartDate: '2026-11-01',
    periodEndDate: '2026-12-31',
    participants: buildParticipants('weight', dayCounts),
  };
}

describe('describeShare', () => {
  test.each([
    ['18 of 92 days', buildDaySplit([18, 44, 30])],
    ['2 of 3 shares', { splitMode: 'shares', participants: buildParticipants('weight', [2, 1]) }],
    ['25%', { splitMode: 'percent', participants: buildParticipants('basisPoints', [2500, 7500]) }],
    ['Beer and a third of the rest', { splitMode: 'items', items: [BEER] }],
    [
      'half of Beer',
      { splitMode: 'items', items: [{ ...BEER, amountMinor: 50_000, memberIds: ['Ana', 'Ben'] }] },
    ],
    [undefined, { splitMode: 'equal' }],
  ])('returns %s', (expectedText, fields) => {
    const split = { ...INPUT, ...normalizeSplit({ ...INPUT, ...fields }) };

    expect(createExpenseTexts(t, formatters).describeShare(split, 'Ana')).toBe(expectedText);
  });
});

describe('describeExpenseChanges', () => {
  function listRows(previousFields, fields) {
    const [previous, expense] = [previousFields, fields].map((values) =>
      buildExpense({ ...INPUT, ...values }),
    );
    const context = { t, formatters, currency: 'KRW', getMemberLabel: (memberId) => memberId };
    return describeExpenseChanges(listExpenseChanges(previous, expense), expense, context).map(
      ({ label, before, after }) => [label, before, after],
    );
  }

  test('lists a removed participant beside a new amount', () => {
    expect(
      listRows({}, { amountMinor: 40_000, participants: INPUT.participants.slice(0, 2) }),
    ).toEqual([
      ['Amount', '₩50,000', '₩40,000'],
      ['Cho', 'Included', 'Not included'],
    ]);
  });

  test('lists only the participant whose days changed', () => {
    expect(listRows(buildDaySplit([30, 30]), buildDaySplit([30, 18]))).toEqual([
      ['Ben', '30 days', '18 days'],
    ]);
  });

  test('formats custom shares in the foreign currency', () => {
    const buildSplit = (sharesMinor) => ({
      original: { currency: 'JPY', amountMinor: 5000 },
      splitMode: 'custom',
      participants: buildParticipants('shareMinor', sharesMinor),
    });

    expect(listRows(buildSplit([1000, 4000]), buildSplit([2000, 3000]))[0]).toEqual([
      'Ana',
      '¥1,000',
      '¥2,000',
    ]);
  });

  test('describes a change to several payers in one row', () => {
    const payers = [
      { memberId: 'Ben', paidMinor: 30_000 },
      { memberId: 'Ana', paidMinor: 20_000 },
    ];

    expect(listRows({}, { payerMemberId: 'Ben', payers })).toEqual([
      ['Paid by', 'Ana', 'Ben ₩30,000 and Ana ₩20,000'],
    ]);
  });

  test('lists only the item that was added', () => {
    const soap = { title: 'Soap', amountMinor: 3000, memberIds: ['Ben'] };

    expect(
      listRows({ splitMode: 'items', items: [BEER] }, { splitMode: 'items', items: [BEER, soap] }),
    ).toEqual([['Items', 'None', 'Soap ₩3,000 (Ben)']]);
  });

  test('has a row for every other field', () => {
    const rows = listRows(
      {},
      {
        ...buildDaySplit([1]),
        title: 'Market',
        category: 'other',
        expenseDate: '2027-01-19',
        isRefund: true,
        note: 'Returned',
        original: { currency: 'JPY', amountMinor: 5000 },
        payerMemberId: 'Ben',
      },
    );

    expect(rows.map(([label]) => label)).toEqual([
      ...['Title', 'Category', 'Date', 'Type', 'Note', 'Original amount', 'Paid by', 'Split'],
      ...['Ana', 'Ben', 'Cho', 'Period starts', 'Period ends'],
    ]);
  });
});
