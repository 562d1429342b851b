/** Rounds half up, also where binary fractions put a half just below itself. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale + 1e-7) / scale;
}

export function sumOf<T>(
  items: readonly T[],
  valueOf: (item: T) => number
): number {
  let sum = 0;
  for (const item of items) sum += valueOf(item);
  return sum;
}

/** A whole number with thousands separators, such as 12,480. */
export function formatWhole(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Such as "1 set" and "3 sets". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${formatWhole(count)} ${count === 1 ? one : many}`;
}
