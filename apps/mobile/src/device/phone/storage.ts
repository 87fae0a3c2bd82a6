import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../services';

// By default MMKV answers a bad checksum by discarding the whole file.
const mmkv = createMMKV({ id: 'fudemichi', recoveryStrategy: 'recover-on-error' });

export const storage: KeyValueStorage = {
  keys: () => mmkv.getAllKeys(),
  get: key => mmkv.getString(key),
  set: (key, value) => mmkv.set(key, value),
  remove: key => mmkv.remove(key),
};
