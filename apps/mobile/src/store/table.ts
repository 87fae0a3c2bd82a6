/**
 * An immutable map in buckets. A change copies one bucket rather than every row,
 * so an answer costs the same with 20 items or 20,000.
 */
export type Table<Row> = readonly Readonly<Record<string, Row>>[];

const BUCKETS = 251;

/** Keys share their beginnings, and two of their other characters spread them well enough. */
function bucketOf(key: string): number {
  const middle = key.charCodeAt(Math.floor(key.length / 2));
  return (31 * middle + key.charCodeAt(key.length - 1)) % BUCKETS;
}

export function emptyTable<Row>(): Table<Row> {
  return Array.from({ length: BUCKETS }, () => ({}));
}

export function rowAt<Row>(table: Table<Row>, key: string): Row | undefined {
  return table[bucketOf(key)][key];
}

export function rowsOf<Row>(table: Table<Row>): Row[] {
  return table.flatMap(bucket => Object.values(bucket));
}

export function withRows<Row>(
  table: Table<Row>,
  rows: readonly Row[],
  keyOf: (row: Row) => string,
): Table<Row> {
  if (rows.length === 0) return table;
  const changed: Record<string, Row>[] = [...table];
  for (const row of rows) {
    const key = keyOf(row);
    const bucket = bucketOf(key);
    if (changed[bucket] === table[bucket]) changed[bucket] = { ...table[bucket] };
    changed[bucket][key] = row;
  }
  return changed;
}
