/** What the workbench sets and the previewed app obeys. They share it through localStorage. */
import type { StoreOutcome } from '../standIns/fakePurchases';

export interface Controls {
  clockAheadMs: number;
  largeText: boolean;
  offline: boolean;
  notificationsDenied: boolean;
  storeOutcome: StoreOutcome;
  ownsUnlock: boolean;
}

const KEY = 'controls';

const UNTOUCHED: Controls = {
  clockAheadMs: 0,
  largeText: false,
  offline: false,
  notificationsDenied: false,
  storeOutcome: 'purchased',
  ownsUnlock: false,
};

export function readControls(): Controls {
  return { ...UNTOUCHED, ...JSON.parse(localStorage.getItem(KEY) ?? '{}') };
}

export function changeControls(change: Partial<Controls>): void {
  localStorage.setItem(KEY, JSON.stringify({ ...readControls(), ...change }));
}

/** Hears of changes made by the other side. */
export function onControlsChange(listener: () => void): void {
  window.addEventListener('storage', event => event.key === KEY && listener());
}
