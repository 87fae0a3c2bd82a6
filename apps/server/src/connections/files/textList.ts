/** Reads a CSV, a TSV, one word a line, or Anki's text export. */
import { CsvError, parse } from 'csv-parse/sync';
import { MAX_STUDIED } from '../studied';
import { checkEntryCount, readText, UnreadableFile } from './fileContents';
import { splitHeading } from './listHeading';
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

/** Anki opens a file with lines such as `#separator:tab`. */
const SETTING_LINES = /^(#[a-z ]+:.*[\r\n]+)*/i;
/** Columns that Anki adds to a note's own fields. A deck's name is often Japanese. */
const EXTRA_COLUMNS = ['guid column', 'notetype column', 'deck column', 'tags column'];

const AS_PEOPLE_WRITE = {
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

function settingsIn(lines: string): Map<string, string> {
  const settings = [...lines.toLowerCase().matchAll(/^#(.+?):(.*)$/gm)];
  return new Map(settings.map(([, key, value]) => [key, value.trim() || value]));
}

/** The separator that cuts most rows into the same number of cells. */
function guessSeparator(text: string): string {
  const agreements = GUESSABLE.map(delimiter => {
    const rows = parse(text, {
      ...AS_PEOPLE_WRITE,
      delimiter,
      to: SAMPLE_ROWS,
      skip_records_with_error: true,
    });
    const widths = rows.map(cells => cells.length).filter(width => width > 1);
    return Math.max(0, ...widths.map(width => widths.filter(other => other === width).length));
  });
  return GUESSABLE[agreements.indexOf(Math.max(...agreements))];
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

export async function readTextList(path: string): Promise<Table[]> {
  const text = await readText(path);
  const opening = SETTING_LINES.exec(text)?.[0] ?? '';
  const settings = settingsIn(opening);
  const body = text.slice(opening.length);
  const named = settings.get('separator');
  const separator = named ? (SEPARATORS.get(named) ?? named) : guessSeparator(body);

  const lines = parseRows(body, separator);
  checkEntryCount(lines.length);
  const { names, rows } = opening
    ? { names: settings.get('columns')?.split(separator) ?? [], rows: lines }
    : splitHeading(lines);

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
