export function sumIntegers(integers) {
  return integers.reduce((sum, integer) => sum + integer, 0);
}

/** Divides the integer `total` into `count` parts. The remaining units go to the first parts. */
export function allocateEqually(total, count) {
  const basePart = Math.floor(total / count);
  const remainder = total % count;
  return Array.from({ length: count }, (_, index) => basePart + (index < remainder ? 1 : 0));
}

/**
 * Divides the integer `total` in proportion to the integer `weights`, whose sum must be positive.
 * Each part is rounded down, and the remaining units go by largest fraction, ties in index order.
 */
export function allocateByWeight(total, weights) {
  // An amount can be a weight, so a product reaches 10^22, which a double cannot hold exactly.
  const totalWeight = BigInt(sumIntegers(weights));
  const products = weights.map((weight) => BigInt(total) * BigInt(weight));
  const parts = products.map((product) => Number(product / totalWeight));
  const fractions = products.map((product) => Number(product % totalWeight));

  const indexesByFraction = weights
    .map((_, index) => index)
    .sort((first, second) => fractions[second] - fractions[first] || first - second);
  for (const index of indexesByFraction.slice(0, total - sumIntegers(parts))) parts[index] += 1;
  return parts;
}

/**
 * Replaces each null in `typedValues` with an equal part of what the other values leave of `total`,
 * or with 0 if they exceed it.
 */
export function fillUntypedValues(typedValues, total) {
  const untypedCount = typedValues.filter((value) => value === null).length;
  const remainder = total - sumIntegers(typedValues.map((value) => value ?? 0));
  const parts = allocateEqually(Math.max(remainder, 0), untypedCount);
  return typedValues.map((value) => value ?? parts.shift());
}
