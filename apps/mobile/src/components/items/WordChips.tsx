import type { Word } from '@fudemichi/dictionary';
import type { FuriganaPart } from '@fudemichi/japanese';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenItem } from '../../hooks/useOpenItem';
import { Furigana } from '../Furigana';
import { Tappable } from '../Tappable';

interface Props {
  chips: readonly { text: string; furigana: FuriganaPart[]; word: Word | null }[];
}

/** A sentence as its words, each opening its page. A piece that is no word has no ground. */
export function WordChips({ chips }: Props): ReactNode {
  const open = useOpenItem();
  return (
    <View className="flex-row flex-wrap gap-2">
      {chips.map(({ text, furigana, word }, index) =>
        word ? (
          <Tappable
            key={index}
            testID={`chip ${text}`}
            aria-label={text}
            accessibilityLanguage="ja"
            onPress={() => open(word.id)}
            className="min-h-target min-w-target max-w-full items-center justify-end rounded-field bg-sunken px-3 py-2"
          >
            <Furigana parts={furigana} />
          </Tappable>
        ) : (
          <View key={index} className="max-w-full justify-end py-2">
            <Furigana parts={furigana} tone="soft-ink" />
          </View>
        ),
      )}
    </View>
  );
}
