import { insertAmountKey, regroupAmountInput, toAmountInput } from '../../src/utils/amountInput';

test.each([
  ['groups thousands as a digit is typed', '1,0000', '1,000', '10,000'],
  ['regroups after a digit is deleted', '10,00', '10,000', '1,000'],
  ['groups pasted digits', '450000', '', '450,000'],
  ['leaves pasted commas for the parser', '100,5', '', '100,5'],
  ['leaves other scripts for the parser', '४५००००', '', '४५००००'],
  ['groups an Urdu digit typed after Latin ones', '3,000۰', '3,000', '30,000'],
  ['groups a Devanagari digit typed after Latin ones', '3,000०', '3,000', '30,000'],
  ['groups a Bengali digit typed after Latin ones', '3,000০', '3,000', '30,000'],
  ['groups each operand of a sum', '12,000+3500', '12,000+350', '12,000+3,500'],
])('%s', (_title, text, previousText, expectedText) => {
  expect(regroupAmountInput(text, previousText, 'KRW')).toBe(expectedText);
});

test('keeps a typed comma in a currency with decimals', () => {
  expect(regroupAmountInput('15,3', '15,', 'EUR')).toBe('15,3');
});

test.each([
  [3_000_000_000, 'KRW', '3,000,000,000'],
  [125_050, 'USD', '1250.50'],
  [null, 'USD', ''],
])('writes %s %s as "%s"', (amountMinor, currency, expectedText) => {
  expect(toAmountInput(amountMinor, currency)).toBe(expectedText);
});

// "|" marks the cursor.
test.each([
  ['000', '12|', '12,000|'],
  ['000', '1,2|50', '1,200,0|50'],
  ['+', '12,|000', '12+|000'],
  ['×', '4,500+|', '4,500×|'],
  ['+', '|', '|'],
])('the key %s turns %s into %s', (key, markedText, expectedText) => {
  const start = markedText.indexOf('|');
  const text = markedText.replace('|', '');

  const { nextText, cursorIndex } = insertAmountKey(key, {
    text,
    selection: { start, end: start },
    currency: 'KRW',
  });

  expect(`${nextText.slice(0, cursorIndex)}|${nextText.slice(cursorIndex)}`).toBe(expectedText);
});
