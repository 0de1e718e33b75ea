const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** The MINSTD generator: the same seed gives the same sequence on every engine. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    // Small seeds give small first values, so the seed is spread over the range first.
    this.state = ((seed * 1_103_515_245 + 12_345) % (MODULUS - 1)) + 1;
  }

  /** Returns a number from 0 up to, but not including, 1. */
  getFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  /** Returns an integer from `min` to `max`, both included. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  /** Returns true with the given probability. */
  getBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  getElement<Element>(elements: readonly Element[]): Element {
    return elements[this.getInteger(0, elements.length - 1)];
  }
}
