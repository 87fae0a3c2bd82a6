import type { Root } from '@fudemichi/japanese';
import type { Database } from '../../database';
import { rootNumbered } from '../forms';
import type { Hit } from '../hits';

/** A word that a stretch of text can be, or be the stem of. */
export interface Candidate {
  hit: Hit;
  /** Null when the stretch is the whole word. */
  root: Root | null;
  role: number;
  katakana: number;
  isSpelledOut: boolean;
  cost: number;
}

/** Longer entries are titles and proverbs, which a learner wants taken apart. */
const MAX_WORD_LENGTH = 12;

// Each answer is a single JSON value, since handing over thousands of rows costs more than finding them.

const KEYS_JUST_BEFORE = `
  SELECT json_group_object(CAST(asked.key AS TEXT), (
    SELECT form.key FROM word_forms AS form WHERE form.key <= asked.value ORDER BY form.key DESC
  )) AS answer
  FROM json_each(?) AS asked`;

const CANDIDATES = `
  SELECT json_group_array(json_array(
    asked.key, word, variant, sense, form.root, role, katakana, spelled_out, sentence_cost
  )) AS answer
  FROM json_each(?) AS asked CROSS JOIN word_forms AS form ON form.key = asked.value
  WHERE sentence_cost IS NOT NULL`;

async function ask<Answer>(db: Database, sql: string, texts: string[]): Promise<Answer> {
  const [{ answer }] = await db.select<{ answer: string }>(sql, [JSON.stringify(texts)]);
  return JSON.parse(answer);
}

function toCandidate(row: number[]): Candidate {
  const [, word, variant, sense, root, role, katakana, spelledOut, cost] = row;
  return {
    hit: { word, variant, sense },
    root: root > 0 ? rootNumbered(root) : null,
    role,
    katakana,
    isSpelledOut: spelledOut === 1,
    cost,
  };
}

/** The text from each of its letters onwards, as far as one word could reach. */
function restsOf(text: string): string[] {
  const rests = new Set<string>();
  for (const run of text.match(/[\p{L}\p{N}・]+/gu) ?? []) {
    for (let at = 0; at < run.length; at++) rests.add(run.slice(at, at + MAX_WORD_LENGTH));
  }
  return [...rests];
}

/** Has every stretch of the text that is a key, and every start of one, down to the empty stem of する. */
export async function findCandidates(db: Database, key: string): Promise<Map<string, Candidate[]>> {
  // A key that starts a text also starts the last key sorted before it, so one seek a place is enough.
  const rests = restsOf(key);
  const nearest = await ask<Record<number, string | null>>(db, KEYS_JUST_BEFORE, rests);
  const shared = new Set(['']);
  rests.forEach((rest, index) => {
    for (let at = 0; at < rest.length && rest[at] === nearest[index]?.[at]; at++) {
      shared.add(rest.slice(0, at + 1));
    }
  });

  const stretches = [...shared];
  const candidates = stretches.map((): Candidate[] => []);
  for (const row of await ask<number[][]>(db, CANDIDATES, stretches)) {
    candidates[row[0]].push(toCandidate(row));
  }
  return new Map(stretches.map((stretch, index) => [stretch, candidates[index]]));
}
