/** What a learner can do with a connection. */
import {
  type Connection,
  type DisconnectQuery,
  notConnected,
  TOOL_NAMES,
} from '@fudemichi/protocol';
import { timestamp, type Tool } from '@fudemichi/study';
import { lockAccount } from '../accounts/lock';
import type { DbTransaction } from '../database';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { reviseToolExposures } from '../progress/toolExposures';
import { sightedChanges, withdrawals, withoutOutdated } from './exposureChanges';
import { type ConnectionKey, saveConnection, withConnection } from './rows';
import { sealToken } from './sealedToken';
import { failed, succeeded, syncing } from './states';
import type { SyncQueue } from './syncQueue';
import { TOOLS } from './tools';
import { type Provider, providerClient, ProviderError } from './tools/providerClient';
import type { ToolApi } from './tools/studyTool';

const NO_TOKEN = { sealed_token: null, memory: null, job_id: null };

function requireApi({ providers }: Dependencies, tool: Tool): { api: ToolApi; provider: Provider } {
  const { api } = TOOLS[tool];
  const provider = providers[tool];
  const name = TOOL_NAMES[tool];
  if (!api) throw new ApiError(400, 'needs_file', `${name} is connected with a file, not a token.`);
  if (!provider) {
    throw new ApiError(
      503,
      'tool_off',
      `${name} is switched off for now. You can import a word list instead.`,
    );
  }
  return { api, provider };
}

/** Any other trouble is left for the sync to meet, since it can try again. */
async function isRefused(dependencies: Dependencies, tool: Tool, token: string): Promise<boolean> {
  const { api, provider } = requireApi(dependencies, tool);
  try {
    await api.checkToken(providerClient(provider, api.headers(token)));
    return false;
  } catch (error) {
    if (error instanceof ProviderError) return error.trouble === 'refused';
    throw error;
  }
}

/** Tests the token at once, so that a slip in pasting it does not wait its turn in the queue. */
export async function connectToken(
  dependencies: Dependencies,
  key: ConnectionKey,
  token: string,
): Promise<Connection> {
  const { db, syncQueue, settings, now } = dependencies;
  const refused = await isRefused(dependencies, key.tool, token);
  const connection = await withConnection(db, key, async locked => {
    await syncQueue.drop(locked.trx, locked.job_id);
    const before: Connection = { ...locked.body, via: 'token' };
    if (refused) return saveConnection(locked, failed(before, 'refused', now()), NO_TOKEN);
    return saveConnection(locked, syncing(before), {
      sealed_token: sealToken(settings.SECRET_KEY, key, token),
      // The new token may be another person's.
      memory: null,
      job_id: await syncQueue.add(locked.trx),
    });
  });
  syncQueue.wake();
  return connection;
}

/** A file adds to what earlier files brought, since people export one deck or list at a time. */
export async function connectFile(
  { db, importer, syncQueue, now }: Dependencies,
  key: ConnectionKey,
  path: string,
): Promise<Connection> {
  const matched = await importer.read(key.tool, path, now());
  return withConnection(db, key, async locked => {
    await syncQueue.drop(locked.trx, locked.job_id);
    await reviseToolExposures(locked.trx, key.account_id, key.tool, stored =>
      sightedChanges(key.tool, stored, withoutOutdated(stored, matched.sightings), now()),
    );
    return saveConnection(
      locked,
      succeeded({ ...locked.body, via: 'file' }, matched, now()),
      NO_TOKEN,
    );
  });
}

/** Queues a sync, unless there is no token to use, one is on its way, or the tool is resting. */
export async function requestSync(
  dependencies: Dependencies,
  key: ConnectionKey,
): Promise<Connection> {
  const { db, syncQueue, now } = dependencies;
  const connection = await withConnection(db, key, async locked => {
    const { trx, body, job_id } = locked;
    if (body.state === 'disconnected') {
      throw new ApiError(404, 'not_connected', `${TOOL_NAMES[key.tool]} is not connected.`);
    }
    if (body.via === 'file' || body.needs_reconnect) return body;
    requireApi(dependencies, key.tool);
    const resting = body.next_sync !== null && body.next_sync > timestamp(now());
    if (resting || (await syncQueue.isPending(trx, job_id))) return body;
    return saveConnection(locked, syncing(body), { job_id: await syncQueue.add(trx) });
  });
  syncQueue.wake();
  return connection;
}

/** Forgets the token. What the learner has written is never touched. */
export function disconnect(
  { db, syncQueue, now }: Dependencies,
  key: ConnectionKey,
  { exposures }: DisconnectQuery,
): Promise<Connection> {
  return withConnection(db, key, async ({ trx, job_id }) => {
    await syncQueue.drop(trx, job_id);
    await trx
      .deleteFrom('connections')
      .where(eb => eb.and(key))
      .execute();
    if (exposures === 'remove') {
      await reviseToolExposures(trx, key.account_id, key.tool, stored =>
        withdrawals(stored, [], now()),
      );
    }
    return notConnected(key.tool);
  });
}

/** For deleting an account. Its connections go with it by themselves, but their jobs do not. */
export async function dropQueuedSyncs(
  syncQueue: SyncQueue,
  trx: DbTransaction,
  accountId: string,
): Promise<void> {
  await lockAccount(trx, accountId);
  const rows = await trx
    .selectFrom('connections')
    .select('job_id')
    .where('account_id', '=', accountId)
    .execute();
  for (const { job_id } of rows) await syncQueue.drop(trx, job_id);
}
