export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A moment as records keep it. It is always UTC with milliseconds, so it sorts as text. */
export function timestamp(millis: number): string {
  return new Date(millis).toISOString();
}

/** The stamp of a change: now, but later than the row it changes even on a slow clock. */
export function stampAfter(previous: { updated_at: string } | undefined, now: number): string {
  return timestamp(previous ? Math.max(now, Date.parse(previous.updated_at) + 1) : now);
}
