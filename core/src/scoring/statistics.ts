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

function extremeOf(values: Values, pick: (a: number, b: number) => number): number | null {
  let extreme: number | null = null;
  for (const value of values) {
    if (typeof value === 'number') {
      extreme = pick(extreme ?? value, value);
    }
  }
  return extreme;
}

export const highestOf = (values: Values): number | null => extremeOf(values, Math.max);
export const lowestOf = (values: Values): number | null => extremeOf(values, Math.min);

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
