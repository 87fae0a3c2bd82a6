import type { Path } from '@fudemichi/dictionary';
import { completionOf, literalOf } from '@fudemichi/study';
import type { ReactNode } from 'react';
import { useCharacters } from '../../hooks/dictionaryReads';
import { useProgressOf } from '../../hooks/useProgress';
import { groupedBy } from '../../lib/lists';
import { counted } from '../../lib/wording';
import { Glyph } from '../drawing/Glyph';
import { SmallMeter } from '../Meter';
import { Row } from '../Row';
import { Section } from '../Section';

const SERIES_TITLES = {
  kana: 'Hiragana and katakana',
  jlpt: 'Kanji by JLPT level',
  school: 'Kanji by school year',
};

function PathRow({ path, onPress }: { path: Path; onPress(): void }): ReactNode {
  const itemIds = path.units.flatMap(unit => unit.itemIds);
  const { percent } = completionOf(itemIds, useProgressOf());
  const [first = { literal: '', strokes: [] }] = useCharacters(literalOf(itemIds[0])).data ?? [];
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
  return groupedBy(paths, path => path.series).map(([series, members]) => (
    <Section key={series} title={SERIES_TITLES[series]}>
      {members.map(path => (
        <PathRow key={path.id} path={path} onPress={() => onOpen(path.id)} />
      ))}
    </Section>
  ));
}
