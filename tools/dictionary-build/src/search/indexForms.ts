import { formKey, katakanaUse, packFurigana, ROLES, rootNumber } from '@fudemichi/dictionary';
import type { AlignFurigana } from '@fudemichi/japanese';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';
import type { RankedWord } from '../words/ranking';
import { furiganaOf } from '../words/writeWords';
import { usesOf, type FormUse } from './formUses';
import { formsOf, isSpelledOut, type WordForm } from './wordForms';

interface FormRow {
  key: string;
  place: number;
  word: number;
  variant: number;
  sense: number;
  root: number;
  role: number;
  katakana: number;
  spelled_out: boolean;
  cost: number;
  sentence_cost: number | null;
}

function toRow(form: WordForm, use: FormUse, variant: number): FormRow {
  return {
    key: formKey(use.text),
    place: 0,
    word: form.word.number,
    variant,
    sense: form.word.senses.indexOf(use.sense),
    root: use.root ? rootNumber(use.root) : 0,
    role: ROLES.indexOf(use.role),
    katakana: katakanaUse(use.text),
    spelled_out: isSpelledOut(form),
    cost: use.cost,
    sentence_cost: use.sentenceCost,
  };
}

/** Of the words that would fill the same place in a sentence, only the cheapest can be chosen. */
function alwaysLosesTo(row: FormRow, rival: FormRow): boolean {
  return (
    rival.root === row.root &&
    rival.role === row.role &&
    rival.katakana === row.katakana &&
    (rival.sentence_cost ?? Infinity) <= (row.sentence_cost ?? Infinity)
  );
}

function fileRow(rowsByKey: Map<string, FormRow[]>, row: FormRow): void {
  const rivals = rowsByKey.get(row.key);
  if (!rivals) {
    rowsByKey.set(row.key, [row]);
    return;
  }
  if (rivals.some(rival => alwaysLosesTo(row, rival))) row.sentence_cost = null;
  row.place = rivals.length;
  rivals.push(row);
}

function wordsSharingAKey(rowsByKey: Map<string, FormRow[]>): Set<number> {
  const shared = [...rowsByKey.values()].filter(rows =>
    rows.some(row => row.word !== rows[0].word),
  );
  return new Set(shared.flat().map(row => row.word));
}

/** `words` come with the most common first. */
export function indexForms(
  connection: Connection,
  words: readonly RankedWord[],
  align: AlignFurigana,
): void {
  const rowsByKey = new Map<string, FormRow[]>();
  const variants: object[] = [];

  function variantOf({ word, text, reading }: WordForm): number {
    if (text === word.text && reading === word.reading) return 0;
    const furigana = packFurigana(furiganaOf({ text, reading }, align));
    variants.push({ number: variants.length + 1, text, reading, furigana });
    return variants.length;
  }

  for (const word of words) {
    for (const form of formsOf(word)) {
      const variant = variantOf(form);
      for (const use of usesOf(form)) fileRow(rowsByKey, toRow(form, use, variant));
    }
  }

  const sharing = wordsSharingAKey(rowsByKey);
  const sequences = words
    .filter(({ number, sequence }) => sequence && sharing.has(number))
    .map(({ number, sequence }) => ({ word: number, sequence }));
  // SQLite takes rows fastest in the order of their keys.
  const keys = [...rowsByKey.keys()].sort();
  insertRows(
    connection,
    'word_forms',
    keys.flatMap(key => rowsByKey.get(key) ?? []),
  );
  insertRows(connection, 'word_variants', variants);
  insertRows(connection, 'word_sequences', sequences);
}
