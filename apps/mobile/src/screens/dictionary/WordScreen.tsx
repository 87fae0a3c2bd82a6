import type { WordPage } from '@fudemichi/dictionary';
import type { ReactNode } from 'react';
import { BelowTheFold } from '../../components/BelowTheFold';
import { FoldedSection } from '../../components/FoldedSection';
import { CharacterGrid } from '../../components/items/TileGrid';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Scroll } from '../../components/Scroll';
import { Section } from '../../components/Section';
import { useWordPage } from '../../hooks/dictionaryReads';
import { useStoredId } from '../../hooks/useProgress';
import { encountersOf } from '../../lib/encounters';
import type { ScreenProps } from '../../navigation/routes';
import { ConjugationsSection } from './components/ConjugationsSection';
import { ExampleRow } from './components/ExampleRow';
import { FormsSections } from './components/FormsSections';
import { ItemActions } from './components/ItemActions';
import { MeaningsSection } from './components/MeaningsSection';
import { SummarySection } from './components/SummarySection';
import { WordHead } from './components/WordHead';
import { WordsSection } from './components/WordsSection';

function WordBody({ page }: { page: WordPage }): ReactNode {
  const word = { ...page.word, id: useStoredId(page.ids) };
  return (
    <>
      <Scroll>
        <WordHead page={page} itemId={word.id} />
        <MeaningsSection senses={page.senses} />
        <SummarySection summary={page.summary} />
        <FoldedSection
          title="Examples"
          shownAtFirst={3}
          rows={page.examples.map(example => (
            <ExampleRow key={example.phrase.id} {...example} />
          ))}
        />
        <BelowTheFold>
          {page.kanji.length > 0 && (
            <Section title="Kanji">
              <CharacterGrid characters={page.kanji} />
            </Section>
          )}
          {page.wordClass && <ConjugationsSection word={word.text} wordClass={page.wordClass} />}
          <FormsSections page={page} />
          <WordsSection title="Compounds and expressions" words={page.compounds} />
          <WordsSection title="Related words" words={page.related} />
        </BelowTheFold>
      </Scroll>
      <ItemActions itemId={word.id} encounters={encountersOf([word], page.kanji)} />
    </>
  );
}

export function WordScreen({ route }: ScreenProps<'Word'>): ReactNode {
  return (
    <Page title="Word">
      <Loaded query={useWordPage(route.params.id)}>{page => <WordBody page={page} />}</Loaded>
    </Page>
  );
}
