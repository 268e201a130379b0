const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a Lehmer generator of numbers in [0, 1). `seed` is an integer. */
export function createRandom(seed: number): () => number {
  let state = ((Math.abs(seed) * MULTIPLIER) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
