/** A list may set its entries side by side. This gives each entry a row of its own. */
import { hasJapanese } from '@fudemichi/japanese';
import { type Column, columnsOf, isVaried, share, usesKanji } from './columns';
import type { List } from './listHeading';

/** Most words are no longer, and few definitions or examples are as short. */
const TYPICAL_WORD_LENGTH = 4;
const NEARLY_ALL = 0.75;

function holdsWords(column: Column): boolean {
  const short = share(column.texts, text => text.length <= TYPICAL_WORD_LENGTH);
  return short >= 0.5 && usesKanji(column) && isVaried(column);
}

function contentsOf(column: Column): string {
  if (column.texts.length === 0) return 'no Japanese';
  if (holdsWords(column)) return 'words';
  return usesKanji(column) ? 'text' : 'kana';
}

/** The width of a group of columns that repeats, as in `単語,意味,単語,意味` or `犬,dog,山,hill`. */
function repeatingWidth(columns: Column[]): number | undefined {
  const kinds = columns.map(column =>
    column.role ? column.name.replace(/ ?\d+$/, '') : contentsOf(column),
  );
  // Two columns that merely look alike may be a word and its definition.
  for (let width = columns[0]?.role === 'word' ? 1 : 2; width <= kinds.length / 2; width += 1) {
    const repeats = kinds.every((kind, index) => kind === kinds[index % width]);
    if (repeats && kinds.length % width === 0) return width;
  }
  return undefined;
}

function isGridOfWords(columns: Column[]): boolean {
  const hasRoles = columns.some(({ role }) => role);
  return !hasRoles && columns.length > 2 && share(columns, holdsWords) > NEARLY_ALL;
}

export function oneEntryToARow({ names, rows }: List): List {
  const columns = columnsOf(names, rows).filter(({ name, filled }) => name || filled > 0);
  if (isGridOfWords(columns)) return { names: [], rows: rows.flat().map(cell => [cell]) };

  const onlyLine = names.length === 0 && rows.length === 1 ? rows[0].filter(Boolean) : [];
  if (share(onlyLine, hasJapanese) > NEARLY_ALL) return { names, rows: [[onlyLine.join()]] };

  const width = repeatingWidth(columns);
  if (!width) return { names, rows };
  const groups = Array.from({ length: columns.length / width }, (_, group) =>
    columns.slice(group * width, (group + 1) * width),
  );
  return {
    names: groups[0].map(({ name }) => name),
    rows: rows.flatMap(row => groups.map(group => group.map(({ index }) => row[index] ?? ''))),
  };
}
