export interface Random {
  /** From `min` up to, but not including, `max`. */
  between(min: number, max: number): number;
  pick<T>(items: readonly T[]): T;
  id(): string;
}

/** The same seed always gives the same numbers (a Lehmer generator). */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 7_654_321) % modulus;
  const between = (min: number, max: number): number => {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  };
  return {
    between,
    pick: items => items[Math.floor(between(0, items.length))],
    id: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
        Math.floor(between(0, 16)).toString(16)
      )
  };
}
