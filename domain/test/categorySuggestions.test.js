import assert from 'node:assert/strict';
import { test } from 'node:test';

import { suggestCategory } from '../src/categorySuggestions.js';

const CATEGORIES = ['utilities', 'groceries', 'dining', 'transport', 'lodging'];

const cases = [
  ['City GAS, January', 'utilities'],
  ['Taxi to the hotel', 'transport'],
  ['도시가스', 'utilities'],
  ['장보기'.normalize('NFD'), 'groceries'],
  ['बिजली का बिल', 'utilities'],
  ['तरकारी', 'groceries'],
  ['হোটেল ভাড়া', 'lodging'],
  ['رات کا کھانا', 'dining'],
];
for (const [title, expectedCategory] of cases) {
  test(`suggests ${expectedCategory} for "${title}"`, () => {
    assert.equal(suggestCategory(title, CATEGORIES), expectedCategory);
  });
}

test('does not match a Latin keyword inside another word', () => {
  assert.equal(suggestCategory('Business cards', CATEGORIES), undefined);
});

test('suggests only a category that is offered', () => {
  assert.equal(suggestCategory('Rent a car', CATEGORIES), 'transport');
});
