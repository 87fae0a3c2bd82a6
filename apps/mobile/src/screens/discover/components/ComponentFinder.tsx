import type { Component, ComponentMatches } from '@fudemichi/dictionary';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Glyph } from '../../../components/drawing/Glyph';
import { byStrokeCount, LongGrid } from '../../../components/items/LongGrid';
import { Tile } from '../../../components/items/Tile';
import { CharacterGrid, TileGrid } from '../../../components/items/TileGrid';
import { Loaded } from '../../../components/Loaded';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useComponents, useKanjiWithComponents } from '../../../hooks/dictionaryReads';
import { useTilesAcross } from '../../../hooks/useColumn';
import { toggled } from '../../../lib/lists';
import { sizes } from '../../../theme/tokens';

const ROWS_OF_MATCHES = 2;

function Matches({ chosen, matches }: { chosen: string[]; matches: ComponentMatches }): ReactNode {
  const navigation = useNavigation();
  const shown = matches.kanji.slice(0, ROWS_OF_MATCHES * useTilesAcross());
  const seeAll = { label: 'See all', onPress: () => navigation.navigate('Components', { chosen }) };
  return (
    <Section
      title={`${matches.total} kanji`}
      action={matches.total > shown.length ? seeAll : undefined}
    >
      <CharacterGrid characters={shown} />
    </Section>
  );
}

/** Each component that is chosen narrows the kanji, and the components still worth choosing. */
export function ComponentFinder(): ReactNode {
  const [chosen, setChosen] = useState<Component[]>([]);
  const literals = chosen.map(component => component.literal);
  const { data: matches } = useKanjiWithComponents(literals);

  const tileFor = (component: Component): ReactNode => (
    <Tile
      name={component.literal}
      caption={chosen.includes(component) ? component.meaning : null}
      chosen={chosen.includes(component)}
      onPress={() => setChosen(toggled(chosen, component))}
    >
      <Glyph shape={component} />
    </Tile>
  );

  const header =
    chosen.length === 0 ? (
      <Text tone="soft-ink" className="pt-3">
        Choose the parts that you can see in a kanji.
      </Text>
    ) : (
      <>
        <Section title="Chosen" action={{ label: 'Clear', onPress: () => setChosen([]) }}>
          <TileGrid tiles={chosen.map(tileFor)} />
        </Section>
        {matches && <Matches chosen={literals} matches={matches} />}
      </>
    );

  return (
    <Loaded query={useComponents()}>
      {components => (
        <LongGrid
          // A new grid starts at the top, where the kanji are.
          key={chosen.length}
          cells={
            chosen.length === 0
              ? components
              : components.filter(({ literal }) => matches?.narrowing.has(literal))
          }
          headingOf={byStrokeCount}
          renderTile={tileFor}
          tileWidth={sizes.row}
          header={header}
        />
      )}
    </Loaded>
  );
}
