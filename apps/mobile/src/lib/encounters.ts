import {
  findCharacters,
  findItems,
  MAX_QUERY_LENGTH,
  search,
  splitSentence,
  type Character,
  type Database,
  type Word,
} from '@fudemichi/dictionary';
import { hasJapanese, hasKanji, kanjiIn } from '@fudemichi/japanese';
import type { Encounter } from '@fudemichi/study';

/** What a learner could keep from the text that they typed or pasted. */
export interface Candidates {
  tooLong: boolean;
  words: Word[];
  /** The words of a pasted text, as it spells them. */
  asMet: Word[];
  /** The kanji to choose among. */
  kanji: Character[];
  /** The kanji that the words are written with. */
  wordKanji: Character[];
  /** Ticked to begin with: what was really in a pasted text. */
  suggestedIds: string[];
}

const MOST_SEARCH_RESULTS = 12;

function isWritableKanji({ type, strokes }: Character): boolean {
  return type === 'kanji' && strokes.length > 0;
}

/** Each word, and each kanji with the first word of `metIn` that it stands in. */
export function encountersOf(
  words: readonly Word[],
  kanji: readonly Character[],
  metIn = words,
): Encounter[] {
  return [
    ...words.map(word => ({ itemId: word.id, wordId: null })),
    ...kanji.filter(isWritableKanji).map(({ id, literal }) => ({
      itemId: id,
      wordId: metIn.find(word => word.text.includes(literal))?.id ?? null,
    })),
  ];
}

async function writableKanjiIn(db: Database, text: string): Promise<Character[]> {
  return (await findCharacters(db, text)).filter(isWritableKanji);
}

type Found = Pick<Candidates, 'words' | 'asMet' | 'kanji' | 'suggestedIds'>;

async function fromJapanese(db: Database, text: string): Promise<Found> {
  const [chips, kanji] = await Promise.all([splitSentence(db, text), writableKanjiIn(db, text)]);
  // A word of one kana is a particle, which nobody wants to practise as a word.
  const asMet = chips.flatMap(({ word }) =>
    word && (word.text.length > 1 || hasKanji(word.text)) ? word : [],
  );
  // A word is practised in its usual spelling, whose kanji the learner may never have seen.
  const usual = await findItems(
    db,
    asMet.map(({ id }) => id),
  );
  const words = [...usual.values()].filter(item => item.kind === 'word');
  const wasSeen = (word: Word): boolean =>
    hasKanji(word.text) && kanjiIn(word.text).every(literal => text.includes(literal));
  return {
    words,
    asMet,
    kanji,
    suggestedIds: [...words.filter(wasSeen), ...kanji].map(({ id }) => id),
  };
}

async function fromSearch(db: Database, query: string): Promise<Found> {
  const { words, characters, chips } = await search(db, query);
  if (chips.length > 0 && hasJapanese(query)) return fromJapanese(db, query);
  return {
    words: words.slice(0, MOST_SEARCH_RESULTS).map(hit => hit.word),
    kanji: characters.filter(isWritableKanji).slice(0, MOST_SEARCH_RESULTS),
    asMet: [],
    suggestedIds: [],
  };
}

/** Text with kanji is taken as it stands. A reading or a meaning is searched for. */
export async function findCandidates(db: Database, typed: string): Promise<Candidates> {
  const tooLong = typed.length > MAX_QUERY_LENGTH;
  const text = tooLong ? '' : typed.normalize('NFKC');
  const found = await (hasKanji(text) ? fromJapanese(db, text) : fromSearch(db, text));
  const wordKanji = await writableKanjiIn(db, found.words.map(word => word.text).join(''));
  return { ...found, wordKanji, tooLong };
}

/** A kept word brings its kanji, except those that the learner has unticked. */
export function keptEncounters(
  { words, asMet, kanji, wordKanji, suggestedIds }: Candidates,
  choices: Readonly<Record<string, boolean>>,
): Encounter[] {
  const suggested = new Set(suggestedIds);
  const keptWords = words.filter(({ id }) => choices[id] ?? suggested.has(id));
  const keptText = keptWords.map(word => word.text).join('');
  const allKanji = new Map([...kanji, ...wordKanji].map(character => [character.id, character]));
  const keptKanji = [...allKanji.values()].filter(
    ({ id, literal }) => choices[id] ?? (suggested.has(id) || keptText.includes(literal)),
  );
  return encountersOf(keptWords, keptKanji, [...asMet, ...keptWords]);
}
