import { createHash } from 'node:crypto';

/** Returns a generator of numbers in [0, 1) that depends on `seed` alone. */
export function createRandom(seed) {
  let drawCount = 0;
  return () => createHash('md5').update(`${seed}/${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
}

export function createSeededBytes(seed, sizeBytes) {
  return createHash('shake128', { outputLength: sizeBytes }).update(seed).digest();
}
