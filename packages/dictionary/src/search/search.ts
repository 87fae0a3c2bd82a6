import { hasJapanese, isKana, kanjiIn, readRomajiSentence, toKatakana } from '@fudemichi/japanese';
import { findCharacters } from '../characters';
import type { Database } from '../database';
import { findKanjiByKeys } from './characterSearch';
import { baseGlossTerms, englishWords, wholeGlossTerms } from './english';
import { formKey } from './forms';
import { firstOfEach, resultsOf } from './hits';
import { findJapanese } from './japaneseQuery';
import { findLatin } from './latinQuery';
import { findPhrases } from './phraseSearch';
import { isTooLong, queryIn } from './query';
import type { SearchResults } from './results';
import { readSentence } from './sentence/splitSentence';

/** Longer input is split even when the dictionary has it whole, as it has proverbs. */
const MAX_UNSPLIT_LENGTH = 12;

/** No word or gloss is longer, in kana or in letters. */
const MAX_WORD_LENGTH = 100;

/** A pasted page has hundreds of kanji, and each comes with its strokes. */
const MAX_CHARACTERS = 30;

const NOTHING: SearchResults = {
  tooLong: false,
  spelledKana: null,
  chips: [],
  characters: [],
  words: [],
  phrases: [],
};

/** Answers kana, kanji, romaji, English or a whole sentence, in at most ten statements. */
export async function search(db: Database, input: string): Promise<SearchResults> {
  const typed = input.trim();
  if (isTooLong(typed)) return { ...NOTHING, tooLong: true };
  const query = queryIn(typed);
  if (!query) return NOTHING;
  return hasJapanese(query) ? searchJapanese(db, query, typed) : searchLatin(db, query);
}

async function searchJapanese(db: Database, query: string, typed: string): Promise<SearchResults> {
  const start = [...query].slice(0, MAX_WORD_LENGTH).join('');
  const { hits, isOneWord } = await findJapanese(db, start);
  const sentence =
    isOneWord && query.length <= MAX_UNSPLIT_LENGTH ? NOTHING : await readSentence(db, typed);

  const kanji = isKana(query) ? await findKanjiByKeys(db, [formKey(start)]) : kanjiIn(query);
  const [characters, words, phrases] = await Promise.all([
    findCharacters(db, (query.length === 1 ? query : '') + kanji.slice(0, MAX_CHARACTERS).join('')),
    resultsOf(db, hits),
    findPhrases(db, isOneWord ? hits[0].word : null, start),
  ]);
  return {
    ...NOTHING,
    chips: sentence.chips.length > 1 ? sentence.chips : [],
    characters,
    words: firstOfEach(
      isOneWord ? [...words, ...sentence.words] : [...sentence.words, ...words],
      ({ word }) => word.id,
    ),
    phrases,
  };
}

async function searchLatin(db: Database, query: string): Promise<SearchResults> {
  const start = query.slice(0, MAX_WORD_LENGTH);
  const { hits, spelledKana, isRomaji } = await findLatin(db, start);
  const sentence = hits.length === 0 && (await searchRomajiSentence(db, query));
  if (sentence) return sentence;

  const english = englishWords(start);
  const meanings = [...wholeGlossTerms(english), ...baseGlossTerms(english)];
  const readings = spelledKana ? [spelledKana] : [];
  const kanji = await findKanjiByKeys(
    db,
    isRomaji ? [...readings, ...meanings] : [...meanings, ...readings],
  );
  const kana = spelledKana?.length === 1 ? spelledKana + toKatakana(spelledKana) : '';

  const [characters, words, phrases] = await Promise.all([
    findCharacters(db, kana + kanji.join('')),
    resultsOf(db, hits),
    isRomaji ? findPhrases(db, hits[0].word, '') : findPhrases(db, null, start),
  ]);
  return { ...NOTHING, spelledKana, characters, words, phrases };
}

async function searchRomajiSentence(db: Database, query: string): Promise<SearchResults | null> {
  const spelledKana = readRomajiSentence(query);
  if (!spelledKana) return null;
  const { chips, words } = await readSentence(db, spelledKana);
  return { ...NOTHING, spelledKana, chips, words: firstOfEach(words, ({ word }) => word.id) };
}
