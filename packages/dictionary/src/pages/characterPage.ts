import { literalOf } from '@fudemichi/study';
import { findCharacters } from '../characters';
import type { Database } from '../database';
import { componentsOf, type Component } from '../discover/components';
import { findRadical, type Radical } from '../discover/radicals';
import type { Character, Word } from '../entries';
import { inOrder } from '../inOrder';
import { wordsByNumber } from '../words';

export interface CharacterPage {
  character: Character;
  strokeCount: number;
  /** 5 for N5. */
  jlpt: number | null;
  /** 1 to 6 are the years of primary school, 8 the other jōyō kanji, 9 and 10 are for names. */
  grade: number | null;
  radical: Radical | null;
  components: Component[];
  /** Words written with it, common first. */
  words: Word[];
  similar: Character[];
  /** Always written by AI. */
  summary: string | null;
}

interface DetailsRow {
  stroke_count: number;
  jlpt: number | null;
  grade: number | null;
  radical: number | null;
  summary: string | null;
  examples: string | null;
}

export async function characterPage(db: Database, literal: string): Promise<CharacterPage | null> {
  const [details] = await db.select<DetailsRow>(
    `SELECT stroke_count, jlpt, grade, radical, summary, examples
     FROM characters LEFT JOIN character_words USING (literal) WHERE literal = ?`,
    [literal],
  );
  if (!details) return null;

  const [character] = await findCharacters(db, literal);
  const wordNumbers: number[] = JSON.parse(details.examples ?? '[]');
  const [radical, components, words, similar] = await Promise.all([
    details.radical ? findRadical(db, details.radical) : null,
    componentsOf(db, literal),
    wordsByNumber(db, wordNumbers),
    findCharacters(db, character.similarIds.map(literalOf).join('')),
  ]);
  return {
    character,
    strokeCount: details.stroke_count,
    jlpt: details.jlpt,
    grade: details.grade,
    radical,
    components,
    words: inOrder(wordNumbers, words),
    similar,
    summary: details.summary,
  };
}
