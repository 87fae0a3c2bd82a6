import type { KanaCell, KanaRow } from '@fudemichi/japanese';
import { characterId } from '@fudemichi/study';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from '../../../components/drawing/Glyph';
import { Tile } from '../../../components/items/Tile';
import { TileRow } from '../../../components/items/TileGrid';
import { useCharacters } from '../../../hooks/dictionaryReads';
import { useOpenItem } from '../../../hooks/useOpenItem';
import { useSpeech } from '../../../hooks/useSpeech';

/** A row of the chart. A kana opens its page; a combination has none, so it is spoken. */
export function KanaTiles({ row }: { row: KanaRow }): ReactNode {
  const open = useOpenItem();
  const say = useSpeech();
  const { data: characters = [] } = useCharacters(row.map(cell => cell?.text ?? '').join(''));

  const tileFor = ({ text, romaji }: KanaCell): ReactNode => (
    <Tile
      name={text}
      caption={romaji}
      onPress={() => (text.length > 1 ? say(text) : open(characterId(text)))}
    >
      <View className="h-10 flex-row">
        {characters
          .filter(({ literal }) => text.includes(literal))
          .map((character, index) => (
            <Glyph key={index} shape={character} />
          ))}
      </View>
    </Tile>
  );

  return <TileRow columns={row.length} tiles={row.map(cell => cell && tileFor(cell))} />;
}
