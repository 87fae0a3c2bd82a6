import { type Exposure, exposureKey, type Tool } from '@fudemichi/study';
import type { DbTransaction } from '../database';
import { lockRows, saveRows } from './rows';

/**
 * Shows `revise` the tool's stored exposures, removed ones too, and stores the rows that it gives
 * back, which devices then pull. It should give only those that changed, one for each item.
 */
export async function reviseToolExposures(
  trx: DbTransaction,
  accountId: string,
  tool: Tool,
  revise: (stored: Exposure[]) => Exposure[],
): Promise<void> {
  const locked = await lockRows(trx, accountId);
  const stored = await trx
    .selectFrom('learner_rows')
    .select('body')
    .where('account_id', '=', accountId)
    .where('kind', '=', 'exposures')
    .where('key', '^@', exposureKey({ tool, item_id: '' }))
    .$narrowType<{ body: Exposure }>()
    .execute();
  const exposures = revise(stored.map(row => row.body));
  await saveRows(locked, { progress: [], exposures, sessions: [] });
}
