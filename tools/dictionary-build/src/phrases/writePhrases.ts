import { packWordSpans } from '@fudemichi/dictionary';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';
import { cheapestFirst, indexBy, mapLazily } from '../lists';
import type { Headword } from '../words/headwords';
import type { RankedWord } from '../words/ranking';
import { isCrude } from '../words/wordKinds';
import { QUALITIES, type LinkedPhrase } from './linkedPhrase';

export interface NumberedPhrase extends LinkedPhrase {
  number: number;
}

const MOST_EXAMPLES = 30;
/** Our own phrases are the easiest, but they are all short, so only a few lead. */
const OWN_EXAMPLES_FIRST = 3;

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
  const rows = mapLazily(
    phrases,
    ({ number, id, text, translation, furigana, quality, links }) => ({
      number,
      id,
      text,
      translation,
      furigana,
      written_by_ai: quality === 'own',
      word_spans: packWordSpans(
        links.map(({ start, end, word }) => ({ start, end, wordNumber: numbers.get(word) ?? 0 })),
      ),
    }),
  );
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

/** A few of our own, then those checked for this word in the order of its senses, then the rest. */
function bestExamples(word: Headword, phrases: readonly NumberedPhrase[]): NumberedPhrase[] {
  const fitting = isCrude(word) ? phrases : phrases.filter(phrase => phrase.quality !== 'crude');
  const senseShownBy = ({ links }: LinkedPhrase): number =>
    links.find(link => link.word === word && link.checkedSense)?.checkedSense ?? 0;
  const own = fitting.slice(0, OWN_EXAMPLES_FIRST).filter(phrase => phrase.quality === 'own');
  const checked = fitting.filter(phrase => phrase.quality === 'checked' && senseShownBy(phrase));
  const examples = new Set([
    ...own,
    ...cheapestFirst(checked, senseShownBy),
    ...fitting.slice(0, MOST_EXAMPLES),
  ]);
  return [...examples].slice(0, MOST_EXAMPLES);
}
