import type { Unsubscribe } from '../../src/device/services';

/** An event that a stand-in raises on demand. */
export class Signal {
  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly raise = (): void => [...this.listeners].forEach(listener => listener());
}
