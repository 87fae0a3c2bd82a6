/** Files each value under every one of its keys, keeping the values' order. */
export function indexBy<Key, Value>(
  values: Iterable<Value>,
  keysOf: (value: Value) => Iterable<Key>,
): Map<Key, Value[]> {
  const index = new Map<Key, Value[]>();
  for (const value of values) {
    for (const key of keysOf(value)) {
      const filed = index.get(key);
      if (!filed) index.set(key, [value]);
      else if (filed[filed.length - 1] !== value) filed.push(value);
    }
  }
  return index;
}

/** Converts one value at a time, so that a table's rows are never all in memory together. */
export function* mapLazily<Value, Result>(
  values: Iterable<Value>,
  convert: (value: Value) => Result,
): Iterable<Result> {
  for (const value of values) yield convert(value);
}

/** A copy, lowest cost first. Each cost is worked out once, and equal ones keep their order. */
export function cheapestFirst<Value>(
  values: readonly Value[],
  costOf: (value: Value) => number,
): Value[] {
  return values
    .map(value => ({ value, cost: costOf(value) }))
    .sort((a, b) => a.cost - b.cost)
    .map(({ value }) => value);
}
