/** Tells a list's words from the title and the column headings that may stand above them. */
import { hasJapanese, hasKanji } from '@fudemichi/japanese';
import { japaneseLine } from './cellText';
import { roleOf } from './columnNames';

type Row = string[];

const MAX_HEADING_ROWS = 10;
/** A title gives itself away in a list of one column: "N5 words", 単語リスト, 第3課. */
const TITLE =
  /^#|^(単語|語彙)$|.(リスト|一覧|単語|語彙)|単語帳.|第.+課|^\W*(jlpt|n[1-5]|lesson|chapter)\b/i;

function filled(row: Row): string[] {
  return row.filter(cell => cell.trim() !== '');
}

function isWide(row: Row): boolean {
  return filled(row).length > 1;
}

function isJapanese(cell: string): boolean {
  return japaneseLine(cell) !== '';
}

/** `単語,読み` names two kinds of column. `言葉,word` names one twice, so it is an entry. */
function isHeader(row: Row): boolean {
  if (!row.some(isJapanese)) return true;
  const roles = new Set(row.map(roleOf).filter(Boolean));
  return roles.size > 1 && row.some(cell => hasJapanese(cell) && roleOf(cell));
}

function isTitle(row: Row): boolean {
  return !isWide(row) && TITLE.test(filled(row)[0].trim());
}

/** `犬,猫,鳥` on one line is three words, not a word with its reading and meaning. */
function isRunOfWords(row: Row): boolean {
  return filled(row).every(isJapanese) && row.filter(hasKanji).length > 1;
}

function headingLength(rows: Row[]): number {
  const top = rows.slice(0, MAX_HEADING_ROWS);
  const firstFullEntry = top.findIndex(row => isWide(row) && !isHeader(row));
  const header = top.slice(0, Math.max(0, firstFullEntry)).map(isWide).lastIndexOf(true);
  // Whatever stands above a table's header is a title, even if it reads like a word.
  if (header >= 0) return header + 1;
  const firstEntry = top.findIndex(row => !isHeader(row) && !isTitle(row));
  return firstEntry >= 0 ? firstEntry : top.length;
}

export function splitHeading(lines: Row[]): { names: Row; rows: Row[] } {
  const rows = lines.filter(row => filled(row).length > 0);
  const names = rows.splice(0, headingLength(rows)).filter(isWide).at(-1) ?? [];
  const isOneLine = names.length === 0 && rows.length === 1 && isRunOfWords(rows[0]);
  return { names, rows: isOneLine ? rows[0].map(cell => [cell]) : rows };
}
