import type { Database } from './database';
import type { Word } from './entries';
import { unpackFurigana } from './spans';
import { wordId } from './wordIds';

export interface WordRow {
  number: number;
  id: string | null;
  text: string;
  reading: string;
  furigana: string;
  glosses: string;
  common: number;
}

type PromptRow = WordRow & Record<'literal' | 'prompt_text' | 'prompt_furigana', string>;

const WORD_COLUMNS = `number, id, text, reading, furigana, common, senses -> '$[0][0]' AS glosses`;

/** Too much for a list row, as in "cat (esp. the domestic cat, Felis catus)". */
const LONG_ASIDE = / \((?:(?:esp|e\.g|i\.e|usu|incl|orig)\..*|[A-Z][a-z]+ [a-z]+\.?|.{28,})\)$/;

/** Four jōyō kanji are missing from older fonts, so words are typed with another shape of them. */
export const TYPED_SHAPES: Record<string, string | undefined> = {
  𠮟: '叱',
  剝: '剥',
  塡: '填',
  頰: '頬',
};

export async function wordsByNumber(
  db: Database,
  numbers: readonly number[],
): Promise<Map<number, Word>> {
  if (numbers.length === 0) return new Map();
  const rows = await db.select<WordRow>(
    `SELECT ${WORD_COLUMNS} FROM words WHERE number IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(numbers)],
  );
  return new Map(rows.map(row => [row.number, toWord(row)]));
}

/** The word that a kanji's prompt shows with the kanji blanked out. A rare kanji may have none. */
export async function promptWords(
  db: Database,
  literals: readonly string[],
): Promise<Map<string, Word>> {
  const rows = await db.select<PromptRow>(
    `SELECT literal, prompt_text, prompt_furigana, ${WORD_COLUMNS}
     FROM character_words JOIN words ON number = prompt
     WHERE literal IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(literals)],
  );
  return new Map(
    rows.map(row => [
      row.literal,
      toWord({ ...row, text: row.prompt_text, furigana: row.prompt_furigana, id: idOf(row) }),
    ]),
  );
}

function idOf({ id, text, reading }: WordRow): string {
  return id ?? wordId(text, reading);
}

export function toWord(row: WordRow): Word {
  const { text, reading, furigana, glosses, common } = row;
  const meanings = (JSON.parse(glosses) as string[]).map(gloss => gloss.replace(LONG_ASIDE, ''));
  return {
    kind: 'word',
    id: idOf(row),
    text,
    reading,
    furigana: unpackFurigana(text, furigana),
    meanings: [...new Set(meanings)],
    common: common === 1,
  };
}
