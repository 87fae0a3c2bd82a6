/** Finds the words that a table teaches. Its definitions and examples hold kanji never studied. */
import { hasKanji, isKana, isKanji } from '@fudemichi/japanese';
import type { Report, Standing, Studied } from '../studied';
import { headwordsIn } from './cellText';
import { type Column, columnsOf, isVaried, share, usesKanji } from './columns';
import { checkEntryCount } from './fileContents';

/** A list, or the notes of one Anki note type. */
export interface Table {
  /** Empty when the columns have no names. */
  names: string[];
  rows: { cells: string[]; standing: Standing }[];
}

const LONGEST_USUAL_WORD = 8;

const SEVERAL_COLUMNS =
  'Several columns could hold your words, and only the first of them was read. To choose another, put the heading “Word” above it and import the file again.';

function fullest(columns: Column[]): number {
  return Math.max(0, ...columns.map(({ texts }) => texts.length));
}

function isFull({ texts }: Column, rivals: Column[]): boolean {
  return texts.length >= 0.8 * fullest(rivals);
}

function isShort({ texts }: Column): boolean {
  return share(texts, text => text.length <= LONGEST_USUAL_WORD) > 0.5;
}

function isNamedWord({ role }: Column): boolean {
  return role === 'word';
}

/** If not, it is a deck of sentences, whatever short notes some of them have. */
function hasColumnOfWords(columns: Column[]): boolean {
  return columns.filter(isShort).some(column => isFull(column, columns) || isNamedWord(column));
}

/** What marks the word's column, surest first. A sign that no column shows is passed over. */
const SIGNS_OF_THE_WORD: ((column: Column, rivals: Column[]) => boolean)[] = [
  ({ role }) => role !== 'aside',
  (column, rivals) => column.hasCloze || (isNamedWord(column) && rivals.some(one => one.hasCloze)),
  column => isVaried(column) || isNamedWord(column),
  (column, rivals) => (hasColumnOfWords(rivals) ? isShort(column) : isFull(column, rivals)),
  isNamedWord,
  usesKanji,
  isFull,
];

function japaneseColumns({ names, rows }: Table): Column[] {
  const cells = rows.map(row => row.cells);
  const columns = columnsOf(names, cells).filter(({ role }) => role !== 'chinese');
  // A list that keeps kana and kanji apart leaves many of its kanji cells empty.
  const least = fullest(columns) / 5;
  return columns.filter(({ texts }) => texts.length > least);
}

/** The terms of each row. A row with no Japanese where the word belongs has none. */
function readTable(table: Table): { rows: Studied[][]; isGuess: boolean } {
  const columns = japaneseColumns(table);
  const [word, ...asLikely] = SIGNS_OF_THE_WORD.reduce((rivals, sign) => {
    const marked = rivals.filter(column => sign(column, rivals));
    return marked.length > 0 ? marked : rivals;
  }, columns);
  if (!word) return { rows: table.rows.map(() => []), isGuess: false };

  const kana = columns.find(
    column => column !== word && column.role !== 'aside' && share(column.texts, isKana) > 0.5,
  );
  // In a deck of kanji, 食 stands for itself and not for the word しょく.
  const isDeckOfKanji = share(word.words, isKanji) > 0.9;
  const rows = table.rows.map(({ cells, standing }): Studied[] => {
    const words = headwordsIn(cells[word.index]);
    const readings = kana ? headwordsIn(cells[kana.index]) : [];
    return (words.length > 0 ? words : readings).map(({ text, reading }) => ({
      kind: isDeckOfKanji && isKanji(text) ? 'kanji' : 'text',
      text,
      reading: reading ?? (hasKanji(text) ? readings.at(0)?.text : undefined),
      ...standing,
    }));
  });
  return { rows, isGuess: asLikely.length > 0 };
}

export function readTables(tables: Table[]): Report {
  const read = tables.map(readTable);
  const rows = read.flatMap(table => table.rows);
  const studied = rows.flat();
  checkEntryCount(studied.length);
  return {
    studied,
    unfamiliar: rows.filter(terms => terms.length === 0).length,
    notice: read.some(({ isGuess }) => isGuess) ? SEVERAL_COLUMNS : undefined,
  };
}
