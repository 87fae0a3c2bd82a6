import type { Path } from '@fudemichi/dictionary';
import { literalOf } from '@fudemichi/study';
import type { ReactNode } from 'react';
import { useCharacters } from '../../hooks/dictionaryReads';
import { usePercentComplete } from '../../hooks/useProgress';
import { groupedBy } from '../../lib/lists';
import { counted } from '../../lib/wording';
import { Glyph, type Shape } from '../drawing/Glyph';
import { SmallMeter } from '../Meter';
import { Row } from '../Row';
import { Section } from '../Section';

const SERIES_TITLES = {
  kana: 'Hiragana and katakana',
  jlpt: 'Kanji by JLPT level',
  school: 'Kanji by school year',
};

interface RowProps {
  path: Path;
  first: Shape | undefined;
  onPress(): void;
}

function PathRow({ path, first = { literal: '', strokes: [] }, onPress }: RowProps): ReactNode {
  const itemIds = path.units.flatMap(unit => unit.itemIds);
  const percent = usePercentComplete(itemIds);
  return (
    <Row
      leading={<Glyph shape={first} />}
      title={path.title}
      detail={counted(itemIds.length, path.kind, path.kind)}
      aside={<SmallMeter label="Progress" percent={percent} />}
      onPress={onPress}
    />
  );
}

export function PathList({
  paths,
  onOpen,
}: {
  paths: Path[];
  onOpen(pathId: string): void;
}): ReactNode {
  const firstOf = (path: Path): string => literalOf(path.units[0].itemIds[0]);
  const { data: characters } = useCharacters(paths.map(firstOf).join(''));
  return groupedBy(paths, path => path.series).map(([series, members]) => (
    <Section key={series} title={SERIES_TITLES[series]}>
      {members.map(path => (
        <PathRow
          key={path.id}
          path={path}
          first={characters?.find(({ literal }) => literal === firstOf(path))}
          onPress={() => onOpen(path.id)}
        />
      ))}
    </Section>
  ));
}
