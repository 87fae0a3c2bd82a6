/** Finds words by how they are written or read. */
import { readEndings, type MoraChoices } from '@fudemichi/japanese';
import type { Database } from '../database';
import { costOfEndings, mayBeChance } from './endingCosts';
import { COMMON_COST, endOfPrefix, rootNumbered } from './forms';
import { MAX_HITS, type Hit } from './hits';

export interface SpellingHit extends Hit {
  cost: number;
  katakana: number;
  /** The query is the reading of a word that people write with kanji. */
  isSpelledOut: boolean;
  /** How many kana had to be supplied, such as the two う of "tokyo". */
  guesses: number;
  /** Many words look like a bare stem or a command by chance: "name" is なめ, from 舐める. */
  unlikely: boolean;
}

interface FormRow extends Hit {
  cost: number;
  katakana: number;
  spelled_out: number;
  root: number;
  guesses: number;
  /** How many of the query's morae the key covers. */
  length: number;
}

/** However common いる is, いたい is first the everyday word 痛い. */
const LOWEST_STEM_COST = 64;
/** A common word of this many morae, such as はじめまして, is never another's form by chance. */
const SET_PHRASE_LENGTH = 5;

/** Spells the query mora by mora, and gives up on a choice as soon as no word starts that way. */
const WALK = `
  WITH RECURSIVE
    choice(position, kana, guess) AS MATERIALIZED (
      SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?1)
    ),
    walk(length, spelled, guesses) AS (
      SELECT 0, '', 0
      UNION
      SELECT length + 1, spelled || kana, guesses + guess
      FROM walk JOIN choice ON position = length
      WHERE EXISTS (
        SELECT 1 FROM word_forms
        WHERE key >= spelled || kana AND key < ${endOfPrefix('spelled || kana')}
      )
    )
  SELECT length, guesses, word, variant, sense, root, katakana, spelled_out, cost
  FROM walk CROSS JOIN word_forms ON key = spelled
  WHERE root > 0 OR length = ?2`;

function toHits(row: FormRow, rest: string, lowestStemCost: number): SpellingHit[] {
  const hit = { ...row, isSpelledOut: row.spelled_out === 1, unlikely: false };
  if (row.root === 0) return [hit];
  return readEndings(rest, 0, rootNumbered(row.root))
    .filter(({ end }) => end === rest.length)
    .map(inflection => ({
      ...hit,
      endings: inflection.names,
      cost: Math.max(row.cost, lowestStemCost) + costOfEndings(inflection),
      unlikely: mayBeChance(inflection),
    }));
}

/** The words that the whole query spells, conjugated or not. */
export async function findSpelled(db: Database, morae: MoraChoices[]): Promise<SpellingHit[]> {
  const choices = morae.flatMap(({ exact, guessed }, position) => [
    ...exact.map(kana => [position, kana, 0]),
    ...guessed.map(kana => [position, kana, 1]),
  ]);
  const rows = await db.select<FormRow>(WALK, [JSON.stringify(choices), morae.length]);
  const typed = morae.map(({ exact }) => exact[0]);
  const setPhrase = rows.find(
    row =>
      row.root === 0 &&
      row.length >= SET_PHRASE_LENGTH &&
      row.guesses === 0 &&
      row.cost <= COMMON_COST,
  );
  const lowestStemCost = setPhrase?.cost ?? LOWEST_STEM_COST;
  return rows.flatMap(row => toHits(row, typed.slice(row.length).join(''), lowestStemCost));
}

/** The most common words that start with what has been typed so far. */
export function findCompletions(db: Database, key: string): Promise<(Hit & { cost: number })[]> {
  return db.select(
    `SELECT word, variant, sense, cost FROM word_forms
     WHERE key > ?1 AND key < ${endOfPrefix('?1')} AND root = 0
     ORDER BY cost LIMIT ?2`,
    [key, MAX_HITS],
  );
}
