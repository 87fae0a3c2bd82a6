/** Reads a CSV, a TSV, one word a line, or Anki's text export. */
import { hasJapanese } from '@fudemichi/japanese';
import { CsvError, parse } from 'csv-parse/sync';
import { MAX_STUDIED } from '../studied';
import { checkEntryCount, readText, UnreadableFile } from './fileContents';
import { oneEntryToARow } from './listGrid';
import { type List, splitHeading } from './listHeading';
import type { Table } from './wordTable';

const SEPARATORS = new Map([
  ['tab', '\t'],
  ['semicolon', ';'],
  ['comma', ','],
  ['pipe', '|'],
  ['colon', ':'],
  ['space', ' '],
]);
/** Spaces and colons are too common within a cell to be guessed at. */
const GUESSABLE = ['\t', ';', ',', '|'];
const SAMPLE_ROWS = 50;
/** For the expected separator, so that a stray `足; 脚` does not cut a list of one column in two. */
const HEAD_START = 0.25;

/** Anki opens a file with lines such as `#separator:tab`. */
const SETTING_LINES = /^(#[a-z ]+:.*[\r\n]+)*/i;
/** Columns that Anki adds to a note's own fields. A deck's name is often Japanese. */
const EXTRA_COLUMNS = ['guid column', 'notetype column', 'deck column', 'tags column'];
const ANKI_SETTINGS = ['separator', 'html', 'columns', ...EXTRA_COLUMNS];
/** What a spreadsheet adds after a setting, as in `#html:true;;;`. */
const EMPTY_CELLS = /(?<=[^\t;,])[\t;,]+$/;

const AS_PEOPLE_WRITE = {
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

function settingsIn(lines: string): Map<string, string> {
  const settings = [...lines.toLowerCase().matchAll(/^#(.+?):(.*)$/gm)];
  return new Map(
    settings
      .filter(([, key]) => ANKI_SETTINGS.includes(key))
      .map(([, key, value]) => [key, (value.trim() || value).replace(EMPTY_CELLS, '')]),
  );
}

/** The share of the first rows that the separator cuts into the same number of cells. */
function agreementOn(text: string, delimiter: string): number {
  const rows = parse(text, {
    ...AS_PEOPLE_WRITE,
    delimiter,
    to: SAMPLE_ROWS,
    skip_empty_lines: true,
    skip_records_with_error: true,
  });
  const widths = rows.map(cells => cells.length).filter(width => width > 1);
  const shares = widths.map(width => widths.filter(other => other === width).length / rows.length);
  return Math.max(0, ...shares);
}

/** A spreadsheet that saves Anki's export with semicolons leaves `#separator:tab` standing. */
function findSeparator(text: string, named = 'tab'): string {
  const expected = SEPARATORS.get(named) ?? named;
  const candidates = [...new Set([expected, ...GUESSABLE])].filter(Boolean);
  const scores = candidates.map(
    separator => agreementOn(text, separator) + (separator === expected ? HEAD_START : 0),
  );
  return candidates[scores.indexOf(Math.max(...scores))];
}

function parseRows(text: string, delimiter: string): string[][] {
  try {
    return parse(text, { ...AS_PEOPLE_WRITE, delimiter, to: MAX_STUDIED + 1 });
  } catch (error) {
    if (!(error instanceof CsvError && error.code === 'CSV_QUOTE_NOT_CLOSED')) throw error;
    throw new UnreadableFile(
      `Row ${Number(error.records) + 1} opens a quotation mark that is never closed. Close or remove it.`,
    );
  }
}

/**
 * Two stray quotation marks, such as ditto marks, make one cell of the rows between them. A real
 * cell may have commas on its later lines too, but neither begins nor ends with one.
 */
function holdsRows(cell: string, separator: string): boolean {
  const [, ...below] = cell.split(/[\r\n]/);
  return (
    below.some(line => hasJapanese(line) && line.trimStart().includes(separator)) &&
    (separator === '\t' || cell.startsWith(separator) || cell.endsWith(separator))
  );
}

/** A list that a person laid out, as against Anki's export. */
function readLayout(lines: string[][], separator: string): List {
  const stray = lines.findIndex(row => row.some(cell => holdsRows(cell, separator)));
  if (stray >= 0) {
    throw new UnreadableFile(
      `Row ${stray + 1} opens a quotation mark that takes in the rows below it. Close or remove it.`,
    );
  }
  return oneEntryToARow(splitHeading(lines));
}

export async function readTextList(path: string): Promise<Table[]> {
  const text = await readText(path);
  const opening = SETTING_LINES.exec(text)?.[0] ?? '';
  const settings = settingsIn(opening);
  const body = text.slice(opening.length);
  const separator = findSeparator(body, settings.get('separator'));

  const lines = parseRows(body, separator);
  checkEntryCount(lines.length);
  const { names, rows } =
    settings.size > 0
      ? { names: settings.get('columns')?.split(separator) ?? [], rows: lines }
      : readLayout(lines, separator);

  const columnOf = (setting: string): number => Number(settings.get(setting)) - 1;
  const extras = EXTRA_COLUMNS.map(columnOf);
  // Each of Anki's note types has its own order of fields.
  const tables = new Map<string | undefined, Table>();
  for (const row of rows.filter(cells => cells.some(cell => cell.trim()))) {
    const noteType = row[columnOf('notetype column')];
    const table = tables.get(noteType) ?? { names, rows: [] };
    tables.set(noteType, table);
    const cells = row.map((cell, index) => (extras.includes(index) ? '' : cell));
    table.rows.push({ cells, standing: { status: 'new' } });
  }
  return [...tables.values()];
}
