/** Runs one queued sync, and decides what follows when it fails. */
import { DAY_MS, MINUTE_MS } from '@fudemichi/study';
import type { Dependencies } from '../dependencies';
import { reviseToolExposures } from '../progress/toolExposures';
import { sightedChanges, withdrawals } from './exposureChanges';
import type { Matched } from './importing/sightings';
import { type LockedConnection, saveConnection, withConnection } from './rows';
import { openToken } from './sealedToken';
import { counted, failed, succeeded, waitingToRetry } from './states';
import type { SyncJob } from './syncQueue';
import type { ConnectionTables } from './tables';
import { TOOLS } from './tools';
import { providerClient, ProviderError, type Trouble } from './tools/providerClient';

const RETRY_DELAYS_MS = [1, 4, 16].map(minutes => minutes * MINUTE_MS);

const SOME_UNREAD = 'Some items could not be read this time, so nothing was removed.';

type Read = Matched & { memory: unknown; partial?: boolean };

/** A sync that stopped part-way has both what it read and its trouble. */
type Outcome = { read: Read; trouble?: undefined } | { read?: Read; trouble: Trouble };

async function readTool(
  { providers, importer, settings, log, now }: Dependencies,
  row: ConnectionTables['connections'],
): Promise<Outcome> {
  const { api } = TOOLS[row.tool];
  const provider = providers[row.tool];
  const token = row.sealed_token && openToken(settings.SECRET_KEY, row, row.sealed_token);
  if (!token) return { trouble: 'refused' };
  if (!api || !provider) return { trouble: 'unreachable' };
  try {
    const client = providerClient(provider, api.headers(token));
    const { memory, partial, stoppedBy, ...report } = await api.sync(client, row.memory, now());
    // Rows of which none can be read must not pass for an account that was emptied.
    if (report.studied.length === 0 && report.unfamiliar > 0) return { trouble: 'changed' };
    const read = { ...(await importer.match(report)), memory, partial };
    return {
      // A row that cannot be read may be any of the items that seem to have gone.
      read: report.unfamiliar > 0 ? { ...read, partial: true, notice: SOME_UNREAD } : read,
      trouble: stoppedBy?.trouble,
    };
  } catch (err) {
    if (err instanceof ProviderError) return { trouble: err.trouble };
    log.error({ err, tool: row.tool }, 'A sync failed');
    return { trouble: 'unreachable' };
  }
}

function retryDelay(trouble: Trouble, failures: number): number | undefined {
  if (trouble === 'allowance_spent') return DAY_MS;
  return trouble === 'busy' || trouble === 'unreachable' ? RETRY_DELAYS_MS[failures] : undefined;
}

async function record(
  { syncQueue }: Dependencies,
  locked: LockedConnection,
  { failures }: SyncJob,
  { read, trouble }: Outcome,
  now: number,
): Promise<unknown> {
  const { trx, key, body } = locked;
  if (read) {
    await reviseToolExposures(trx, key.account_id, key.tool, function* (stored) {
      yield* sightedChanges(key.tool, stored, read.sightings, now);
      // Only a whole reading shows that an item has left the tool.
      if (!read.partial) yield* withdrawals(stored, read.sightings, now);
    });
  }
  const memory = read?.memory;
  if (!trouble) return saveConnection(locked, succeeded(body, read, now), { memory, job_id: null });

  const before = read ? counted(body, read) : body;
  const delayMs = retryDelay(trouble, failures);
  if (delayMs === undefined) {
    const sealed_token = trouble === 'refused' ? null : undefined;
    return saveConnection(locked, failed(before, trouble, now), {
      memory,
      sealed_token,
      job_id: null,
    });
  }
  const job_id = await syncQueue.add(
    trx,
    trouble === 'allowance_spent' ? 0 : failures + 1,
    delayMs,
  );
  return saveConnection(locked, waitingToRetry(before, trouble, delayMs, now), { memory, job_id });
}

export async function runSync(dependencies: Dependencies, job: SyncJob): Promise<void> {
  const { db, now } = dependencies;
  const row = await db
    .selectFrom('connections')
    .selectAll()
    .where('job_id', '=', job.id)
    .executeTakeFirst();
  if (!row) return;
  const outcome = await readTool(dependencies, row);
  await withConnection(db, { account_id: row.account_id, tool: row.tool }, async locked => {
    // The learner may have disconnected, or given another token, while the tool was being read.
    if (locked.job_id === job.id) await record(dependencies, locked, job, outcome, now());
  });
}
