import { isFinished } from '@fudemichi/handwriting';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { WrittenByAiTag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { meaningOf, readingsOf } from '../../../lib/itemWording';
import { slotsOfExample, slotsOfItem } from '../../../lib/slots';
import type { Turn } from '../../../lib/turn';
import { concealed, cueFor } from '../../../lib/turnWording';
import { SlotLine } from './SlotLine';

const MEANINGS_SHOWN = 3;
const READINGS_SHOWN = 2;
/** A meaning longer than this is set smaller, to leave the canvas its room. */
const SHORT_MEANING = 30;

export const Prompt = memo(
  ({ turn }: { turn: Turn }): ReactNode => {
    const { item, exampleWord } = turn.exercise;
    const meaning = concealed(meaningOf(item, MEANINGS_SHOWN), turn);
    return (
      <View className="items-center gap-1">
        {item.kind === 'phrase' && item.writtenByAi && <WrittenByAiTag />}
        <Text
          role="heading"
          type={meaning.length > SHORT_MEANING ? 'strong' : 'headline'}
          className="text-center"
        >
          {meaning}
        </Text>
        {item.kind === 'char' ? (
          <Text
            japanese={item.type === 'kanji'}
            type="prose"
            tone="soft-ink"
            className="text-center"
          >
            {readingsOf(item, READINGS_SHOWN)}
          </Text>
        ) : (
          <>
            <SlotLine parts={item.furigana} slots={slotsOfItem(turn)} />
            <Text tone="soft-ink" className="min-h-5 text-center">
              {!isFinished(turn.writing) && cueFor(turn.blank.character)}
            </Text>
          </>
        )}
        {exampleWord && (
          <View className="max-w-full flex-row flex-wrap items-end justify-center gap-x-2">
            <SlotLine parts={exampleWord.furigana} slots={slotsOfExample(exampleWord.text, turn)} />
            <Text tone="soft-ink" numberOfLines={2} className="shrink pb-1 text-center">
              {concealed(meaningOf(exampleWord), turn)}
            </Text>
          </View>
        )}
      </View>
    );
  },
  // It changes with each character, not with each stroke.
  ({ turn: before }, { turn: after }) =>
    before.blank === after.blank && before.written === after.written,
);
