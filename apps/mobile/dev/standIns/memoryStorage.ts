import type { KeyValueStorage, SecureStore } from '../../src/device/services';

export function memoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    keys: () => [...values.keys()],
    get: key => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
  };
}

export function secureStoreOn(storage: KeyValueStorage): SecureStore {
  return {
    get: async key => storage.get(key) ?? null,
    set: async (key, value) => storage.set(key, value),
    remove: async key => storage.remove(key),
  };
}
