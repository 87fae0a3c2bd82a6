import type { Character } from '@fudemichi/dictionary';
import type { ReactNode } from 'react';
import { LongGrid } from '../../../components/items/LongGrid';
import { CharacterTile } from '../../../components/items/Tile';

interface Props {
  kanji: Character[];
  /** How many there are, when only the most common are given. */
  total?: number;
}

export function KanjiGrid({ kanji, total = kanji.length }: Props): ReactNode {
  const heading =
    total > kanji.length
      ? `The ${kanji.length} most common of ${total} kanji`
      : `${total} kanji, common first`;
  return (
    <LongGrid
      cells={kanji}
      headingOf={() => heading}
      renderTile={character => <CharacterTile character={character} />}
    />
  );
}
