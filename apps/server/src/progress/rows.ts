import { FIRST_CURSOR, PAGE_ROWS } from '@fudemichi/protocol';
import { KEY_OF, type LearnerRows, ROW_KINDS, type RowKind, type RowOf } from '@fudemichi/study';
import { sql } from 'kysely';
import { lockAccount } from '../accounts/lock';
import type { Db, DbTransaction } from '../database';

interface Changes extends LearnerRows {
  cursor: string;
  more: boolean;
}

/** One page of the rows that changed after the cursor, oldest change first. */
export async function readChanges(
  db: Db,
  accountId: string,
  since: string,
  kinds = ROW_KINDS,
): Promise<Changes> {
  const found = await db
    .selectFrom('learner_rows')
    .select(['kind', 'revision', 'body'])
    .where('account_id', '=', accountId)
    .where('revision', '>', since)
    // Naming every kind can tempt the planner to read and sort all of the account's rows.
    .$if(kinds.length < ROW_KINDS.length, query => query.where('kind', 'in', kinds))
    .orderBy('revision')
    .limit(PAGE_ROWS + 1)
    .execute();
  const page = found.slice(0, PAGE_ROWS);
  const rowsOf = <Kind extends RowKind>(kind: Kind): RowOf<Kind>[] =>
    page.filter(row => row.kind === kind).map(row => row.body);
  return {
    progress: rowsOf('progress'),
    exposures: rowsOf('exposures'),
    sessions: rowsOf('sessions'),
    cursor: page.at(-1)?.revision ?? since,
    more: found.length > PAGE_ROWS,
  };
}

/** An account whose rows only this transaction can change. */
export interface LockedRows {
  trx: DbTransaction;
  accountId: string;
  /** The revision of its latest change. */
  cursor: string;
}

/**
 * Revisions are handed out under this lock, so they are committed in order. Without it, a device
 * could pull revision 8 while a slow transaction still held 7, and never ask for 7 again.
 */
export async function lockRows(trx: DbTransaction, accountId: string): Promise<LockedRows> {
  await lockAccount(trx, accountId);
  const { latest } = await trx
    .selectFrom('learner_rows')
    .select(eb => eb.fn.max<string | null>('revision').as('latest'))
    .where('account_id', '=', accountId)
    .executeTakeFirstOrThrow();
  return { trx, accountId, cursor: latest ?? FIRST_CURSOR };
}

export async function findRows<Kind extends RowKind>(
  { trx, accountId }: LockedRows,
  kind: Kind,
  keys: string[],
): Promise<Map<string, RowOf<Kind>>> {
  if (keys.length === 0) return new Map();
  const found = await trx
    .selectFrom('learner_rows')
    .select(['key', 'body'])
    .where('account_id', '=', accountId)
    .where('kind', '=', kind)
    .where('key', '=', eb => eb.fn.any(eb.val(keys)))
    .execute();
  return new Map(found.map(({ key, body }) => [key, body]));
}

/** Stores the rows under the next revisions, in one statement. Gives the cursor after them. */
export async function saveRows(
  { trx, accountId, cursor }: LockedRows,
  rows: LearnerRows,
): Promise<string> {
  const entriesOf = <Kind extends RowKind>(kind: Kind): object[] =>
    rows[kind].map(body => ({ kind, key: KEY_OF[kind](body), body }));
  const entries = ROW_KINDS.flatMap(entriesOf).map((entry, index) => ({
    ...entry,
    revision: Number(cursor) + index + 1,
  }));
  if (entries.length === 0) return cursor;

  // One JSON parameter, because a large deck would pass PostgreSQL's limit of 65,535 of them.
  await sql`
    insert into learner_rows (account_id, kind, key, revision, body)
    select ${accountId}, kind, key, revision, body
    from jsonb_to_recordset(${JSON.stringify(entries)})
      as entry (kind text, key text, revision bigint, body jsonb)
    on conflict (account_id, kind, key)
      do update set revision = excluded.revision, body = excluded.body
  `.execute(trx);
  return String(Number(cursor) + entries.length);
}
