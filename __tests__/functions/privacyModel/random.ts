import fc from 'fast-check';

const SAMPLE_COUNT = 20_000;

/** Choices that depend only on `seed`. */
export function createRandom(seed) {
  const samples = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: SAMPLE_COUNT });
  const getInteger = (limit) => samples.pop() % limit;
  return {
    getBoolean: (percent = 50) => getInteger(100) < percent,
    /** Returns undefined for an empty list. */
    pickItem: (items) => (items.length > 0 ? items[getInteger(items.length)] : undefined),
    pickSubset: (items) => items.filter(() => getInteger(3) > 0),
  };
}
