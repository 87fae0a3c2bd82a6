import type { Item } from '@fudemichi/dictionary';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';

function linesFor(fading: Item[]): [string, string] {
  if (fading.length === 0) return ['Nothing is fading.', 'Write when you like.'];
  if (fading.length === 1) return ['Something is fading.', 'Write it when you like.'];
  const allKanji = fading.every(item => item.kind === 'char' && item.type === 'kanji');
  return [`A few ${allKanji ? 'kanji' : 'things'} are fading.`, 'Write them when you like.'];
}

export function Greeting({ fading }: { fading: Item[] }): ReactNode {
  const [state, invitation] = linesFor(fading);
  return (
    <View className="pb-4 pt-1">
      <Text type="headline">{state}</Text>
      <Text type="headline" tone="accent">
        {invitation}
      </Text>
    </View>
  );
}
