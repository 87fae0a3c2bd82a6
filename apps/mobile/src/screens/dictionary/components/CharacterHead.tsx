import type { CharacterPage } from '@fudemichi/dictionary';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { meaningOf, scriptOf } from '../../../lib/itemWording';
import { counted } from '../../../lib/wording';
import { ListenButton } from './ListenButton';
import { Strength } from './Strength';
import { StrokeOrder } from './StrokeOrder';

const LAST_PRIMARY_YEAR = 6;
const SECONDARY_SCHOOL = 8;

function gradeInWords(grade: number): string {
  if (grade <= LAST_PRIMARY_YEAR) return `School year ${grade}`;
  return grade === SECONDARY_SCHOOL ? 'Secondary school' : 'Used in names';
}

function Readings({ kind, readings }: { kind: string; readings: string[] }): ReactNode {
  if (readings.length === 0) return null;
  return (
    <View className="flex-row items-baseline gap-2">
      <Text tone="soft-ink">{kind}</Text>
      <Text japanese type="prose" className="flex-1">
        {readings.join('、')}
      </Text>
    </View>
  );
}

export function CharacterHead({ page }: { page: CharacterPage }): ReactNode {
  const { character, strokeCount, jlpt, grade } = page;
  const isKanji = character.type === 'kanji';
  const facts = [
    !isKanji && scriptOf(character),
    counted(strokeCount, 'stroke'),
    jlpt && `N${jlpt}`,
    grade && gradeInWords(grade),
  ];
  return (
    <View className="gap-2 pt-5">
      <View className="flex-row flex-wrap gap-4">
        <StrokeOrder character={character} />
        <View className="grow basis-column gap-1">
          <Text role="heading" type={isKanji ? 'title' : 'hero'}>
            {meaningOf(character, Infinity)}
          </Text>
          <Readings kind="On" readings={character.onReadings} />
          <Readings kind="Kun" readings={character.kunReadings} />
          <Text tone="soft-ink" className="pt-1">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <Strength itemId={character.id}>
        <ListenButton item={character} />
      </Strength>
    </View>
  );
}
