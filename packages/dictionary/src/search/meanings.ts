/** Finds words by their English glosses. */
import type { Database } from '../database';
import { baseGlossTerms, uncomparedGlossTerms, wholeGlossTerms } from './english';
import { MAX_HITS, type Hit } from './hits';

export interface MeaningHit extends Hit {
  cost: number;
  /** The query is a whole gloss, some words of one, or the start of those. */
  match: 'whole' | 'part' | 'start';
}

export const MAX_INDEXED_SENSES = 32;
const MAX_WORDS = 2 ** 19;

/** "Meeting" is 会議 before it is a form of 会う. */
const INFLECTED_COST = 25;
/** Most words in -er compare nothing: a "banker" is not more of a bank. */
const COMPARED_COST = 75;

/** A shorter start matches too many terms to answer quickly, and says little. */
const MIN_START_LETTERS = 3;

/** The index hands rows back in the order of their ids, so an id starts with the gloss's cost. */
export function meaningRowId(cost: number, word: number, sense: number): number {
  return (cost * MAX_WORDS + word) * MAX_INDEXED_SENSES + sense;
}

function fromRowId(id: number): Hit & { cost: number } {
  const costAndWord = Math.floor(id / MAX_INDEXED_SENSES);
  return {
    cost: Math.floor(costAndWord / MAX_WORDS),
    word: costAndWord % MAX_WORDS,
    variant: 0,
    sense: id % MAX_INDEXED_SENSES,
  };
}

/** `words` are lower-case letters and digits, so none can be read as FTS syntax. */
export async function findMeanings(db: Database, words: string[]): Promise<MeaningHit[]> {
  if (words.length === 0) return [];
  const canComplete = words[words.length - 1].length >= MIN_START_LETTERS;
  const questions = (
    [
      { match: 'whole', cost: 0, terms: wholeGlossTerms(words).join(' OR ') },
      { match: 'whole', cost: INFLECTED_COST, terms: baseGlossTerms(words).join(' OR ') },
      { match: 'whole', cost: COMPARED_COST, terms: uncomparedGlossTerms(words).join(' OR ') },
      { match: 'part', cost: 0, terms: words.join(' ') },
      { match: 'start', cost: 0, terms: canComplete ? `${words.join(' ')}*` : '' },
    ] as const
  ).filter(({ terms }) => terms);

  const answers = await db.select<{ ids: string }>(
    `SELECT (
       SELECT json_group_array(rowid) FROM (
         SELECT rowid FROM word_meanings WHERE word_meanings MATCH asked.value ORDER BY rowid LIMIT ?2
       )
     ) AS ids
     FROM json_each(?1) AS asked ORDER BY asked.key`,
    [JSON.stringify(questions.map(({ terms }) => terms)), MAX_HITS],
  );
  return questions.flatMap(({ match, cost }, index) =>
    (JSON.parse(answers[index].ids) as number[])
      .map(fromRowId)
      .map(hit => ({ ...hit, match, cost: hit.cost + cost })),
  );
}
