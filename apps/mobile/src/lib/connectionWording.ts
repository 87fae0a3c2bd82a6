import type { Connection } from '@fudemichi/protocol';
import { ago, percent } from './wording';

/** A sync that is running now, and not one that waits to be tried again. */
export function isUnderWay({ state, next_sync }: Connection): boolean {
  return state === 'syncing' && next_sync === null;
}

/** "Synced 2 hours ago". */
export function lastSyncInWords({ via, last_sync }: Connection, now: number): string {
  if (!last_sync) return 'Not synced yet';
  return `${via === 'file' ? 'Imported' : 'Synced'} ${ago(last_sync, now)}`;
}

export function uploadInWords(shareSent: number): string {
  return shareSent < 1 ? `Sending… ${percent(shareSent)}` : 'Reading the file…';
}
