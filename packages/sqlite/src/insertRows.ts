import type { PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Connection } from './index';

/** In bytes. The dictionary's longest value is under a tenth of this. */
const LONGEST_VALUE = 256 * 1024;

/**
 * The dictionary has ten million cells, and sqlite-wasm's `bind` allocates several objects for each.
 * So this calls SQLite's C functions, which sqlite-wasm offers as `wasm.exports`.
 */
export function insertWith(
  { capi, wasm }: Sqlite3Static,
  connection: Connection,
  table: string,
  rows: Iterable<object>,
): void {
  const c = wasm.exports;
  const encoder = new TextEncoder();
  const scratch = wasm.alloc(LONGEST_VALUE);
  let scratchBytes: Uint8Array = new Uint8Array();

  function bindText(statement: number, place: number, text: string): number {
    // A view of WebAssembly's memory becomes empty whenever that memory grows.
    if (scratchBytes.length === 0) {
      scratchBytes = wasm.heap8u().subarray(scratch, scratch + LONGEST_VALUE);
    }
    const { read, written } = encoder.encodeInto(text, scratchBytes);
    if (read < text.length) throw new Error(`A value for ${table} is over ${LONGEST_VALUE} bytes.`);
    return c.sqlite3_bind_text(statement, place, scratch, written, capi.SQLITE_TRANSIENT);
  }

  function bind(statement: number, place: number, value: unknown): number {
    if (value === null || value === undefined) return c.sqlite3_bind_null(statement, place);
    if (typeof value === 'string') return bindText(statement, place, value);
    if (typeof value === 'object') return bindText(statement, place, JSON.stringify(value));
    const number = Number(value);
    if (!Number.isSafeInteger(number)) return c.sqlite3_bind_double(statement, place, number);
    return Math.abs(number) < 2 ** 31
      ? c.sqlite3_bind_int(statement, place, number)
      : c.sqlite3_bind_int64(statement, place, BigInt(number));
  }

  let insert: PreparedStatement | undefined;
  let columns: string[] = [];
  try {
    connection.savepoint(() => {
      for (const row of rows as Iterable<Record<string, unknown>>) {
        if (!insert) {
          columns = Object.keys(row);
          const places = columns.map(() => '?');
          insert = connection.prepare(`INSERT INTO ${table} (${columns}) VALUES (${places})`);
        }
        const statement = Number(insert.pointer);
        for (let index = 0; index < columns.length; index++) {
          const result = bind(statement, index + 1, row[columns[index]]);
          if (result !== capi.SQLITE_OK) connection.checkRc(result);
        }
        c.sqlite3_step(statement);
        // A reset gives the error of the step before it.
        connection.checkRc(c.sqlite3_reset(statement));
      }
    });
  } finally {
    insert?.finalize();
    wasm.dealloc(scratch);
  }
}
