import {
  createSplitRows,
  previewSplit,
  setRowsIncluded,
} from '../../src/components/splits/splitRows';

const members = ['a', 'b', 'c'].map((id) => ({ id, role: 'tenant', leftAt: null }));

function createRows(percentTexts) {
  const rows = createSplitRows({ members, currency: 'KRW' });
  return rows.map((row, index) => ({ ...row, percentText: percentTexts[index] }));
}

function previewPercentSplit(percentTexts) {
  return previewSplit({
    rows: createRows(percentTexts),
    splitMode: 'percent',
    currency: 'KRW',
    amountText: '10,001',
    payerMemberId: 'a',
  });
}

function getPercentTexts(rows) {
  return rows.map((row) => row.percentText);
}

test('prefills percentages that total 100', () => {
  const rows = createSplitRows({ members, currency: 'KRW' });

  expect(getPercentTexts(rows)).toEqual(['33.34', '33.33', '33.33']);
});

test('redistributes prefilled percentages when a member is unticked', () => {
  const rows = setRowsIncluded(createSplitRows({ members, currency: 'KRW' }), ['b'], false);

  expect(getPercentTexts(rows)).toEqual(['50', '', '50']);
});

test('keeps typed percentages when a member is unticked', () => {
  const rows = setRowsIncluded(createRows(['50', '30', '20']), ['b'], false);

  expect(getPercentTexts(rows)).toEqual(['50', '30', '20']);
});

test('previews the shares that the server will store', () => {
  const { participants } = previewPercentSplit(['', '50', '50']);

  expect(participants.map(({ shareMinor }) => shareMinor)).toEqual([0, 5000, 5001]);
});

test('reports the unassigned percentage', () => {
  expect(previewPercentSplit(['50', '30', '15'])).toMatchObject({ isValid: false, remainder: 500 });
});

test('is invalid when a percentage does not parse, even if the others total 100', () => {
  expect(previewPercentSplit(['50', '50', 'x'])).toMatchObject({
    isValid: false,
    hasInputError: true,
  });
});
