import type { CharacterPage } from '@fudemichi/dictionary';
import { isKana } from '@fudemichi/japanese';
import { similarGroupFor } from '@fudemichi/study';
import type { ReactNode } from 'react';
import { BelowTheFold } from '../../components/BelowTheFold';
import { CharacterGrid } from '../../components/items/TileGrid';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Scroll } from '../../components/Scroll';
import { Section } from '../../components/Section';
import { useCharacterPage } from '../../hooks/dictionaryReads';
import { usePractise } from '../../hooks/useStartSession';
import { encountersOf } from '../../lib/encounters';
import type { ScreenProps } from '../../navigation/routes';
import { CharacterHead } from './components/CharacterHead';
import { ItemActions } from './components/ItemActions';
import { PartsSection } from './components/PartsSection';
import { SummarySection } from './components/SummarySection';
import { WordsSection } from './components/WordsSection';

function CharacterBody({ page }: { page: CharacterPage }): ReactNode {
  const practise = usePractise();
  const { character, similar } = page;
  return (
    <>
      <Scroll>
        <CharacterHead page={page} />
        <SummarySection summary={page.summary} />
        {similar.length > 0 && (
          <Section
            title="Easily confused"
            action={{
              label: 'Practise together',
              onPress: () => practise('similar', similarGroupFor(character)),
            }}
          >
            <CharacterGrid characters={similar} />
          </Section>
        )}
        <WordsSection title="Words" words={page.words} />
        <BelowTheFold>
          <PartsSection page={page} />
        </BelowTheFold>
      </Scroll>
      {character.strokes.length > 0 && (
        <ItemActions itemId={character.id} encounters={encountersOf([], [character])} />
      )}
    </>
  );
}

/** The Kanji Page and the Kana Page. A kana has fewer of the sections. */
export function CharacterScreen({ route }: ScreenProps<'Character'>): ReactNode {
  const { literal } = route.params;
  return (
    <Page title={isKana(literal) ? 'Kana' : 'Kanji'}>
      <Loaded query={useCharacterPage(literal)}>{page => <CharacterBody page={page} />}</Loaded>
    </Page>
  );
}
