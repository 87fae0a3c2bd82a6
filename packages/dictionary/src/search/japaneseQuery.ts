import type { Database } from '../database';
import { COMMON_COST, formKey, katakanaUse } from './forms';
import { bestFirst, type RankedHit } from './hits';
import { findCompletions, findSpelled, type SpellingHit } from './spellings';

enum Tier {
  Common,
  Rare,
  OtherKana,
  UnlikelyConjugation,
  Completion,
}

export interface JapaneseHits {
  hits: RankedHit[];
  /** The query is one word, or the start of a common one. */
  isOneWord: boolean;
}

function rankSpelled(hits: SpellingHit[], query: string): RankedHit[] {
  const katakana = katakanaUse(query);
  // A stem stops short of the hiragana in サボった.
  const hasSameKana = (hit: SpellingHit): boolean =>
    hit.endings ? hit.katakana > 0 === katakana > 0 : hit.katakana === katakana;
  // 長さ is a word before it is a form of 長い.
  const isCommonSpelling = hits.some(
    hit => !hit.endings && !hit.isSpelledOut && hit.cost <= COMMON_COST && hasSameKana(hit),
  );

  function tierOf(hit: SpellingHit): Tier {
    if (hit.unlikely) return Tier.UnlikelyConjugation;
    if (!hasSameKana(hit)) return Tier.OtherKana;
    return hit.cost > COMMON_COST || (hit.endings && isCommonSpelling) ? Tier.Rare : Tier.Common;
  }
  return hits.map(hit => ({ ...hit, tier: tierOf(hit) }));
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
      ...rankSpelled(spelled, query),
      ...completions.map(hit => ({ ...hit, tier: Tier.Completion })),
    ]),
    isOneWord:
      spelled.some(hit => !hit.unlikely) ||
      [...spelled, ...completions].some(hit => hit.cost <= COMMON_COST),
  };
}
