import { type Connection, notConnected } from '@fudemichi/protocol';
import { type Tool, toolSchema } from '@fudemichi/study';
import { lockAccount } from '../accounts/lock';
import type { Db, DbTransaction } from '../database';
import type { ConnectionTables } from './tables';

export interface ConnectionKey {
  account_id: string;
  tool: Tool;
}

type Row = ConnectionTables['connections'];

/** A connection that only this transaction can change. */
export interface LockedConnection extends Pick<Row, 'body' | 'job_id'> {
  trx: DbTransaction;
  key: ConnectionKey;
}

/** One for every tool, connected or not. */
export async function listConnections(db: Db, accountId: string): Promise<Connection[]> {
  const rows = await db
    .selectFrom('connections')
    .select('body')
    .where('account_id', '=', accountId)
    .execute();
  return toolSchema.options.map(
    tool => rows.find(({ body }) => body.tool === tool)?.body ?? notConnected(tool),
  );
}

export function withConnection<Result>(
  db: Db,
  key: ConnectionKey,
  work: (locked: LockedConnection) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async trx => {
    await lockAccount(trx, key.account_id);
    const row = await trx
      .selectFrom('connections')
      .select(['body', 'job_id'])
      .where(eb => eb.and(key))
      .executeTakeFirst();
    return work({ trx, key, body: notConnected(key.tool), job_id: null, ...row });
  });
}

export async function saveConnection(
  { trx, key }: LockedConnection,
  body: Connection,
  hidden: Partial<Pick<Row, 'sealed_token' | 'memory' | 'job_id'>>,
): Promise<Connection> {
  await trx
    .insertInto('connections')
    .values({ ...key, body, ...hidden })
    .onConflict(conflict =>
      conflict.columns(['account_id', 'tool']).doUpdateSet({ body, ...hidden }),
    )
    .execute();
  return body;
}
