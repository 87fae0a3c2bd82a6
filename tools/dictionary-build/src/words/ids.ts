import { wordId } from '@fudemichi/dictionary';
import { cheapestFirst, indexBy } from '../lists';
import { pairsOf, readingOf, type Headword, type Pair } from './headwords';

export interface WordIds<Word> {
  /** The id that each word goes by. */
  own: Map<Word, string>;
  /** The word for every id that an earlier or later edition may have given it. */
  owners: Map<string, Word>;
}

const NO_SEQUENCE = 1e8;

/** Ids follow from the entries alone, so they are the same with and without the sentences. */
export function assignIds<Word extends Headword>(words: readonly Word[]): WordIds<Word> {
  // When an update adds a homograph, the id without a tie-breaker stays with the older word.
  const oldestFirst = cheapestFirst(
    words,
    word => (word.sequence ?? NO_SEQUENCE) + (word.common ? 0 : 2 * NO_SEQUENCE),
  );
  const own = new Map<Word, string>();
  const owners = new Map<string, Word>();
  const claim = (id: string, word: Word): void => {
    if (!owners.has(id)) owners.set(id, word);
  };

  for (const [id, sharing] of indexBy(oldestFirst, word => [wordId(...firstPair(word))])) {
    claim(id, sharing[0]);
    for (const word of sharing) {
      const ownId = sharing.length === 1 ? id : withTieBreaker(word, owners);
      own.set(word, ownId);
      claim(ownId, word);
    }
  }

  for (const word of oldestFirst) {
    for (const pair of pairsOf(word)) {
      claim(wordId(...pair), word);
      if (owners.get(wordId(...pair)) === word) continue;
      for (const gloss of word.senses[0].glosses) claim(wordId(...pair, gloss), word);
    }
  }
  return { own, owners };
}

function firstPair(word: Headword): Pair {
  const [first] = word.spellings;
  return first ? [first.text, readingOf(word, first.text)] : [word.reading, word.reading];
}

function withTieBreaker(word: Headword, taken: ReadonlyMap<string, unknown>): string {
  const id = wordId(...firstPair(word), word.senses[0].glosses[0]);
  let free = id;
  for (let count = 2; taken.has(free); count++) free = `${id}-${count}`;
  return free;
}
