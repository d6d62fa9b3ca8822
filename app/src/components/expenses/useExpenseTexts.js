import { getPeriod, getPeriodRange, getYear } from '@hanjip/domain/dates';
import { explainShare, getSplitMode } from '@hanjip/domain/splits';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';

const FRACTION_KEYS = {
  2: 'expenses.share.half',
  3: 'expenses.share.third',
  4: 'expenses.share.quarter',
};

/** `formatters` are those of useFormatters. */
export function createExpenseTexts(t, formatters) {
  const { formatDate, formatFullDate, formatMoney, formatPercent, formatPeriod } = formatters;

  /** "A, B and C". Hermes has no Intl.ListFormat. `texts` must not be empty. */
  function formatList(texts) {
    return texts.reduce((first, second, index) =>
      t(index === texts.length - 1 ? 'expenses.list.and' : 'expenses.list.comma', {
        first,
        second,
      }),
    );
  }

  /** Names a single day or a whole month as such. Both dates are inclusive. */
  function formatDateRange(fromDate, toDate) {
    const period = getPeriod(fromDate);
    if (fromDate === toDate) return formatFullDate(fromDate);
    const month = getPeriodRange(period);
    if (fromDate === month.fromDate && toDate === month.toDate) return formatPeriod(period);
    const formatStart = getYear(fromDate) === getYear(toDate) ? formatDate : formatFullDate;
    return t('expenses.detail.dateRange', {
      start: formatStart(fromDate),
      end: formatFullDate(toDate),
    });
  }

  /** "1 JPY = 9.15 KRW". The rate keeps the digits that were typed. */
  function formatRate(original, currency) {
    return formatters.isolateLeftToRight(`1 ${original.currency} = ${original.rate} ${currency}`);
  }

  function describeItemPart({ title, memberCount }) {
    const item = title ?? t('expenses.share.rest');
    if (memberCount === 1) return item;
    return t(FRACTION_KEYS[memberCount] ?? 'expenses.share.fraction', { item, memberCount });
  }

  /** Explains a share in the normalized `split`. Returns undefined where the amount says it all. */
  function describeShare(split, memberId) {
    const { parts, basisPoints, weight, totalWeight } = explainShare(split, memberId);
    if (parts?.length > 0) return formatList(parts.map(describeItemPart));
    if (basisPoints !== undefined) return formatPercent(basisPoints);
    if (weight === undefined) return undefined;
    const { hasPeriod } = getSplitMode(split.splitMode);
    return t(hasPeriod ? 'expenses.share.days' : 'expenses.share.shares', { weight, totalWeight });
  }

  /** "Utilities ₩178,500 and Groceries ₩72,000" */
  function describeCategoryTotals(categoryTotals, currency) {
    if (categoryTotals.length === 0) return '';
    return formatList(
      categoryTotals.map(({ category, totalMinor }) =>
        t('expenses.categoryTotal', {
          category: t(`categories.${category}`),
          amount: formatMoney(totalMinor, currency),
        }),
      ),
    );
  }

  return {
    formatList,
    formatPeriodList: (periods) => formatList(periods.map(formatPeriod)),
    formatDateRange,
    formatRate,
    describeShare,
    describeCategoryTotals,
  };
}

/** Returns the functions that put shares, lists and date ranges into the current language. */
export function useExpenseTexts() {
  const { t } = useTranslation();
  return createExpenseTexts(t, useFormatters());
}
