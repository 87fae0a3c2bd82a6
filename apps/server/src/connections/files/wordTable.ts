/** Finds the words that a table teaches. Its definitions and examples hold kanji never studied. */
import { hasKanji, isKana, isKanji } from '@fudemichi/japanese';
import type { Report, Standing, Studied } from '../studied';
import { headwordsIn, type Headword } from './cellText';
import { roleOf, type ColumnRole } from './columnNames';
import { checkEntryCount } from './fileContents';

/** A list, or the notes of one Anki note type. */
export interface Table {
  /** Empty when the columns have no names. */
  names: string[];
  rows: { cells: string[]; standing: Standing }[];
}

interface Column {
  index: number;
  role: ColumnRole | undefined;
  /** The Japanese of each sampled cell that has any. */
  texts: string[];
}

const SAMPLE_ROWS = 200;
const MAX_COLUMNS = 100;
const LONGEST_USUAL_WORD = 8;

function share({ texts }: Column, test: (text: string) => boolean): number {
  return texts.filter(test).length / texts.length;
}

/** What marks the word's column, surest first. A sign that no column shows is passed over. */
const SIGNS_OF_THE_WORD: ((column: Column) => boolean)[] = [
  ({ role }) => role !== 'aside',
  // A column of 名詞 and 動詞, or of 第1課, repeats itself.
  ({ role, texts }) => role === 'word' || new Set(texts).size > texts.length / 2,
  column => share(column, text => text.length <= LONGEST_USUAL_WORD) > 0.5,
  column => share(column, hasKanji) > 0.1,
  ({ role }) => role === 'word',
];

function japaneseColumns({ names, rows }: Table): Column[] {
  const step = Math.ceil(rows.length / SAMPLE_ROWS);
  const sample = rows.filter((_, index) => index % step === 0).map(({ cells }) => cells);
  const width = Math.min(MAX_COLUMNS, Math.max(0, ...sample.map(cells => cells.length)));
  const columns = Array.from({ length: width }, (_, index) => ({
    index,
    role: roleOf(names[index]),
    texts: sample
      .map(cells =>
        wordsAt(cells, index)
          .map(({ text }) => text)
          .join(''),
      )
      .filter(Boolean),
  })).filter(({ role }) => role !== 'chinese');
  // A list that keeps kana and kanji apart leaves many of its kanji cells empty.
  const fullest = Math.max(0, ...columns.map(({ texts }) => texts.length));
  return columns.filter(({ texts }) => texts.length > fullest / 5);
}

function wordsAt(cells: string[], index: number): Headword[] {
  return headwordsIn(cells[index] ?? '');
}

/** The terms of each row. A row with no Japanese where the word belongs has none. */
function readRows(table: Table): Studied[][] {
  const columns = japaneseColumns(table);
  const word = SIGNS_OF_THE_WORD.reduce(
    (left, sign) => (left.some(sign) ? left.filter(sign) : left),
    columns,
  ).at(0);
  if (!word) return table.rows.map(() => []);

  const kana = columns.find(
    column => column !== word && column.role !== 'aside' && share(column, isKana) > 0.5,
  );
  // In a deck of kanji, 食 stands for itself and not for the word しょく.
  const isDeckOfKanji = share(word, isKanji) > 0.9;
  return table.rows.map(({ cells, standing }) => {
    const words = wordsAt(cells, word.index);
    const readings = kana ? wordsAt(cells, kana.index) : [];
    return (words.length > 0 ? words : readings).map(({ text, reading }) => ({
      kind: isDeckOfKanji && isKanji(text) ? 'kanji' : 'text',
      text,
      reading: reading ?? (hasKanji(text) ? readings.at(0)?.text : undefined),
      ...standing,
    }));
  });
}

export function readTables(tables: Table[]): Report {
  const rows = tables.flatMap(readRows);
  const studied = rows.flat();
  checkEntryCount(studied.length);
  return { studied, unfamiliar: rows.filter(terms => terms.length === 0).length };
}
