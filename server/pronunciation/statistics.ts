export function computeSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** 0 when `values` is empty. */
export function computeMean(values: readonly number[]): number {
  return computeSum(values) / Math.max(1, values.length);
}

/** 0 when `values` is empty. */
export function computeMedian(values: readonly number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return computeMean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}
