export interface Random {
  /** Uniform in [0, 1). */
  drawUniform(): number;
  /** Uniform between `min` and `max`, both included. */
  drawInteger(min: number, max: number): number;
  drawNormal(mean: number, standardDeviation: number): number;
}

/** The Mulberry32 generator, with the Box-Muller transform for normal samples. */
export function createRandom(seed: number): Random {
  let state = seed;

  function drawUniform(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  return {
    drawUniform,
    drawInteger: (min, max) => min + Math.floor(drawUniform() * (max - min + 1)),
    drawNormal(mean, standardDeviation) {
      const radius = Math.sqrt(-2 * Math.log(1 - drawUniform()));
      return mean + standardDeviation * radius * Math.cos(2 * Math.PI * drawUniform());
    },
  };
}
