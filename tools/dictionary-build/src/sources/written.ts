/** Our own summaries and phrases, from the TSV files of data/written. */
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { readTable, type TableRow } from './table';

export interface Written {
  kanjiSummaries: TableRow<'kanji' | 'summary'>[];
  wordSummaries: TableRow<'word' | 'reading' | 'summary'>[];
  phrases: TableRow<'text' | 'reading' | 'translation'>[];
  /** A beginner's first words, most basic first, with the English that should find each. */
  everydayWords: TableRow<'spelling' | 'reading' | 'english'>[];
}

export async function writtenFiles(folder: string, prefix = ''): Promise<string[]> {
  const names = await readdir(folder);
  return names
    .filter(name => name.startsWith(prefix) && name.endsWith('.tsv'))
    .sort()
    .map(name => join(folder, name));
}

export async function readWritten(folder: string): Promise<Written> {
  async function readAll<Column extends string>(
    prefix: string,
    columns: Column[],
  ): Promise<TableRow<Column>[]> {
    const files = await writtenFiles(folder, prefix);
    return (await Promise.all(files.map(file => readTable(file, columns)))).flat();
  }
  return {
    kanjiSummaries: await readAll('kanji-summaries', ['kanji', 'summary']),
    wordSummaries: await readAll('word-summaries', ['word', 'reading', 'summary']),
    phrases: await readAll('phrases', ['text', 'reading', 'translation']),
    everydayWords: await readAll('everyday-words', ['spelling', 'reading', 'english']),
  };
}
