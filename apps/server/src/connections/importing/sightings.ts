/** Turns what a learner studied elsewhere into the items of our own dictionary. */
import { type Database, findCharacters } from '@fudemichi/dictionary';
import { isKana, kanjiIn } from '@fudemichi/japanese';
import { characterId } from '@fudemichi/study';
import { combine, isMorePressing, type Report, type Standing, type Term } from '../studied';
import { wordsOfTerms } from './termWords';

/** One item, with how it stands over all the cards and words that it was met in. */
export interface Sighting extends Standing {
  itemId: string;
  /** The most pressing of the words that a kanji was met in. */
  wordId: string | null;
}

export interface Matched {
  sightings: Sighting[];
  skipped: number;
  notice?: string;
}

/** The card か is from a deck of kana. It does not teach the word 蚊. */
function isLoneKana({ kind, text }: Term): boolean {
  return kind === 'text' && text.length === 1 && isKana(text);
}

function standsForCharacters(term: Term): boolean {
  return term.kind === 'kanji' || isLoneKana(term);
}

async function writableIn(db: Database, terms: Term[]): Promise<Set<string>> {
  const characters = await findCharacters(db, terms.map(({ text }) => text).join(''));
  return new Set(
    characters.filter(({ strokes }) => strokes.length > 0).map(({ literal }) => literal),
  );
}

function merged(a: Sighting, b: Sighting): Sighting {
  const [first, second] = isMorePressing(b, a) ? [b, a] : [a, b];
  return { itemId: a.itemId, wordId: first.wordId ?? second.wordId, ...combine(a, b) };
}

/**
 * A word brings the kanji that the learner saw it written with, so たべる brings none. One that the
 * dictionary lacks is counted as skipped, and still brings its kanji.
 */
export async function matchReport(
  db: Database,
  { studied, unfamiliar, notice }: Report,
): Promise<Matched> {
  const writable = await writableIn(db, studied);
  const charactersOf = (term: Term): string[] =>
    (isLoneKana(term) ? [term.text] : kanjiIn(term.text)).filter(literal => writable.has(literal));

  const sightings = new Map<string, Sighting>();
  function sight(itemId: string, standing: Standing, wordId: string | null = null): void {
    const { status, seenAt, wrongAt, dueAt } = standing;
    const sighting = { itemId, wordId, status, seenAt, wrongAt, dueAt };
    const earlier = sightings.get(itemId);
    sightings.set(itemId, earlier ? merged(earlier, sighting) : sighting);
  }

  let skipped = unfamiliar;
  for (const term of studied.filter(standsForCharacters)) {
    const literals = charactersOf(term);
    if (literals.length === 0) skipped += 1;
    for (const literal of literals) sight(characterId(literal), term);
  }

  const wordTerms = studied.filter(term => !standsForCharacters(term));
  for (const [index, words] of (await wordsOfTerms(db, wordTerms)).entries()) {
    const term = wordTerms[index];
    if (words.length === 0) skipped += 1;
    for (const word of words) sight(word.id, term);
    for (const literal of charactersOf(term)) {
      sight(characterId(literal), term, words.find(({ text }) => text.includes(literal))?.id);
    }
  }
  return { sightings: [...sightings.values()], skipped, notice };
}
