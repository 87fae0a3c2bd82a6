import type { Word } from '@fudemichi/dictionary';
import type { FuriganaPart } from '@fudemichi/japanese';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenItem } from '../../hooks/useOpenItem';
import { Furigana } from '../Furigana';
import { Tappable } from '../Tappable';

interface Chip {
  text: string;
  furigana: FuriganaPart[];
  word: Word | null;
}

const WordChip = memo(
  ({ text, furigana, word }: Chip): ReactNode => {
    const open = useOpenItem();
    if (!word) {
      return (
        <View className="max-w-full justify-end py-2">
          <Furigana parts={furigana} tone="soft-ink" />
        </View>
      );
    }
    return (
      <Tappable
        testID={`chip ${text}`}
        aria-label={text}
        accessibilityLanguage="ja"
        onPress={() => open(word.id)}
        className="min-h-target min-w-target max-w-full items-center justify-end rounded-field bg-sunken px-3 py-2"
      >
        <Furigana parts={furigana} />
      </Tappable>
    );
  },
  (before, after) => before.text === after.text && before.word?.id === after.word?.id,
);

/** A sentence as its words, each opening its page. A piece that is no word has no ground. */
export function WordChips({ chips }: { chips: readonly Chip[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {chips.map((chip, index) => (
        <WordChip key={index} {...chip} />
      ))}
    </View>
  );
}
