/** Ties the words of Tatoeba's index to entries, and reads each as it stands in its sentence. */
import { isSearchOnly } from '@fudemichi/dictionary';
import {
  conjugatedFurigana,
  hasKanji,
  isKana,
  joinPlainParts,
  type AlignFurigana,
  type FuriganaPart,
} from '@fudemichi/japanese';
import { cheapestFirst } from '../lists';
import type { IndexedWord } from '../sources/tatoeba';
import { indexByForm, readingOf, type Headword } from '../words/headwords';
import { isCrude } from '../words/wordKinds';

interface Match {
  word: Headword;
  /** A kanji that the entry does not explain is left without a reading. */
  furigana: FuriganaPart[];
  crude: boolean;
}

/** `words` come most everyday first, which settles what the index leaves open. */
export function wordMatcher(
  words: readonly Headword[],
  heads: ReadonlySet<string>,
  align: AlignFurigana,
): (indexed: IndexedWord) => Match | null {
  const byForm = indexByForm(words, heads);
  const matches = new Map<IndexedWord, Match | null>();

  return indexed => {
    let match = matches.get(indexed);
    if (match === undefined) {
      const [word] = cheapestFirst(byForm.get(indexed.head) ?? [], each => misfit(each, indexed));
      match = word
        ? { word, furigana: furiganaOf(word, indexed, align), crude: isCrude(word) }
        : null;
      matches.set(indexed, match);
    }
    return match;
  };
}

function misfit(word: Headword, { head, reading, sequence, sense }: IndexedWord): number {
  // The index names a word by its first form, so a bare の is the particle and never 野.
  const firstForm = [...word.spellings, ...word.readings].find(form => !isSearchOnly(form.tags));
  return (
    (sequence && word.sequence !== sequence ? 16 : 0) +
    (reading && !word.readings.some(({ text }) => text === reading) ? 8 : 0) +
    (firstForm?.text === head ? 0 : 4) +
    (isKana(head) && !isKana(word.text) ? 2 : 0) +
    (sense && word.senses.length < sense ? 1 : 0)
  );
}

function furiganaOf(word: Headword, indexed: IndexedWord, align: AlignFurigana): FuriganaPart[] {
  const { surface } = indexed;
  if (isKana(surface)) return [{ text: surface }];

  const spellings = cheapestFirst(word.spellings, ({ text }) => (text === surface ? 0 : 1));
  for (const { text } of spellings) {
    const parts = align(text, indexed.reading ?? readingOf(word, text));
    const furigana = parts && conjugatedFurigana(asWrittenIn(surface, parts), surface);
    if (furigana?.every(part => part.reading || !hasKanji(part.text))) return furigana;
  }
  return [{ text: surface }];
}

/** A sentence may put some of a word's kanji in kana: ことが出来た for 事が出来る. */
function asWrittenIn(surface: string, parts: FuriganaPart[]): FuriganaPart[] {
  return joinPlainParts(
    parts.map(part => (surface.includes(part.text) ? part : { text: part.reading ?? part.text })),
  );
}
