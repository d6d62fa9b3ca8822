import { isSameSplit } from '../../src/components/splits/DefaultSplitActions';
import { evaluateSplit } from '../../src/components/splits/evaluateSplit';
import {
  createSplitDraft,
  isSupersededByNewcomer,
  setRowsIncluded,
  setRowText,
  toReusableSplit,
} from '../../src/components/splits/splitDraft';

const PERIOD = { periodStartDate: '2026-11-15', periodEndDate: '2026-12-14' };

function createContext(memberIds, overridesById = {}) {
  const members = [...memberIds].map((id) => ({ id, role: 'tenant', ...overridesById[id] }));
  return { members, currency: 'KRW', defaultSplit: null };
}

function createDraft(context, splitMode, textsByMemberId = {}) {
  return Object.entries(textsByMemberId).reduce(
    (draft, [memberId, text]) => setRowText(draft, memberId, text),
    { ...createSplitDraft(undefined, context), splitMode, period: PERIOD },
  );
}

function evaluateDraft(context, split, amountMinor = '10,000') {
  return evaluateSplit({ split, amountMinor, payerMemberId: 'a' }, context);
}

const listValues = ({ input }, field) => input.participants.map((entry) => entry[field]);
const listShares = ({ shares }) => shares.map(({ shareMinor }) => shareMinor);

describe('a tenant who has yet to move in', () => {
  const futureTenant = { moveInDate: '2026-12-05', isAwaitingMoveIn: true };
  const context = createContext('ab', { b: futureTenant });
  const listIncludedFlags = (draft) => draft.rows.map(({ isIncluded }) => isIncluded);

  test('is left out of a new expense', () => {
    expect(listIncludedFlags(createSplitDraft(undefined, context))).toEqual([true, false]);
  });

  test('is included in a new bill', () => {
    const draft = createSplitDraft(undefined, { ...context, isRecurring: true });

    expect(listIncludedFlags(draft)).toEqual([true, true]);
  });

  test('is included while nobody has moved in', () => {
    const draft = createSplitDraft(undefined, createContext('a', { a: futureTenant }));

    expect(listIncludedFlags(draft)).toEqual([true]);
  });

  test('shares the days of a period from the move-in date', () => {
    const preview = evaluateDraft(context, createDraft(context, 'days'));

    expect(listValues(preview, 'weight')).toEqual([30, 10]);
  });
});

describe('isSupersededByNewcomer', () => {
  const expense = {
    createdAt: '2026-12-01T00:00:00.000Z',
    expenseDate: '2026-12-01',
    shares: [{ memberId: 'a' }],
  };
  const earlierMember = { joinedAt: '2026-11-01T00:00:00.000Z', moveInDate: null };
  const laterMember = { joinedAt: '2026-12-02T00:00:00.000Z', moveInDate: null };

  test.each([
    ['someone joined later', { b: laterMember }, true],
    ['someone moved in later', { b: { ...earlierMember, moveInDate: '2026-12-02' } }, true],
    ['someone else was left out on purpose', { b: laterMember, c: earlierMember }, false],
    ['everyone has a share', {}, false],
  ])('when %s', (_, othersById, expected) => {
    const { members } = createContext(['a', ...Object.keys(othersById)], othersById);

    expect(isSupersededByNewcomer(expense, members)).toBe(expected);
  });
});

test('isSameSplit ignores the order of the participants', () => {
  const participants = [
    { memberId: 'a', weight: 2 },
    { memberId: 'b', weight: 1 },
  ];
  const split = { splitMode: 'shares', participants };

  expect(isSameSplit(split, { ...split, participants: participants.toReversed() })).toBe(true);
});

describe('percentages and custom amounts', () => {
  const context = createContext('abcd');

  test('untyped rows share the remainder', () => {
    const preview = evaluateDraft(context, createDraft(context, 'percent', { a: '40' }));

    expect(listValues(preview, 'basisPoints')).toEqual([4000, 2000, 2000, 2000]);
  });

  test('a typed row keeps its value when another member is excluded', () => {
    const draft = setRowsIncluded(createDraft(context, 'custom', { a: '4,000' }), ['b'], false);

    expect(listShares(evaluateDraft(context, draft))).toEqual([4000, 3000, 3000]);
  });

  test('typed rows below the total are an issue with the remainder', () => {
    const draft = createDraft(context, 'percent', { a: '50', b: '30', c: '15', d: '0' });

    expect(evaluateDraft(context, draft).issue.values).toEqual({ remainingBasisPoints: 500 });
  });

  test('a text that does not parse is an issue, even if the others total 100%', () => {
    const draft = createDraft(context, 'percent', { a: '100', b: 'x' });

    expect(evaluateDraft(context, draft).issue.code).toBe('row_invalid');
  });

  test('an amount that does not parse is not an issue of the split', () => {
    const draft = createDraft(context, 'custom', { a: '50' });

    expect(evaluateDraft(context, draft, '100.015').issue).toBeNull();
  });
});

describe('shares and days', () => {
  test('an untyped row has one share', () => {
    const context = createContext('abcd');
    const preview = evaluateDraft(context, createDraft(context, 'shares', { a: '2' }), '100,001');

    expect(listShares(preview)).toEqual([40_001, 20_000, 20_000, 20_000]);
  });

  test('days start from the move-in date, and a typed row overrides them', () => {
    const context = createContext('abcd', { d: { moveInDate: '2026-12-01' } });
    const preview = evaluateDraft(context, createDraft(context, 'days', { c: '18' }), '86,500');

    expect(listShares(preview)).toEqual([28_207, 28_206, 16_924, 13_163]);
  });

  test('a tenant who has moved out shares their days in the period', () => {
    const context = createContext('ab', { b: { moveOutDate: '2026-11-24', hasMovedOut: true } });

    expect(listValues(evaluateDraft(context, createDraft(context, 'days')), 'weight')).toEqual([
      30, 10,
    ]);
  });

  test('more days than the period has are the row’s error', () => {
    const context = createContext('ab');
    const { rows } = evaluateDraft(context, createDraft(context, 'days', { b: '31' }));

    expect(rows[1].errorCode).toBe('days_invalid');
  });

  test('a stored split by days keeps a moved-out tenant excluded', () => {
    const context = createContext('ab', { b: { moveOutDate: '2026-11-24', hasMovedOut: true } });
    const split = { splitMode: 'days', ...PERIOD, participants: [{ memberId: 'a', weight: 30 }] };

    expect(evaluateDraft(context, createSplitDraft(split, context)).input).toMatchObject(split);
  });
});

test('assigns items to their members and the remainder to the participants, and an empty item is skipped', () => {
  const context = createContext('abc');
  const items = [
    { title: 'Beer', amountText: '12,000', memberIds: ['b', 'c'] },
    { title: '', amountText: '8,000', memberIds: ['a'] },
    { title: '', amountText: '', memberIds: [] },
  ];
  const preview = evaluateDraft(context, { ...createDraft(context, 'items'), items }, '50,000');

  expect(listShares(preview)).toEqual([18_000, 16_000, 16_000]);
});

describe('a member who joins while the form is open', () => {
  test('shares an untouched split', () => {
    expect(listValues(evaluateDraft(createContext('abc'), null), 'memberId')).toEqual([
      'a',
      'b',
      'c',
    ]);
  });

  test('gets an excluded row in a typed split', () => {
    const draft = createDraft(createContext('ab'), 'percent', { a: '70' });
    const { rows } = evaluateDraft(createContext('abc'), draft);

    expect(rows.map(({ isIncluded, value }) => isIncluded && value)).toEqual([7000, 3000, false]);
  });
});

test.each([
  [false, 'shares'],
  [true, 'equal'],
])('with a default split whose isOutdated is %s, an untouched split is %s', (isOutdated, mode) => {
  const participants = [{ memberId: 'a', weight: 2 }];
  const defaultSplit = { splitMode: 'shares', participants, isOutdated };

  expect(evaluateDraft({ ...createContext('ab'), defaultSplit }, null).input.splitMode).toBe(mode);
});

test('an earlier custom split is reused as an equal one among those who remain', () => {
  const { members } = createContext('ab', { b: { leftAt: '2027-01-01T00:00:00Z' } });
  const participants = members.map(({ id }) => ({ memberId: id, shareMinor: 500 }));

  expect(toReusableSplit({ splitMode: 'custom', participants }, members)).toEqual({
    splitMode: 'equal',
    participants: [{ memberId: 'a' }],
  });
});
