import { hasKatakana } from '@fudemichi/japanese';
import type { Database } from '../database';
import { COMMON_COST, formKey } from './forms';
import { bestFirst, type RankedHit } from './hits';
import { findCompletions, findSpelled, type SpellingHit } from './spellings';

enum Tier {
  /** 痛い leads for いたい, however common いる + たい is. */
  CommonAsWritten,
  RareOrConjugated,
  OtherKana,
  UnlikelyConjugation,
  Completion,
}

export interface JapaneseHits {
  hits: RankedHit[];
  /** The query is one word, or the start of a common one. */
  isOneWord: boolean;
}

function tierOf(hit: SpellingHit, query: string): Tier {
  if (hit.unlikely) return Tier.UnlikelyConjugation;
  if (hit.katakana !== hasKatakana(query)) return Tier.OtherKana;
  return !hit.endings && hit.cost <= COMMON_COST ? Tier.CommonAsWritten : Tier.RareOrConjugated;
}

/** The words that a query in kana or kanji spells, then those that it is the start of. */
export async function findJapanese(db: Database, query: string): Promise<JapaneseHits> {
  const key = formKey(query);
  const [spelled, completions] = await Promise.all([
    findSpelled(
      db,
      [...key].map(character => ({ exact: [character], guessed: [] })),
    ),
    findCompletions(db, key),
  ]);
  return {
    hits: bestFirst([
      ...spelled.map(hit => ({ ...hit, tier: tierOf(hit, query) })),
      ...completions.map(hit => ({ ...hit, tier: Tier.Completion })),
    ]),
    isOneWord:
      spelled.some(hit => !hit.unlikely) ||
      [...spelled, ...completions].some(hit => hit.cost <= COMMON_COST),
  };
}
