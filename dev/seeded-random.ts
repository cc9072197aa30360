/** A repeatable random sequence (the sfc32 generator, whose period outlasts any generated company). */
export class SeededRandom {
  private readonly state: [number, number, number, number];

  constructor(seed: number) {
    this.state = [0x9e3779b9, 0x243f6a88, 0xb7e15162, seed];
    for (let round = 0; round < 15; round += 1) this.generateWord();
  }

  /** From 0 up to, but not including, 1. */
  generateFraction(): number {
    return this.generateWord() / 2 ** 32;
  }

  /** Includes both bounds. */
  generateInteger(min: number, max: number): number {
    return min + Math.floor(this.generateFraction() * (max - min + 1));
  }

  generateBoolean(probability: number): boolean {
    return this.generateFraction() < probability;
  }

  generateDigits(digitCount: number): string {
    return String(this.generateInteger(0, 10 ** digitCount - 1)).padStart(digitCount, "0");
  }

  generateUuid(): string {
    const hex = [0, 1, 2, 3].map(() => this.generateWord().toString(16).padStart(8, "0")).join("");
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20)}`;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new Error("pickItem needs at least one item");
    return items[this.generateInteger(0, items.length - 1)] as Item;
  }

  /** Favors the start of `items`: the first tenth gets about a third of the picks. */
  pickSkewedItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.generateFraction() ** 2 * items.length)] as Item;
  }

  private generateWord(): number {
    const [a, b, c, counter] = this.state;
    const word = (a + b + counter) | 0;
    this.state[0] = b ^ (b >>> 9);
    this.state[1] = (c + (c << 3)) | 0;
    this.state[2] = (((c << 21) | (c >>> 11)) + word) | 0;
    this.state[3] = (counter + 1) | 0;
    return word >>> 0;
  }
}
