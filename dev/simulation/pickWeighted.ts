import sumBy from 'lodash/sumBy';
import type { SeededRandom } from '../sampleData/SeededRandom';

/** Returns the name and the value of one of `options`, with a probability in proportion to its weight. */
export function pickWeighted<Value>(
  random: SeededRandom,
  options: Record<string, [weight: number, value: Value]>,
): [name: string, value: Value] {
  const entries = Object.entries(options);
  let remainder =
    random.getFraction() * sumBy(entries, ([, [weight]]) => weight);
  const [name, [, value]] =
    entries.find(([, [weight]]) => (remainder -= weight) < 0) ?? entries[0];
  return [name, value];
}
