import type { Character, Word } from '@fudemichi/dictionary';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ChoiceMark } from '../../../components/ChoiceRow';
import { Glyph } from '../../../components/drawing/Glyph';
import { ItemRow } from '../../../components/items/ItemRow';
import { Tile } from '../../../components/items/Tile';
import { TileGrid } from '../../../components/items/TileGrid';
import { Loaded } from '../../../components/Loaded';
import { LongList } from '../../../components/Scroll';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useTilesAcross } from '../../../hooks/useColumn';
import type { Candidates } from '../../../lib/encounters';
import { inRowsOf } from '../../../lib/lists';

const HOW_TO =
  'Paste Japanese, or search in romaji or English. Then choose the words and kanji to keep.';
const NOTHING_FOUND = 'No words or kanji were found in that. Try another spelling.';

type Line = string | Character[] | Word;

interface Props {
  candidates: UseQueryResult<Candidates>;
  isBlank: boolean;
  keptIds: Set<string>;
  onChoose(itemId: string, keep: boolean): void;
  header: ReactElement;
}

export function CandidateList({
  candidates,
  isBlank,
  keptIds,
  onChoose,
  header,
}: Props): ReactNode {
  const { kanji = [], words = [] } = candidates.data ?? {};
  const kanjiRows = inRowsOf(useTilesAcross(), kanji);
  const lines: Line[] = [
    ...(kanji.length ? ['Kanji', ...kanjiRows] : []),
    ...(words.length ? ['Words', ...words] : []),
  ];
  const toggle = (id: string): void => onChoose(id, !keptIds.has(id));

  const kanjiTile = (character: Character): ReactNode => (
    <Tile
      name={character.literal}
      caption={character.meanings[0]}
      chosen={keptIds.has(character.id)}
      onPress={() => toggle(character.id)}
    >
      <Glyph shape={character} tone={keptIds.has(character.id) ? 'ink' : 'soft-ink'} />
    </Tile>
  );

  const renderLine = (line: Line): ReactElement => {
    if (typeof line === 'string') return <Section title={line} />;
    if (Array.isArray(line)) return <TileGrid tiles={line.map(kanjiTile)} />;
    const kept = keptIds.has(line.id);
    return (
      <ItemRow
        item={line}
        role="checkbox"
        aria-checked={kept}
        trailing={<ChoiceMark chosen={kept} />}
        onPress={() => toggle(line.id)}
      />
    );
  };

  return (
    <LongList
      data={lines}
      getItemType={line => (Array.isArray(line) ? 'kanji' : typeof line)}
      renderItem={({ item }) => renderLine(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Loaded query={candidates}>
          {({ tooLong }) =>
            !tooLong && (
              <Text tone="soft-ink" className="pt-3">
                {isBlank ? HOW_TO : NOTHING_FOUND}
              </Text>
            )
          }
        </Loaded>
      }
    />
  );
}
