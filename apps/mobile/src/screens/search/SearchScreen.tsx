import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { SearchIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Scroll } from '../../components/Scroll';
import { DrawingSearch } from './components/DrawingSearch';
import { Results } from './components/Results';
import { SearchField } from './components/SearchField';

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const [drawing, setDrawing] = useState(false);

  const startDrawing = (): void => {
    Keyboard.dismiss();
    setDrawing(true);
  };
  const addDrawn = (literal: string): void => {
    setQuery(query + literal);
    setDrawing(false);
  };

  return (
    <Page
      title={
        <SearchField
          query={query}
          onChange={setQuery}
          onFocus={() => setDrawing(false)}
          drawing={drawing}
          onDraw={startDrawing}
        />
      }
    >
      {drawing && <DrawingSearch onChoose={addDrawn} />}
      {!drawing && query.trim() !== '' && <Results query={query} />}
      {!drawing && query.trim() === '' && (
        <Scroll>
          <Notice
            icon={SearchIcon}
            title="Look anything up"
            message="Type kana, kanji, romaji or English, or paste a sentence. It all works offline."
            action={{ label: 'Draw a character', onPress: startDrawing }}
          />
        </Scroll>
      )}
    </Page>
  );
}
