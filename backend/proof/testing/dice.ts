import fc from 'fast-check';

/** The same seed always gives the same rolls. */
export function diceFor(seed: number) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 10_000 });
  let next = 0;
  const below = (limit: number) => rolls[next++ % rolls.length]! % limit;
  return { below, pick: <Item>(items: readonly Item[]) => items[below(items.length)]! };
}
