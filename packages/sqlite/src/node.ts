import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '@fudemichi/dictionary';
import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { asDatabase, loadBytes, openBytes, type Connection } from './index';
import { insertWith } from './insertRows';

export const DICTIONARY_FILE = join(__dirname, '../../../data/build/dictionary.sqlite');

let loading: Promise<Sqlite3Static> | undefined;
/** Loaded by the time that anyone holds a connection. */
let sqlite: Sqlite3Static;

async function loadSqlite(): Promise<void> {
  // The package is an ES module. Node's own `require` can load one, and Jest's cannot.
  const nodeRequire = process.getBuiltinModule('module').createRequire(__filename);
  const library: typeof import('@sqlite.org/sqlite-wasm') = nodeRequire('@sqlite.org/sqlite-wasm');
  loading ??= library.default();
  sqlite = await loading;
}

/** A database in memory: empty, or a copy of a file's bytes. */
export async function openInMemory(bytes?: Uint8Array): Promise<Connection> {
  await loadSqlite();
  return bytes ? openBytes(sqlite, bytes) : new sqlite.oo1.DB();
}

/** Grows SQLite's memory in one go, since every time it grows costs a full garbage collection. */
export async function reserveMemory(bytes: number): Promise<void> {
  await loadSqlite();
  sqlite.wasm.dealloc(sqlite.wasm.alloc(bytes));
}

export async function openDictionary(path = DICTIONARY_FILE): Promise<Database> {
  return asDatabase(await openInMemory(await readFile(path)));
}

/** Closes the connection, and gives what it held as a file's bytes. */
export function closeToBytes(connection: Connection): Uint8Array {
  const bytes = sqlite.capi.sqlite3_js_db_export(connection);
  connection.close();
  return bytes;
}

/** Adds the tables of another file, with their rows. They must be ordinary tables, not FTS5's. */
export function addTables(connection: Connection, bytes: Uint8Array): void {
  connection.exec(`ATTACH ':memory:' AS other`);
  loadBytes(sqlite, connection, 'other', bytes);
  const tables = connection.selectObjects(
    `SELECT name, sql FROM other.sqlite_schema WHERE type = 'table'`,
  );
  for (const { name, sql } of tables) {
    connection.exec(`${sql}; INSERT INTO main.${name} SELECT * FROM other.${name}`);
  }
  connection.exec('DETACH other');
}

/** Inserts rows whose keys are the table's columns. A list or an object is stored as JSON. */
export function insertRows(connection: Connection, table: string, rows: Iterable<object>): void {
  insertWith(sqlite, connection, table, rows);
}
