import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  addCalendarDays,
  addPeriods,
  calculateDueDate,
  countDaysBetween,
  getLocalDate,
  getPeriod,
} from '../src/dates.js';

// A device west of UTC with daylight saving time, where a date parsed as UTC shifts by a day.
process.env.TZ = 'America/Los_Angeles';

describe('getLocalDate', () => {
  test('returns 1 March at 08:00 in Seoul, while it is February in UTC', () => {
    assert.equal(getLocalDate(new Date('2027-02-28T23:00Z'), 'Asia/Seoul'), '2027-03-01');
  });

  test('changes at midnight in a time zone with a 45-minute offset', () => {
    assert.equal(getLocalDate(new Date('2027-01-31T18:14Z'), 'Asia/Kathmandu'), '2027-01-31');
    assert.equal(getLocalDate(new Date('2027-01-31T18:15Z'), 'Asia/Kathmandu'), '2027-02-01');
  });

  test('uses the time zone of the device by default', () => {
    assert.equal(getLocalDate(new Date('2027-08-01T03:00Z')), '2027-07-31');
  });
});

describe('calendar arithmetic', () => {
  test('keeps the first day of a month in that period', () => {
    assert.equal(getPeriod('2027-08-01'), '2027-08');
  });

  test('adds periods across a year boundary', () => {
    assert.deepEqual([addPeriods('2027-12', 1), addPeriods('2027-01', -1)], ['2028-01', '2026-12']);
  });

  test('adds days across a leap day', () => {
    assert.equal(addCalendarDays('2028-03-01', -3), '2028-02-27');
  });

  test('counts whole days across a daylight saving change', () => {
    assert.equal(countDaysBetween('2027-03-13', '2027-03-15'), 2);
  });

  test('limits a due date to the last day of the month', () => {
    const periods = ['2027-02', '2028-02', '2028-03', '2028-04'];

    assert.deepEqual(
      periods.map((period) => calculateDueDate(period, 31)),
      ['2027-02-28', '2028-02-29', '2028-03-31', '2028-04-30'],
    );
  });
});
