import { packFurigana } from '@fudemichi/dictionary';
import {
  hasKanji,
  joinPlainParts,
  type AlignFurigana,
  type FuriganaPart,
} from '@fudemichi/japanese';
import type { Sentence } from '../sources/tatoeba';
import type { Headword } from '../words/headwords';
import { isCrudeEnglish } from '../words/wordKinds';
import { withCounterSounds } from './counters';
import type { Link, LinkedPhrase } from './linkedPhrase';
import { wordMatcher } from './tatoebaWords';
import { loadReader } from './tokenizer';

/** A sentence with a kanji that cannot be read is left out, since every phrase has furigana. */
export async function linkTatoeba(
  sentences: readonly Sentence[],
  words: readonly Headword[],
  align: AlignFurigana,
): Promise<LinkedPhrase[]> {
  const heads = new Set<string>();
  for (const sentence of sentences) for (const { head } of sentence.words) heads.add(head);
  const matchWord = wordMatcher(words, heads, align);
  const read = await loadReader(align);

  return sentences.flatMap((sentence): LinkedPhrase | [] => {
    const { text, translation } = sentence;
    const links: Link[] = [];
    const parts: FuriganaPart[] = [];
    let end = 0;
    let crude = isCrudeEnglish(translation);
    for (const indexed of sentence.words) {
      const start = text.indexOf(indexed.surface, end);
      const match = matchWord(indexed);
      if (start < 0 || !match || splitsNumber(text[start - 1], indexed.surface)) continue;
      parts.push({ text: text.slice(end, start) }, ...match.furigana);
      end = start + indexed.surface.length;
      crude ||= match.crude;
      const checkedSense = indexed.checked ? (indexed.sense ?? 1) : null;
      links.push({ start, end, word: match.word, checkedSense });
    }
    parts.push({ text: text.slice(end) });

    let furigana = joinPlainParts(parts);
    if (furigana.some(isUnread)) {
      furigana = joinPlainParts(
        furigana.flatMap(part => (isUnread(part) ? read(part.text) : part)),
      );
      if (furigana.some(isUnread)) return [];
    }
    return {
      id: `p_t${sentence.id}`,
      text,
      translation,
      furigana: packFurigana(withCounterSounds(furigana)),
      links,
      quality: crude ? 'crude' : qualityOf(links),
    };
  });
}

function isUnread({ text, reading }: FuriganaPart): boolean {
  return !reading && hasKanji(text);
}

/** The index takes the end of ２６００万人 for the word 万人 (ばんにん, everybody). */
function splitsNumber(before: string | undefined, surface: string): boolean {
  return surface.length > 1 && surface.startsWith('万') && /[\d０-９]/.test(before ?? '');
}

function qualityOf(links: Link[]): LinkedPhrase['quality'] {
  return links.some(link => link.checkedSense) ? 'checked' : 'unchecked';
}
