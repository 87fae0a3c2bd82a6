import { HOUR_MS, MINUTE_MS } from '@fudemichi/study';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { keyedHash } from '../keyedHash';

interface RateLimit {
  name: string;
  max: number;
  /** Counted from the first request. */
  windowMs: number;
}

const relativeTime = new Intl.RelativeTimeFormat('en');

function tooManyRequests(waitMs: number): ApiError {
  const when =
    waitMs > HOUR_MS
      ? relativeTime.format(Math.ceil(waitMs / HOUR_MS), 'hour')
      : relativeTime.format(Math.ceil(waitMs / MINUTE_MS), 'minute');
  return new ApiError(429, 'too_many_requests', `Too many tries. Try again ${when}.`, {
    'retry-after': String(Math.ceil(waitMs / 1000)),
  });
}

/** Counts one request by `subject`, and throws a 429 when it is one too many. */
export async function enforceLimit(
  { db, settings, now }: Pick<Dependencies, 'db' | 'settings' | 'now'>,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const moment = now();
  await db.deleteFrom('rate_counts').where('resets_at', '<=', new Date(moment)).execute();
  const { count, resets_at } = await db
    .insertInto('rate_counts')
    .values({
      key: keyedHash(settings.SECRET_KEY, limit.name, subject),
      count: 1,
      resets_at: new Date(moment + limit.windowMs),
    })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({ count: eb => eb('rate_counts.count', '+', 1) }),
    )
    .returning(['count', 'resets_at'])
    .executeTakeFirstOrThrow();
  if (count > limit.max) throw tooManyRequests(resets_at.getTime() - moment);
}
