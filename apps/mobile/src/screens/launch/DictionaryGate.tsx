import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Spinner } from '../../components/Loaded';
import { Logo } from '../../components/Logo';
import { DictionaryContext } from '../../hooks/useDictionary';
import { useOpenDictionary } from '../../hooks/useOpenDictionary';
import { Interruption } from './Interruption';

/** Holds the screens back until the dictionary is open, since every one of them reads it. */
export function DictionaryGate({ children }: PropsWithChildren): ReactNode {
  const { data: db, isError, refetch } = useOpenDictionary();
  if (db) return <DictionaryContext value={db}>{children}</DictionaryContext>;
  if (isError) {
    return (
      <Interruption
        title="The dictionary could not be set up"
        message="It needs about 200 MB of free space on this device. Free some space, then try again. Your progress is safe."
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  return (
    <View className="flex-1 items-center justify-center">
      <Logo />
      <Spinner />
    </View>
  );
}
