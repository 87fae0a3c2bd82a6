import { sql } from 'kysely';
import type { Db } from '../src/database';

const jobsOf = (accountId: string) =>
  sql`id in (select job_id from connections where account_id = ${accountId})`;

/** The account's job on the queue, with the minutes that it was told to wait. */
export async function queuedSync(db: Db, accountId: string) {
  const { rows } = await sql<{ id: string; minutes: number }>`
    select id, round(extract(epoch from start_after - created_on) / 60)::int as minutes
    from pgboss.job where ${jobsOf(accountId)}`.execute(db);
  return rows.at(0);
}

export async function isOnQueue(db: Db, jobId: string): Promise<boolean> {
  const { rows } = await sql`select from pgboss.job where id = ${jobId}`.execute(db);
  return rows.length > 0;
}

/** The queue goes by PostgreSQL's clock, which a test cannot move. */
export async function endWait(db: Db, accountId: string): Promise<void> {
  await sql`update pgboss.job set start_after = now() where ${jobsOf(accountId)}`.execute(db);
}
