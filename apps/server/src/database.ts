import { Kysely, type Migration, Migrator, PostgresDialect, type Transaction } from 'kysely';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { type AccountTables, createAccountTables } from './accounts/tables';
import { type ConnectionTables, createConnectionTables } from './connections/tables';
import { createLimitTables, type LimitTables } from './limits/tables';
import { createProgressTables, type ProgressTables } from './progress/tables';
import { createPurchaseTables, type PurchaseTables } from './purchases/tables';

type Tables = AccountTables & LimitTables & ProgressTables & ConnectionTables & PurchaseTables;

export type Db = Kysely<Tables>;
export type DbTransaction = Transaction<Tables>;

/** They run in the order of their names. One that has been released is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': createAccountTables,
  '002_limits': createLimitTables,
  '003_progress': createProgressTables,
  '004_connections': createConnectionTables,
  '005_purchases': createPurchaseTables,
};

const CONNECT_TIMEOUT_MS = 5000;

export function connectToDatabase(url: string, log: Logger): Db {
  const pool = new Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A restart of PostgreSQL breaks idle and busy connections. Unheard, either ends the process.
  const noteLoss = (err: Error): void => log.warn({ err }, 'A database connection was lost');
  pool.on('error', noteLoss);
  pool.on('connect', client => client.on('error', noteLoss));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

/** Kysely holds a lock meanwhile, so several servers can start at once. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
