import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResult } from 'pg';

const LINUX_SOCKET_FOLDER = '/var/run/postgresql';

/** DATABASE_URL, else the PostgreSQL that `psql postgres` would reach. */
function postgresUrl(): string {
  const { DATABASE_URL, PGHOST, PGUSER, PGPORT = '5432' } = process.env;
  if (DATABASE_URL) return DATABASE_URL;
  // Linux packages ask for a password over TCP, and for none on their socket.
  const hasSocket = existsSync(`${LINUX_SOCKET_FOLDER}/.s.PGSQL.${PGPORT}`);
  const query = new URLSearchParams({
    host: PGHOST ?? (hasSocket ? LINUX_SOCKET_FOLDER : 'localhost'),
    user: PGUSER ?? userInfo().username,
    port: PGPORT,
  });
  return `postgres:///postgres?${query}`;
}

async function administer(statement: string, values: string[] = []): Promise<QueryResult> {
  const client = new Client({ connectionString: postgresUrl(), connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Makes the database unless it is there, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await administer('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    await administer(`create database ${escapeIdentifier(name)} template template0 encoding utf8`);
  }
  const url = new URL(postgresUrl());
  url.pathname = `/${name}`;
  return url.href;
}

interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `fudemichi_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(name),
    async drop() {
      await administer(`drop database if exists ${escapeIdentifier(name)} with (force)`);
    },
  };
}
