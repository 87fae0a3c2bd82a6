/** How a connection looks after each thing that can happen to it. */
import { type Connection, notConnected, TOOL_NAMES } from '@fudemichi/protocol';
import { MINUTE_MS, timestamp } from '@fudemichi/study';
import type { Matched } from './importing/sightings';
import { TOOLS } from './tools';
import type { Trouble } from './tools/providerClient';

/** Each follows the tool's name. */
const WHAT_HAPPENED: Record<Trouble, string> = {
  refused: 'did not accept this token. Reconnect with a new one.',
  busy: 'is busy.',
  unreachable: 'could not be reached.',
  changed: 'has changed how it answers, so a new token will not help. Your last sync is kept.',
  allowance_spent: 'allows only so many requests a day. The sync will continue tomorrow.',
};

function describe({ tool }: Connection, trouble: Trouble): string {
  return `${TOOL_NAMES[tool]} ${WHAT_HAPPENED[trouble]}`;
}

function afterRest({ tool, via }: Connection, now: number): string | null {
  const { api } = TOOLS[tool];
  return api && via === 'token' ? timestamp(now + api.restMs) : null;
}

function cleared({ tool, via, last_sync, item_count, skipped_count }: Connection): Connection {
  return { ...notConnected(tool), via, last_sync, item_count, skipped_count };
}

export function syncing(before: Connection): Connection {
  return { ...cleared(before), state: 'syncing' };
}

export function counted(before: Connection, { sightings, skipped }: Matched): Connection {
  return { ...before, item_count: sightings.length, skipped_count: skipped };
}

export function succeeded(before: Connection, matched: Matched, now: number): Connection {
  return {
    ...counted(cleared(before), matched),
    state: 'ok',
    last_sync: timestamp(now),
    next_sync: afterRest(before, now),
    notice: matched.notice ?? null,
  };
}

export function waitingToRetry(
  before: Connection,
  trouble: Trouble,
  delayMs: number,
  now: number,
): Connection {
  const when = new Intl.RelativeTimeFormat('en').format(delayMs / MINUTE_MS, 'minute');
  const plan = trouble === 'allowance_spent' ? '' : ` We will try again ${when}.`;
  return {
    ...syncing(before),
    next_sync: timestamp(now + delayMs),
    notice: describe(before, trouble) + plan,
  };
}

export function failed(before: Connection, trouble: Trouble, now: number): Connection {
  const needs_reconnect = trouble === 'refused';
  return {
    ...cleared(before),
    state: 'error',
    error: describe(before, trouble),
    needs_reconnect,
    next_sync: needs_reconnect ? null : timestamp(now + MINUTE_MS),
  };
}
