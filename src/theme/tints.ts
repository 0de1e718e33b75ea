import type { Tint } from './colors';
import type { Theme } from './theme';

/** The index of the grey tint. */
export const NEUTRAL_TINT_INDEX = 7;

const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1_000_003;

/** Returns the tint at `index`, wrapping around at the end of the palette. */
export function getTintByIndex(theme: Theme, index: number): Tint {
  return theme.tints[Math.abs(index) % theme.tints.length];
}

/** Returns a tint that is the same for `key` on every device. */
export function getTintByKey(theme: Theme, key: string): Tint {
  let hash = 0;
  for (let index = 0; index < key.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + key.charCodeAt(index)) % HASH_MODULUS;
  }
  return getTintByIndex(theme, hash);
}
