import { v7 as uuidv7 } from 'uuid';
import type { Clock, RandomSource } from '../platform/PlatformAdapters';

const UUID_BYTES = 16;
const POOL_BYTES = UUID_BYTES * 256;

/**
 * Returns a generator of version 7 UUIDs. They ascend, so a bulk insert appends to the indexes.
 * Random bytes are fetched in bulk, because each fetch is a native call.
 */
export function createIdGenerator(
  clock: Clock,
  random: RandomSource,
): () => string {
  let pool: Uint8Array = new Uint8Array(0);
  let poolOffset = 0;
  let sequence = 0;
  return () => {
    if (poolOffset === pool.length) {
      pool = random.getBytes(POOL_BYTES);
      poolOffset = 0;
    }
    poolOffset += UUID_BYTES;
    sequence += 1;
    return uuidv7({
      msecs: clock.now(),
      seq: sequence,
      random: pool.subarray(poolOffset - UUID_BYTES, poolOffset),
    });
  };
}
