import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '@fudemichi/dictionary';
import type { BindableValue, PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { asDatabase, openBytes, type Connection } from './index';

export const DICTIONARY_FILE = join(__dirname, '../../../data/build/dictionary.sqlite');

let loading: Promise<Sqlite3Static> | undefined;

function loadSqlite(): Promise<Sqlite3Static> {
  // The package is an ES module. Node's own `require` can load one, and Jest's cannot.
  const nodeRequire = process.getBuiltinModule('module').createRequire(__filename);
  const sqlite: typeof import('@sqlite.org/sqlite-wasm') = nodeRequire('@sqlite.org/sqlite-wasm');
  loading ??= sqlite.default();
  return loading;
}

/** A database in memory: empty, or a copy of a file's bytes. */
export async function openInMemory(bytes?: Uint8Array): Promise<Connection> {
  const sqlite = await loadSqlite();
  return bytes ? openBytes(sqlite, bytes) : new sqlite.oo1.DB();
}

export async function openDictionary(path = DICTIONARY_FILE): Promise<Database> {
  return asDatabase(await openInMemory(await readFile(path)));
}

export async function exportBytes(connection: Connection): Promise<Uint8Array> {
  return (await loadSqlite()).capi.sqlite3_js_db_export(connection);
}

/** Inserts rows whose keys are the table's columns. A list or an object is stored as JSON. */
export function insertRows(connection: Connection, table: string, rows: Iterable<object>): void {
  let insert: PreparedStatement | undefined;
  let columns: string[] | undefined;
  connection.savepoint(() => {
    for (const row of rows as Iterable<Record<string, unknown>>) {
      columns ??= Object.keys(row);
      insert ??= connection.prepare(
        `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
      );
      insert.bind(columns.map(column => toSqlValue(row[column]))).stepReset();
    }
  });
  insert?.finalize();
}

function toSqlValue(value: unknown): BindableValue {
  const isStructured = typeof value === 'object' && value !== null && !ArrayBuffer.isView(value);
  return isStructured ? JSON.stringify(value) : (value as BindableValue);
}
