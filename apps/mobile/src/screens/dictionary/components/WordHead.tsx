import type { WordPage } from '@fudemichi/dictionary';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Furigana } from '../../../components/Furigana';
import { Tag } from '../../../components/Tag';
import { inFigures } from '../../../lib/wording';
import { ListenButton } from './ListenButton';
import { Reading } from './Reading';
import { Strength } from './Strength';

export function WordHead({ page, itemId }: { page: WordPage; itemId: string }): ReactNode {
  const { word, readings, rank } = page;
  const pitchDrops = readings.find(({ text }) => text === word.reading)?.pitchDrops ?? [];
  return (
    <View className="gap-2 pt-5">
      <View className="flex-row flex-wrap items-end justify-between gap-x-6 gap-y-2">
        <Furigana parts={word.furigana} type="hero" />
        <Reading text={word.reading} pitchDrops={pitchDrops} />
      </View>
      <View className="flex-row flex-wrap gap-2 pt-1">
        {word.common && <Tag label="Common" />}
        {rank !== null && <Tag label={`Rank ${inFigures(rank)} in the examples`} />}
      </View>
      <Strength itemId={itemId}>
        <ListenButton item={word} />
      </Strength>
    </View>
  );
}
