import type { Clock, KeyValueStorage } from '../../device/services';

export const SET_ASIDE = 'set-aside/';

/** Gives back the value as its type, or throws when it is not one. */
export type Check<Value> = (value: unknown) => Value;

/** JSON records in the device's storage. It never drops a record that it cannot read or write. */
export class Cabinet {
  /** Records that the storage refused, on a full disk say. Each later write tries them again. */
  private readonly unwritten = new Map<string, string>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly clock: Clock,
    private readonly onWriteFailed: () => void,
  ) {}

  keys(prefix: string): string[] {
    const stored = this.storage.keys();
    const all = this.unwritten.size ? [...new Set([...stored, ...this.unwritten.keys()])] : stored;
    return all.filter(key => key.startsWith(prefix));
  }

  read<Value>(key: string, check: Check<Value>): Value | undefined {
    const text = this.unwritten.get(key) ?? this.storage.get(key);
    if (text === undefined) return undefined;
    try {
      return check(JSON.parse(text));
    } catch {
      this.setAside(key, text);
      return undefined;
    }
  }

  write(key: string, value: unknown): void {
    // Taken out first so that it goes last: records reach the storage in the order of their writes.
    this.unwritten.delete(key);
    this.unwritten.set(key, JSON.stringify(value));
    if (!this.flush()) this.onWriteFailed();
  }

  remove(key: string): void {
    this.unwritten.delete(key);
    this.storage.remove(key);
  }

  removeAll(prefix: string): void {
    this.keys(prefix).forEach(key => this.remove(key));
  }

  /** Whether everything written so far is now in the storage. */
  flush(): boolean {
    try {
      for (const [key, text] of this.unwritten) {
        this.storage.set(key, text);
        this.unwritten.delete(key);
      }
      return true;
    } catch {
      return false;
    }
  }

  private setAside(key: string, text: string): void {
    this.unwritten.set(`${SET_ASIDE}${key}/${this.clock.now()}`, text);
    if (this.flush()) this.storage.remove(key);
  }
}
