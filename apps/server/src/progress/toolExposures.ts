import { type Exposure, exposureKey, exposureSchema, type Tool } from '@fudemichi/study';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Db, DbTransaction } from '../database';
import { lockRows, saveRows } from './rows';
import type { ProgressTables } from './tables';

/** Other requests are served between one batch and the next. */
const ROWS_IN_A_BATCH = 2000;

function selectToolExposures(
  db: Db,
  accountId: string,
  tool: Tool,
): SelectQueryBuilder<ProgressTables, 'learner_rows', { body: Exposure }> {
  return db
    .selectFrom('learner_rows')
    .select('body')
    .where('account_id', '=', accountId)
    .where('kind', '=', 'exposures')
    .where('key', '^@', exposureKey({ tool, item_id: '' }))
    .$narrowType<{ body: Exposure }>();
}

function* inBatches<Row>(rows: Iterable<Row>): Generator<Row[]> {
  const batch: Row[] = [];
  for (const row of rows) {
    batch.push(row);
    if (batch.length === ROWS_IN_A_BATCH) yield batch.splice(0);
  }
  yield batch;
}

/**
 * Shows `revise` the tool's stored exposures, removed ones too, and stores the rows that it gives
 * back, which devices then pull. It should give only those that changed, one for each item.
 */
export async function reviseToolExposures(
  trx: DbTransaction,
  accountId: string,
  tool: Tool,
  revise: (stored: Exposure[]) => Iterable<Exposure>,
): Promise<void> {
  const locked = await lockRows(trx, accountId);
  const stored = await selectToolExposures(trx, accountId, tool).execute();
  for (const batch of inBatches(revise(stored.map(row => row.body)))) {
    // One row that devices cannot read would fail every later pull.
    const exposures = batch.map(row => exposureSchema.parse(row));
    locked.cursor = await saveRows(locked, { progress: [], exposures, sessions: [] });
  }
}

export async function latestToolExposures(
  db: Db,
  accountId: string,
  tool: Tool,
  count: number,
): Promise<Exposure[]> {
  const rows = await selectToolExposures(db, accountId, tool)
    .where(sql`body ->> 'removed'`, '=', 'false')
    .orderBy(sql`body ->> 'seen_at'`, 'desc')
    .orderBy('revision')
    .limit(count)
    .execute();
  return rows.map(row => row.body);
}
