/** Seeded bytes, so that a launch makes the same ids in Node and in Hermes. */
import { launch } from '../runtime/host';

const MODULUS = 2 ** 31 - 1;
let seed = launch.startsAt % MODULUS;

function nextByte(): number {
  seed = (seed * 48_271) % MODULUS;
  return seed % 256;
}

export const RNGetRandomValues = {
  getRandomBase64: (length: number): string =>
    btoa(String.fromCharCode(...Array.from({ length }, nextByte))),
};
