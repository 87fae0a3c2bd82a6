/** What each column of a table holds, judged from a sample of its rows. */
import { hasKanji } from '@fudemichi/japanese';
import { headwordsIn } from './cellText';
import { roleOf, type ColumnRole } from './columnNames';

export interface Column {
  index: number;
  name: string;
  role: ColumnRole | undefined;
  /** How many of its cells hold anything. */
  filled: number;
  hasCloze: boolean;
  /** The Japanese of each cell that has any. */
  texts: string[];
  /** The same, word by word. */
  words: string[];
}

const SAMPLE_ROWS = 200;
const MAX_COLUMNS = 100;
const CLOZE = /\{\{c[\d,]+::/;

export function share<Item>(items: Item[], test: (item: Item) => boolean): number {
  return items.filter(test).length / items.length;
}

/** A column of 名詞 and 動詞 repeats itself. */
export function isVaried({ texts }: Column): boolean {
  return new Set(texts).size > texts.length / 2;
}

export function usesKanji({ texts }: Column): boolean {
  return share(texts, hasKanji) > 0.1;
}

export function columnsOf(names: string[], rows: string[][]): Column[] {
  const step = Math.ceil(rows.length / SAMPLE_ROWS);
  const sample = rows.filter((_, index) => index % step === 0);
  const width = Math.min(MAX_COLUMNS, Math.max(names.length, ...sample.map(row => row.length)));
  return Array.from({ length: width }, (_, index) => {
    const cells = sample.map(row => row[index] ?? '').filter(cell => cell.trim());
    const words = cells.map(cell => headwordsIn(cell).map(({ text }) => text));
    return {
      index,
      name: names[index]?.trim() ?? '',
      role: roleOf(names[index]),
      filled: cells.length,
      hasCloze: share(cells, cell => CLOZE.test(cell)) > 0.5,
      texts: words.map(ofCell => ofCell.join('')).filter(Boolean),
      words: words.flat(),
    };
  });
}
