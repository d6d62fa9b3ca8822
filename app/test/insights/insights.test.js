import { screen, waitFor } from '@testing-library/react-native';

import {
  calculateChangePercent,
  layOutBars,
  trimEmptyIntervals,
} from '../../src/components/insights/chartLayout';
import { expectText } from '../support/assertions';
import { createSpaceRoutes } from '../support/builders';
import { pressButton, pressControl } from '../support/interactions';
import { minjun, sita } from '../support/members';
import { renderApp } from '../support/renderApp';
import { space } from '../expenses/expenseFixtures';

function buildInterval(period, totalsByCategory) {
  const categoryTotals = Object.entries(totalsByCategory).map(([category, totalMinor]) => ({
    category,
    totalMinor,
  }));
  const totalMinor = categoryTotals.reduce((sum, row) => sum + row.totalMinor, 0);
  return { fromDate: `${period}-01`, toDate: `${period}-31`, totalMinor, categoryTotals };
}

describe('the chart layout', () => {
  test('stacks the categories in the same order in every bar', () => {
    const bars = layOutBars(
      [
        buildInterval('2026-12', { groceries: 20, utilities: 10 }),
        buildInterval('2027-01', { utilities: 90, groceries: 5 }),
      ],
      100,
    );

    expect(bars.map((segments) => segments.map(({ category }) => category))).toEqual([
      ['utilities', 'groceries'],
      ['utilities', 'groceries'],
    ]);
  });

  test('draws no segment for a category that refunds made negative', () => {
    expect(layOutBars([buildInterval('2027-01', { utilities: 10, household: -50 })], 100)).toEqual([
      [{ category: 'utilities', top: 0, height: 100 }],
    ]);
  });

  test.each([
    [0, 12],
    [3, 9],
    [11, 6],
  ])(
    'with the first expense at index %s of twelve months, %s bars remain',
    (firstIndex, expectedCount) => {
      const intervals = Array.from({ length: 12 }, (_, index) =>
        buildInterval('2027-01', index === firstIndex ? { other: 1 } : {}),
      );

      expect(trimEmptyIntervals(intervals)).toHaveLength(expectedCount);
    },
  );

  test.each([
    [112, 100, 12],
    [0, 100, -100],
    [100, 0, null],
    [100, -20, null],
    [-20, 100, null],
    [100, null, null],
  ])(
    'a total of %s after %s is a change of %s percent',
    (totalMinor, previousTotalMinor, expectedPercent) => {
      expect(calculateChangePercent({ totalMinor, previousTotalMinor })).toBe(expectedPercent);
    },
  );
});

describe('the Insights screen', () => {
  const december = buildInterval('2026-12', { utilities: 60_000, groceries: 40_000 });
  const january = buildInterval('2027-01', { utilities: 112_000 });
  const INSIGHTS = {
    ...january,
    period: '2027-01',
    previousTotalMinor: december.totalMinor,
    intervalUnit: 'month',
    intervals: [december, january],
    people: [{ memberId: minjun.id, paidMinor: 112_000, shareMinor: 56_000 }],
  };

  function openInsights(insights = INSIGHTS) {
    return renderApp({
      route: { name: 'Insights', params: { spaceId: space.id } },
      routes: {
        ...createSpaceRoutes({ space, members: [sita, minjun] }),
        'GET /spaces/:spaceId/insights': insights,
      },
    });
  }

  test('describes the change from the previous month in text', async () => {
    await openInsights();

    await expectText('12% more than December');
  });

  test('a bar, named by its figures, opens the expenses of its month', async () => {
    const { getCurrentRoute } = await openInsights();

    await pressButton('December 2026: ₩100,000. Utilities ₩60,000 and Groceries ₩40,000');

    expect(getCurrentRoute().params.filter).toEqual({
      fromDate: '2026-12-01',
      toDate: '2026-12-31',
    });
  });

  test('with Just me, a category opens only the user’s expenses', async () => {
    const { getCurrentRoute } = await openInsights();
    await pressControl('tab', 'Just me');

    await pressButton(/^Utilities/);

    expect(getCurrentRoute().params.filter).toMatchObject({
      category: 'utilities',
      memberId: sita.id,
    });
  });

  test('a trip without expenses offers to add one', async () => {
    await openInsights({
      period: null,
      fromDate: null,
      toDate: null,
      categoryTotals: [],
      intervals: [],
      people: [],
    });

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Add expense' })).toBeOnTheScreen(),
    );
  });
});
