/** Tells a list's words from its titles and its column headings. */
import { hasJapanese, hasKanji } from '@fudemichi/japanese';
import { japaneseLine, japaneseRuns } from './cellLine';
import { isChosenByLearner, roleOf } from './columnNames';
import { share } from './columns';

type Row = string[];

export interface List {
  /** Empty when the columns have no names. */
  names: Row;
  rows: Row[];
}

const MAX_HEADING_ROWS = 10;
const MAX_TITLE_WORDS = 3;
/** A title says that it heads a list, or whose words follow. 英単語 and ジャーナリスト do neither. */
const TITLES = [
  /(単語|語彙|漢字|言葉|詞|の) ?リスト(?![ぁ-ゖ])|\p{sc=Han}の?一覧(?![ぁ-ゖ])|^単語帳 ?\d/u,
  /(jlpt|\bn[1-5]|(lesson|chapter) ?\d+|第.{1,3}課) ?の?(単語|語彙|漢字|言葉|.{1,3}詞)/i,
  /..の(単語帳?|語彙)$/,
];
const ABOUT_WORDS = /^(?=.{6}).*(単語|語彙|言葉|ことば|表現|漢字|日本語)/;
const HEADING_OF_ONE_COLUMN = /^(単語|語彙)$/;

function filled(row: Row): string[] {
  return row.map(cell => cell.trim()).filter(Boolean);
}

function isWide(row: Row): boolean {
  return filled(row).length > 1;
}

function isJapanese(cell: string): boolean {
  return japaneseLine(cell) !== '';
}

/** `単語,読み` names two kinds of column. `言葉,word` names one twice, so it is an entry. */
function isHeader(row: Row): boolean {
  const japanese = row.filter(isJapanese);
  if (japanese.length === 0) return true;
  if (!isWide(row)) return HEADING_OF_ONE_COLUMN.test(japanese[0].trim());
  const roles = new Set(row.map(roleOf).filter(Boolean));
  return roles.size > 1 && share(japanese, cell => roleOf(cell) !== undefined) > 0.5;
}

/** Of the list or of one of its sections: a comment, 第3課, N5 単語. */
function isTitle(row: Row): boolean {
  const text = filled(row)[0].normalize('NFKC');
  if (isWide(row) || !hasJapanese(text)) return false;
  if (/^#(?!\d)/.test(text) || !isJapanese(text)) return true;
  return japaneseRuns(text).length <= MAX_TITLE_WORDS && TITLES.some(title => title.test(text));
}

/** In `覚える語,意味` only 意味 is a name that we know, but it stands over a column with no kanji. */
function namesAColumnOf(below: Row[], row: Row): boolean {
  const namesItsColumn = (cell: string, index: number): boolean =>
    hasKanji(cell) &&
    (roleOf(cell) === 'aside' || roleOf(cell) === 'reading') &&
    !below.some(entry => hasKanji(entry[index] ?? ''));
  return row.filter(hasKanji).length > 1 && below.some(isWide) && row.some(namesItsColumn);
}

/** 旅行で使う言葉 could be an entry, but not where it alone has nothing beside it. */
function opensWithTitle([first, ...below]: Row[]): boolean {
  const standsAlone = below.length > 1 && below.every(isWide) && !isWide(first);
  return standsAlone && ABOUT_WORDS.test(filled(first)[0]);
}

function headingLength(rows: Row[]): number {
  const top = rows.slice(0, MAX_HEADING_ROWS);
  const firstFullEntry = top.findIndex(row => isWide(row) && !isHeader(row));
  if (firstFullEntry >= 0 && namesAColumnOf(rows.slice(firstFullEntry + 1), top[firstFullEntry])) {
    return firstFullEntry + 1;
  }
  const header = top.slice(0, Math.max(0, firstFullEntry)).map(isWide).lastIndexOf(true);
  // Whatever stands above a table's header is a title, even if it reads like a word.
  if (header >= 0) return header + 1;
  if (opensWithTitle(rows)) return 1;
  const firstEntry = top.findIndex(row => !isHeader(row));
  return firstEntry >= 0 ? firstEntry : top.length;
}

export function splitHeading(lines: Row[]): List {
  const rows = lines.filter(row => filled(row).length > 0 && !isTitle(row));
  const heading = rows.splice(0, headingLength(rows));
  const names = heading.filter(row => isWide(row) || row.some(isChosenByLearner)).at(-1) ?? [];
  // Each section may repeat the header.
  return { names, rows: rows.filter(row => row.join() !== names.join()) };
}
