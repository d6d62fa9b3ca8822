import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { countDaysAtHome } from '../src/residence.js';

const PERIOD = { periodStartDate: '2026-11-15', periodEndDate: '2026-12-14' };

describe('countDaysAtHome from 15 November to 14 December', () => {
  for (const [description, dates, expectedDayCount] of [
    ['without dates', { moveInDate: null, moveOutDate: null }, 30],
    ['with dates outside the period', { moveInDate: '2026-03-01', moveOutDate: '2027-02-28' }, 30],
    ['after moving in on 1 December', { moveInDate: '2026-12-01' }, 14],
    ['when moving out on the first day', { moveOutDate: '2026-11-15' }, 1],
    ['after moving out earlier', { moveOutDate: '2026-10-31' }, 0],
    ['before moving in', { moveInDate: '2027-01-01' }, 0],
  ]) {
    test(`is ${expectedDayCount} ${description}`, () => {
      assert.equal(countDaysAtHome(dates, PERIOD), expectedDayCount);
    });
  }
});
