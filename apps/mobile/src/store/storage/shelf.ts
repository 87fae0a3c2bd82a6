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

  all(): Row[] {
    return this.readEach(this.cabinet.keys(this.prefix));
  }

  get(key: string): Row | undefined {
    return this.cabinet.read(this.prefix + key, this.check);
  }

  put(row: Row): void {
    this.cabinet.write(this.prefix + this.keyOf(row), row);
  }

  clear(): void {
    this.cabinet.removeAll(this.prefix);
    this.cabinet.removeAll(UNSENT + this.prefix);
  }

  unsent(): Row[] {
    const marks = this.cabinet.keys(UNSENT + this.prefix);
    return this.readEach(marks.map(mark => mark.slice(UNSENT.length)));
  }

  markUnsent(row: Row): void {
    this.cabinet.write(this.markOf(row), true);
  }

  /** A row that changed while it was being sent keeps its mark. */
  markSent(row: Row): void {
    const unchanged = JSON.stringify(this.get(this.keyOf(row))) === JSON.stringify(row);
    if (unchanged) this.cabinet.remove(this.markOf(row));
  }

  private markOf(row: Row): string {
    return UNSENT + this.prefix + this.keyOf(row);
  }

  private readEach(keys: string[]): Row[] {
    return keys.map(key => this.cabinet.read(key, this.check)).filter(row => row !== undefined);
  }
}
