import {
  buildExpenseRequest,
  createExpenseValues,
  resolveCategory,
} from '../../src/components/expenses/expenseValues';
import { validateFormValues } from '../../src/components/ui/form/validateFormValues';

const members = ['a', 'b', 'c'].map((id) => ({ id, role: 'tenant' }));
const context = {
  space: { kind: 'friend_group', currency: 'KRW' },
  members,
  ownMember: members[0],
  titleCategories: [{ title: 'Gas', category: 'transport' }],
  exchangeRates: [{ currency: 'JPY', rate: '9.15' }],
};
const ACCEPTING_SCHEMA = { safeParse: (data) => ({ data }) };

function submitValues(changes, input) {
  return validateFormValues({
    values: { ...createExpenseValues(input, context), ...changes },
    schema: ACCEPTING_SCHEMA,
    buildRequest: (values, parser) => buildExpenseRequest(values, parser, context),
  });
}

test.each([
  ['the same title before', { title: ' gas' }, 'transport'],
  ['a word in the title', { title: 'Pizza night' }, 'dining'],
  ['the user’s choice before any suggestion', { title: 'Gas', category: 'other' }, 'other'],
  ['no rent in a friend group', { title: 'Rent' }, 'other'],
])('the category follows %s', (_rule, values, expectedCategory) => {
  expect(resolveCategory(values, context)).toBe(expectedCategory);
});

describe('another currency', () => {
  const yenValues = { amountMinor: '12,800', typedCurrency: 'JPY' };

  test('converts at the last rate', () => {
    expect(submitValues(yenValues).request).toMatchObject({
      amountMinor: 117_120,
      original: { currency: 'JPY', amountMinor: 12_800, rate: '9.15' },
    });
  });

  test('uses a charged amount instead of the rate', () => {
    const { request } = submitValues({ ...yenValues, chargedMinor: '118,000' });

    expect([request.amountMinor, request.original.rate]).toEqual([118_000, undefined]);
  });

  test('refuses a rate that converts to 0', () => {
    expect(Object.keys(submitValues({ ...yenValues, rate: '0.00001' }).errors)).toEqual(['rate']);
  });
});

describe('several payers', () => {
  function submitPayers(...texts) {
    const payers = texts.map((text, index) => ({ memberId: members[index].id, text }));
    return submitValues({ amountMinor: '120,000', payers });
  }

  test('an untyped payer paid the remainder', () => {
    expect(submitPayers('80,000', undefined).request.payers).toEqual([
      { memberId: 'a', paidMinor: 80_000 },
      { memberId: 'b', paidMinor: 40_000 },
    ]);
  });

  test('a payer of 0 is dropped', () => {
    expect(submitPayers('0', undefined).request).toMatchObject({
      payerMemberId: 'b',
      payers: null,
    });
  });

  test('amounts that miss the total are the field’s error', () => {
    expect(Object.keys(submitPayers('80,000', '30,000').errors)).toEqual(['payers']);
  });

  test('stored amounts survive an edit in another currency unrounded', () => {
    const payers = [
      { memberId: 'a', paidMinor: 100_001 },
      { memberId: 'b', paidMinor: 17_119 },
    ];
    const original = { currency: 'JPY', amountMinor: 12_800, rate: '9.15' };

    expect(submitValues({}, { amountMinor: 117_120, original, payers }).request.payers).toEqual(
      payers,
    );
  });
});
