/** Finds the words that a table teaches. Its definitions and examples hold kanji never studied. */
import { hasKanji, isKanji } from '@fudemichi/japanese';
import type { Report, Standing, Studied } from '../studied';
import { headwordsIn } from './cellText';
import { type Column, columnsOf, share } from './columns';
import { checkEntryCount } from './fileContents';
import { chooseColumns } from './wordColumn';

/** A list, or the notes of one Anki note type. */
export interface Table {
  /** Empty when the columns have no names. */
  names: string[];
  rows: { cells: string[]; standing: Standing }[];
}

function noticeOfGuess({ words: [first] }: Column): string {
  return `Several columns could hold your words, and only the one that begins with ${first} was read. To choose another, head it “Word”, leave the others with no heading, and import the file again.`;
}

/** The terms of each row. A row with no Japanese where the word belongs has none. */
function readTable(table: Table): { rows: Studied[][]; notice?: string } {
  const cellsOfRows = table.rows.map(row => row.cells);
  const choice = chooseColumns(columnsOf(table.names, cellsOfRows));
  if (!choice) return { rows: table.rows.map(() => []) };

  const { word, kana, isGuess } = choice;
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
  return { rows, notice: isGuess ? noticeOfGuess(word) : undefined };
}

export function readTables(tables: Table[]): Report {
  const read = tables.map(readTable);
  const rows = read.flatMap(table => table.rows);
  const studied = rows.flat();
  checkEntryCount(studied.length);
  return {
    studied,
    unfamiliar: rows.filter(terms => terms.length === 0).length,
    notice: read.find(table => table.notice)?.notice,
  };
}
