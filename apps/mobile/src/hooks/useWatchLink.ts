import { use, useEffect } from 'react';
import { linkWatch } from '../store/watch/link';
import { useAppStore } from './useAppStore';
import { DictionaryContext } from './useDictionary';
import { useServices } from './useServices';

export function useWatchLink(): void {
  const store = useAppStore();
  const services = useServices();
  const db = use(DictionaryContext);
  useEffect(() => (db ? linkWatch(store, services, db) : undefined), [store, services, db]);
}
