export type SqlValue = string | number | null;

/** The dictionary file, open for reading: op-sqlite on the phone, sqlite-wasm everywhere else. */
export interface Database {
  select<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
}
