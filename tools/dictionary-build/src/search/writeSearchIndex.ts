import { phraseTerms } from '@fudemichi/dictionary';
import type { AlignFurigana } from '@fudemichi/japanese';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';
import type { NumberedPhrase } from '../phrases/writePhrases';
import type { Kanji } from '../sources/kanjidic';
import type { RankedWord } from '../words/ranking';
import { indexForms } from './indexForms';
import { indexKanji } from './indexKanji';
import { indexMeanings } from './indexMeanings';
import { SEARCH_SCHEMA } from './schema';

interface Searchable {
  kanji: readonly Kanji[];
  words: readonly RankedWord[];
  phrases: readonly Pick<NumberedPhrase, 'number' | 'text' | 'translation'>[];
  align: AlignFurigana;
}

export function writeSearchIndex(
  connection: Connection,
  { kanji, words, phrases, align }: Searchable,
): void {
  connection.exec(SEARCH_SCHEMA);
  indexKanji(connection, kanji);
  indexForms(connection, words, align);
  indexMeanings(connection, words);
  insertRows(
    connection,
    'phrase_terms',
    phrases.map(({ number, text, translation }) => ({
      rowid: number,
      terms: phraseTerms(`${text} ${translation}`).join(' '),
    })),
  );
  for (const index of ['word_meanings', 'phrase_terms']) {
    connection.exec(`INSERT INTO ${index} (${index}) VALUES ('optimize')`);
  }
}
