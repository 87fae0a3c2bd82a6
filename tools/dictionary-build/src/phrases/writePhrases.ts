import { packFurigana, packWordSpans } from '@fudemichi/dictionary';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';
import { cheapestFirst, indexBy } from '../lists';
import { isCrude, type Headword } from '../words/headwords';
import type { RankedWord } from '../words/ranking';
import { QUALITIES, type LinkedPhrase } from './linkedPhrase';

export interface NumberedPhrase extends LinkedPhrase {
  number: number;
}

const MOST_EXAMPLES = 30;

/** Best quality first, and short before long. Of two with the same text, the better is kept. */
export function numberPhrases(phrases: readonly LinkedPhrase[]): NumberedPhrase[] {
  const tier = (phrase: LinkedPhrase): number => QUALITIES.indexOf(phrase.quality);
  const bestFirst = [...phrases].sort((a, b) => tier(a) - tier(b) || a.text.length - b.text.length);
  return [...indexBy(bestFirst, phrase => [phrase.text]).values()].map(([phrase], index) => ({
    ...phrase,
    number: index + 1,
  }));
}

export function writePhrases(
  connection: Connection,
  phrases: readonly NumberedPhrase[],
  words: readonly RankedWord[],
): void {
  const numbers = new Map<Headword, number>(words.map(word => [word, word.number]));
  const rows = phrases.map(({ number, id, text, translation, furigana, quality, links }) => ({
    number,
    id,
    text,
    translation,
    furigana: packFurigana(furigana),
    written_by_ai: quality === 'own',
    word_spans: packWordSpans(
      links.map(({ start, end, word }) => ({ start, end, wordNumber: numbers.get(word) ?? 0 })),
    ),
  }));
  insertRows(connection, 'phrases', rows);

  const byWord = indexBy(phrases, phrase => phrase.links.map(link => link.word));
  const phrasesWith = (word: Headword): NumberedPhrase[] => byWord.get(word) ?? [];
  const mostUsedFirst = cheapestFirst(
    words.filter(word => byWord.has(word)),
    word => -phrasesWith(word).length,
  );
  const examples = mostUsedFirst.map((word, index) => ({
    word: word.number,
    rank: index + 1,
    phrases: bestExamples(word, phrasesWith(word)).map(phrase => phrase.number),
  }));
  insertRows(connection, 'word_examples', examples);
}

function bestExamples(word: Headword, phrases: readonly NumberedPhrase[]): NumberedPhrase[] {
  const fitting = phrases.filter(phrase => phrase.quality !== 'crude' || isCrude(word));
  const isChecked = ({ links }: LinkedPhrase): boolean =>
    links.some(link => link.word === word && link.checked);
  return cheapestFirst(fitting, phrase => (isChecked(phrase) ? 0 : 1)).slice(0, MOST_EXAMPLES);
}
