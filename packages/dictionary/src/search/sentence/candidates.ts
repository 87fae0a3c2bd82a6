import type { Database } from '../../database';

/** A word that a stretch of text can be, or be the stem of. */
export type Candidate = [
  word: number,
  variant: number,
  sense: number,
  root: number,
  role: number,
  katakana: number,
  spelledOut: number,
  cost: number,
];

/** Longer entries are titles and proverbs, which a learner wants taken apart. */
const MAX_WORD_LENGTH = 12;

// Each answer is a single JSON value, since handing over thousands of rows costs more than finding them.

const KEYS_JUST_BEFORE = `
  SELECT json_group_array(
    (SELECT max(form.key) FROM word_forms AS form WHERE form.key <= asked.value) ORDER BY asked.key
  ) AS answers
  FROM json_each(?) AS asked`;

const CANDIDATES = `
  SELECT json_group_array((
    SELECT json_group_array(
      json_array(word, variant, sense, form.root, role, katakana, spelled_out, sentence_cost)
    )
    FROM word_forms AS form WHERE form.key = asked.value AND sentence_cost IS NOT NULL
  ) ORDER BY asked.key) AS answers
  FROM json_each(?) AS asked`;

async function answerEach<Answer>(db: Database, sql: string, texts: string[]): Promise<Answer[]> {
  const [{ answers }] = await db.select<{ answers: string }>(sql, [JSON.stringify(texts)]);
  return JSON.parse(answers);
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
  const candidates = await answerEach<Candidate[]>(db, CANDIDATES, stretches);
  return new Map(stretches.map((stretch, index) => [stretch, candidates[index]]));
}
