/** SQLite off the phone. This entry runs anywhere, and leaves loading sqlite-wasm to its caller. */
import type { Database, SqlValue } from '@fudemichi/dictionary';
import type {
  Database as Connection,
  PreparedStatement,
  Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';

export type { Connection };

/** Opens a copy of a database file's bytes in memory. */
export function openBytes(sqlite: Sqlite3Static, bytes: Uint8Array): Connection {
  return loadBytes(sqlite, new sqlite.oo1.DB(), 'main', bytes);
}

/** Puts a copy of a file's bytes in the place of one of a connection's databases. */
export function loadBytes(
  { capi, wasm }: Sqlite3Static,
  connection: Connection,
  name: string,
  bytes: Uint8Array,
): Connection {
  const size = bytes.length;
  const copy = wasm.alloc(Math.max(1, size));
  wasm.heap8u().set(bytes, copy);
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE + capi.SQLITE_DESERIALIZE_RESIZEABLE;
  return connection.checkRc(capi.sqlite3_deserialize(connection, name, copy, size, size, flags));
}

export function asDatabase(connection: Connection): Database {
  const prepared = new Map<string, PreparedStatement>();
  return {
    async select<Row>(sql: string, values: SqlValue[] = []): Promise<Row[]> {
      const statement = prepared.get(sql) ?? connection.prepare(sql);
      prepared.set(sql, statement);
      try {
        if (values.length > 0) statement.bind(values);
        return readRows(statement) as Row[];
      } finally {
        statement.reset(true);
      }
    },
  };
}

function readRows(statement: PreparedStatement): object[] {
  const columns = statement.getColumnNames();
  const rows: object[] = [];
  while (statement.step()) {
    const row: Record<string, unknown> = {};
    columns.forEach((column, index) => (row[column] = statement.get(index)));
    rows.push(row);
  }
  return rows;
}
