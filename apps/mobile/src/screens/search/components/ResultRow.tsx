import type { Character } from '@fudemichi/dictionary';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { FoldedSection } from '../../../components/FoldedSection';
import { PlusIcon } from '../../../components/icons';
import { ItemRow } from '../../../components/items/ItemRow';
import { CharacterGrid } from '../../../components/items/TileGrid';
import { WordChips } from '../../../components/items/WordChips';
import { WordRow } from '../../../components/items/WordRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useTilesAcross } from '../../../hooks/useColumn';
import { inRowsOf } from '../../../lib/lists';
import type { ResultLine } from '../../../lib/resultLines';

function titleFor(characters: Character[]): string {
  const kanji = characters.filter(({ type }) => type === 'kanji').length;
  if (kanji === 0) return 'Kana';
  return kanji === characters.length ? 'Kanji' : 'Kana and kanji';
}

function Characters({ characters }: { characters: Character[] }): ReactNode {
  const rows = inRowsOf(useTilesAcross(), characters).map((row, index) => (
    <CharacterGrid key={index} characters={row} />
  ));
  return <FoldedSection title={titleFor(characters)} rows={rows} shownAtFirst={1} />;
}

export function ResultRow({ line }: { line: ResultLine }): ReactNode {
  const navigation = useNavigation();
  switch (line.kind) {
    case 'heading':
      return <Section title={line.title} />;
    case 'spelling':
      return (
        <View className="flex-row flex-wrap items-baseline gap-x-2 pt-4">
          <Text type="label" tone="soft-ink">
            In kana
          </Text>
          <Text japanese type="japanese" className="shrink">
            {line.kana}
          </Text>
        </View>
      );
    case 'chips':
      return (
        <View className="pb-2">
          <WordChips chips={line.chips} />
        </View>
      );
    case 'expose':
      return (
        <Button
          kind="plain"
          icon={PlusIcon}
          label="Add to Exposed"
          onPress={() => navigation.navigate('AddExposure', { text: line.text })}
        />
      );
    case 'characters':
      return <Characters characters={line.characters} />;
    case 'word':
      return <WordRow {...line.hit} />;
    case 'phrase':
      return <ItemRow item={line.phrase} />;
  }
}
