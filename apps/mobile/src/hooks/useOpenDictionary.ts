import type { Database } from '@fudemichi/dictionary';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { openDictionary } from '../lib/openDictionary';
import { ON_DEVICE } from './useDictionary';
import { useServices } from './useServices';

export function useOpenDictionary(): UseQueryResult<Database> {
  const { dictionaryFile } = useServices();
  return useQuery({
    queryKey: ['dictionary file'],
    queryFn: () => openDictionary(dictionaryFile),
    ...ON_DEVICE,
  });
}
