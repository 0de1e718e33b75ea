import range from 'lodash/range';
import { v7 as uuidv7 } from 'uuid';
import type { Clock, RandomSource } from '../platform/PlatformAdapters';

const UUID_BYTES = 16;
const POOL_BYTES = UUID_BYTES * 256;
const COUNTER_SUFFIXES = range(256).map(counter =>
  counter.toString(16).padStart(2, '0'),
);

/**
 * Returns a generator of version 7 UUIDs. They ascend, so a bulk insert appends to the indexes.
 * Random bytes are fetched in bulk, because each fetch is a native call. Ids of one millisecond share
 * their random bits and count in their last byte, because formatting a UUID is slow without a JIT.
 */
export function createIdGenerator(
  clock: Clock,
  random: RandomSource,
): () => string {
  let pool: Uint8Array = new Uint8Array(0);
  let poolOffset = 0;
  let sequence = 0;
  let prefix = '';
  let prefixTime = 0;
  let counter = COUNTER_SUFFIXES.length;

  function createPrefix(msecs: number): string {
    if (poolOffset === pool.length) {
      pool = random.getBytes(POOL_BYTES);
      poolOffset = 0;
    }
    poolOffset += UUID_BYTES;
    sequence += 1;
    return uuidv7({
      msecs,
      seq: sequence,
      random: pool.subarray(poolOffset - UUID_BYTES, poolOffset),
    }).slice(0, -2);
  }

  return () => {
    const now = clock.now();
    if (now !== prefixTime || counter === COUNTER_SUFFIXES.length) {
      prefix = createPrefix(now);
      prefixTime = now;
      counter = 0;
    }
    counter += 1;
    return prefix + COUNTER_SUFFIXES[counter - 1];
  };
}
