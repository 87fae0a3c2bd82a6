import { basename } from 'node:path';
import { CsvError, parse, type Info } from 'csv-parse/sync';
import { Refusal } from '../refusal';
import { readText } from './textFile';

export type TableRow<Column extends string> = Record<Column, string> & {
  /** Its file and line, for messages: `phrases-n5.tsv:12`. */
  place: string;
};

interface Line {
  record: string[];
  info: Info;
}

/** Reads tab-separated text, also as a spreadsheet saves it. A cell that is missing is empty. */
export async function readTable<Column extends string>(
  file: string,
  columns: readonly Column[],
): Promise<TableRow<Column>[]> {
  const name = basename(file);
  const lines = parseLines(await readText(file), name);
  const headingsOf = (line: Line): string[] => line.record.map(cell => cell.trim().toLowerCase());
  const header = lines.find(line => columns.every(column => headingsOf(line).includes(column)));
  if (!header) {
    throw new Refusal(`${name} needs a header row with tabs between ${columns.join(', ')}.`);
  }

  const headings = headingsOf(header);
  return lines.slice(lines.indexOf(header) + 1).map(({ record, info }) => {
    const place = `${name}:${info.lines}`;
    if (record.some(cell => cell.includes('\n'))) {
      throw new Refusal(`${place}: a cell spans several lines. Is a quotation mark left open?`);
    }
    if (record.some(cell => /\p{Cc}/u.test(cell.trim()))) {
      throw new Refusal(`${place}: a cell holds a tab or another control character.`);
    }
    if (record.slice(headings.length).some(cell => cell.trim())) {
      throw new Refusal(`${place}: the row has more cells than the header.`);
    }
    const cells = columns.map(column => [column, record[headings.indexOf(column)]?.trim() ?? '']);
    return { ...Object.fromEntries(cells), place };
  });
}

function parseLines(text: string, name: string): Line[] {
  if (text.includes('\uFFFD')) throw new Refusal(`${name} must be saved as UTF-8.`);
  try {
    const lines: unknown = parse(text.normalize('NFC'), {
      delimiter: '\t',
      record_delimiter: ['\r\n', '\n', '\r'],
      bom: true,
      info: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
    });
    return lines as Line[];
  } catch (error) {
    throw error instanceof CsvError ? new Refusal(`${name}: ${error.message}`) : error;
  }
}
