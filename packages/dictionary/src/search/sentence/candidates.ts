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
    SELECT max(form.key) FROM word_forms AS form WHERE form.key <= asked.value
  )) AS answers
  FROM json_each(?) AS asked`;

// Without json(), the phone's newer SQLite would quote the subquery's answer as a string.
const CANDIDATES = `
  SELECT json_group_object(CAST(asked.key AS TEXT), json((
    SELECT json_group_array(
      json_array(word, variant, sense, form.root, role, katakana, spelled_out, sentence_cost)
    )
    FROM word_forms AS form WHERE form.key = asked.value AND sentence_cost IS NOT NULL
  ))) AS answers
  FROM json_each(?) AS asked`;

/** By the index of each text. */
async function answerEach<Answer>(
  db: Database,
  sql: string,
  texts: string[],
): Promise<Record<number, Answer>> {
  const [{ answers }] = await db.select<{ answers: string }>(sql, [JSON.stringify(texts)]);
  return JSON.parse(answers);
}

function toCandidate(cells: number[]): Candidate {
  const [word, variant, sense, root, role, katakana, spelledOut, cost] = cells;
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
  return (text.match(/[\p{L}\p{N}・]+/gu) ?? []).flatMap(run =>
    Array.from({ length: run.length }, (_, at) => run.slice(at, at + MAX_WORD_LENGTH)),
  );
}

/** Has every stretch of the text that is a key, and every start of one, down to the empty stem of する. */
export async function findCandidates(db: Database, key: string): Promise<Map<string, Candidate[]>> {
  // A key that starts a text also starts the last key sorted before it, so one seek a place is enough.
  const rests = restsOf(key);
  const nearest = await answerEach<string>(db, KEYS_JUST_BEFORE, rests);
  const shared = new Set(['']);
  rests.forEach((rest, index) => {
    for (let at = 0; at < rest.length && rest[at] === nearest[index][at]; at++) {
      shared.add(rest.slice(0, at + 1));
    }
  });

  const stretches = [...shared];
  const rows = await answerEach<number[][]>(db, CANDIDATES, stretches);
  return new Map(stretches.map((stretch, index) => [stretch, rows[index].map(toCandidate)]));
}
