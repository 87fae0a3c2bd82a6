import type { Cabinet, Check } from './cabinet';

const UNSENT = 'unsent/';

/** Rows of one kind, each under a key of its own, with a mark on those that the server lacks. */
export class Shelf<Row> {
  constructor(
    private readonly cabinet: Cabinet,
    private readonly prefix: string,
    readonly keyOf: (row: Row) => string,
    private readonly check: Check<Row>,
  ) {}

  keys(): string[] {
    return this.keysUnder(this.prefix);
  }

  all(): Row[] {
    return this.getEach(this.keys());
  }

  get(key: string): Row | undefined {
    return this.cabinet.read(this.prefix + key, this.check);
  }

  getEach(keys: string[]): Row[] {
    return keys.map(key => this.get(key)).filter(row => row !== undefined);
  }

  /** Whether this is still the stored copy of the row. */
  holds(row: Row): boolean {
    return JSON.stringify(this.get(this.keyOf(row))) === JSON.stringify(row);
  }

  put(row: Row): void {
    this.cabinet.write(this.prefix + this.keyOf(row), row);
  }

  clear(): void {
    this.cabinet.removeAll(this.prefix);
    this.cabinet.removeAll(UNSENT + this.prefix);
  }

  unsentKeys(): string[] {
    return this.keysUnder(UNSENT + this.prefix);
  }

  /** A kill can leave a mark whose row was never written, which does not count. */
  isUnsent(key: string): boolean {
    return this.cabinet.read(this.markOf(key), Boolean) === true && this.get(key) !== undefined;
  }

  markUnsent(row: Row): void {
    this.cabinet.write(this.markOf(this.keyOf(row)), true);
  }

  markSent(key: string): void {
    this.cabinet.remove(this.markOf(key));
  }

  private markOf(key: string): string {
    return UNSENT + this.prefix + key;
  }

  private keysUnder(prefix: string): string[] {
    return this.cabinet.keys(prefix).map(key => key.slice(prefix.length));
  }
}
