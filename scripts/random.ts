const UINT32_RANGE = 2 ** 32;
const MULTIPLIER = 1_664_525;
const INCREMENT = 1_013_904_223;

/**
 * Returns a 32-bit linear congruential generator of numbers in [0, 1). The same integer `seed`
 * gives the same sequence on every platform.
 */
export function createRandom(seed: number): () => number {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, MULTIPLIER) + INCREMENT) >>> 0;
    return state / UINT32_RANGE;
  };
}
