import { sumIntegers } from '@hanjip/domain/allocation';

/**
 * Sums `amountKeys` separately for each currency, because different currencies are never added.
 * Returns `{ currency, itemCount, ...sums }` for each, the currency with the most items first.
 */
export function sumByCurrency(items, amountKeys) {
  const currencies = [...new Set(items.map((item) => item.currency))];
  const totals = currencies.map((currency) => {
    const currencyItems = items.filter((item) => item.currency === currency);
    const sums = amountKeys.map((key) => [
      key,
      sumIntegers(currencyItems.map((item) => item[key])),
    ]);
    return { currency, itemCount: currencyItems.length, ...Object.fromEntries(sums) };
  });
  return totals.sort((first, second) => second.itemCount - first.itemCount);
}
