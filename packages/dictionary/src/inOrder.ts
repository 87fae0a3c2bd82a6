/** What was found for each key, in the keys' order. */
export function inOrder<Key, Value>(keys: Iterable<Key>, found: ReadonlyMap<Key, Value>): Value[] {
  return [...keys].map(key => found.get(key)).filter(value => value !== undefined);
}
