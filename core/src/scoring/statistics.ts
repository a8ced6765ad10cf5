type Values = readonly (number | null | undefined)[];

const known = (values: Values) => values.filter(value => typeof value === 'number');

/** These skip missing values, and are missing themselves when nothing is left. */
export function meanOf(values: Values, decimals = 0): number | null {
  const numbers = known(values);
  if (numbers.length === 0) {
    return null;
  }
  const mean = numbers.reduce((sum, value) => sum + value, 0) / numbers.length;
  // "|| 0" turns -0 into 0.
  return Math.round(mean * 10 ** decimals) / 10 ** decimals || 0;
}

export function highestOf(values: Values): number | null {
  const numbers = known(values);
  return numbers.length > 0 ? Math.max(...numbers) : null;
}

export function lowestOf(values: Values): number | null {
  const numbers = known(values);
  return numbers.length > 0 ? Math.min(...numbers) : null;
}

/** The item that ranks highest; the earliest of equals. */
export function maxBy<T>(items: readonly T[], rank: (item: T) => number): T | undefined {
  let best: T | undefined;
  let bestRank = -Infinity;
  for (const item of items) {
    const itemRank = rank(item);
    if (best === undefined || itemRank > bestRank) {
      best = item;
      bestRank = itemRank;
    }
  }
  return best;
}

/** The models' cloud as one whole percentage. A value outside 0-100 is missing. */
export const meanOfModels = (values: Values): number | null =>
  meanOf(known(values).filter(value => value >= 0 && value <= 100));
