import { readRomaji } from '@fudemichi/japanese';
import type { Database } from '../database';
import { englishWords } from './english';
import { COMMON_COST, EVERYDAY_COST } from './forms';
import { bestFirst, type RankedHit } from './hits';
import { findMeanings, type MeaningHit } from './meanings';
import { findCompletions, findSpelled, type SpellingHit } from './spellings';

/** "Take" is 竹 and "to take", and "one" is 尾根 and 一, so romaji and English take turns. */
enum Tier {
  EverydayRomaji,
  CommonMeaning,
  CommonRomaji,
  GuessedRomaji,
  OtherMeaning,
  RareRomaji,
  PartOfRareMeaning,
  Completion,
}

const ROMAJI_TIERS = [Tier.EverydayRomaji, Tier.CommonRomaji, Tier.GuessedRomaji, Tier.RareRomaji];

const GUESS_COST = 8;
const PART_OF_GLOSS_COST = 45;
/** Room for a common word's later senses and glosses. */
const COMMON_MEANING_COST = COMMON_COST + 15;

export interface LatinHits {
  hits: RankedHit[];
  spelledKana: string | null;
  /** The best hit reads the query as romaji. */
  isRomaji: boolean;
}

function rankRomaji(hit: SpellingHit): RankedHit {
  const cost = hit.cost + GUESS_COST * hit.guesses;
  if (hit.unlikely || hit.cost > COMMON_COST) return { ...hit, cost, tier: Tier.RareRomaji };
  if (hit.guesses > 0) return { ...hit, cost, tier: Tier.GuessedRomaji };
  return { ...hit, tier: cost <= EVERYDAY_COST ? Tier.EverydayRomaji : Tier.CommonRomaji };
}

function rankMeaning(hit: MeaningHit): RankedHit {
  switch (hit.match) {
    case 'whole':
      return {
        ...hit,
        tier: hit.cost <= COMMON_MEANING_COST ? Tier.CommonMeaning : Tier.OtherMeaning,
      };
    case 'part':
      return {
        ...hit,
        cost: hit.cost + PART_OF_GLOSS_COST,
        tier: hit.cost <= COMMON_COST ? Tier.OtherMeaning : Tier.PartOfRareMeaning,
      };
    case 'start':
      return { ...hit, tier: Tier.Completion };
  }
}

/** The words that a query in Latin letters spells as romaji or means as English. */
export async function findLatin(db: Database, query: string): Promise<LatinHits> {
  const romaji = readRomaji(query);
  // Half-way through a syllable, as in "tomod", the kana so far still start a word.
  const kanaSoFar = (romaji ?? readRomaji(query.replace(/[^aiueo]{1,3}$/i, '')))?.kana;
  const [spelled, meanings, completions] = await Promise.all([
    romaji ? findSpelled(db, romaji.morae) : [],
    findMeanings(db, englishWords(query)),
    kanaSoFar && kanaSoFar.length > 1 ? findCompletions(db, kanaSoFar) : [],
  ]);
  const hits = bestFirst([
    ...spelled.map(rankRomaji),
    ...meanings.map(rankMeaning),
    ...completions.map(hit => ({ ...hit, tier: Tier.Completion })),
  ]);
  return {
    hits,
    spelledKana: romaji?.kana ?? null,
    isRomaji: ROMAJI_TIERS.includes(hits[0]?.tier),
  };
}
