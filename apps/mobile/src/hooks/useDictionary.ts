import type { Database } from '@fudemichi/dictionary';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

export const DictionaryContext = createContext<Database | null>(null);

/** The dictionary is on the device and never changes: it needs no network and no second read. */
export const ON_DEVICE = {
  networkMode: 'always',
  staleTime: Infinity,
  structuralSharing: false,
  retry: false,
} as const;

type Read<Inputs extends unknown[], Result> = (db: Database, ...inputs: Inputs) => Promise<Result>;

interface ReadOptions {
  /** Go on showing the last answer while the next is read, so that a list does not blink. */
  keepPrevious?: boolean;
}

/** Makes the hook for one of the dictionary's reads. */
export function dictionaryHook<Inputs extends unknown[], Result>(
  name: string,
  read: Read<Inputs, Result>,
  { keepPrevious }: ReadOptions = {},
): (...inputs: Inputs) => UseQueryResult<Result> {
  return function useRead(...inputs) {
    const db = use(DictionaryContext);
    if (!db) throw new Error('The dictionary was read before it was open');
    return useQuery<Result>({
      queryKey: ['dictionary', name, ...inputs],
      queryFn: () => read(db, ...inputs),
      placeholderData: keepPrevious ? keepPreviousData : undefined,
      ...ON_DEVICE,
    });
  };
}
