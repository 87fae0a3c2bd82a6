import {
  search,
  type Character,
  type Chip,
  type Database,
  type Phrase,
  type SearchResults,
} from '@fudemichi/dictionary';
import { inRowsOf } from './lists';

/** One entry in the list of search results. */
export type ResultLine =
  | { kind: 'heading'; title: string }
  | { kind: 'spelling'; kana: string }
  | { kind: 'chips'; chips: Chip[] }
  | { kind: 'expose'; text: string }
  | { kind: 'characters'; characters: Character[] }
  | { kind: 'word'; hit: SearchResults['words'][number] }
  | { kind: 'phrase'; phrase: Phrase };

/** A pasted page has a thousand chips. In pieces, only those in view are drawn. */
const CHIPS_AN_ENTRY = 40;

function under(title: string, lines: ResultLine[]): ResultLine[] {
  return lines.length > 0 ? [{ kind: 'heading', title }, ...lines] : [];
}

function linesOf(query: string, results: SearchResults): ResultLine[] {
  const { spelledKana, chips, characters, words, phrases } = results;
  const lines = under(
    'Words in this sentence',
    inRowsOf(CHIPS_AN_ENTRY, chips).map(some => ({ kind: 'chips', chips: some })),
  );
  if (chips.length > 0) lines.push({ kind: 'expose', text: query });
  if (spelledKana) lines.push({ kind: 'spelling', kana: spelledKana });
  if (characters.length > 0) lines.push({ kind: 'characters', characters });
  return [
    ...lines,
    ...under(
      'Words',
      words.map(hit => ({ kind: 'word', hit })),
    ),
    ...under(
      'Phrases',
      phrases.map(phrase => ({ kind: 'phrase', phrase })),
    ),
  ];
}

export interface Answer {
  tooLong: boolean;
  lines: ResultLine[];
}

export async function answerTo(db: Database, query: string): Promise<Answer> {
  const results = await search(db, query);
  return { tooLong: results.tooLong, lines: linesOf(query, results) };
}
