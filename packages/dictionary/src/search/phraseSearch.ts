import type { Database } from '../database';
import type { Phrase } from '../entries';
import { inOrder } from '../inOrder';
import { phrasesByNumber } from '../phrases';
import { englishWords } from './english';
import { formKey } from './forms';

const MAX_PHRASES = 10;

/** This many terms single out a phrase. More would only take longer. */
const MAX_TERMS = 16;

/** Japanese has no spaces, so its terms are overlapping pairs: 学校へ is 学校 and 校へ. */
export function phraseTerms(text: string): string[] {
  const pairs = (formKey(text).match(/[\p{Script=Han}ぁ-ゖー]+/gu) ?? []).flatMap(run => {
    const characters = [...run];
    return characters.slice(1).map((second, index) => characters[index] + second);
  });
  return [...new Set([...pairs, ...englishWords(text.normalize('NFKC'))])];
}

const EXAMPLES_AND_MATCHES = `
  SELECT
    (SELECT phrases FROM word_examples WHERE word = ?) AS examples,
    (SELECT json_group_array(rowid ORDER BY rowid) FROM (
      SELECT rowid FROM phrase_terms WHERE phrase_terms MATCH ? ORDER BY rowid LIMIT ${MAX_PHRASES}
    )) AS matches`;

/** In FTS5's syntax. */
const NO_MATCH = '""';

/** The examples of a word, then the phrases that have the text in them or in their translation. */
export async function findPhrases(
  db: Database,
  word: number | null,
  text: string,
): Promise<Phrase[]> {
  const terms = phraseTerms(text).slice(0, MAX_TERMS).join(' ') || NO_MATCH;
  const [{ examples, matches }] = await db.select<{ examples: string | null; matches: string }>(
    EXAMPLES_AND_MATCHES,
    [word, terms],
  );
  const found: number[] = [...JSON.parse(examples ?? '[]'), ...JSON.parse(matches)];
  const numbers = [...new Set(found)].slice(0, MAX_PHRASES);
  return inOrder(numbers, await phrasesByNumber(db, numbers));
}
